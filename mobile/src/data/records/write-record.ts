import type { RecordByType, RecordType } from '@tankwatt/contract';

import { runInTransaction, type DataContext } from '../data-context';
import { estimateServerTimeMs } from '../sync/sync-state-repository';
import { getRecord, getRecordVersions, storeRecords } from './record-store';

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
    const storedVersions = getRecordVersions(
      database,
      type,
      records.map((record) => record.id),
    );
    const stampedRecords = records.map((record) => {
      const storedVersion = storedVersions.get(record.id);
      const storedTimeMs = storedVersion === undefined ? 0 : Date.parse(storedVersion.updatedAt);
      const timeMs = Math.max(serverTimeMs, storedTimeMs + 1);
      return { ...record, updatedAt: new Date(timeMs).toISOString() };
    });
    storeRecords(database, type, stampedRecords, { dirty: true });
  });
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
  const storedRecord = getRecord(context.database, type, id);
  writeRecords(context, type, [{ ...storedRecord, ...changes }]);
}
