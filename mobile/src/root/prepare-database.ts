import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import { initializeDatabase } from '../data/initialize-database';
import migrations from '../data/migrations/migrations';
import type { Database } from '../platform/database';
import type { Services } from '../platform/services';

/** Applies the pending migrations in one transaction, so a failure leaves the data unchanged. */
export function migrateDatabase(database: Database): Promise<void> {
  // This migrator reads bundled SQL and works with every synchronous SQLite driver.
  return migrate(database as ExpoSQLiteDatabase, migrations);
}

export async function prepareDatabase({ openDatabase, tokenStore }: Services): Promise<Database> {
  const database = await openDatabase();
  await migrateDatabase(database);
  const { isNew } = initializeDatabase(database);
  // The iOS keychain outlives an uninstall, so a new database can meet an old token.
  if (isNew) await tokenStore.deleteToken();
  return database;
}
