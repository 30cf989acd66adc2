import { toLatinDigits } from '../../../domain/text/digits';
import { parseNumberInput } from '../../../domain/text/number-input';
import type { DecimalMark } from '../parser/import-types';
import { findCurrency } from './currency-text';
import { hasUnit } from './unit-text';

interface NumberText {
  /** Digits and separators. */
  digits: string;
  exponent: number;
  isNegative: boolean;
  /** The currency or unit beside the number, or ''. */
  affix: string;
}

const MAXIMUM_CELL_LENGTH = 48;
/** Removes the binary floating point error of values such as 46.30099999999999. */
const MAXIMUM_DECIMALS = 9;
const NUMBER_CELL =
  /^(\D*?)((?:\B[.,])?\d(?:[\d.,'’ \u066b\u066c]*\d)?)(?:e([+-]?\d{1,2}))?(\D*3?)$/i;
const PRINTABLE_ASCII = /^[ -~]*$/;
/** 1.234 is a fraction or a thousand. */
const AMBIGUOUS_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Replaces non-Latin digits, fullwidth forms and no-break spaces, and removes direction marks. */
export function normalizeCell(cell: string): string {
  if (PRINTABLE_ASCII.test(cell)) return cell;
  return toLatinDigits(cell.normalize('NFKC')).replace(/[\u061c\u200e\u200f]/g, '');
}

/** Returns null unless `cell` is one number, with at most a currency or a unit beside it. */
export function splitNumberText(cell = ''): NumberText | null {
  if (cell === '' || cell.length > MAXIMUM_CELL_LENGTH) return null;
  const match = NUMBER_CELL.exec(normalizeCell(cell));
  if (match === null) return null;

  const [, prefix = '', digits = '', exponent = '0', suffix = ''] = match;
  const affix = `${prefix} ${suffix}`.replace(/[-−–+()]/g, '').trim();
  if (affix !== '' && !hasUnit(affix) && findCurrency(affix) === null) return null;
  const isNegative = /[-−(]/.test(prefix) || suffix.startsWith('-');
  return { digits, exponent: Number(exponent), isNegative, affix };
}

export function isAmbiguousNumber({ digits, exponent }: NumberText): boolean {
  return exponent === 0 && AMBIGUOUS_DIGITS.test(digits);
}

export function getOtherMark(mark: DecimalMark): DecimalMark {
  return mark === '.' ? ',' : '.';
}

/** Returns the last separator, or the other mark when it repeats and so groups thousands. */
export function findDecimalMark({ digits }: NumberText): DecimalMark | null {
  const lastIndex = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  if (lastIndex === -1) return null;
  const mark = digits[lastIndex] === '.' ? '.' : ',';
  return digits.indexOf(mark) === lastIndex ? mark : getOtherMark(mark);
}

/** `decimalMark` matters only for an ambiguous number. Returns null for misplaced separators. */
export function parseNumberText(text: NumberText, decimalMark: DecimalMark): number | null {
  const mantissa = parseNumberInput(text.digits, {
    minimumDecimals: 0,
    maximumDecimals: MAXIMUM_DECIMALS,
    allowsThreeDecimals: !isAmbiguousNumber(text) || text.digits.includes(decimalMark),
  });
  if (mantissa === null) return null;
  const magnitude = text.exponent === 0 ? mantissa : Number(`${mantissa}e${text.exponent}`);
  if (Number.isNaN(magnitude)) return null;
  return text.isNegative && magnitude > 0 ? -magnitude : magnitude;
}

/** Reads an integer code in any number format that a spreadsheet gave it. */
export function parseCode(cell?: string): number | null {
  const text = splitNumberText(cell);
  return text && parseNumberText(text, findDecimalMark(text) ?? '.');
}
