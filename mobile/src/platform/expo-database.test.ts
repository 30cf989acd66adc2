import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseAsync } from 'expo-sqlite';

import { openExpoDatabase } from './expo-database';

let mockClient;

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => mockClient) }));
jest.mock('drizzle-orm/expo-sqlite', () => ({ drizzle: jest.fn() }));

beforeEach(() => {
  mockClient = { execAsync: jest.fn(), prepareSync: (sql) => ({ sql }) };
});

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

it('prepares the same SQL only once', async () => {
  await openExpoDatabase('tankwatt.db');

  expect(mockClient.prepareSync('select 1')).toBe(mockClient.prepareSync('select 1'));
});

it('prepares another statement for other SQL', async () => {
  await openExpoDatabase('tankwatt.db');
  mockClient.prepareSync('select 1');

  expect(mockClient.prepareSync('select 2')).toEqual({ sql: 'select 2' });
});
