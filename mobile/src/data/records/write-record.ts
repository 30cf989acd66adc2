import type { RecordByType, RecordType } from '@tankwatt/contract';

import type { Database } from '../../platform/database';
import { runInTransaction, type DataContext } from '../data-context';
import { estimateServerTimeMs } from '../sync/sync-state-repository';
import { findRecord, storeRecords } from './record-store';
import { hasIdIn, RECORD_TABLES } from './record-tables';

/** The fields that a user can edit. */
export type RecordFields<Type extends RecordType> = Omit<
  RecordByType[Type],
  'id' | 'updatedAt' | 'deleted'
>;

/** A record before it is stamped. */
export type RecordEdit<Type extends RecordType> = Omit<RecordByType[Type], 'updatedAt'>;

/**
 * The write path of every user edit. It sets the dirty flag and stamps `updatedAt` with the
 * estimated server time, or with the stored value plus 1 ms if that is later.
 */
export function writeRecords<Type extends RecordType>(
  context: DataContext,
  type: Type,
  edits: readonly RecordEdit<Type>[],
): void {
  runInTransaction(context, ({ database, clock }) => {
    const serverTimeMs = estimateServerTimeMs({ database, clock });
    const records = edits as readonly RecordByType[Type][];
    const storedTimesMs = getStoredTimesMs(
      database,
      type,
      records.map((record) => record.id),
    );
    const stampedRecords = records.map((record) => {
      const timeMs = Math.max(serverTimeMs, (storedTimesMs.get(record.id) ?? 0) + 1);
      return { ...record, updatedAt: new Date(timeMs).toISOString() };
    });
    storeRecords(database, type, stampedRecords, { dirty: true });
  });
}

function getStoredTimesMs(
  database: Database,
  type: RecordType,
  ids: string[],
): Map<string, number> {
  const table = RECORD_TABLES[type];
  const rows = database
    .select({ id: table.id, updatedAt: table.updatedAt })
    .from(table)
    .where(hasIdIn(table, ids))
    .all();
  return new Map(rows.map((row) => [row.id, Date.parse(row.updatedAt)]));
}

/** Returns the id of the new record. */
export function createRecord<Type extends RecordType>(
  context: DataContext,
  type: Type,
  fields: RecordFields<Type>,
): string {
  const id = context.generateId();
  writeRecords(context, type, [{ ...fields, id, deleted: false } as RecordEdit<Type>]);
  return id;
}

/** `{ deleted: true }` writes a tombstone, and `{ deleted: false }` restores the record. */
export function updateRecord<Type extends RecordType>(
  context: DataContext,
  type: Type,
  id: string,
  changes: Partial<Omit<RecordByType[Type], 'id' | 'updatedAt'>>,
): void {
  const storedRecord = findRecord(context.database, type, id);
  if (storedRecord === null) throw new Error(`No ${type} record has id ${id}`);
  writeRecords(context, type, [{ ...storedRecord, ...changes }]);
}
