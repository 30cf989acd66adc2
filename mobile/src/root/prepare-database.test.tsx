import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import { buildVehicle } from '../../test/builders';
import { createFakeTokenStore } from '../../test/fakes/fake-token-store';
import { createTestDataContext } from '../../test/test-database';
import migrations from '../data/migrations/migrations';
import { fuelTypes } from '../data/schema/fuel-types';
import { vehicles } from '../data/schema/vehicles';
import { prepareDatabase } from './prepare-database';

async function openEmptyDatabase() {
  const sqlJs = await initSqlJs();
  return drizzle(new sqlJs.Database());
}

function addPendingMigration(statements: string[]) {
  jest.replaceProperty(migrations, 'journal', {
    entries: [{ idx: 99, when: Number.MAX_SAFE_INTEGER }],
  });
  jest.replaceProperty(migrations, 'migrations', {
    m0099: statements.join('--> statement-breakpoint'),
  });
}

afterEach(() => jest.restoreAllMocks());

it('creates the tables and built-in fuel types in a new database', async () => {
  const database = await prepareDatabase({
    openDatabase: openEmptyDatabase,
    tokenStore: createFakeTokenStore(),
  });

  expect(database.select().from(fuelTypes).all()).toHaveLength(7);
});

it('deletes the token of a previous install when the database is new', async () => {
  const tokenStore = createFakeTokenStore('old-token');

  await prepareDatabase({ openDatabase: openEmptyDatabase, tokenStore });

  expect(await tokenStore.getToken()).toBeNull();
});

it('keeps the token of an existing database', async () => {
  const { database } = await createTestDataContext();
  const tokenStore = createFakeTokenStore('current-token');

  await prepareDatabase({ openDatabase: async () => database, tokenStore });

  expect(await tokenStore.getToken()).toBe('current-token');
});

it('leaves the data unchanged when a migration fails halfway', async () => {
  const { database } = await createTestDataContext({ vehicles: [buildVehicle()] });
  addPendingMigration(['DELETE FROM vehicles', 'DROP TABLE missing_table']);

  const preparation = prepareDatabase({
    openDatabase: async () => database,
    tokenStore: createFakeTokenStore(),
  });

  await expect(preparation).rejects.toThrow('missing_table');
  expect(database.select().from(vehicles).all()).toHaveLength(1);
});
