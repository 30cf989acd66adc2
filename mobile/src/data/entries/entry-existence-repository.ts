import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../../platform/database';
import { isNotDeleted } from '../records/record-tables';
import { entries } from '../schema/entries';

/** Deleted entries do not count. */
export function hasEntries(database: Database, condition?: SQL): boolean {
  const rows = database
    .select({ isFound: sql`1` })
    .from(entries)
    .where(and(isNotDeleted(entries), condition))
    .limit(1)
    .all();
  return rows.length > 0;
}

export function hasVehicleEntries(database: Database, vehicleId: string): boolean {
  return hasEntries(database, eq(entries.vehicleId, vehicleId));
}

export function hasFuelTypeEntries(database: Database, fuelTypeId: string): boolean {
  return hasEntries(database, eq(entries.fuelTypeId, fuelTypeId));
}
