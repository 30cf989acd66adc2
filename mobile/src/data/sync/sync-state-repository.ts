import type { Database } from '../../platform/database';
import type { DataContext } from '../data-context';
import { definePreparedQuery } from '../records/prepared-query';
import { syncState } from '../schema/sync-state';

export type SyncState = typeof syncState.$inferSelect;

const INITIAL_SYNC_STATE: SyncState = {
  id: 1,
  sessionStatus: 'signedOut',
  ownerAccountId: null,
  ownerEmail: null,
  cursor: null,
  isFullPullActive: false,
  serverClockOffsetMs: 0,
  lastSyncAt: null,
};

const getSyncStateQuery = definePreparedQuery((database) =>
  database.select().from(syncState).prepare(),
);

export function getSyncState(database: Database): SyncState {
  const [state = INITIAL_SYNC_STATE] = getSyncStateQuery(database).all();
  return state;
}

export function isSignedIn(database: Database): boolean {
  return getSyncState(database).sessionStatus === 'signedIn';
}

export function updateSyncState(database: Database, changes: Partial<SyncState>): void {
  database
    .insert(syncState)
    .values({ ...INITIAL_SYNC_STATE, ...changes })
    .onConflictDoUpdate({ target: syncState.id, set: changes })
    .run();
}

export function resetSyncState(database: Database): void {
  database.delete(syncState).run();
}

export function estimateServerTimeMs({
  database,
  clock,
}: Pick<DataContext, 'database' | 'clock'>): number {
  return clock.now().getTime() + getSyncState(database).serverClockOffsetMs;
}
