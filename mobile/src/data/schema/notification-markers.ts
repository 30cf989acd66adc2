import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The last notification that was handed to the system for each reminder. Never synchronized. */
export const notificationMarkers = sqliteTable('notification_markers', {
  reminderId: text('reminder_id').primaryKey(),
  /** Identifies the notice date or notice odometer that triggers the notification. */
  thresholdKey: text('threshold_key').notNull(),
  /** Null for a notification that was delivered immediately. */
  deliveryTime: integer('delivery_time_ms', { mode: 'timestamp_ms' }),
  title: text('title').notNull(),
  body: text('body').notNull(),
});
