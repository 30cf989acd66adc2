import type { Database } from '../../platform/database';

const databasesByTransaction = new WeakMap<Database, Database>();

function getRootDatabase(database: Database): Database {
  return databasesByTransaction.get(database) ?? database;
}

/** A transaction runs on its database's only connection, so both can use the same queries. */
export function sharePreparedQueries(database: Database, transaction: Database): void {
  databasesByTransaction.set(transaction, getRootDatabase(database));
}

/**
 * Returns a function that prepares a query once for each database. Building a statement in Drizzle
 * takes longer than an indexed read of a few rows. Results are not cached.
 */
export function definePreparedQuery<Query>(
  prepare: (database: Database) => Query,
): (database: Database) => Query {
  const queriesByDatabase = new WeakMap<Database, Query>();
  return (databaseOrTransaction) => {
    const database = getRootDatabase(databaseOrTransaction);
    const query = queriesByDatabase.get(database) ?? prepare(database);
    queriesByDatabase.set(database, query);
    return query;
  };
}
