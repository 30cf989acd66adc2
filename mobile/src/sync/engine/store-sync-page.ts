import { SYNC_LIMITS, type Change, type SyncResponse } from '@tankwatt/contract';
import { subDays } from 'date-fns/subDays';

import { sharePreparedQueries } from '../../data/records/prepared-query';
import { queueAllRecords } from '../../data/sync/local-data-repository';
import {
  deleteUnconfirmedRows,
  markSyncedRowsUnconfirmed,
  purgeSyncedTombstones,
  storePulledChanges,
} from '../../data/sync/pull-repository';
import { storePushResults } from '../../data/sync/push-repository';
import { getSyncState, updateSyncState } from '../../data/sync/sync-state-repository';
import type { Database } from '../../platform/database';

export interface SyncPage {
  pushedChanges: readonly Change[];
  response: SyncResponse;
  receivedAt: Date;
}

/** Stores a page and its cursor in one transaction. Returns the number of records changed. */
export function storeSyncPage(
  database: Database,
  { pushedChanges, response, receivedAt }: SyncPage,
): number {
  return database.transaction((transaction) => {
    sharePreparedQueries(database, transaction);
    // The reset comes first: the pushed rows are still dirty, so a full pull does not mark them.
    if (response.reset === 'cursorExpired') markSyncedRowsUnconfirmed(transaction);
    if (response.reset === 'epochChanged') queueAllRecords(transaction);
    const isFullPull =
      response.reset === null
        ? getSyncState(transaction).isFullPullActive
        : response.reset === 'cursorExpired';

    storePushResults(transaction, pushedChanges, response.rejections);
    const storedCount = storePulledChanges(transaction, response.changes);
    const deletedCount = isFullPull && !response.hasMore ? deleteUnconfirmedRows(transaction) : 0;

    const serverTime = new Date(response.serverTime);
    const tombstoneCutoff = subDays(serverTime, SYNC_LIMITS.tombstoneLifetimeDays);
    purgeSyncedTombstones(transaction, tombstoneCutoff.toISOString());
    updateSyncState(transaction, {
      cursor: response.cursor,
      isFullPullActive: isFullPull && response.hasMore,
      serverClockOffsetMs: serverTime.getTime() - receivedAt.getTime(),
    });
    return storedCount + deletedCount;
  });
}
