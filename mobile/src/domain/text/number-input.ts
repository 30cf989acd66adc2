import { memoizeByOptions } from '../memoize-by-options';
import { getCurrencyDecimals, roundHalfUp, UNIT_PRICE_DECIMALS } from '../money';
import { toLatinDigits } from './digits';

export interface NumberInputFormat {
  minimumDecimals: number;
  maximumDecimals: number;
  /** When false, a lone separator before exactly three digits groups thousands. */
  allowsThreeDecimals: boolean;
}

export const INTEGER_INPUT: NumberInputFormat = {
  minimumDecimals: 0,
  maximumDecimals: 0,
  allowsThreeDecimals: false,
};

export const DISTANCE_INPUT: NumberInputFormat = {
  minimumDecimals: 0,
  maximumDecimals: 1,
  allowsThreeDecimals: false,
};

export const QUANTITY_INPUT: NumberInputFormat = {
  minimumDecimals: 0,
  maximumDecimals: 3,
  allowsThreeDecimals: true,
};

export function getAmountInput(currency: string): NumberInputFormat {
  const decimalCount = getCurrencyDecimals(currency);
  return {
    minimumDecimals: decimalCount,
    maximumDecimals: decimalCount,
    allowsThreeDecimals: decimalCount === 3,
  };
}

export function getUnitPriceInput(currency: string): NumberInputFormat {
  const decimalCount = getCurrencyDecimals(currency);
  return {
    minimumDecimals: decimalCount,
    maximumDecimals: UNIT_PRICE_DECIMALS,
    allowsThreeDecimals: decimalCount > 0,
  };
}

const UNGROUPED_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
/** One repeated group separator (Indian groups have two digits), then a different decimal mark. */
const GROUPED_NUMBER = /^([1-9]\d*([., ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

/** Maps every locale's digits and separators to ASCII digits, `.`, `,` and the space. */
function normalizeNumberText(text: string): string {
  return toLatinDigits(text)
    .replace(/[\u061c\u200e\u200f]/g, '')
    .replace(/[\u066b\uff0e\u3002]/g, '.')
    .replace(/[\u060c\uff0c]/g, ',')
    .replace(/[\s'\u2019\u066c]/g, ' ')
    .trim();
}

/** Rounds to `format.maximumDecimals`. Returns null unless `text` is a non-negative number. */
export function parseNumberInput(text: string, format: NumberInputFormat): number | null {
  const normalizedText = normalizeNumberText(text);
  const grouped = GROUPED_NUMBER.exec(normalizedText);
  const ungrouped = UNGROUPED_NUMBER.exec(normalizedText);
  // Both patterns match only a lone separator before exactly three digits.
  const match = format.allowsThreeDecimals ? (ungrouped ?? grouped) : (grouped ?? ungrouped);
  if (match === null) return null;

  const integerDigits = (match[1] ?? '').replace(/\D/g, '');
  const fractionDigits = match[match.length - 1] ?? '';
  const value = Number(`${integerDigits}.${fractionDigits}`);
  return Number.isFinite(value) ? roundHalfUp(value, format.maximumDecimals) : null;
}

const getNumberFormat = memoizeByOptions(
  ({ locale, ...options }: Intl.NumberFormatOptions & { locale: string }) =>
    new Intl.NumberFormat(locale, options),
);

/** Returns localized text that `parseNumberInput` reads as the same value, or '' for null. */
export function formatNumberInput(
  value: number | null,
  format: NumberInputFormat,
  locale: string,
): string {
  if (value === null) return '';
  const roundedValue = roundHalfUp(value, format.maximumDecimals);
  // JPY 171.125 would be read as 171,125, so it is written as 171.1250.
  const needsPadding = !format.allowsThreeDecimals && /\.\d{3}$/.test(String(roundedValue));

  return getNumberFormat({
    locale,
    minimumFractionDigits: needsPadding ? format.maximumDecimals : format.minimumDecimals,
    maximumFractionDigits: format.maximumDecimals,
    // With three decimals allowed, 1,650 would be read as 1.65.
    useGrouping: !format.allowsThreeDecimals,
  }).format(roundedValue);
}

/** Returns `text` as it was read, or unchanged if it is not a number. */
export function reformatNumberInput(
  text: string,
  format: NumberInputFormat,
  locale: string,
): string {
  const value = parseNumberInput(text, format);
  return value === null ? text : formatNumberInput(value, format, locale);
}
