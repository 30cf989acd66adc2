import type { SettingKey } from '@tankwatt/contract';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncColumns } from './sync-columns';

export const settings = sqliteTable('settings', {
  id: text('id').$type<SettingKey>().primaryKey(),
  value: text('value').notNull(),
  ...syncColumns,
});
