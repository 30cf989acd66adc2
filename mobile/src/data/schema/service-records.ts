import { sql } from 'drizzle-orm';
import { index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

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
  (table) => [
    ...createSyncIndexes('service_records', table),
    index('service_records_date')
      .on(table.date, table.id)
      .where(sql`deleted = 0`),
    index('service_records_vehicle_date')
      .on(table.vehicleId, table.date, table.id)
      .where(sql`deleted = 0`),
    index('service_records_vehicle_odometer')
      .on(table.vehicleId, table.odometer)
      .where(sql`deleted = 0`),
  ],
);
