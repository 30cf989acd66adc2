import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Database } from '../../platform/database';
import { LOCAL_QUERY_SCOPE, useLocalQuery } from '../local-query';
import {
  countChanges,
  listRejectedChanges,
  type ChangeCounts,
  type RejectedChange,
} from './push-repository';
import { getSyncState, type SyncState } from './sync-state-repository';

const SYNC_QUERY_SCOPE = 'sync';
const REJECTED_CHANGE_LIMIT = 20;

export type SyncOverview = SyncState & ChangeCounts;

function getSyncOverview(database: Database): SyncOverview {
  const state = getSyncState(database);
  // Without an account every row is dirty, so counting would read the whole history.
  if (state.ownerAccountId === null) return { ...state, pendingCount: 0, rejectedCount: 0 };
  return { ...state, ...countChanges(database) };
}

export function useSyncOverviewQuery(): UseQueryResult<SyncOverview> {
  return useLocalQuery([SYNC_QUERY_SCOPE, 'overview'], getSyncOverview);
}

export function useRejectedChangesQuery(): UseQueryResult<RejectedChange[]> {
  return useLocalQuery([SYNC_QUERY_SCOPE, 'rejected'], (database) =>
    listRejectedChanges(database, REJECTED_CHANGE_LIMIT),
  );
}

/** Returns a function that refreshes these queries alone, for a sync that changed no record. */
export function useRefreshSyncQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_SCOPE, SYNC_QUERY_SCOPE] }),
    [queryClient],
  );
}
