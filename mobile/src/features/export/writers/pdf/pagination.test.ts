import { createBlockSection, estimateLineCount, paginateSections } from './pagination';

function buildTable(rowHeights) {
  return {
    header: { html: '[', height: 10 },
    rows: rowHeights.map((height, index) => ({ html: String(index + 1), height })),
    closingHtml: ']',
  };
}

describe('paginateSections', () => {
  it('repeats the header on each page', () => {
    expect(paginateSections([buildTable([30, 30, 30, 30])], 100)).toEqual(['[123]', '[4]']);
  });

  it('moves a header to the page of its first row', () => {
    const sections = [createBlockSection({ html: 'A', height: 80 }), buildTable([30])];

    expect(paginateSections(sections, 100)).toEqual(['A', '[1]']);
  });

  it('continues with the next section on the same page', () => {
    const sections = [buildTable([30]), createBlockSection({ html: 'A', height: 60 })];

    expect(paginateSections(sections, 100)).toEqual(['[1]A']);
  });

  it('omits a section without rows', () => {
    expect(paginateSections([buildTable([]), buildTable([30])], 100)).toEqual(['[1]']);
  });

  it('gives a row that is taller than a page its own page', () => {
    expect(paginateSections([buildTable([150, 30])], 100)).toEqual(['[1]', '[2]']);
  });
});

describe('estimateLineCount', () => {
  it.each([
    ['Receipt 42', 1],
    ['高速道路で充電しました', 2],
    ['a\n\nb', 3],
  ])('gives %j %i lines of 100 points', (text, expected) => {
    expect(estimateLineCount(text, 10, 100)).toBe(expected);
  });
});
