import type { Reminder } from '@tankwatt/contract';
import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createSyncIndexes, syncColumns } from './sync-columns';

export const reminders = sqliteTable(
  'reminders',
  {
    id: text('id').primaryKey(),
    vehicleId: text('vehicle_id').notNull(),
    title: text('title').notNull(),
    mode: text('mode').$type<Reminder['mode']>().notNull(),
    dueDate: text('due_date'),
    dueOdometer: real('due_odometer'),
    repeatDays: integer('repeat_days'),
    repeatDistance: real('repeat_distance'),
    noticeDays: integer('notice_days').notNull(),
    noticeDistance: real('notice_distance').notNull(),
    state: text('state').$type<Reminder['state']>().notNull(),
    ...syncColumns,
  },
  (table) => [
    ...createSyncIndexes('reminders', table),
    index('reminders_state_vehicle')
      .on(table.state, table.vehicleId)
      .where(sql`deleted = 0`),
  ],
);
