import type { VehicleSnapshot } from '../../../data/import/import-snapshot-repository';
import { ENTRY_KINDS_BY_VEHICLE_KIND } from '../../../domain/vehicle-kinds';
import type { ImportedVehicle } from '../parser/import-types';
import { normalizeName } from '../values/free-text';
import { createDuplicateMatcher } from './duplicates';

/** Service records count only in a file without entries, since two vehicles can share a bill. */
function containsImportedRecord(
  stored: VehicleSnapshot,
  { entries, serviceRecords }: ImportedVehicle,
  currency: string,
): boolean {
  const { matchEntry, matchServiceRecord } = createDuplicateMatcher(stored, currency);
  return entries.length > 0 ? entries.some(matchEntry) : serviceRecords.some(matchServiceRecord);
}

function findOnlyCompatibleVehicle(
  storedVehicles: readonly VehicleSnapshot[],
  { entries }: ImportedVehicle,
): VehicleSnapshot | null {
  const [stored, ...otherVehicles] = storedVehicles.filter(({ vehicle }) => !vehicle.archived);
  if (stored === undefined || otherVehicles.length > 0) return null;
  const entryKinds = ENTRY_KINDS_BY_VEHICLE_KIND[stored.vehicle.kind];
  return entries.every((entry) => entryKinds.includes(entry.kind)) ? stored : null;
}

/**
 * Returns null for a new vehicle. The vehicle that already holds some of the records comes first,
 * so that a second import adds nothing even if the first went to a vehicle of another name.
 */
export function findDefaultTarget(
  imported: ImportedVehicle,
  storedVehicles: readonly VehicleSnapshot[],
  currency: string,
): VehicleSnapshot | null {
  function hasSameName({ vehicle }: VehicleSnapshot): boolean {
    return normalizeName(vehicle.name) === normalizeName(imported.name);
  }

  const candidates = storedVehicles.filter((stored) =>
    containsImportedRecord(stored, imported, currency),
  );
  const target = candidates.find(hasSameName) ?? candidates[0] ?? storedVehicles.find(hasSameName);
  if (target !== undefined) return target;
  return imported.name === '' ? findOnlyCompatibleVehicle(storedVehicles, imported) : null;
}
