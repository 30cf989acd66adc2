import type {
  EntryIdentity,
  VehicleSnapshot,
} from '../../../data/import/import-snapshot-repository';
import {
  findOdometerConflict,
  ODOMETER_CHAINS,
  type OdometerChain,
} from '../../../domain/entries/odometer-order';

interface Reading {
  entry: EntryIdentity;
  instantMs: number;
  readingKm: number;
}

/** Returns the readings of `entries` on `chain`, oldest first. */
export function listReadings(entries: readonly EntryIdentity[], chain: OdometerChain): Reading[] {
  return entries
    .flatMap((entry) => {
      const readingKm = entry[chain];
      return readingKm === null ? [] : { entry, readingKm, instantMs: Date.parse(entry.dateTime) };
    })
    .sort(
      (first, second) => first.instantMs - second.instantMs || first.readingKm - second.readingKm,
    );
}

function groupByInstant(readings: readonly Reading[]): Reading[][] {
  const groups: Reading[][] = [];
  for (const reading of readings) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.[0]?.instantMs === reading.instantMs) lastGroup.push(reading);
    else groups.push([reading]);
  }
  return groups;
}

/** Returns the entries that History will mark once `newEntries` are added to `target`. */
export function findConflictingEntries(
  newEntries: readonly EntryIdentity[],
  target: VehicleSnapshot | null,
): Set<EntryIdentity> {
  const allEntries = [...(target?.entries ?? []), ...newEntries];
  const conflictingEntries = new Set<EntryIdentity>();

  for (const chain of ODOMETER_CHAINS) {
    const outerReadings = target?.outerReadings[chain];
    const groups = groupByInstant(listReadings(allEntries, chain));
    groups.forEach((group, index) => {
      const bounds = {
        startKm: null,
        previousKm: groups[index - 1]?.at(-1)?.readingKm ?? outerReadings?.previousKm ?? null,
        nextKm: groups[index + 1]?.[0]?.readingKm ?? outerReadings?.nextKm ?? null,
      };
      for (const { entry, readingKm } of group) {
        if (findOdometerConflict(readingKm, bounds) !== null) conflictingEntries.add(entry);
      }
    });
  }
  return conflictingEntries;
}
