import type { EntryKind } from '@tankwatt/contract';

import { isDateInRange, type DateRange } from '../dates';
import { compareDistances } from '../units';
import { calculateAverageConsumption, type ConsumptionInterval } from './consumption';
import { measureElectricDistanceKm, type StartReadings } from './odometer';
import { calculateCostPer100Km, sumEntryCosts, type PeriodEntry } from './period-figures';

export interface EnergyShare {
  cost: number;
  /** Null when the readings do not show the distance on this energy. */
  distanceKm: number | null;
  /** Null without a distance, or without an entry of this energy. */
  costPer100Km: number | null;
}

export type EnergySplit = Record<EntryKind, EnergyShare>;

export interface BreakEven {
  /** The electricity price above which driving on fuel is cheaper. */
  pricePerKwh: number;
  /** The average price that the driver paid. */
  paidPricePerKwh: number;
}

/** Divides a REEV's spending in `range`, and its `totalKm` there, between battery and fuel. */
export function calculateEnergySplit(
  vehicle: StartReadings,
  entries: readonly PeriodEntry[],
  range: DateRange,
  totalKm: number,
): EnergySplit {
  const electricKm = measureElectricDistanceKm(vehicle, entries, range);
  const hasFuelDistance = electricKm !== null && compareDistances(totalKm, electricKm) > 0;
  const periodEntries = entries.filter((entry) => isDateInRange(entry.localDate, range));
  return {
    charge: calculateShare(periodEntries, 'charge', electricKm),
    fuel: calculateShare(periodEntries, 'fuel', hasFuelDistance ? totalKm - electricKm : null),
  };
}

/** Returns null unless both energies have a price and a consumption over their own distance. */
export function calculateBreakEven(
  entries: readonly PeriodEntry[],
  intervals: readonly ConsumptionInterval[],
): BreakEven | null {
  const litresPer100Km = calculateEnergyConsumption(intervals, 'fuel');
  const kwhPer100Km = calculateEnergyConsumption(intervals, 'charge');
  if (litresPer100Km === null || kwhPer100Km === null) return null;

  const pricePerLitre = calculateAveragePrice(entries, 'fuel');
  const paidPricePerKwh = calculateAveragePrice(entries, 'charge');
  if (pricePerLitre === null || paidPricePerKwh === null) return null;

  return { pricePerKwh: (litresPer100Km * pricePerLitre) / kwhPer100Km, paidPricePerKwh };
}

function calculateShare(
  entries: readonly PeriodEntry[],
  kind: EntryKind,
  distanceKm: number | null,
): EnergyShare {
  const kindEntries = entries.filter((entry) => entry.kind === kind);
  const cost = sumEntryCosts(kindEntries);
  const hasRatio = distanceKm !== null && kindEntries.length > 0;
  return {
    cost,
    distanceKm,
    costPer100Km: hasRatio ? calculateCostPer100Km(cost, distanceKm) : null,
  };
}

function calculateEnergyConsumption(
  intervals: readonly ConsumptionInterval[],
  kind: EntryKind,
): number | null {
  return calculateAverageConsumption(
    intervals.filter((interval) => interval.endEntry.kind === kind && !interval.isOverall),
  );
}

function calculateAveragePrice(entries: readonly PeriodEntry[], kind: EntryKind): number | null {
  const measuredEntries = entries.filter((entry) => entry.kind === kind && entry.quantity !== null);
  if (measuredEntries.length === 0) return null;
  const quantity = measuredEntries.reduce((sum, entry) => sum + (entry.quantity ?? 0), 0);
  return sumEntryCosts(measuredEntries) / quantity;
}
