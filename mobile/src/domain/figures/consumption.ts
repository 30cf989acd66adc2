import type { Entry, EntryKind, VehicleKind } from '@tankwatt/contract';

import { compareDistances } from '../units';

export type ConsumptionEntry = Pick<
  Entry,
  'kind' | 'odometer' | 'evOdometer' | 'quantity' | 'full' | 'missedPrevious'
>;

export interface Consumption {
  /** Litres or kWh. */
  quantityPer100Km: number;
  /** True when a REEV's figure is over its total distance, not the distance on that energy. */
  isOverall: boolean;
}

export interface ConsumptionInterval<EndEntry = ConsumptionEntry> extends Consumption {
  endEntry: EndEntry;
  quantity: number;
  distanceKm: number;
}

type IntervalDistance = Pick<ConsumptionInterval, 'distanceKm' | 'isOverall'>;

interface EntryGroup<GroupEntry> extends IntervalDistance {
  endEntry: GroupEntry;
  entries: GroupEntry[];
}

/**
 * Returns the full-to-full intervals of one vehicle: fill-ups, then charges, each oldest first.
 * `entries` must be ordered oldest first.
 */
export function findConsumptionIntervals<VehicleEntry extends ConsumptionEntry>(
  entries: readonly VehicleEntry[],
  vehicleKind: VehicleKind,
): ConsumptionInterval<VehicleEntry>[] {
  const groups = [
    ...groupByInterval(entries, 'fuel', vehicleKind),
    ...groupByInterval(entries, 'charge', vehicleKind),
  ];
  return groups
    .filter((group) => group.entries.every(isQuantityKnown))
    .map(({ entries: groupEntries, endEntry, distanceKm, isOverall }) => {
      const quantity = groupEntries.reduce((sum, entry) => sum + (entry.quantity ?? 0), 0);
      const quantityPer100Km = (quantity / distanceKm) * 100;
      return { endEntry, quantity, distanceKm, quantityPer100Km, isOverall };
    });
}

/** Returns total quantity over total distance per 100 km, or null without an interval. */
export function calculateAverageConsumption(
  intervals: readonly ConsumptionInterval[],
): number | null {
  if (intervals.length === 0) return null;
  const quantity = intervals.reduce((sum, interval) => sum + interval.quantity, 0);
  const distanceKm = intervals.reduce((sum, interval) => sum + interval.distanceKm, 0);
  return (quantity / distanceKm) * 100;
}

function groupByInterval<VehicleEntry extends ConsumptionEntry>(
  entries: readonly VehicleEntry[],
  kind: EntryKind,
  vehicleKind: VehicleKind,
): EntryGroup<VehicleEntry>[] {
  const groups: EntryGroup<VehicleEntry>[] = [];
  let openGroup: EntryGroup<VehicleEntry> | null = null;
  let previousFullEntry: VehicleEntry | null = null;
  let pendingEntries: VehicleEntry[] = [];

  for (const entry of entries) {
    if (entry.kind !== kind) continue;
    pendingEntries.push(entry);
    if (!entry.full) continue;

    const distance: IntervalDistance | null =
      previousFullEntry && measureInterval(previousFullEntry, entry, vehicleKind);
    if (distance !== null) {
      openGroup = { endEntry: entry, entries: pendingEntries, ...distance };
      groups.push(openGroup);
    } else if (openGroup !== null && isTopUp(openGroup.endEntry, entry)) {
      openGroup.entries.push(...pendingEntries);
    } else {
      openGroup = null;
    }
    previousFullEntry = entry;
    pendingEntries = [];
  }
  return groups;
}

/** Returns null when no odometer that both entries have shows an increase. */
function measureInterval(
  start: ConsumptionEntry,
  end: ConsumptionEntry,
  vehicleKind: VehicleKind,
): IntervalDistance | null {
  const totalKm = subtractReadings(end.odometer, start.odometer);
  if (totalKm !== null && compareDistances(totalKm, 0) <= 0) return null;

  if (vehicleKind === 'reev') {
    const electricKm = subtractReadings(end.evOdometer, start.evOdometer);
    const energyKm = end.kind === 'charge' ? electricKm : subtractReadings(totalKm, electricKm);
    const isChainOrdered = electricKm !== null && compareDistances(electricKm, 0) >= 0;
    if (isChainOrdered && energyKm !== null && compareDistances(energyKm, 0) > 0) {
      return { distanceKm: energyKm, isOverall: false };
    }
  }
  return totalKm === null ? null : { distanceKm: totalKm, isOverall: vehicleKind === 'reev' };
}

function isTopUp(fullEntry: ConsumptionEntry, laterFullEntry: ConsumptionEntry): boolean {
  const distanceKm =
    subtractReadings(laterFullEntry.odometer, fullEntry.odometer) ??
    subtractReadings(laterFullEntry.evOdometer, fullEntry.evOdometer);
  return distanceKm !== null && compareDistances(distanceKm, 0) === 0;
}

function isQuantityKnown(entry: ConsumptionEntry): boolean {
  return entry.quantity !== null && !entry.missedPrevious;
}

function subtractReadings(minuendKm: number | null, subtrahendKm: number | null): number | null {
  return minuendKm === null || subtrahendKm === null ? null : minuendKm - subtrahendKm;
}
