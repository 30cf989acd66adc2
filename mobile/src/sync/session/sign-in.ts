import type { AccountSummary, Change, Session } from '@tankwatt/contract';

import {
  countLocalRecords,
  hasLocalData,
  queueAllRecords,
  queueSettingsAsDefaults,
  replaceLocalData,
} from '../../data/sync/local-data-repository';
import { getSyncState, updateSyncState } from '../../data/sync/sync-state-repository';
import type { Database } from '../../platform/database';
import type { ApiClient } from '../api/api-client';
import type { SyncDependencies } from '../sync-dependencies';

export interface MergePrompt {
  localCounts: Pick<AccountSummary['recordCounts'], 'vehicle' | 'entry'>;
  account: AccountSummary;
  /** Set when the local data was synchronized with another account. */
  previousOwnerEmail: string | null;
}

/** False when there is no local data, or when the account already owns it. */
export function needsMergePrompt(database: Database, session: Session): boolean {
  return getSyncState(database).ownerAccountId !== session.account.id && hasLocalData(database);
}

export async function loadMergePrompt(
  { database, apiClient }: SyncDependencies,
  session: Session,
): Promise<MergePrompt> {
  return {
    account: await apiClient.getAccountSummary(session.token),
    localCounts: {
      vehicle: countLocalRecords(database, 'vehicle'),
      entry: countLocalRecords(database, 'entry'),
    },
    previousOwnerEmail: getSyncState(database).ownerEmail,
  };
}

/** Stores `session`. The next sync merges the local data with the account's. */
export async function startSession(
  { database, tokenStore }: SyncDependencies,
  session: Session,
): Promise<void> {
  await tokenStore.setToken(session.token);
  database.transaction((transaction) => storeAccount(transaction, session.account));
}

/** Stores `session` and replaces the local data. A failed or aborted download changes nothing. */
export async function startSessionWithAccountData(
  { database, clock, tokenStore, apiClient }: SyncDependencies,
  session: Session,
  signal: AbortSignal,
): Promise<void> {
  const { changes, cursor } = await downloadAccount(apiClient, session.token);
  if (signal.aborted) return;

  await tokenStore.setToken(session.token);
  database.transaction((transaction) => {
    storeAccount(transaction, session.account);
    replaceLocalData(transaction, changes);
    updateSyncState(transaction, { cursor, lastSyncAt: clock.now().toISOString() });
  });
}

function storeAccount(database: Database, account: Session['account']): void {
  if (getSyncState(database).ownerAccountId !== account.id) {
    queueAllRecords(database);
    queueSettingsAsDefaults(database);
    updateSyncState(database, { cursor: null, isFullPullActive: false, lastSyncAt: null });
  }
  updateSyncState(database, {
    sessionStatus: 'signedIn',
    ownerAccountId: account.id,
    ownerEmail: account.email,
  });
}

async function downloadAccount(
  apiClient: ApiClient,
  token: string,
): Promise<{ changes: Change[]; cursor: string }> {
  let page = await apiClient.syncPage(token, { cursor: null, changes: [] });
  let changes = page.changes;
  while (page.hasMore) {
    page = await apiClient.syncPage(token, { cursor: page.cursor, changes: [] });
    changes = page.reset === null ? changes.concat(page.changes) : page.changes;
  }
  return { changes, cursor: page.cursor };
}
