import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';

import { DatabaseConnectionError } from './database-errors';

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = PgDatabase<NodePgQueryResultHKT>;

/**
 * An `error` event without a listener ends the process. The pool discards the broken connection
 * by itself, and a query that was using it rejects.
 */
function ignoreConnectionError(): void {}

export function openDatabase(databaseUrl: string): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: 10,
    connectionTimeoutMillis: 10_000,
    query_timeout: 30_000,
    // Releases the row locks of an instance that lost its network during a transaction.
    idle_in_transaction_session_timeout: 30_000,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return drizzle(pool);
}

/** Replaces `database.transaction`, which never releases its connection when BEGIN fails. */
export async function runInTransaction<Result>(
  database: Database,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect().catch((cause: unknown) => {
    throw new DatabaseConnectionError('No database connection is available', { cause });
  });
  try {
    const result = await drizzle(client).transaction(operation);
    client.release();
    return result;
  } catch (error) {
    // The rollback may have failed too, so the connection is destroyed instead of reused.
    client.release(true);
    throw error;
  }
}
