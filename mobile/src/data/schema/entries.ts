import type { EntryKind } from '@tankwatt/contract';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createSyncIndexes, syncColumns } from './sync-columns';

/** Has no foreign keys, because a sync page can hold an entry before its vehicle. */
export const entries = sqliteTable(
  'entries',
  {
    id: text('id').primaryKey(),
    vehicleId: text('vehicle_id').notNull(),
    kind: text('kind').$type<EntryKind>().notNull(),
    dateTime: text('date_time').notNull(),
    odometer: real('odometer'),
    evOdometer: real('ev_odometer'),
    fuelTypeId: text('fuel_type_id').notNull(),
    quantity: real('quantity'),
    unitPrice: real('unit_price'),
    totalCost: real('total_cost').notNull(),
    full: integer('is_full', { mode: 'boolean' }).notNull(),
    missedPrevious: integer('missed_previous', { mode: 'boolean' }).notNull(),
    note: text('note').notNull(),
    // Derived from dateTime and note by deriveEntryColumns.
    instantMs: integer('instant_ms').notNull(),
    localDate: text('local_date').notNull(),
    searchText: text('search_text').notNull(),
    ...syncColumns,
  },
  (table) => [...createSyncIndexes('entries', table)],
);
