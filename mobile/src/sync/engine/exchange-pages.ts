import { SYNC_LIMITS, type Change } from '@tankwatt/contract';

import { listPendingChanges } from '../../data/sync/push-repository';
import { getSyncState } from '../../data/sync/sync-state-repository';
import { yieldToEventLoop } from '../../domain/chunked-work';
import type { SyncDependencies } from '../sync-dependencies';
import type { SyncPage } from './store-sync-page';

interface ExchangeOptions {
  token: string;
  /** Once aborted, no page is requested or stored. */
  signal: AbortSignal;
  storePage: (page: SyncPage) => void;
}

/**
 * Pushes the pending rows and pulls up to the server's last page, one request at a time. While a
 * request is in flight, the previous page is stored and the next one is read.
 */
export async function exchangePages(
  { database, clock, apiClient }: SyncDependencies,
  { token, signal, storePage }: ExchangeOptions,
): Promise<void> {
  async function requestPage(cursor: string | null, changes: Change[]): Promise<SyncPage> {
    const response = await apiClient.syncPage(token, { cursor, changes });
    return { pushedChanges: changes, response, receivedAt: clock.now() };
  }

  function listChangesAfter(sentChanges: readonly Change[]): Change[] {
    return listPendingChanges(database, SYNC_LIMITS.pageSize, sentChanges);
  }

  let page = await requestPage(getSyncState(database).cursor, listChangesAfter([]));
  let nextChanges = listChangesAfter(page.pushedChanges);
  while (!signal.aborted) {
    if (!page.response.hasMore && nextChanges.length === 0) return storePage(page);

    const nextPage = requestPage(page.response.cursor, nextChanges);
    // Prevents an unhandled rejection before the await below, which still throws.
    nextPage.catch(() => {});
    // The request is dispatched asynchronously, and storing blocks the thread.
    await yieldToEventLoop();
    if (signal.aborted) return;
    storePage(page);
    nextChanges = listChangesAfter(nextChanges);
    page = await nextPage;
  }
}
