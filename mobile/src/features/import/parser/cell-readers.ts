import { RECORD_LIMITS } from '@tankwatt/contract';

import { getRecordedDate } from '../../../domain/dates';
import { toStoredDistance } from '../../../domain/units';
import { truncateText } from '../values/free-text';
import { findCurrency } from '../values/currency-text';
import { parseDateTime, splitDateText } from '../values/date-text';
import { parseFlagText } from '../values/flag-text';
import { parseNumberText, splitNumberText } from '../values/number-text';
import { findDistanceUnits } from '../values/unit-text';
import type { Conventions, ImportOptions } from './import-types';
import { createRowError, type RowError, type RowReason } from './row-error';
import type { SourceRecord } from './source-file';

/** The state of one record's conversion. A reader reports an invalid cell and treats it as empty. */
export interface RowContext {
  rowNumber: number;
  conventions: Conventions;
  options: ImportOptions;
  fileCurrency: string | null;
  errors: RowError[];
}

const EMPTY_CELL = /^[-–—]?$/;
/** Every control character but tab and line feed. PostgreSQL cannot store NUL. */
const CONTROL_CHARACTERS = /[^\t\n -\uffff]/g;

export function addRowError(context: RowContext, reason: RowReason, cell?: string): null {
  context.errors.push(createRowError(context.rowNumber, reason, cell));
  return null;
}

/** A spreadsheet's accounting format writes 0 as a dash beside the currency: `$ -`. */
function isAccountingZero(cell: string): boolean {
  return /^\D*-\D*$/.test(cell) && findCurrency(cell.replace('-', ' ')) !== null;
}

export function readNumber(
  context: RowContext,
  cell = '',
  maximum: number = RECORD_LIMITS.amount,
): number | null {
  if (EMPTY_CELL.test(cell)) return null;
  if (isAccountingZero(cell)) return 0;
  const text = splitNumberText(cell);
  const value = text && parseNumberText(text, context.conventions.decimalMark);
  if (value === null) return addRowError(context, 'invalidNumber', cell);
  return value < 0 || value > maximum ? addRowError(context, 'numberOutOfRange', cell) : value;
}

/** Returns kilometres. A unit beside the number overrides the file's. */
export function readDistance(context: RowContext, cell?: string): number | null {
  const distance = readNumber(context, cell);
  if (distance === null) return null;
  const [unit = context.conventions.distanceUnit] = findDistanceUnits(splitNumberText(cell)?.affix);
  const distanceKm = toStoredDistance(distance, unit);
  return distanceKm > RECORD_LIMITS.odometerKm
    ? addRowError(context, 'numberOutOfRange', cell)
    : distanceKm;
}

export function readDateTime(context: RowContext, { date, time }: SourceRecord): string | null {
  if (!date) return addRowError(context, 'missingDate');
  const cell = time ? `${date} ${time}` : date;
  const text = splitDateText(cell);
  const dateTime = text && parseDateTime(text, context.conventions.dateOrder);
  if (dateTime === null) return addRowError(context, 'invalidDate', cell);

  const { today } = context.options;
  const isFuture = today !== undefined && getRecordedDate(dateTime) > today;
  return isFuture ? addRowError(context, 'futureDate', date) : dateTime;
}

export function readFlag(context: RowContext, cell = ''): boolean | null {
  if (EMPTY_CELL.test(cell)) return null;
  return parseFlagText(cell) ?? addRowError(context, 'invalidFlag', cell);
}

export function readText(
  context: RowContext,
  cell: string | undefined,
  maximumLength: number,
): string {
  const text = cell?.replace(CONTROL_CHARACTERS, '') ?? '';
  if (text.length <= maximumLength) return text;
  addRowError(context, 'textTooLong', text);
  return truncateText(text, maximumLength);
}

/** Reads one line of text, so that spellings which look the same are the same name. */
export function readName(
  context: RowContext,
  cell: string | undefined,
  maximumLength: number,
): string {
  return readText(context, cell?.normalize('NFC').replace(/\s+/g, ' '), maximumLength).trim();
}

export function readCurrency(context: RowContext, record: SourceRecord): string | null {
  // A withdrawn currency such as DEM is not in the list of codes, but must still be named.
  if (record.currency) return findCurrency(record.currency) ?? record.currency;
  const affix = splitNumberText(record.totalCost || record.unitPrice)?.affix;
  return findCurrency(affix) ?? context.fileCurrency;
}
