import type { TFunction } from 'i18next';

import {
  countDaysBetween,
  getLocalDateTime,
  toRecordedDateTime,
  type DateRange,
  type IsoDate,
  type IsoMonth,
} from '../../domain/dates';
import { memoizeByOptions } from '../../domain/memoize-by-options';

const DATE_STYLES = {
  /** 22 Mar */
  dayMonthShort: { day: 'numeric', month: 'short' },
  /** 22 March */
  dayMonth: { day: 'numeric', month: 'long' },
  /** 22 Mar 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 22 March 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** M */
  weekdayNarrow: { weekday: 'narrow' },
  /** Mon */
  weekdayShort: { weekday: 'short' },
  /** Monday */
  weekday: { weekday: 'long' },
  /** Monday 22 March */
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const MONTH_STYLES = {
  /** Mar */
  short: { month: 'short' },
  /** March */
  long: { month: 'long' },
  /** March 2027 */
  withYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export interface DateFormatter {
  formatDate: (date: IsoDate, style: keyof typeof DATE_STYLES) => string;
  formatMonth: (month: IsoMonth, style: keyof typeof MONTH_STYLES) => string;
  /** Today, Yesterday, a weekday of the past week, or the date, with its year if that differs. */
  formatRelativeDate: (date: IsoDate, today: IsoDate) => string;
  formatDateRange: (range: DateRange) => string;
  /** The time of `instant` in the device's time zone. */
  formatTime: (instant: Date) => string;
  /** The time of an `Entry.dateTime` at the location where it was recorded. */
  formatRecordedTime: (dateTime: string) => string;
}

export function createDateFormatter(
  locale: string,
  uses24HourClock: boolean | null,
  t: TFunction,
): DateFormatter {
  // Figures are grouped by Gregorian month in every language. Local fields are formatted as UTC,
  // so a cached format does not depend on the device's time zone.
  const getDateFormat = memoizeByOptions(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(`${locale}-u-ca-gregory`, { ...options, timeZone: 'UTC' }),
  );

  function formatDate(date: IsoDate, style: keyof typeof DATE_STYLES): string {
    return getDateFormat(DATE_STYLES[style]).format(new Date(date));
  }

  function formatMonth(month: IsoMonth, style: keyof typeof MONTH_STYLES): string {
    // CLDR gives a Greek month in the genitive unless a year follows it.
    if (style === 'long' && locale.startsWith('el'))
      return formatMonth(month, 'withYear').replace(/\s\d+$/, '');
    return getDateFormat(MONTH_STYLES[style]).format(new Date(`${month}-01`));
  }

  function formatRelativeDate(date: IsoDate, today: IsoDate): string {
    const ageInDays = countDaysBetween(date, today);
    if (ageInDays === 0) return t('common.today');
    if (ageInDays === 1) return t('common.yesterday');
    if (ageInDays > 1 && ageInDays < 7) return formatDate(date, 'weekday');
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDate(date, isCurrentYear ? 'dayMonthShort' : 'medium');
  }

  function formatRecordedTime(dateTime: string): string {
    const options: Intl.DateTimeFormatOptions = {
      hour: uses24HourClock ? '2-digit' : 'numeric',
      minute: '2-digit',
    };
    if (uses24HourClock !== null) options.hourCycle = uses24HourClock ? 'h23' : 'h12';
    return getDateFormat(options).format(new Date(`${getLocalDateTime(dateTime)}Z`));
  }

  return {
    formatDate,
    formatRelativeDate,
    formatRecordedTime,
    formatMonth,
    formatDateRange: ({ startDate, endDate }) =>
      t('common.range', {
        start: formatDate(startDate, 'medium'),
        end: formatDate(endDate, 'medium'),
      }),
    formatTime: (instant) => formatRecordedTime(toRecordedDateTime(instant)),
  };
}
