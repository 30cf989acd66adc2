import type { Change, RecordType } from '@tankwatt/contract';
import { and, eq, lt } from 'drizzle-orm';

import type { Database } from '../../platform/database';
import { storeRecords } from '../records/record-store';
import { hasIdIn, RECORD_TABLES } from '../records/record-tables';
import { groupRecordsByType, type AnyRecord } from './change-groups';
import { isDirty, isSynced, isSyncedTombstone } from './sync-conditions';

/** Returns the number of rows written. */
export function storePulledChanges(database: Database, changes: readonly Change[]): number {
  let storedCount = 0;
  for (const [type, records] of groupRecordsByType(changes)) {
    const storableRecords = omitLocallyEditedRecords(database, type, records);
    storeRecords(database, type, storableRecords, { dirty: false });
    storedCount += storableRecords.length;
  }
  return storedCount;
}

/**
 * A pending row is kept, and the server decides the conflict when the row is pushed. A rejected
 * row is not pushed again, so it is kept only until a newer record arrives.
 */
function omitLocallyEditedRecords(
  database: Database,
  type: RecordType,
  records: AnyRecord[],
): AnyRecord[] {
  const table = RECORD_TABLES[type];
  const ids = records.map((record) => record.id);
  const dirtyRows = database
    .select({ id: table.id, updatedAt: table.updatedAt, rejection: table.rejection })
    .from(table)
    .where(and(isDirty(table), hasIdIn(table, ids)))
    .all();
  const dirtyRowsById = new Map(dirtyRows.map((row) => [row.id, row]));

  return records.filter((record) => {
    const dirtyRow = dirtyRowsById.get(record.id);
    if (dirtyRow === undefined) return true;
    return dirtyRow.rejection !== null && record.updatedAt > dirtyRow.updatedAt;
  });
}

export function markSyncedRowsUnconfirmed(database: Database): void {
  for (const table of Object.values(RECORD_TABLES)) {
    database.update(table).set({ unconfirmed: true }).where(isSynced(table)).run();
  }
}

/** Returns the number of rows deleted. */
export function deleteUnconfirmedRows(database: Database): number {
  return Object.values(RECORD_TABLES).flatMap((table) =>
    database.delete(table).where(eq(table.unconfirmed, true)).returning({ id: table.id }).all(),
  ).length;
}

/** Fuel type tombstones are kept, because History shows their names. */
export function purgeSyncedTombstones(database: Database, deletedBefore: string): void {
  for (const table of Object.values(RECORD_TABLES)) {
    if (table === RECORD_TABLES.fuelType) continue;
    database
      .delete(table)
      .where(and(isSyncedTombstone(table), lt(table.updatedAt, deletedBefore)))
      .run();
  }
}
