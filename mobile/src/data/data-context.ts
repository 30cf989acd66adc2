import type { Clock } from '../platform/clock';
import type { Database } from '../platform/database';
import { sharePreparedQueries } from './records/prepared-query';

/** The dependencies of a write. A read takes only the database. */
export interface DataContext {
  database: Database;
  clock: Clock;
  generateId: () => string;
}

/** Runs `operation` atomically. A nested call becomes a savepoint. */
export function runInTransaction<Result>(
  context: DataContext,
  operation: (transactionContext: DataContext) => Result,
): Result {
  return context.database.transaction((database) => {
    sharePreparedQueries(context.database, database);
    return operation({ ...context, database });
  });
}
