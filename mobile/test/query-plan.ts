import type { Database as SqlJsDatabase } from 'sql.js';

import type { Database } from '../src/platform/database';

/** Runs `read` and returns the `EXPLAIN QUERY PLAN` steps of every statement that it prepares. */
export function explainQueries(database: Database, read: () => unknown): string[] {
  const { client } = (database as unknown as { session: { client: SqlJsDatabase } }).session;
  const prepareSpy = jest.spyOn(client, 'prepare');
  read();
  const statements = prepareSpy.mock.calls.map(([statement]) => statement);
  prepareSpy.mockRestore();

  return statements.flatMap((statement) => {
    const [plan] = client.exec(`explain query plan ${statement}`);
    return (plan?.values ?? []).map(([, , , detail]) => String(detail));
  });
}

/** Returns the sorted names of the indexes that `planSteps` use, without duplicates. */
export function listUsedIndexes(planSteps: readonly string[]): string[] {
  const indexNames = planSteps.flatMap((step) => / INDEX (\w+)/.exec(step)?.[1] ?? []);
  return [...new Set(indexNames)].sort();
}
