import type { Repositories } from '../../src/repositories';
import { createMemoryAccountRepository } from './account-repository';
import { createMemoryChallengeRepository } from './challenge-repository';
import { createMemoryCounterRepository } from './counter-repository';
import { createMemoryFeedbackRepository } from './feedback-repository';
import { createMemorySyncRepository } from './sync-repository';
import type { MemoryTables } from './tables';
import { createMemoryTokenRepository } from './token-repository';

export function createMemoryRepositories(): Repositories {
  const tables: MemoryTables = {
    accountsById: new Map(),
    dataByAccountId: new Map(),
    tokensByHash: new Map(),
  };
  return {
    accounts: createMemoryAccountRepository(tables),
    tokens: createMemoryTokenRepository(tables),
    challenges: createMemoryChallengeRepository(),
    counters: createMemoryCounterRepository(),
    sync: createMemorySyncRepository(tables),
    feedback: createMemoryFeedbackRepository(),
    health: { checkStorage: () => Promise.resolve() },
  };
}
