import { randomBytes } from 'node:crypto';
import { Client, type QueryResultRow } from 'pg';

import { migrateDatabase } from '../src/database/migrate-database';

const ADMIN_DATABASE_URL =
  process.env.TEST_DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/postgres';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

export async function runSql(databaseUrl: string, statement: string): Promise<QueryResultRow[]> {
  const client = new Client(databaseUrl);
  await client.connect().catch((cause: unknown) => {
    const message = `PostgreSQL is required at ${client.host}:${client.port}. Start it, or set TEST_DATABASE_URL.`;
    throw new Error(message, { cause });
  });
  try {
    return (await client.query<QueryResultRow>(statement)).rows;
  } finally {
    await client.end();
  }
}

/** Creates a migrated database with a random name on the server at TEST_DATABASE_URL. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `tankwatt_test_${randomBytes(8).toString('hex')}`;
  await runSql(ADMIN_DATABASE_URL, `create database ${name}`);
  const url = new URL(ADMIN_DATABASE_URL);
  url.pathname = name;
  await migrateDatabase(url.href);
  return {
    url: url.href,
    async drop() {
      await runSql(ADMIN_DATABASE_URL, `drop database ${name} with (force)`);
    },
  };
}
