import type { EntryKind } from '@tankwatt/contract';

import type { ImportedEntry } from './import-types';

export interface Trip {
  entry: ImportedEntry;
  tripKm: number | null;
}

/** A trip meter and an odometer round differently, and the former may be reset late. */
const TRIP_TOLERANCE_KM = 5;

/** Sets `missedPrevious` where the odometer advanced further than the trip. Takes one vehicle. */
export function flagMissedFillUps(trips: readonly Trip[]): void {
  const orderedTrips = [...trips].sort(
    (first, second) => (first.entry.odometer ?? 0) - (second.entry.odometer ?? 0),
  );
  const previousReadingsKm: Partial<Record<EntryKind, number>> = {};

  for (const { entry, tripKm } of orderedTrips) {
    if (entry.odometer === null) continue;
    const stepKm = entry.odometer - (previousReadingsKm[entry.kind] ?? entry.odometer);
    if (tripKm !== null && stepKm > tripKm + TRIP_TOLERANCE_KM) entry.missedPrevious = true;
    previousReadingsKm[entry.kind] = entry.odometer;
  }
}
