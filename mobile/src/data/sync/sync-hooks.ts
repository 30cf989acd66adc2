import { type UseQueryResult } from '@tanstack/react-query';

import type { Database } from '../../platform/database';
import { useLocalQuery, useRefreshLocalQueries } from '../local-query';
import {
  countChanges,
  listRejectedChanges,
  type ChangeCounts,
  type RejectedChange,
} from './push-repository';
import { getSyncState, type SyncState } from './sync-state-repository';

const SYNC_QUERY_NAME = 'sync';
const REJECTED_CHANGE_LIMIT = 20;

export type SyncOverview = SyncState & ChangeCounts;

function getSyncOverview(database: Database): SyncOverview {
  const state = getSyncState(database);
  // Without an account every row is dirty, so counting would read the whole history.
  if (state.ownerAccountId === null) return { ...state, pendingCount: 0, rejectedCount: 0 };
  return { ...state, ...countChanges(database) };
}

export function useSyncOverviewQuery(): UseQueryResult<SyncOverview> {
  return useLocalQuery([SYNC_QUERY_NAME, 'overview'], getSyncOverview);
}

export function useRejectedChangesQuery(): UseQueryResult<RejectedChange[]> {
  return useLocalQuery([SYNC_QUERY_NAME, 'rejected'], (database) =>
    listRejectedChanges(database, REJECTED_CHANGE_LIMIT),
  );
}

/** Returns a function that refreshes these queries alone, for a sync that changed no record. */
export function useRefreshSyncQueries(): () => Promise<void> {
  return useRefreshLocalQueries(SYNC_QUERY_NAME);
}
