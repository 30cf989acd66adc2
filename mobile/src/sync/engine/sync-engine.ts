import { countChanges } from '../../data/sync/push-repository';
import { updateSyncState } from '../../data/sync/sync-state-repository';
import { isUnauthenticatedError } from '../api/api-error';
import { endSession, loadSessionToken } from '../session/session-store';
import type { SyncDependencies } from '../sync-dependencies';
import { exchangePages } from './exchange-pages';
import { storeSyncPage, type SyncPage } from './store-sync-page';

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
  const { database, clock } = dependencies;
  const progressListeners = new Set<() => void>();
  let progress = INITIAL_PROGRESS;
  let activeRun: { promise: Promise<void>; controller: AbortController } | null = null;

  function setProgress(nextProgress: SyncProgress): void {
    progress = nextProgress;
    progressListeners.forEach((listener) => listener());
  }

  function storePage(page: SyncPage): void {
    const pulledCount = progress.pulledCount + storeSyncPage(database, page);
    const pushedCount = progress.pushedCount + page.pushedChanges.length;
    setProgress({ ...progress, pushedCount, pulledCount });
  }

  async function executeRun(signal: AbortSignal): Promise<void> {
    try {
      const token = await loadSessionToken(dependencies);
      if (token === null || signal.aborted) return;
      setProgress({
        ...INITIAL_PROGRESS,
        initialPendingCount: countChanges(database).pendingCount,
      });
      // An edit during the last request, or a reset in its response, leaves rows pending.
      do {
        await exchangePages(dependencies, { token, signal, storePage });
        if (signal.aborted) return;
      } while (countChanges(database).pendingCount > 0);
      updateSyncState(database, { lastSyncAt: clock.now().toISOString() });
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
