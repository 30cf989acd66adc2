import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseAsync } from 'expo-sqlite';

import type { Database } from './database';

export async function openExpoDatabase(fileName: string): Promise<Database> {
  const client = await openDatabaseAsync(fileName);
  await client.execAsync('PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL;');
  return drizzle(client);
}
