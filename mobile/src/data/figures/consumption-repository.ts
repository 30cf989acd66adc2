import type { Entry } from '@tankwatt/contract';
import { eq, sql } from 'drizzle-orm';

import { findConsumptionIntervals, type Consumption } from '../../domain/figures/consumption';
import type { Database } from '../../platform/database';
import { ENTRY_SORT_KEYS } from '../records/entry-conditions';
import { definePreparedQuery } from '../records/prepared-query';
import { entries } from '../schema/entries';
import { vehicles } from '../schema/vehicles';
import { CONSUMPTION_COLUMNS, INTERVAL_ROW_IDS } from './entry-selections';

const getIntervalEntriesQuery = definePreparedQuery((database) =>
  database
    .select({
      ...CONSUMPTION_COLUMNS,
      id: entries.id,
      vehicleId: entries.vehicleId,
      vehicleKind: vehicles.kind,
    })
    .from(entries)
    .innerJoin(vehicles, eq(vehicles.id, entries.vehicleId))
    .where(sql`entries.rowid in (${INTERVAL_ROW_IDS})`)
    .orderBy(...ENTRY_SORT_KEYS)
    .prepare(),
);

/** Returns the consumption of each of `listedEntries` that ends a full-to-full interval, by id. */
export function getEntryConsumptions(
  database: Database,
  listedEntries: readonly Pick<Entry, 'id' | 'full'>[],
): Map<string, Consumption> {
  const fullEntryIds = new Set(
    listedEntries.filter((entry) => entry.full).map((entry) => entry.id),
  );
  if (fullEntryIds.size === 0) return new Map();

  const rows = getIntervalEntriesQuery(database).all({
    fullEntryIds: JSON.stringify([...fullEntryIds]),
  });

  const kindsByVehicleId = new Map(rows.map((row) => [row.vehicleId, row.vehicleKind]));
  const intervals = [...kindsByVehicleId].flatMap(([vehicleId, vehicleKind]) => {
    const vehicleRows = rows.filter((row) => row.vehicleId === vehicleId);
    return findConsumptionIntervals(vehicleRows, vehicleKind);
  });
  return new Map(
    intervals
      .filter(({ endEntry }) => fullEntryIds.has(endEntry.id))
      .map(({ endEntry, quantityPer100Km, isOverall }) => [
        endEntry.id,
        { quantityPer100Km, isOverall },
      ]),
  );
}
