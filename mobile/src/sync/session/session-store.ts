import { isSignedIn, updateSyncState } from '../../data/sync/sync-state-repository';
import type { SyncDependencies } from '../sync-dependencies';

type SessionStores = Pick<SyncDependencies, 'database' | 'tokenStore'>;

/**
 * Returns null when signed out. A signed-in database without a token, as after a restore on a new
 * phone, is marked as expired.
 */
export async function loadSessionToken({
  database,
  tokenStore,
}: SessionStores): Promise<string | null> {
  const token = await tokenStore.getToken();
  if (!isSignedIn(database)) return null;
  if (token === null) updateSyncState(database, { sessionStatus: 'expired' });
  return token;
}

/** Keeps the records, their dirty flags and the cursor, so that the same account can resume. */
export async function endSession(
  { database, tokenStore }: SessionStores,
  sessionStatus: 'signedOut' | 'expired',
): Promise<void> {
  updateSyncState(database, { sessionStatus });
  await tokenStore.deleteToken();
}
