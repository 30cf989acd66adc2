import type { Database } from '../../platform/database';

/**
 * Returns a function that prepares a query once for each database. Building a statement in Drizzle
 * takes longer than an indexed read of a few rows. Results are not cached.
 */
export function definePreparedQuery<Query>(
  prepare: (database: Database) => Query,
): (database: Database) => Query {
  const queriesByDatabase = new WeakMap<Database, Query>();
  return (database) => {
    const query = queriesByDatabase.get(database) ?? prepare(database);
    queriesByDatabase.set(database, query);
    return query;
  };
}
