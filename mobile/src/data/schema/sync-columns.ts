import type { Rejection } from '@tankwatt/contract';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  text,
  type IndexBuilder,
  type SQLiteColumn,
} from 'drizzle-orm/sqlite-core';

/** The columns of every synchronized table. */
export const syncColumns = {
  updatedAt: text('updated_at').notNull(),
  deleted: integer('deleted', { mode: 'boolean' }).notNull(),
  /** True from a local write until the server acknowledges it. */
  dirty: integer('dirty', { mode: 'boolean' }).notNull(),
  /** Why the server rejected this dirty row. The row is not pushed again until it is written. */
  rejection: text('rejection', { mode: 'json' }).$type<Pick<Rejection, 'code' | 'message'>>(),
  /** True from the start of a full pull until the row is received or written. */
  unconfirmed: integer('unconfirmed', { mode: 'boolean' }).notNull().default(false),
};

export function createSyncIndexes(
  tableName: string,
  table: { updatedAt: SQLiteColumn },
): IndexBuilder[] {
  return [
    // Rows are pushed in this order. Unlike id order, it reads and writes adjacent rows.
    index(`${tableName}_dirty`)
      .on(table.updatedAt)
      .where(sql`dirty = 1`),
    index(`${tableName}_tombstones`)
      .on(table.updatedAt)
      .where(sql`deleted = 1`),
  ];
}
