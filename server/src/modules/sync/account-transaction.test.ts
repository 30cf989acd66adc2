import { buildVehicleChanges } from '../../../test/builders';
import { createTestClient } from '../../../test/test-client';
import { createTestDatabase, runSql } from '../../../test/test-database';
import { startTestServer } from '../../../test/test-server';
import { openDatabase, runInTransaction } from '../../database/database';
import { lockAccount } from './account-transaction';

const vehicles = buildVehicleChanges(1000);
let testDatabase, accountId;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  const server = await startTestServer({ storage: { databaseUrl: testDatabase.url } });
  const analyzedSession = await server.createAccount();
  const newSession = await server.createAccount();
  await runSql(testDatabase.url, 'alter table records set (autovacuum_enabled = false)');
  await createTestClient(server.url, analyzedSession.token).sync(vehicles);
  await runSql(testDatabase.url, 'analyze records');
  await createTestClient(server.url, newSession.token).sync(vehicles);
  await server.stop();
  accountId = newSession.account.id;
});

afterAll(() => testDatabase.drop());

/** Uses a new connection, whose counters start at 0. */
async function countRowsRead(operation) {
  const database = openDatabase(testDatabase.url);
  const { rows } = await runInTransaction(database, async (transaction) => {
    await operation(await lockAccount(transaction, accountId));
    return transaction.execute(
      `select (seq_tup_read + idx_tup_fetch)::int as count from pg_stat_xact_user_tables where relname = 'records'`,
    );
  });
  await database.$client.end();
  return rows[0].count;
}

describe('in an account that is newer than the table statistics', () => {
  it('findRecords reads only the requested rows', async () => {
    expect(await countRowsRead(({ findRecords }) => findRecords(vehicles.slice(0, 2)))).toBe(2);
  });

  it('findRecords does not scan the table for a full page', async () => {
    expect(await countRowsRead(({ findRecords }) => findRecords(vehicles))).toBe(1000);
  });

  it('listRecordsAfter reads only the rows after the sequence', async () => {
    expect(await countRowsRead(({ listRecordsAfter }) => listRecordsAfter(997, 1001))).toBe(3);
  });
});
