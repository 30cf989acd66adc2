import { Client } from 'pg';

import { waitUntil } from './async-helpers';
import { runSql } from './test-database';

const BLOCKED_SESSIONS_QUERY = `
  select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
`;

export interface AccountLock {
  waitForBlockedRequest(): Promise<void>;
  release(): Promise<void>;
}

export function waitForBlockedQuery(databaseUrl: string): Promise<void> {
  return waitUntil(async () => (await runSql(databaseUrl, BLOCKED_SESSIONS_QUERY)).length > 0);
}

/** Locks an account's row, which pauses a sync request in the middle of its transaction. */
export async function acquireAccountLock(
  databaseUrl: string,
  accountId: string,
): Promise<AccountLock> {
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query('begin');
  await client.query('select from accounts where id = $1 for update', [accountId]);
  return {
    waitForBlockedRequest: () => waitForBlockedQuery(databaseUrl),
    release: () => client.end(),
  };
}
