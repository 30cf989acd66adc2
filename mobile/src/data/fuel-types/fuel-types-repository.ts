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

export function hasFuelTypeEntries(database: Database, fuelTypeId: string): boolean {
  const rows = database
    .select({ fuelTypeId: entries.fuelTypeId })
    .from(entries)
    .where(and(eq(entries.fuelTypeId, fuelTypeId), isNotDeleted(entries)))
    .limit(1)
    .all();
  return rows.length > 0;
}
