import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { Database } from './database';

/**
 * Drizzle prepares a native statement for every query and never finalizes it, and expo-sqlite does
 * not free it on garbage collection. One statement for each SQL text keeps their number bounded.
 */
function reuseStatements(client: SQLiteDatabase): void {
  const prepareStatement = client.prepareSync.bind(client);
  const statementsBySql = new Map<string, SQLiteStatement>();
  client.prepareSync = (sql) => {
    const statement = statementsBySql.get(sql) ?? prepareStatement(sql);
    statementsBySql.set(sql, statement);
    return statement;
  };
}

export async function openExpoDatabase(fileName: string): Promise<Database> {
  const client = await openDatabaseAsync(fileName);
  await client.execAsync('PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL;');
  reuseStatements(client);
  return drizzle(client);
}
