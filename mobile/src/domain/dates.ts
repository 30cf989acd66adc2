import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';

/** `YYYY-MM-DD` */
export type IsoDate = string;
/** `YYYY-MM` */
export type IsoMonth = string;

/** Includes both end dates. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

const FIRST_DATE: IsoDate = '0000-01-01';

/** The latest date that a record can hold. */
export const LAST_DATE: IsoDate = '9999-12-31';

/** Returns the calendar date of `instant` in the device's time zone. */
export function toIsoDate(instant: Date): IsoDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the device's local time with its UTC offset, the format of `Entry.dateTime`. */
export function toRecordedDateTime(instant: Date): string {
  return formatISO(instant);
}

/** Returns the start of `date` in the device's time zone. */
export function parseIsoDate(date: IsoDate): Date {
  return parseISO(date);
}

/** Returns the date at the location where `dateTime` was recorded, in every time zone. */
export function getRecordedDate(dateTime: string): IsoDate {
  return dateTime.slice(0, 10);
}

/** Returns `dateTime` without its UTC offset. */
export function getLocalDateTime(dateTime: string): string {
  return dateTime.slice(0, 'YYYY-MM-DDTHH:mm:ss'.length);
}

export function getIsoMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

/** Stops at the limits of a four-digit year, because no record can hold a date beyond them. */
export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  const shiftedDate = addDays(parseISO(date), dayCount);
  if (shiftedDate.getFullYear() < 0) return FIRST_DATE;
  return shiftedDate.getFullYear() > 9999 ? LAST_DATE : toIsoDate(shiftedDate);
}

export function addMonthsToMonth(month: IsoMonth, monthCount: number): IsoMonth {
  return getIsoMonth(toIsoDate(addMonths(parseISO(month), monthCount)));
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function getMonthRange(month: IsoMonth): DateRange {
  return { startDate: `${month}-01`, endDate: toIsoDate(lastDayOfMonth(parseISO(month))) };
}

export function isDateInRange(date: IsoDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}
