import { SYNC_LIMITS } from '@tankwatt/contract';

import { countChanges, listPendingChanges } from '../../data/sync/push-repository';
import { getSyncState, updateSyncState } from '../../data/sync/sync-state-repository';
import { isUnauthenticatedError } from '../api/api-error';
import { endSession, loadSessionToken } from '../session/session-store';
import type { SyncDependencies } from '../sync-dependencies';
import { storeSyncPage } from './store-sync-page';

/** The counts of the current run, or of the last one when none is active. */
export interface SyncProgress {
  /** The number of records that were pending when the run started. */
  initialPendingCount: number;
  pushedCount: number;
  /** The number of local records that the server's responses wrote or removed. */
  pulledCount: number;
}

export interface SyncEngine {
  /**
   * Exchanges pages until nothing is left to push or pull. Concurrent calls share one run.
   * Makes no request when signed out.
   */
  runSync: () => Promise<void>;
  /** Ends the active run. Its response, or its error, is discarded on arrival. */
  cancelSync: () => void;
  getProgress: () => SyncProgress;
  /** Returns the unsubscribe function. */
  subscribeToProgress: (listener: () => void) => () => void;
}

const INITIAL_PROGRESS: SyncProgress = { initialPendingCount: 0, pushedCount: 0, pulledCount: 0 };

export function createSyncEngine(dependencies: SyncDependencies): SyncEngine {
  const { database, clock, apiClient } = dependencies;
  const progressListeners = new Set<() => void>();
  let progress = INITIAL_PROGRESS;
  let activeRun: { promise: Promise<void>; controller: AbortController } | null = null;

  function setProgress(nextProgress: SyncProgress): void {
    progress = nextProgress;
    progressListeners.forEach((listener) => listener());
  }

  async function exchangePages(token: string, signal: AbortSignal): Promise<void> {
    let changes = listPendingChanges(database, SYNC_LIMITS.pageSize);
    let hasMore = true;
    while (hasMore || changes.length > 0) {
      const { cursor } = getSyncState(database);
      const response = await apiClient.syncPage(token, { cursor, changes });
      if (signal.aborted) return;

      const page = { pushedChanges: changes, response, receivedAt: clock.now() };
      const pulledCount = progress.pulledCount + storeSyncPage(database, page);
      setProgress({ ...progress, pushedCount: progress.pushedCount + changes.length, pulledCount });
      changes = listPendingChanges(database, SYNC_LIMITS.pageSize);
      hasMore = response.hasMore;
    }
    updateSyncState(database, { lastSyncAt: clock.now().toISOString() });
  }

  async function executeRun(signal: AbortSignal): Promise<void> {
    try {
      const token = await loadSessionToken(dependencies);
      if (token === null || signal.aborted) return;
      setProgress({
        ...INITIAL_PROGRESS,
        initialPendingCount: countChanges(database).pendingCount,
      });
      await exchangePages(token, signal);
    } catch (error) {
      if (signal.aborted) return;
      if (isUnauthenticatedError(error)) await endSession(dependencies, 'expired');
      throw error;
    } finally {
      if (!signal.aborted) activeRun = null;
    }
  }

  return {
    runSync: () => {
      if (activeRun === null) {
        const controller = new AbortController();
        activeRun = { controller, promise: executeRun(controller.signal) };
      }
      return activeRun.promise;
    },
    cancelSync: () => {
      activeRun?.controller.abort();
      activeRun = null;
    },
    getProgress: () => progress,
    subscribeToProgress: (listener) => {
      progressListeners.add(listener);
      return () => progressListeners.delete(listener);
    },
  };
}
