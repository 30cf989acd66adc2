import { getSearchTerms, normalizeSearchText } from './search-text';

describe('normalizeSearchText', () => {
  it.each([
    ['Café', 'CAFE'],
    ['Hauptstraße', 'HAUPTSTRASSE'],
    ['STRAẞE', 'strasse'],
    ['Tromsø', 'tromso'],
    ['Łódź', 'lodz'],
    ['Đà Nẵng', 'da nang'],
    ['Diyarbakır', 'DİYARBAKIR'],
    ['Βόλος', 'ΒΟΛΟΣ'],
    ['ΟΔΟΣ', 'οδοσ'],
    ['Орёл', 'ОРЕЛ'],
    ['مَحَطَّة', 'محطه'],
    ['أحمـــد', 'احمد'],
    ['بنزین', 'بنزين'],
    ['דֶּלֶק', 'דלק'],
    ['ｶﾞｿﾘﾝ', 'ガソリン'],
    ['Ｅ８５', 'e85'],
    ['٩٥', '95'],
    ['Sam’s', "sam's"],
  ])('folds %s and %s to the same text', (first, second) => {
    expect(normalizeSearchText(first)).toBe(normalizeSearchText(second));
  });

  it.each([
    ['कार', 'कर'],
    ['ป่า', 'ปา'],
    ['ガス', 'カス'],
  ])('keeps %s distinct from %s', (first, second) => {
    expect(normalizeSearchText(first)).not.toBe(normalizeSearchText(second));
  });
});

describe('getSearchTerms', () => {
  it('splits a query into normalized words', () => {
    expect(getSearchTerms('  Diesel  KÖLN ')).toEqual(['diesel', 'koln']);
  });

  it('returns no terms for a blank query', () => {
    expect(getSearchTerms('  ')).toEqual([]);
  });
});
