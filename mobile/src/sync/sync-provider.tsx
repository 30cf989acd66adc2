import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';

import { useDataContext } from '../data/data-provider';
import { useServices } from '../platform/services';
import { useApiClient } from './api/use-api-client';
import { createSyncClient, type SyncClient } from './sync-client';
import { useSyncQueue, type SyncQueue } from './use-sync-queue';
import { useSyncTriggers } from './use-sync-triggers';

interface SyncContextValue extends SyncQueue {
  /** Null when the build has no server. */
  client: SyncClient | null;
}

const SyncContext = createContext<SyncContextValue | null>(null);

export function SyncProvider({ children }: { children: ReactNode }): ReactElement {
  const { database, clock } = useDataContext();
  const { tokenStore } = useServices();
  const apiClient = useApiClient();
  const client = useMemo(
    () => apiClient && createSyncClient({ database, clock, tokenStore, apiClient }),
    [database, clock, tokenStore, apiClient],
  );
  const queue = useSyncQueue(client);
  useSyncTriggers(queue.requestSync);

  return <SyncContext value={{ ...queue, client }}>{children}</SyncContext>;
}

export function useSync(): SyncContextValue {
  const value = use(SyncContext);
  if (value === null) throw new Error('useSync must be called inside SyncProvider');
  return value;
}

/** For components that are rendered only when the build has a server. */
export function useSyncClient(): SyncClient {
  const { client } = useSync();
  if (client === null) throw new Error('useSyncClient requires services.apiUrl, received null');
  return client;
}
