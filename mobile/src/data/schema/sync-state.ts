import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Holds at most one row. */
export const syncState = sqliteTable('sync_state', {
  id: integer('id').primaryKey(),
  /** `expired` is a sign-out that the user did not request: a 401 or a missing token. */
  sessionStatus: text('session_status', { enum: ['signedOut', 'signedIn', 'expired'] }).notNull(),
  /** The account that `cursor` and the dirty flags refer to. It is kept after a sign-out. */
  ownerAccountId: text('owner_account_id'),
  ownerEmail: text('owner_email'),
  cursor: text('cursor'),
  isFullPullActive: integer('is_full_pull_active', { mode: 'boolean' }).notNull(),
  /** Server time minus device time. */
  serverClockOffsetMs: integer('server_clock_offset_ms').notNull(),
  /** By the device clock, and for display only. */
  lastSyncAt: text('last_sync_at'),
});
