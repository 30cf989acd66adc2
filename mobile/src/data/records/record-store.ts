import type { Entry, RecordByType, RecordType } from '@tankwatt/contract';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { memoizeByOptions } from '../../domain/memoize-by-options';
import type { Database } from '../../platform/database';
import { deriveEntryColumns } from './entry-columns';
import { definePreparedQuery } from './prepared-query';
import { getRecordColumns, hasIdIn, RECORD_TABLES } from './record-tables';

export type RecordVersion = Pick<RecordByType[RecordType], 'updatedAt' | 'deleted'>;

type Row = Record<string, unknown>;

interface UpsertOptions {
  type: RecordType;
  batchSize: number;
  dirty: boolean;
}

/** Amortizes the cost of each execution, which on sql.js includes compiling the statement. */
const ROWS_PER_STATEMENT = 25;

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

/** Like `findRecord`, but throws for an unknown `id`. */
export function getRecord<Type extends RecordType>(
  database: Database,
  type: Type,
  id: string,
): RecordByType[Type] {
  const record = findRecord(database, type, id);
  if (record === null) throw new Error(`No ${type} record has id ${id}`);
  return record;
}

/** Returns the stored version of each of `ids` that has one, by id. */
export function getRecordVersions(
  database: Database,
  type: RecordType,
  ids: readonly string[],
): Map<string, RecordVersion> {
  const table = RECORD_TABLES[type];
  const rows = database
    .select({ id: table.id, updatedAt: table.updatedAt, deleted: table.deleted })
    .from(table)
    .where(hasIdIn(table, ids))
    .all();
  return new Map(rows.map((row) => [row.id, row]));
}

/**
 * Inserts or replaces `records` with their own `updatedAt`, through at most two prepared
 * statements. Call it inside a transaction. User edits go through `write-record.ts`.
 */
export function storeRecords<Type extends RecordType>(
  database: Database,
  type: Type,
  records: readonly RecordByType[Type][],
  { dirty }: { dirty: boolean },
): void {
  const rows: readonly Row[] =
    type === 'entry'
      ? records.map((record) => Object.assign(deriveEntryColumns(record as Entry), record))
      : records;
  const remainderCount = rows.length % ROWS_PER_STATEMENT;
  upsertRows(database, type, rows.slice(0, remainderCount), dirty);
  upsertRows(database, type, rows.slice(remainderCount), dirty);
}

const getUpsertFactory = definePreparedQuery((database) =>
  memoizeByOptions((options: UpsertOptions) => prepareUpsert(database, options)),
);

/** `rows.length` is less than `ROWS_PER_STATEMENT` or a multiple of it. */
function upsertRows(database: Database, type: RecordType, rows: Row[], dirty: boolean): void {
  if (rows.length === 0) return;
  const batchSize = Math.min(rows.length, ROWS_PER_STATEMENT);
  const runUpsert = getUpsertFactory(database)({ type, batchSize, dirty });
  runUpsert(rows);
}

function prepareUpsert(
  database: Database,
  { type, batchSize, dirty }: UpsertOptions,
): (rows: Row[]) => void {
  const table: SQLiteTable = RECORD_TABLES[type];
  const columns = Object.entries(getTableColumns(table));
  const literals = { dirty: dirty ? sql`1` : sql`0`, rejection: sql`null`, unconfirmed: sql`0` };
  const boundColumns = columns.filter(([key]) => !(key in literals));

  // Each placeholder is named by its position in the statement.
  const placeholderRows = Array.from({ length: batchSize }, (_, rowIndex) => {
    const placeholders = boundColumns.map(([key], columnIndex) => [
      key,
      sql.placeholder(String(rowIndex * boundColumns.length + columnIndex)).getSQL(),
    ]);
    return { ...Object.fromEntries(placeholders), ...literals };
  });
  const statement = database
    .insert(table)
    .values(placeholderRows)
    .onConflictDoUpdate({
      target: RECORD_TABLES[type].id,
      set: Object.fromEntries(
        columns
          .filter(([key]) => key !== 'id')
          .map(([key, column]) => [key, sql`excluded.${sql.identifier(column.name)}`]),
      ),
    })
    .prepare();

  return (rows) => {
    for (let startIndex = 0; startIndex < rows.length; startIndex += batchSize) {
      const parameters: Record<number, unknown> = {};
      let position = 0;
      for (const row of rows.slice(startIndex, startIndex + batchSize)) {
        for (const [key, column] of boundColumns) {
          parameters[position++] = column.mapToDriverValue(row[key]);
        }
      }
      statement.run(parameters);
    }
  };
}
