import { useQuery } from '@tanstack/react-query';

import { usePublishDataChange } from '../data/data-changes';
import { useRefreshSyncQueries } from '../data/sync/sync-hooks';
import { isSignedIn } from '../data/sync/sync-state-repository';
import { useServices } from '../platform/services';
import { ApiError } from './api/api-error';
import { QUEUE_RETRY_OPTIONS } from './api/retry-policy';
import type { SyncClient } from './sync-client';

export interface SyncQueue {
  /** `refused` is a failure that is not retried until the next request. */
  activity: 'idle' | 'syncing' | 'retrying' | 'refused';
  /** The cause of `retrying` or `refused`. */
  error: Error | null;
  /** Starts a sync without waiting for a scheduled retry. A failure sets `error`. */
  requestSync: () => Promise<void>;
}

/** Runs the engine through react-query, which pauses it offline and retries it with backoff. */
export function useSyncQueue(client: SyncClient | null): SyncQueue {
  const { crashReporter } = useServices();
  const publishDataChange = usePublishDataChange();
  const refreshSyncQueries = useRefreshSyncQueries();

  async function runSync(): Promise<null> {
    if (client === null) return null;
    try {
      await client.engine.runSync();
      return null;
    } catch (error) {
      if (!(error instanceof ApiError)) crashReporter.reportError(error);
      throw error;
    } finally {
      const hasChangedRecords = client.engine.getProgress().pulledCount > 0;
      await (hasChangedRecords ? publishDataChange('sync') : refreshSyncQueries());
    }
  }

  const { refetch, fetchStatus, failureReason } = useQuery<null, Error>({
    ...QUEUE_RETRY_OPTIONS,
    queryKey: ['sync'],
    queryFn: runSync,
    enabled: false,
    // `refetch` replaces a scheduled retry only if the query has data.
    initialData: null,
  });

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
