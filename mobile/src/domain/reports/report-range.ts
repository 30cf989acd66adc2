import { addYears } from 'date-fns/addYears';

import {
  addMonthsToMonth,
  getIsoMonth,
  getMonthRange,
  parseIsoDate,
  toIsoDate,
  type DateRange,
  type IsoDate,
} from '../dates';

const MAXIMUM_REPORT_YEARS = 5;
export const RANGE_PRESETS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number];
export type ReportRangeError = 'endBeforeStart' | 'tooLong';

function getYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

export function getPresetRange(preset: RangePreset, today: IsoDate): DateRange {
  const month = getIsoMonth(today);
  const year = parseIsoDate(today).getFullYear();
  switch (preset) {
    case 'thisMonth':
      return getMonthRange(month);
    case 'lastMonth':
      return getMonthRange(addMonthsToMonth(month, -1));
    case 'thisYear':
      return getYearRange(year);
    case 'lastYear':
      return getYearRange(year - 1);
  }
}

export function findRangePreset(range: DateRange, today: IsoDate): RangePreset | null {
  const matchingPreset = RANGE_PRESETS.find((preset) => {
    const { startDate, endDate } = getPresetRange(preset, today);
    return startDate === range.startDate && endDate === range.endDate;
  });
  return matchingPreset ?? null;
}

export function findReportRangeError({ startDate, endDate }: DateRange): ReportRangeError | null {
  if (endDate < startDate) return 'endBeforeStart';
  // Both end dates count, so a range that ends on its fifth anniversary is one day too long.
  const latestInvalidStartDate = toIsoDate(addYears(parseIsoDate(endDate), -MAXIMUM_REPORT_YEARS));
  return startDate <= latestInvalidStartDate ? 'tooLong' : null;
}
