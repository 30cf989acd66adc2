import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseAsync } from 'expo-sqlite';

import { openExpoDatabase } from './expo-database';

const mockClient = { execAsync: jest.fn() };

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => mockClient) }));
jest.mock('drizzle-orm/expo-sqlite', () => ({ drizzle: jest.fn() }));

it('passes the named database to Drizzle', async () => {
  await openExpoDatabase('tankwatt.db');

  expect(openDatabaseAsync).toHaveBeenCalledWith('tankwatt.db');
  expect(drizzle).toHaveBeenCalledWith(mockClient);
});

it('sets a busy timeout and write-ahead logging', async () => {
  await openExpoDatabase('tankwatt.db');

  expect(mockClient.execAsync).toHaveBeenCalledWith(
    'PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL;',
  );
});
