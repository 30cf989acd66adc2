import { queueAllRecords } from '../../data/sync/local-data-repository';
import { resetSyncState } from '../../data/sync/sync-state-repository';
import type { ApiClient } from '../api/api-client';
import { ApiError, isUnauthenticatedError } from '../api/api-error';
import type { SyncClient } from '../sync-client';
import { endSession, loadSessionToken } from './session-store';

/** Does not wait for the server. If the request fails, the token expires unused. */
export function revokeToken(apiClient: ApiClient, token: string): void {
  apiClient.signOut(token).catch(() => undefined);
}

/** Works offline, and keeps all local data. */
export async function signOut(client: SyncClient): Promise<void> {
  // Signing out is the way to recover from a token that can no longer be decrypted.
  const token = await client.tokenStore.getToken().catch(() => null);
  client.engine.cancelSync();
  await endSession(client, 'signedOut');
  if (token !== null) revokeToken(client.apiClient, token);
}

/** Keeps the local data and queues all of it, so that a later account receives it. */
export async function deleteAccount(client: SyncClient, password: string): Promise<void> {
  const token = await loadSessionToken(client);
  if (token === null) {
    throw new ApiError({ code: 'unauthenticated', message: 'deleteAccount requires a session' });
  }

  try {
    await client.apiClient.deleteAccount(token, { password });
  } catch (error) {
    if (isUnauthenticatedError(error)) {
      client.engine.cancelSync();
      await endSession(client, 'expired');
    }
    throw error;
  }

  client.engine.cancelSync();
  client.database.transaction((transaction) => {
    queueAllRecords(transaction);
    resetSyncState(transaction);
  });
  await client.tokenStore.deleteToken();
}
