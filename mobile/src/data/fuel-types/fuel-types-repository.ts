import type { FuelType } from '@tankwatt/contract';
import { desc, sql } from 'drizzle-orm';

import type { Database } from '../../platform/database';
import { getRecordColumns } from '../records/record-tables';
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
