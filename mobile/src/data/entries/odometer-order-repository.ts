import { and, asc, desc, eq, gt, isNotNull, lt, ne, sql, type SQL } from 'drizzle-orm';
import { alias, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

import {
  findOdometerConflict,
  ODOMETER_CHAINS,
  START_READING_FIELDS,
  type AdjacentReadings,
  type DatedReading,
  type OdometerBounds,
  type OdometerChain,
} from '../../domain/odometer-order';
import type { Database } from '../../platform/database';
import { hasIdIn, isNotDeleted } from '../records/record-tables';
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
  position: { vehicleId: string | SQLiteColumn; instantMs: number | SQLiteColumn },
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

export function getAdjacentReadings(
  database: Database,
  chain: OdometerChain,
  { vehicleId, dateTime, entryId }: EntryPosition,
): AdjacentReadings {
  function findReading(direction: Direction): DatedReading | null {
    const position = { vehicleId, instantMs: Date.parse(dateTime) };
    const { condition, order } = createAdjacencyClauses(chain, direction, position);
    const [reading = null] = database
      .select({ readingKm: sql<number>`${entries[chain]}`, date: entries.localDate })
      .from(entries)
      .where(and(condition, entryId === null ? undefined : ne(entries.id, entryId)))
      .orderBy(...order)
      .limit(1)
      .all();
    return reading;
  }

  return { previous: findReading('previous'), next: findReading('next') };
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

/** Returns those of `entryIds` whose reading is out of order on either chain. */
export function findConflictingEntryIds(
  database: Database,
  entryIds: readonly string[],
): Set<string> {
  const conflictingRows = database
    .select({
      id: origin.id,
      odometer: selectChain('odometer'),
      evOdometer: selectChain('evOdometer'),
    })
    .from(origin)
    .leftJoin(vehicles, eq(vehicles.id, origin.vehicleId))
    .where(hasIdIn(origin, entryIds))
    .all()
    .filter((row) =>
      ODOMETER_CHAINS.some(
        (chain) => findOdometerConflict(row[chain].readingKm, row[chain]) !== null,
      ),
    );
  return new Set(conflictingRows.map((row) => row.id));
}
