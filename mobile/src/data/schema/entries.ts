import type { EntryKind } from '@tankwatt/contract';
import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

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
  (table) => [
    // searchText lets a search skip an entry without reading its row.
    index('entries_by_time')
      .on(table.instantMs, table.searchText)
      .where(sql`deleted = 0`),
    // totalCost lets the lifetime totals read the index alone.
    index('entries_by_vehicle')
      .on(table.vehicleId, table.instantMs, table.totalCost)
      .where(sql`deleted = 0`),
    index('entries_by_fuel_type')
      .on(table.fuelTypeId, table.instantMs)
      .where(sql`deleted = 0`),
    // The next three find the nearest entry with a property that most entries may lack.
    index('entries_with_odometer')
      .on(table.vehicleId, table.instantMs)
      .where(sql`deleted = 0 and odometer is not null`),
    index('entries_with_ev_odometer')
      .on(table.vehicleId, table.instantMs)
      .where(sql`deleted = 0 and ev_odometer is not null`),
    index('entries_full')
      .on(table.vehicleId, table.kind, table.instantMs)
      .where(sql`deleted = 0 and is_full = 1`),
    ...createSyncIndexes('entries', table),
  ],
);
