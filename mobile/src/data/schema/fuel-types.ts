import type { EnergyKind } from '@tankwatt/contract';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncColumns } from './sync-columns';

export const fuelTypes = sqliteTable('fuel_types', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  energy: text('energy').$type<EnergyKind>().notNull(),
  defaultUnitPrice: real('default_unit_price'),
  builtIn: integer('built_in', { mode: 'boolean' }).notNull(),
  ...syncColumns,
});
