import type { FuelType } from '@tankwatt/contract';
import { and, desc, eq, sql } from 'drizzle-orm';

import type { Database } from '../../platform/database';
import { getRecordColumns, isNotDeleted } from '../records/record-tables';
import { entries } from '../schema/entries';
import { fuelTypes } from '../schema/fuel-types';

/**
 * Lists the built-in types in their fixed order, then the others by name. Includes deleted types,
 * whose names History still shows; pickers filter them out.
 */
export function listFuelTypes(database: Database): FuelType[] {
  return database
    .select(getRecordColumns('fuelType'))
    .from(fuelTypes)
    .orderBy(
      desc(fuelTypes.builtIn),
      sql`case when ${fuelTypes.builtIn} then ${fuelTypes.id} else lower(${fuelTypes.name}) end`,
    )
    .all();
}

/** Includes deleted fuel types, because an edited entry keeps its own. Unused types come last. */
export function listFuelTypesByLastUse(database: Database): FuelType[] {
  const lastUse = database
    .select({ instantMs: sql`max(${entries.instantMs})` })
    .from(entries)
    .where(and(isNotDeleted(entries), eq(entries.fuelTypeId, fuelTypes.id)));

  return database
    .select(getRecordColumns('fuelType'))
    .from(fuelTypes)
    .orderBy(desc(lastUse), fuelTypes.id)
    .all();
}
