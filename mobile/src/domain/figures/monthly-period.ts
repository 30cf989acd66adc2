import { addMonthsToMonth, getMonthRange, type DateRange, type IsoMonth } from '../dates';

export const MAXIMUM_CHART_MONTH_COUNT = 6;

/** Consecutive calendar months, oldest first. */
export interface MonthlyPeriod {
  months: IsoMonth[];
  monthRanges: DateRange[];
  range: DateRange;
}

export function getMonthlyPeriod(lastMonth: IsoMonth, monthCount: number): MonthlyPeriod {
  const firstMonth = addMonthsToMonth(lastMonth, 1 - monthCount);
  const months = Array.from({ length: monthCount }, (_, index) =>
    addMonthsToMonth(firstMonth, index),
  );
  const { startDate } = getMonthRange(firstMonth);
  const { endDate } = getMonthRange(lastMonth);
  return { months, monthRanges: months.map(getMonthRange), range: { startDate, endDate } };
}
