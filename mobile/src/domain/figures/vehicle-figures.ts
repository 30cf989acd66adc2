import { ENTRY_KINDS, type Vehicle } from '@tankwatt/contract';

import { getIsoMonth, isDateInRange, type DateRange, type IsoMonth } from '../dates';
import { findConsumptionIntervals, type ConsumptionEntry } from './consumption';
import { calculateConsumptionTrend, type ConsumptionTrend } from './consumption-trend';
import {
  calculateBreakEven,
  calculateEnergySplit,
  type BreakEven,
  type EnergySplit,
} from './energy-split';
import type { MonthlyPeriod } from './monthly-period';
import { calculatePeriodFigures, type PeriodEntry, type PeriodFigures } from './period-figures';

interface SplitFigures extends PeriodFigures {
  /** Null unless the vehicle is a REEV with an entry in the period. */
  energySplit: EnergySplit | null;
}

export interface MonthFigures extends SplitFigures {
  month: IsoMonth;
}

export interface VehicleFigures {
  total: SplitFigures;
  /** One element for each month of the period. */
  monthly: MonthFigures[];
  /** One element for each energy that has a full-to-full interval in the period. */
  consumptionTrends: ConsumptionTrend[];
  breakEven: BreakEven | null;
  /** True when an entry of the period follows another entry. */
  hasTwoEntries: boolean;
}

/**
 * `entries` are ordered oldest first. They include the readings on either side of `period`, and
 * all of each full-to-full interval that ends in it.
 */
export function calculateVehicleFigures(
  vehicle: Vehicle,
  entries: readonly (PeriodEntry & ConsumptionEntry)[],
  period: MonthlyPeriod,
): VehicleFigures {
  const periodEntries = entries.filter((entry) => isDateInRange(entry.localDate, period.range));
  const intervals = findConsumptionIntervals(entries, vehicle.kind).filter(({ endEntry }) =>
    isDateInRange(endEntry.localDate, period.range),
  );
  const hasEarlierEntry = entries.some((entry) => entry.localDate < period.range.startDate);
  return {
    total: calculateSplitFigures(vehicle, entries, period.range),
    monthly: period.monthRanges.map((range) => ({
      month: getIsoMonth(range.startDate),
      ...calculateSplitFigures(vehicle, entries, range),
    })),
    consumptionTrends: ENTRY_KINDS.flatMap(
      (kind) => calculateConsumptionTrend(intervals, kind, period.monthRanges) ?? [],
    ),
    breakEven: calculateBreakEven(periodEntries, intervals),
    hasTwoEntries: periodEntries.length >= (hasEarlierEntry ? 1 : 2),
  };
}

function calculateSplitFigures(
  vehicle: Vehicle,
  entries: readonly PeriodEntry[],
  range: DateRange,
): SplitFigures {
  const figures = calculatePeriodFigures(vehicle, entries, range);
  const energySplit =
    vehicle.kind === 'reev' && figures.entryCount > 0
      ? calculateEnergySplit(vehicle, entries, range, figures.distanceKm)
      : null;
  return { energySplit, ...figures };
}
