import type { Database } from './database/database';
import { createAccountRepository, type AccountRepository } from './modules/account/repository';
import { createTokenRepository, type TokenRepository } from './modules/auth/repository';
import {
  createChallengeRepository,
  type ChallengeRepository,
} from './modules/challenge/repository';
import { createFeedbackRepository, type FeedbackRepository } from './modules/feedback/repository';
import { createHealthRepository, type HealthRepository } from './modules/health/repository';
import { createCounterRepository, type CounterRepository } from './modules/rate-limit/repository';
import { createSyncRepository } from './modules/sync/repository';
import type { SyncRepository } from './modules/sync/types';

export interface Repositories {
  accounts: AccountRepository;
  tokens: TokenRepository;
  challenges: ChallengeRepository;
  counters: CounterRepository;
  sync: SyncRepository;
  feedback: FeedbackRepository;
  health: HealthRepository;
}

export function createPostgresRepositories(database: Database): Repositories {
  return {
    accounts: createAccountRepository(database),
    tokens: createTokenRepository(database),
    challenges: createChallengeRepository(database),
    counters: createCounterRepository(database),
    sync: createSyncRepository(database),
    feedback: createFeedbackRepository(database),
    health: createHealthRepository(database),
  };
}
