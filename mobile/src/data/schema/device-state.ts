import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** State that never leaves the device. Holds at most one row. */
export const deviceState = sqliteTable('device_state', {
  id: integer('id').primaryKey(),
  isOnboarded: integer('is_onboarded', { mode: 'boolean' }).notNull(),
  selectedVehicleId: text('selected_vehicle_id'),
  lastBackupAt: text('last_backup_at'),
  /** The layout direction for which the app was last reloaded; prevents a reload loop. */
  reloadedForDirection: text('reloaded_for_direction', { enum: ['ltr', 'rtl'] }),
});
