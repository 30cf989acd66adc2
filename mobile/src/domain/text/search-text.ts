import { toLatinDigits } from './digits';

/** Letters that readers treat as variants of others, but that Unicode does not decompose. */
const LETTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '\u2019': "'", // The apostrophe that iOS types
  '\u0629': '\u0647', // Teh marbuta to heh
  '\u0649': '\u064a', // Alef maksura to yeh
  '\u06cc': '\u064a', // Persian yeh to Arabic yeh
  '\u06a9': '\u0643', // Persian kaf to Arabic kaf
};
const FOLDED_LETTERS = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');

// Indic and Thai vowel signs and Japanese voicing marks are kept, because they change the word.
const ACCENTS = /[\u0300-\u036f]/g;
const HEBREW_MARKS = /[\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7]/g;
const ARABIC_MARKS = /[\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed]/g;
/** The soft hyphen, the Arabic tatweel, and zero-width and direction characters. */
const LAYOUT_CHARACTERS = /[\u00ad\u0640\u200b-\u200f]/g;

/**
 * Folds case and accents, because SQLite's `LIKE` and `lower()` fold ASCII only.
 * The result is stored in `entries.search_text`, so a change requires rewriting that column.
 */
export function normalizeSearchText(text: string): string {
  return toLatinDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(HEBREW_MARKS, '')
    .replace(ARABIC_MARKS, '')
    .replace(LAYOUT_CHARACTERS, '')
    .replace(FOLDED_LETTERS, (letter) => LETTER_FOLDS[letter] ?? letter);
}

/** Returns the normalized words of `query`. An entry matches when it contains all of them. */
export function getSearchTerms(query: string): string[] {
  return normalizeSearchText(query).match(/\S+/g) ?? [];
}
