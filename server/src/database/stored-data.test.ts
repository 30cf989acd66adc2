import { waitForBlockedQuery } from '../../test/account-lock';
import { runConcurrently } from '../../test/async-helpers';
import { buildFeedback, buildVehicleChange } from '../../test/builders';
import { requestSignUp } from '../../test/request-sign-up';
import { countResponses } from '../../test/response-summary';
import { generateEmail, TEST_PASSWORD } from '../../test/test-accounts';
import { createTestClient } from '../../test/test-client';
import { createTestClock } from '../../test/test-clock';
import { createTestDatabase, runSql } from '../../test/test-database';
import { startTestServer } from '../../test/test-server';
import { DAY_MS } from '../clock';

const clock = createTestClock();
let database, server, secondServer;

beforeAll(async () => {
  database = await createTestDatabase();
  const options = { storage: { databaseUrl: database.url }, clock, feedbackEmail: undefined };
  [server, secondServer] = await runConcurrently(2, () => startTestServer(options));
});

afterAll(async () => {
  await Promise.all([server.stop(), secondServer.stop()]);
  await database.drop();
});

async function dumpAllTables() {
  const [{ dump }] = await runSql(
    database.url,
    `select schema_to_xml('public', true, false, '') as dump`,
  );
  return dump;
}

it('stores passwords as Argon2id hashes', async () => {
  const { account } = await server.createAccount();

  const { passwordHash } = await server.context.repositories.accounts.findAccountById(account.id);

  expect(passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

it('stores no password, code, token or IP address as plain text', async () => {
  const { token } = await server.createAccount();
  const { code } = await requestSignUp(server);

  expect(await dumpAllTables()).not.toMatch(
    new RegExp(`${TEST_PASSWORD}|\\b${code}\\b|${token}|2001:db8`),
  );
});

it('keeps no row of a deleted account', async () => {
  const { account, token, password } = await server.createAccount();
  const client = createTestClient(server.url, token);
  await client.sync([buildVehicleChange()]);
  await client.post('/auth/reset', { email: account.email });
  expect(await dumpAllTables()).toContain(account.id);

  await client.sendRequest('DELETE', '/account', { password });

  expect(await dumpAllTables()).not.toMatch(new RegExp(`${account.id}|${account.email}`));
});

it('removes the records of a sync that is in progress when the account is deleted', async () => {
  const { account } = await server.createAccount();
  const { accounts, sync } = server.context.repositories;
  const row = { ...buildVehicleChange(), sequence: 1, clampedFrom: null, expiresAt: null };

  let deletion;
  await sync.runInAccountTransaction(account.id, async (transaction) => {
    deletion = accounts.deleteAccount(account.id);
    await waitForBlockedQuery(database.url);
    await transaction.saveRecords([row]);
  });
  await deletion;

  expect(await dumpAllTables()).not.toContain(account.id);
});

it('purges expired tokens, challenges and counters', async () => {
  await server.createAccount();
  await requestSignUp(server);
  clock.advance(180 * DAY_MS);

  await server.purgeExpiredData();

  const query =
    'select from tokens union all select from challenges union all select from rate_limit_counters';
  expect(await runSql(database.url, query)).toEqual([]);
});

it('stores repeated feedback once, and does not forward it without feedbackEmail', async () => {
  const feedback = buildFeedback({ text: 'Add LPG', contact: '@driver' });

  await runConcurrently(3, () => createTestClient(server.url).post('/feedback', feedback));

  expect(
    await runSql(database.url, 'select text, contact, forward_at from feedback_items'),
  ).toEqual([{ text: 'Add LPG', contact: '@driver', forward_at: null }]);
});

describe('with two instances', () => {
  it('verifies on one the code that the other mailed', async () => {
    const verification = await requestSignUp(server);

    const response = await createTestClient(secondServer.url).post('/auth/verify', verification);

    expect(response.status).toBe(200);
  });

  it('shares the rate limit counters', async () => {
    const credentials = { email: generateEmail(), password: 'wrong' };

    const responses = await runConcurrently(16, (index) =>
      createTestClient([server, secondServer][index % 2].url).post('/auth/signin', credentials),
    );

    expect(countResponses(responses)).toEqual({
      '403 invalidCredentials': 10,
      '429 rateLimited': 6,
    });
  });
});
