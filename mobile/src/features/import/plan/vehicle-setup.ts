import type { VehicleKind } from '@tankwatt/contract';

import type { VehicleSetup } from '../../../data/import/import-repository';
import type { VehicleSnapshot } from '../../../data/import/import-snapshot-repository';
import { START_READING_FIELDS, type OdometerChain } from '../../../domain/entries/odometer-order';
import { ENTRY_KINDS_BY_VEHICLE_KIND } from '../../../domain/vehicle-kinds';
import type { ImportedEntry, ImportedServiceRecord, ImportedVehicle } from '../parser/import-types';
import { listReadings } from './odometer-chains';

function deriveKind(entries: readonly ImportedEntry[], storedKind?: VehicleKind): VehicleKind {
  const entryKinds = new Set([
    ...entries.map((entry) => entry.kind),
    ...(storedKind ? ENTRY_KINDS_BY_VEHICLE_KIND[storedKind] : []),
  ]);
  if (entryKinds.size > 1 || entries.some((entry) => entry.evOdometer !== null)) return 'reev';
  return entryKinds.has('charge') ? 'electric' : 'gas';
}

/** The earliest reading replaces the start of a vehicle without entries, and lowers any other. */
function deriveStartReading(
  entries: readonly ImportedEntry[],
  target: VehicleSnapshot | null,
  chain: OdometerChain,
): number | null {
  const storedStartKm = target?.vehicle[START_READING_FIELDS[chain]] ?? null;
  const [earliest] = listReadings(entries, chain);
  if (earliest === undefined) return storedStartKm;
  if (storedStartKm === null || !target?.hasEntries) return earliest.readingKm;
  return Math.min(storedStartKm, earliest.readingKm);
}

function findLowestReading(records: readonly ImportedServiceRecord[]): number {
  const readingsKm = records.flatMap((record) => record.odometer ?? []);
  return readingsKm.sort((first, second) => first - second)[0] ?? 0;
}

/**
 * A service reading is the start only for a new vehicle without other readings, because the
 * distance from the start to the first entry counts towards that entry's month.
 */
export function deriveVehicleSetup(
  { entries, serviceRecords }: ImportedVehicle,
  target: VehicleSnapshot | null,
): VehicleSetup {
  return {
    kind: deriveKind(entries, target?.vehicle.kind),
    startOdometer:
      deriveStartReading(entries, target, 'odometer') ?? findLowestReading(serviceRecords),
    startEvOdometer: deriveStartReading(entries, target, 'evOdometer'),
  };
}
