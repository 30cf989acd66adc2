import { normalizeSearchText } from '../../../domain/text/search-text';

const ABBREVIATION_LENGTH = 60;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Never ends inside a surrogate pair, half of which is not valid text. */
export function truncateText(text: string, maximumLength: number): string {
  return text.slice(0, maximumLength).replace(TRAILING_HIGH_SURROGATE, '').trimEnd();
}

/** Limits text from a file to what a message or a row can quote. */
export function abbreviateText(text: string): string {
  return text.length > ABBREVIATION_LENGTH ? `${truncateText(text, ABBREVIATION_LENGTH)}…` : text;
}

/** Folds the name of a vehicle or a fuel type for comparison. */
export function normalizeName(name: string): string {
  return normalizeSearchText(name).replace(/\.$/, '');
}
