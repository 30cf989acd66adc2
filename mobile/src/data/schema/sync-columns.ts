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
};

export function createSyncIndexes(tableName: string, table: { id: SQLiteColumn }): IndexBuilder[] {
  return [
    index(`${tableName}_dirty`)
      .on(table.id)
      .where(sql`dirty = 1`),
  ];
}
