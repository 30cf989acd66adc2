import type { Entry } from '@tankwatt/contract';

import { isDateInRange, type DateRange } from '../dates';
import { AMOUNT_SUM_DECIMALS, sumAmounts } from '../money';
import { compareDistances } from '../units';
import {
  estimateOdometerReadings,
  measurePeriodDistance,
  type OdometerEntry,
  type PeriodDistance,
  type StartReadings,
} from './odometer';

export type PeriodEntry = OdometerEntry & Pick<Entry, 'kind' | 'quantity' | 'totalCost'>;

export interface PeriodFigures extends PeriodDistance {
  totalCost: number;
  entryCount: number;
  costPer100Km: number | null;
}

/** Returns null for a `distanceKm` of 0. */
export function calculateCostPer100Km(cost: number, distanceKm: number): number | null {
  return compareDistances(distanceKm, 0) > 0 ? (cost * 100) / distanceKm : null;
}

/** Rounds away the binary error once, which is much faster than adding in decimal arithmetic. */
export function sumEntryCosts(entries: readonly PeriodEntry[]): number {
  return Number(
    entries.reduce((sum, entry) => sum + entry.totalCost, 0).toFixed(AMOUNT_SUM_DECIMALS),
  );
}

type CostFigures = Pick<PeriodFigures, 'totalCost' | 'distanceKm' | 'costPer100Km'>;

/** Totals the figures that several vehicles have in one period. */
export function combinePeriodFigures(figures: readonly CostFigures[]): CostFigures {
  const totalCost = sumAmounts(figures.map((vehicleFigures) => vehicleFigures.totalCost));
  const distanceKm = figures.reduce((sum, vehicleFigures) => sum + vehicleFigures.distanceKm, 0);
  return { totalCost, distanceKm, costPer100Km: calculateCostPer100Km(totalCost, distanceKm) };
}

/** `entries` are ordered oldest first, and include the readings on either side of `range`. */
export function calculatePeriodFigures(
  vehicle: StartReadings,
  entries: readonly PeriodEntry[],
  range: DateRange,
): PeriodFigures {
  const readings = estimateOdometerReadings(vehicle, entries);
  const distance = measurePeriodDistance(readings, vehicle.startOdometer, range);
  const periodEntries = entries.filter((entry) => isDateInRange(entry.localDate, range));
  const totalCost = sumEntryCosts(periodEntries);
  return {
    totalCost,
    entryCount: periodEntries.length,
    costPer100Km: calculateCostPer100Km(totalCost, distance.distanceKm),
    ...distance,
  };
}
