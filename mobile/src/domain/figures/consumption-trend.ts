import type { EntryKind } from '@tankwatt/contract';

import { isDateInRange, type DateRange, type IsoDate } from '../dates';
import {
  calculateAverageConsumption,
  type Consumption,
  type ConsumptionEntry,
  type ConsumptionInterval,
} from './consumption';

type DatedInterval = ConsumptionInterval<ConsumptionEntry & { localDate: IsoDate }>;

/** `quantityPer100Km` is the average of all months. */
export interface ConsumptionTrend extends Consumption {
  kind: EntryKind;
  /** Null for a month in which no interval ends. */
  monthlyQuantitiesPer100Km: (number | null)[];
}

/**
 * Returns null without an interval of `kind`. Overall and per-energy figures are not comparable,
 * so the trend keeps the type that most of `intervals` have.
 */
export function calculateConsumptionTrend(
  intervals: readonly DatedInterval[],
  kind: EntryKind,
  monthRanges: readonly DateRange[],
): ConsumptionTrend | null {
  const kindIntervals = intervals.filter((interval) => interval.endEntry.kind === kind);
  const overallCount = kindIntervals.filter((interval) => interval.isOverall).length;
  const isOverall = overallCount > kindIntervals.length / 2;
  const comparableIntervals = kindIntervals.filter((interval) => interval.isOverall === isOverall);

  const quantityPer100Km = calculateAverageConsumption(comparableIntervals);
  if (quantityPer100Km === null) return null;

  const monthlyQuantitiesPer100Km = monthRanges.map((range) =>
    calculateAverageConsumption(
      comparableIntervals.filter((interval) => isDateInRange(interval.endEntry.localDate, range)),
    ),
  );
  return { kind, isOverall, quantityPer100Km, monthlyQuantitiesPer100Km };
}
