import type { Clock } from '../platform/clock';
import type { Database } from '../platform/database';
import type { TokenStore } from '../platform/token-store/token-store';
import type { ApiClient } from './api/api-client';

export interface SyncDependencies {
  database: Database;
  clock: Clock;
  apiClient: ApiClient;
  tokenStore: TokenStore;
}
