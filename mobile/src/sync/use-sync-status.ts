import type { SyncOverview } from '../data/sync/sync-hooks';
import { useSync } from './sync-provider';
import { useIsOnline } from './use-is-online';

export type SyncStatus =
  | 'noServer'
  | 'signedOut'
  | 'expired'
  | 'offline'
  | 'syncing'
  | 'retrying'
  | 'refused'
  | 'rejected'
  | 'pending'
  | 'synced';

/** Returns the first status that applies, in the order of `SyncStatus`. */
export function useSyncStatus(overview: SyncOverview): SyncStatus {
  const { client, activity } = useSync();
  const isOnline = useIsOnline();

  if (client === null) return 'noServer';
  if (overview.sessionStatus !== 'signedIn') return overview.sessionStatus;
  if (!isOnline) return 'offline';
  if (activity !== 'idle') return activity;
  if (overview.rejectedCount > 0) return 'rejected';
  return overview.pendingCount > 0 ? 'pending' : 'synced';
}
