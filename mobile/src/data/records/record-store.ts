import type { Entry, RecordByType, RecordType } from '@tankwatt/contract';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '../../platform/database';
import { deriveEntryColumns } from './entry-columns';
import { getRecordColumns, RECORD_TABLES } from './record-tables';

/** Finds tombstones too. */
export function findRecord<Type extends RecordType>(
  database: Database,
  type: Type,
  id: string,
): RecordByType[Type] | null {
  const table = RECORD_TABLES[type as RecordType];
  const [record] = database
    .select(getRecordColumns<RecordType>(type))
    .from(table)
    .where(eq(table.id, id))
    .all();
  return (record as RecordByType[Type] | undefined) ?? null;
}

/**
 * Inserts or replaces `records` with their own `updatedAt`, through one prepared statement.
 * Call it inside a transaction. User edits go through `write-record.ts`.
 */
export function storeRecords<Type extends RecordType>(
  database: Database,
  type: Type,
  records: readonly RecordByType[Type][],
  { dirty }: { dirty: boolean },
): void {
  const table: SQLiteTable = RECORD_TABLES[type];
  const columns = Object.entries(getTableColumns(table));
  const statement = database
    .insert(table)
    .values(Object.fromEntries(columns.map(([key]) => [key, sql.placeholder(key)])))
    .onConflictDoUpdate({
      target: RECORD_TABLES[type].id,
      set: Object.fromEntries(
        columns.map(([key, column]) => [key, sql`excluded.${sql.identifier(column.name)}`]),
      ),
    })
    .prepare();

  for (const record of records) {
    const derivedColumns = type === 'entry' ? deriveEntryColumns(record as Entry) : {};
    statement.run({ ...record, ...derivedColumns, dirty });
  }
}
