import { and, eq, exists } from 'drizzle-orm';

import type { Database } from '../../platform/database';
import { hasEntries } from '../entries/entry-existence-repository';
import { isNotDeleted } from '../records/record-tables';
import { entries } from '../schema/entries';
import { fuelTypes } from '../schema/fuel-types';
import { listVehicles, type ListedVehicle } from '../vehicles/vehicles-repository';

export interface HistoryFilterOptions {
  hasEntries: boolean;
  /** Includes archived vehicles. */
  vehicles: ListedVehicle[];
  /** The fuel types that entries use, deleted ones included. */
  fuelTypes: { id: string; name: string }[];
}

export function getHistoryFilterOptions(database: Database): HistoryFilterOptions {
  const entriesOfFuelType = database
    .select({ fuelTypeId: entries.fuelTypeId })
    .from(entries)
    .where(and(isNotDeleted(entries), eq(entries.fuelTypeId, fuelTypes.id)));

  return {
    hasEntries: hasEntries(database),
    vehicles: listVehicles(database),
    fuelTypes: database
      .select({ id: fuelTypes.id, name: fuelTypes.name })
      .from(fuelTypes)
      .where(exists(entriesOfFuelType))
      .orderBy(fuelTypes.name)
      .all(),
  };
}
