import type { EnergyKind, FuelType } from '@tankwatt/contract';

import type { RecordEdit } from '../../../data/records/write-record';
import { ENERGY_BY_ENTRY_KIND } from '../../../domain/vehicle-kinds';
import type { ImportedEntry } from '../parser/import-types';
import { normalizeName } from '../values/free-text';

interface FuelTypeResolver {
  /** An entry without a fuel name gets `vehicleDefaultId` if that type has the entry's energy. */
  resolveId: (entry: ImportedEntry, vehicleDefaultId: string | null) => string;
  /** The types that `resolveId` has had to create. */
  newFuelTypes: RecordEdit<'fuelType'>[];
}

function createKey({ name, energy }: Pick<FuelType, 'name' | 'energy'>): string {
  return `${energy} ${normalizeName(name)}`;
}

export function createFuelTypeResolver(
  storedTypes: readonly FuelType[],
  defaultNames: Record<EnergyKind, string>,
  generateId: () => string,
): FuelTypeResolver {
  const idsByKey = new Map(storedTypes.map((fuelType) => [createKey(fuelType), fuelType.id]));
  const newFuelTypes: RecordEdit<'fuelType'>[] = [];

  function findOrCreateId(name: string, energy: EnergyKind): string {
    const key = createKey({ name, energy });
    const storedId = idsByKey.get(key);
    if (storedId !== undefined) return storedId;

    const id = generateId();
    idsByKey.set(key, id);
    newFuelTypes.push({ id, name, energy, defaultUnitPrice: null, builtIn: false, deleted: false });
    return id;
  }

  function resolveId(entry: ImportedEntry, vehicleDefaultId: string | null): string {
    const energy = ENERGY_BY_ENTRY_KIND[entry.kind];
    if (entry.fuelTypeName !== '') return findOrCreateId(entry.fuelTypeName, energy);

    const vehicleDefault = storedTypes.find((fuelType) => fuelType.id === vehicleDefaultId);
    if (vehicleDefault?.energy === energy) return vehicleDefault.id;
    return findOrCreateId(defaultNames[energy], energy);
  }

  return { resolveId, newFuelTypes };
}
