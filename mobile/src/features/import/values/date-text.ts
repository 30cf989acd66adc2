import { isExists } from 'date-fns/isExists';
import { parseISO } from 'date-fns/parseISO';

import { toRecordedDateTime, type IsoDate } from '../../../domain/dates';
import type { DateOrder } from '../parser/import-types';
import { findMonthNumber } from './month-names';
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
const UNIX_EPOCH_SERIAL = 25_569;
const SECONDS_PER_DAY = 86_400;

/** A spreadsheet's day count, for the years 1982 to 2064. */
const SERIAL_DATE = /^[345]\d{4}([.,]\d+)?$/;
/** A word between its numbers would be a month, and one of the numbers something else. */
const NUMERIC_DATE = /^\D*\d+\D{1,3}\d+\D{1,3}\d+\D*$/;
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

/** Rewrites `18.05`, `18 h 05`, `6:05 μ.μ.` and `下午 6:05` after a date for `TIME_SUFFIX`. */
function normalizeTime(text: string): string {
  return text
    .replace(/(\d.*\s)(\d{1,2}(?:(?:\.| h )\d\d){1,2})$/, (_, date: string, time: string) => {
      return date + time.replace(/\D+/g, ':');
    })
    .replace(/上午|凌晨|午前|오전|π\.?μ\.?$|ص$/, ' am')
    .replace(/下午|晚上|午後|오후|μ\.?μ\.?$|م$/, ' pm')
    .replace(/\s([ap]m)\s*(\d+:[\d:]+)$/i, ' $2 $1');
}

function splitCalendarDate(text: string): Pick<DateText, 'parts' | 'orders'> | null {
  const separatedText = SERIAL_DATE.test(text)
    ? convertSerialDate(text).slice(0, 10)
    : text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const numbers: string[] = separatedText.match(/\d+/g) ?? [];
  const [first = '', second = '', third = ''] = numbers;

  const monthNumber = numbers.length === 2 ? findMonthNumber(text) : null;
  if (monthNumber !== null) {
    const parts = [first, String(monthNumber), second];
    return { parts, orders: [first.length === 4 ? 'ymd' : 'dmy'] };
  }
  if (!NUMERIC_DATE.test(separatedText) || text.includes(':')) return null;
  if (first.length === 4) return { parts: numbers, orders: ['ymd'] };
  const allowsYearFirst = first.length === 2 && third.length <= 2;
  return { parts: numbers, orders: allowsYearFirst ? DATE_ORDERS : ['dmy', 'mdy'] };
}

/** Splits a date with an optional time. A date without a time is at the start of its day. */
export function splitDateText(cell: string): DateText | null {
  if (cell.length > MAXIMUM_CELL_LENGTH) return null;
  const normalizedCell = normalizeCell(cell).trim();
  const text = (
    SERIAL_DATE.test(normalizedCell)
      ? convertSerialDate(normalizedCell)
      : normalizeTime(normalizedCell)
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
