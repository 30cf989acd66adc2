import { initializeDatabase } from '../../src/data/initialize-database';
import { toIsoDate } from '../../src/domain/dates';
import type { Database } from '../../src/platform/database';
import { migrateDatabase } from '../../src/root/prepare-database';
import { seedDemoData } from './demo-data';

/** Each day has its own file, so that the demo history always ends today. */
export async function openDemoDatabase(
  openDatabase: (fileName: string) => Promise<Database>,
): Promise<Database> {
  const now = new Date();
  const database = await openDatabase(`demo-${toIsoDate(now)}.db`);
  await migrateDatabase(database);
  if (initializeDatabase(database).isNew) seedDemoData(database, now);
  return database;
}
