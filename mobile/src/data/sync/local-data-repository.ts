import type { Change, RecordType } from '@tankwatt/contract';
import { count, ne, or } from 'drizzle-orm';

import { BUILT_IN_FUEL_TYPES, EPOCH_TIMESTAMP } from '../../domain/built-in-fuel-types';
import type { Database } from '../../platform/database';
import { storeRecords } from '../records/record-store';
import { isNotDeleted, RECORD_TABLES } from '../records/record-tables';
import { settings } from '../schema/settings';
import { groupRecordsByType } from './change-groups';
import { isRejected, isSynced } from './sync-conditions';

const DATA_TABLES = Object.values(RECORD_TABLES).filter((table) => table !== settings);
const QUEUED_FLAGS = { dirty: true, rejection: null, unconfirmed: false };

/** Settings and untouched built-in fuel types do not count. Tombstones do, since they upload. */
export function hasLocalData(database: Database): boolean {
  return DATA_TABLES.some(
    (table) =>
      database
        .select({ id: table.id })
        .from(table)
        .where(ne(table.updatedAt, EPOCH_TIMESTAMP))
        .limit(1)
        .all().length > 0,
  );
}

export function countLocalRecords(database: Database, type: RecordType): number {
  const table = RECORD_TABLES[type];
  const [row] = database.select({ count: count() }).from(table).where(isNotDeleted(table)).all();
  return row?.count ?? 0;
}

/** Makes every row pending, except the untouched built-in fuel types. */
export function queueAllRecords(database: Database): void {
  database.update(settings).set(QUEUED_FLAGS).run();
  for (const table of DATA_TABLES) {
    database
      .update(table)
      .set(QUEUED_FLAGS)
      .where(or(isSynced(table), isRejected(table)))
      .run();
  }
}

/** Backdates the settings, so that a push stores only those that the account does not have. */
export function queueSettingsAsDefaults(database: Database): void {
  database
    .update(settings)
    .set({ ...QUEUED_FLAGS, updatedAt: EPOCH_TIMESTAMP })
    .run();
}

/** Call it inside a transaction. Settings that `changes` does not contain are kept. */
export function replaceLocalData(database: Database, changes: readonly Change[]): void {
  for (const table of DATA_TABLES) database.delete(table).run();
  storeRecords(database, 'fuelType', BUILT_IN_FUEL_TYPES, { dirty: false });
  for (const [type, records] of groupRecordsByType(changes)) {
    storeRecords(database, type, records, { dirty: false });
  }
}
