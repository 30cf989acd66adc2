import type { RecordByType, RecordType } from '@tankwatt/contract';

import { runInTransaction, type DataContext } from '../data-context';
import { syncState } from '../schema/sync-state';
import { findRecord, storeRecords } from './record-store';

/** The fields that a user can edit. */
export type RecordFields<Type extends RecordType> = Omit<
  RecordByType[Type],
  'id' | 'updatedAt' | 'deleted'
>;

/** A record before it is stamped. `updatedAt` is the stored value, and absent on a new record. */
export type RecordEdit<Type extends RecordType> = Omit<RecordByType[Type], 'updatedAt'> & {
  updatedAt?: string;
};

/** The write path of every user edit: stamps `updatedAt` and sets the dirty flag. */
export function writeRecords<Type extends RecordType>(
  context: DataContext,
  type: Type,
  edits: readonly RecordEdit<Type>[],
): void {
  runInTransaction(context, ({ database, clock }) => {
    const [state] = database.select().from(syncState).all();
    const serverNowMs = clock.now().getTime() + (state?.serverClockOffsetMs ?? 0);
    const records = edits.map((edit) => {
      const earliestMs = edit.updatedAt === undefined ? 0 : Date.parse(edit.updatedAt) + 1;
      const updatedAt = new Date(Math.max(serverNowMs, earliestMs)).toISOString();
      return { ...edit, updatedAt } as RecordByType[Type];
    });
    storeRecords(database, type, records, { dirty: true });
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
  const storedRecord = findRecord(context.database, type, id);
  if (storedRecord === null) throw new Error(`No ${type} record has id ${id}`);
  writeRecords(context, type, [{ ...storedRecord, ...changes }]);
}
