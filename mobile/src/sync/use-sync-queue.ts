import { usePublishDataChange } from '../data/data-changes';
import { useRefreshSyncQueries } from '../data/sync/sync-hooks';
import { isSignedIn } from '../data/sync/sync-state-repository';
import { useQueueQuery } from './api/use-queue-query';
import type { SyncClient } from './sync-client';

export interface SyncQueue {
  /** `refused` is a failure that is not retried until the next request. */
  activity: 'idle' | 'syncing' | 'retrying' | 'refused';
  /** The cause of `retrying` or `refused`. */
  error: Error | null;
  /** Starts a sync without waiting for a scheduled retry. A failure sets `error`. */
  requestSync: () => Promise<void>;
}

export function useSyncQueue(client: SyncClient | null): SyncQueue {
  const publishDataChange = usePublishDataChange();
  const refreshSyncQueries = useRefreshSyncQueries();

  async function runSync(): Promise<void> {
    if (client === null) return;
    try {
      await client.engine.runSync();
    } finally {
      const hasChangedRecords = client.engine.getProgress().pulledCount > 0;
      await (hasChangedRecords ? publishDataChange('sync') : refreshSyncQueries());
    }
  }

  const { refetch, fetchStatus, failureReason } = useQueueQuery('sync', runSync);

  function getActivity(): SyncQueue['activity'] {
    if (fetchStatus === 'idle') return failureReason === null ? 'idle' : 'refused';
    return failureReason === null ? 'syncing' : 'retrying';
  }

  return {
    activity: getActivity(),
    error: failureReason,
    requestSync: async () => {
      if (client !== null && isSignedIn(client.database)) await refetch();
    },
  };
}
