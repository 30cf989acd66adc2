import { CURRENCY_CODES } from '../../../domain/currency-codes';

const CURRENCY_SYMBOL = /^[a-z]{0,3}[$¢-¥֏৳฿₠-\u20c0]$/i;
const CURRENCY_ABBREVIATION =
  /^(kr|zł|kč|ft|lei|kn|fr|rp|rm|rs|r|tl|đ|лв|руб|р|грн|円|元|원|บาท)$/i;

/** Returns the ISO 4217 code or the symbol in a header or beside a number. */
export function findCurrency(text = ''): string | null {
  if (text === '') return null;
  for (const word of text.normalize('NFKC').split(/[\s()[\]/_.,]+/)) {
    if (CURRENCY_SYMBOL.test(word) || CURRENCY_ABBREVIATION.test(word)) return word;
    if (CURRENCY_CODES.includes(word.toUpperCase())) return word.toUpperCase();
  }
  return null;
}
