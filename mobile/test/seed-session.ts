import type { Session } from '@tankwatt/contract';

import { updateSyncState, type SyncState } from '../src/data/sync/sync-state-repository';
import type { Database } from '../src/platform/database';

/** Marks the database as signed in. The token is stored separately. */
export function seedSession(
  database: Database,
  { account }: Session,
  overrides: Partial<SyncState> = {},
): void {
  updateSyncState(database, {
    sessionStatus: 'signedIn',
    ownerAccountId: account.id,
    ownerEmail: account.email,
    ...overrides,
  });
}
