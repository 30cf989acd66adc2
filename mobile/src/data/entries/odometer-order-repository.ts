import { and, asc, desc, eq, gt, isNotNull, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import {
  findOdometerConflict,
  ODOMETER_CHAINS,
  START_READING_FIELDS,
  type AdjacentReadings,
  type DatedReading,
  type OdometerBounds,
  type OdometerChain,
} from '../../domain/entries/odometer-order';
import type { Database } from '../../platform/database';
import { definePreparedQuery } from '../records/prepared-query';
import { isNotDeleted } from '../records/record-tables';
import { entries } from '../schema/entries';
import { vehicles } from '../schema/vehicles';

export interface EntryPosition {
  vehicleId: string;
  dateTime: string;
  /** The entry being edited, which is not its own neighbour. */
  entryId: string | null;
}

type Direction = keyof AdjacentReadings;

// Entries at the same instant are ordered by odometer, so they never conflict.
const DIRECTIONS = {
  previous: { compare: lt, sort: desc },
  next: { compare: gt, sort: asc },
};

interface AdjacencyClauses {
  condition: SQL | undefined;
  order: SQL[];
}

function createAdjacencyClauses(
  chain: OdometerChain,
  direction: Direction,
  position: { vehicleId: SQLWrapper; instantMs: SQLWrapper },
): AdjacencyClauses {
  const { compare, sort } = DIRECTIONS[direction];
  return {
    condition: and(
      isNotDeleted(entries),
      isNotNull(entries[chain]),
      eq(entries.vehicleId, position.vehicleId),
      compare(entries.instantMs, position.instantMs),
    ),
    order: [sort(entries.instantMs), sort(entries[chain])],
  };
}

type FindReading = (database: Database, position: EntryPosition) => DatedReading | null;

function defineReadingLookup(chain: OdometerChain, direction: Direction): FindReading {
  const getQuery = definePreparedQuery((database) => {
    const { condition, order } = createAdjacencyClauses(chain, direction, {
      vehicleId: sql.placeholder('vehicleId'),
      instantMs: sql.placeholder('instantMs'),
    });
    return database
      .select({ readingKm: sql<number>`${entries[chain]}`, date: entries.localDate })
      .from(entries)
      .where(and(condition, sql`${entries.id} is not ${sql.placeholder('entryId')}`))
      .orderBy(...order)
      .limit(1)
      .prepare();
  });
  return (database, { vehicleId, dateTime, entryId }) =>
    getQuery(database).all({ vehicleId, entryId, instantMs: Date.parse(dateTime) })[0] ?? null;
}

function defineChainLookups(chain: OdometerChain): Record<Direction, FindReading> {
  return {
    previous: defineReadingLookup(chain, 'previous'),
    next: defineReadingLookup(chain, 'next'),
  };
}

const READING_LOOKUPS = {
  odometer: defineChainLookups('odometer'),
  evOdometer: defineChainLookups('evOdometer'),
};

export function getAdjacentReadings(
  database: Database,
  chain: OdometerChain,
  position: EntryPosition,
): AdjacentReadings {
  const lookups = READING_LOOKUPS[chain];
  return { previous: lookups.previous(database, position), next: lookups.next(database, position) };
}

const origin = alias(entries, 'origin');

function selectAdjacentReading(chain: OdometerChain, direction: Direction): SQL<number | null> {
  const { condition, order } = createAdjacencyClauses(chain, direction, origin);
  return sql`(select ${entries[chain]} from ${entries} where ${condition}
    order by ${sql.join(order, sql`, `)} limit 1)`;
}

function selectChain(
  chain: OdometerChain,
): Record<'readingKm' | keyof OdometerBounds, SQL<number | null>> {
  return {
    readingKm: sql`${origin[chain]}`,
    startKm: sql`${vehicles[START_READING_FIELDS[chain]]}`,
    previousKm: selectAdjacentReading(chain, 'previous'),
    nextKm: selectAdjacentReading(chain, 'next'),
  };
}

const getChainsQuery = definePreparedQuery((database) =>
  database
    .select({
      id: origin.id,
      odometer: selectChain('odometer'),
      evOdometer: selectChain('evOdometer'),
    })
    .from(origin)
    .leftJoin(vehicles, eq(vehicles.id, origin.vehicleId))
    .where(sql`${origin.id} in (select value from json_each(${sql.placeholder('idsJson')}))`)
    .prepare(),
);

/** Returns those of `entryIds` whose reading is out of order on either chain. */
export function findConflictingEntryIds(
  database: Database,
  entryIds: readonly string[],
): Set<string> {
  const conflictingRows = getChainsQuery(database)
    .all({ idsJson: JSON.stringify(entryIds) })
    .filter((row) =>
      ODOMETER_CHAINS.some(
        (chain) => findOdometerConflict(row[chain].readingKm, row[chain]) !== null,
      ),
    );
  return new Set(conflictingRows.map((row) => row.id));
}
