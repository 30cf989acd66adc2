import { real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createSyncIndexes, syncColumns } from './sync-columns';

export const serviceRecords = sqliteTable(
  'service_records',
  {
    id: text('id').primaryKey(),
    vehicleId: text('vehicle_id').notNull(),
    date: text('date').notNull(),
    odometer: real('odometer'),
    title: text('title').notNull(),
    cost: real('cost'),
    note: text('note').notNull(),
    reminderId: text('reminder_id'),
    ...syncColumns,
  },
  (table) => [...createSyncIndexes('service_records', table)],
);
