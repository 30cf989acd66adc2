/** Markup that is never split across pages. Heights are in points. */
export interface Block {
  html: string;
  height: number;
}

/** Rows that continue across pages. Each page repeats the header and ends with `closingHtml`. */
export interface Section {
  header: Block;
  rows: Block[];
  closingHtml: string;
}

/** Characters from this one up (CJK, symbols, emoji) can be wider than the font size. */
const FIRST_WIDE_CHARACTER = '\u2100';
// Generous averages that also cover the space lost when a word wraps.
const NARROW_CHARACTER_EM = 0.65;
const WIDE_CHARACTER_EM = 1.3;

export function estimateLineCount(text: string, fontSize: number, lineWidth: number): number {
  let lineCount = 0;
  for (const paragraph of text.split('\n')) {
    let widthEm = 0;
    for (const character of paragraph) {
      widthEm += character < FIRST_WIDE_CHARACTER ? NARROW_CHARACTER_EM : WIDE_CHARACTER_EM;
    }
    lineCount += Math.max(1, Math.ceil((widthEm * fontSize) / lineWidth));
  }
  return lineCount;
}

export function createBlockSection(block: Block): Section {
  return { header: { html: '', height: 0 }, rows: [block], closingHtml: '' };
}

/**
 * Returns the markup of each page. The print engine is not left to break pages, because WebKit,
 * which prints on iOS, neither repeats a table header nor keeps a table row whole.
 */
export function paginateSections(sections: readonly Section[], pageHeight: number): string[] {
  const pages: string[] = [];
  let page: Block = { html: '', height: 0 };

  function appendBlock({ html, height }: Block): void {
    page = { html: page.html + html, height: page.height + height };
  }

  function startPage(): void {
    if (page.html !== '') pages.push(page.html);
    page = { html: '', height: 0 };
  }

  for (const { header, rows, closingHtml } of sections) {
    const [firstRow, ...laterRows] = rows;
    if (firstRow === undefined) continue;

    if (page.height + header.height + firstRow.height > pageHeight) startPage();
    appendBlock(header);
    appendBlock(firstRow);
    for (const row of laterRows) {
      if (page.height + row.height > pageHeight) {
        page.html += closingHtml;
        startPage();
        appendBlock(header);
      }
      appendBlock(row);
    }
    page.html += closingHtml;
  }
  return [...pages, page.html];
}
