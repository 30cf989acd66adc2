import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';

/** Holds at most one row. */
export const syncState = sqliteTable('sync_state', {
  id: integer('id').primaryKey(),
  serverClockOffsetMs: integer('server_clock_offset_ms').notNull().default(0),
});
