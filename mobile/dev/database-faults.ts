import type { Database as SqlJsDatabase } from 'sql.js';

import { interceptStatements, isWriteStatement } from './sql-interceptor';

export interface DatabaseFaults {
  /** The SQL name of a table whose reads throw. */
  failReads?: string;
  /** The SQL name of a table whose queries stay in the loading state. */
  stallReads?: string;
  failWrites?: boolean;
}

class StalledReadError extends Error {}

export function injectDatabaseFaults(client: SqlJsDatabase, getFaults: () => DatabaseFaults): void {
  interceptStatements(client, (sql) => {
    const { failReads, stallReads, failWrites } = getFaults();
    if (isWriteStatement(sql)) {
      if (failWrites) throw new Error('Simulated write failure');
    } else if (failReads && sql.includes(`"${failReads}"`)) {
      throw new Error(`Simulated read failure in table ${failReads}`);
    } else if (stallReads && sql.includes(`"${stallReads}"`)) {
      throw new StalledReadError(`Simulated stalled read in table ${stallReads}`);
    }
  });
}

/**
 * A react-query `persister` that implements `stallReads`. The driver is synchronous and cannot
 * wait, so a stalled read throws, and this function turns that into a pending promise.
 */
export async function runQueryUnlessStalled<Context, Data>(
  runQuery: (context: Context) => Data | Promise<Data>,
  context: Context,
): Promise<Data> {
  try {
    return await runQuery(context);
  } catch (error) {
    if (error instanceof StalledReadError) return new Promise(() => {});
    throw error;
  }
}
