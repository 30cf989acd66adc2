import type { Database } from '../../database/database';
import { accounts } from '../../database/schema';

export interface HealthRepository {
  /** Rejects when the database is unreachable or has never been migrated. */
  checkStorage(): Promise<void>;
}

export function createHealthRepository(database: Database): HealthRepository {
  return {
    async checkStorage() {
      await database.select({ id: accounts.id }).from(accounts).limit(1);
    },
  };
}
