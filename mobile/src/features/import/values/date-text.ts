import { isExists } from 'date-fns/isExists';
import { parseISO } from 'date-fns/parseISO';

import { toRecordedDateTime, type IsoDate } from '../../../domain/dates';
import type { DateOrder } from '../parser/import-types';
import { normalizeCell } from './number-text';

interface DateText {
  /** Day, month and year as digits, in the order of the cell. */
  parts: string[];
  /** The orders that the spelling allows. */
  orders: readonly DateOrder[];
  /** `HH:mm:ss` */
  time: string;
  /** `Z`, `-07:00`, or '' for the device's time zone. */
  utcOffset: string;
}

export const DATE_ORDERS: readonly DateOrder[] = ['dmy', 'mdy', 'ymd'];

const MAXIMUM_CELL_LENGTH = 64;
const MINIMUM_YEAR = 1950;
const MAXIMUM_YEAR = 2099;
/** A two-digit year from this one on belongs to the 20th century. */
const CENTURY_PIVOT = 70;
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const UNIX_EPOCH_SERIAL = 25_569;
const SECONDS_PER_DAY = 86_400;

/** A spreadsheet's day count, for the years 1982 to 2064. */
const SERIAL_DATE = /^[345]\d{4}([.,]\d+)?$/;
const TIME_SUFFIX =
  /[t\s](\d{1,2}):([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\.?)?\s*(z|utc|gmt)?(?:([+-][01]\d):?([0-5]\d))?$/;

function padDigits(value: number | string): string {
  return String(value).padStart(2, '0');
}

/** Returns `YYYY-MM-DDTHH:mm:ss`. */
function convertSerialDate(serialText: string): string {
  const dayCount = Number(serialText.replace(',', '.')) - UNIX_EPOCH_SERIAL;
  return new Date(Math.round(dayCount * SECONDS_PER_DAY) * 1000).toISOString().slice(0, 19);
}

function splitCalendarDate(text: string): Pick<DateText, 'parts' | 'orders'> | null {
  const separatedText = SERIAL_DATE.test(text)
    ? convertSerialDate(text).slice(0, 10)
    : text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const numbers: string[] = separatedText.match(/\d+/g) ?? [];
  const [first = '', second = '', third = ''] = numbers;
  const words: string[] = separatedText.match(/[a-z]{3,}/g) ?? [];
  const monthIndex = MONTH_NAMES.findIndex((name) => words.at(-1)?.startsWith(name));

  if (monthIndex !== -1 && numbers.length === 2) {
    const parts = [first, String(monthIndex + 1), second];
    return { parts, orders: [first.length === 4 ? 'ymd' : 'dmy'] };
  }
  if (monthIndex !== -1 || numbers.length !== 3 || text.includes(':')) return null;
  if (first.length === 4) return { parts: numbers, orders: ['ymd'] };
  const allowsYearFirst = first.length === 2 && third.length <= 2;
  return { parts: numbers, orders: allowsYearFirst ? DATE_ORDERS : ['dmy', 'mdy'] };
}

/** Splits a date with an optional time. A date without a time is at the start of its day. */
export function splitDateText(cell: string): DateText | null {
  if (cell.length > MAXIMUM_CELL_LENGTH) return null;
  const normalizedCell = normalizeCell(cell).trim();
  const text = (
    SERIAL_DATE.test(normalizedCell) ? convertSerialDate(normalizedCell) : normalizedCell
  ).toLowerCase();

  const timeMatch = TIME_SUFFIX.exec(text);
  const [, hourText = '0', minute = '00', second = '00', meridiem, zone, offsetHour, offsetMinute] =
    timeMatch ?? [];
  const hour = meridiem ? (Number(hourText) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hourText);
  const calendarDate = splitCalendarDate(text.slice(0, timeMatch?.index).trim());
  if (calendarDate === null || Number(hourText) > 23) return null;

  const zoneOffset = zone ? 'Z' : '';
  return {
    ...calendarDate,
    time: `${padDigits(hour)}:${minute}:${second}`,
    utcOffset: offsetHour ? `${offsetHour}:${offsetMinute}` : zoneOffset,
  };
}

function parseYear(digits: string): number {
  const year = Number(digits);
  if (digits.length !== 2) return year;
  return year + (year < CENTURY_PIVOT ? 2000 : 1900);
}

/** `fileOrder` applies when the spelling allows several. Returns null for a nonexistent date. */
export function parseCalendarDate(
  { parts, orders }: DateText,
  fileOrder: DateOrder,
): IsoDate | null {
  const order = orders.length === 1 ? (orders[0] ?? fileOrder) : fileOrder;
  const year = parseYear(parts[order.indexOf('y')] ?? '');
  const month = Number(parts[order.indexOf('m')]);
  const day = Number(parts[order.indexOf('d')]);

  const isValid = year >= MINIMUM_YEAR && year <= MAXIMUM_YEAR && isExists(year, month - 1, day);
  return isValid ? `${year}-${padDigits(month)}-${padDigits(day)}` : null;
}

/** Returns the format of `Entry.dateTime`. */
export function parseDateTime(text: DateText, fileOrder: DateOrder): string | null {
  const date = parseCalendarDate(text, fileOrder);
  if (date === null) return null;
  const localTime = `${date}T${text.time}`;
  return text.utcOffset ? localTime + text.utcOffset : toRecordedDateTime(parseISO(localTime));
}
