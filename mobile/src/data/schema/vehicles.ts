import type { VehicleKind } from '@tankwatt/contract';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncColumns } from './sync-columns';

export const vehicles = sqliteTable('vehicles', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  kind: text('kind').$type<VehicleKind>().notNull(),
  defaultFuelTypeId: text('default_fuel_type_id'),
  startOdometer: real('start_odometer').notNull(),
  startEvOdometer: real('start_ev_odometer'),
  archived: integer('archived', { mode: 'boolean' }).notNull(),
  createdAt: text('created_at').notNull(),
  ...syncColumns,
});
