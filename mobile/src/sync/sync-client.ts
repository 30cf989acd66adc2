import { createSyncEngine, type SyncEngine } from './engine/sync-engine';
import type { SyncDependencies } from './sync-dependencies';

export interface SyncClient extends SyncDependencies {
  engine: SyncEngine;
}

export function createSyncClient(dependencies: SyncDependencies): SyncClient {
  return { ...dependencies, engine: createSyncEngine(dependencies) };
}
