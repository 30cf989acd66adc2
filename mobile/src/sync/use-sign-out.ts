import { useRefreshSyncQueries } from '../data/sync/sync-hooks';
import { signOut } from './session/sign-out';
import { useSync } from './sync-provider';

/** The returned function works offline and when signed out. No response is stored after it resolves. */
export function useSignOut(): () => Promise<void> {
  const { client } = useSync();
  const refreshSyncQueries = useRefreshSyncQueries();

  return async () => {
    if (client === null) return;
    await signOut(client);
    await refreshSyncQueries();
  };
}
