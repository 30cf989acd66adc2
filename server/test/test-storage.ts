import { createMemoryRepositories } from '../dev/memory/repositories';
import { openDatabase } from '../src/database/database';
import { createPostgresRepositories, type Repositories } from '../src/repositories';
import { createTestDatabase } from './test-database';

/** A new database, in-memory repositories, or an existing database that the caller drops. */
export type StorageOption = 'postgres' | 'memory' | { databaseUrl: string };

export interface TestStorage {
  repositories: Repositories;
  close(): Promise<void>;
}

function connectToDatabase(databaseUrl: string): TestStorage {
  const database = openDatabase(databaseUrl);
  return {
    repositories: createPostgresRepositories(database),
    close: () => database.$client.end(),
  };
}

export async function openTestStorage(option: StorageOption): Promise<TestStorage> {
  if (option === 'memory') {
    return { repositories: createMemoryRepositories(), close: () => Promise.resolve() };
  }
  if (option !== 'postgres') return connectToDatabase(option.databaseUrl);

  const testDatabase = await createTestDatabase();
  const storage = connectToDatabase(testDatabase.url);
  return {
    repositories: storage.repositories,
    async close() {
      await storage.close();
      await testDatabase.drop();
    },
  };
}
