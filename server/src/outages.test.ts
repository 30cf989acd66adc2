import { acquireAccountLock } from '../test/account-lock';
import { runConcurrently, waitUntil } from '../test/async-helpers';
import { buildFeedback, buildVehicleChange } from '../test/builders';
import { countResponses, summarizeResponse } from '../test/response-summary';
import { startSmtpInbox } from '../test/smtp-inbox';
import { startTcpProxy } from '../test/tcp-proxy';
import { generateEmail, TEST_PASSWORD } from '../test/test-accounts';
import { createTestClient } from '../test/test-client';
import { createTestClock } from '../test/test-clock';
import { createTestDatabase } from '../test/test-database';
import { startTestServer, TEST_FEEDBACK_EMAIL } from '../test/test-server';
import { HOUR_MS } from './clock';
import { openDatabase, runInTransaction } from './database/database';
import { createSmtpMailer } from './mailer';

const clock = createTestClock();
const logLines = [];
let database, databaseProxy, inbox, smtpProxy, server;

function startProxiedServer() {
  return startTestServer({
    storage: { databaseUrl: databaseProxy.url },
    mailer: createSmtpMailer(smtpProxy.url, 'no-reply@example.com'),
    clock,
    log: { level: 'error', stream: { write: (line) => logLines.push(line) } },
  });
}

beforeAll(async () => {
  database = await createTestDatabase();
  databaseProxy = await startTcpProxy(database.url);
  inbox = await startSmtpInbox();
  smtpProxy = await startTcpProxy(inbox.url);
  server = await startProxiedServer();
});

afterAll(async () => {
  await server.stop();
  await Promise.all([databaseProxy.stop(), smtpProxy.stop()]);
  await Promise.all([database.drop(), inbox.stop()]);
});

describe('a PostgreSQL outage', () => {
  it('fails the health check until it ends', async () => {
    const client = createTestClient(server.url);

    databaseProxy.startOutage();
    const outageResponse = await client.sendRequest('GET', '/health');
    databaseProxy.endOutage();

    expect(summarizeResponse(outageResponse)).toBe('503 serviceUnavailable');
    expect((await client.sendRequest('GET', '/health')).body).toEqual({ status: 'ok' });
  });

  it('answers a valid token with 503, not 401, until it ends', async () => {
    const client = createTestClient(server.url, (await server.createAccount()).token);
    const sendSyncRequests = () =>
      runConcurrently(20, () => client.post('/sync', { cursor: null, changes: [] }));

    databaseProxy.startOutage();
    const outageResponses = await sendSyncRequests();
    databaseProxy.endOutage();

    expect(countResponses(outageResponses)).toEqual({ '503 serviceUnavailable': 20 });
    expect(countResponses(await sendSyncRequests())).toEqual({ '200': 20 });
  });

  it('fails a request in the middle of its transaction, and stores none of it', async () => {
    const { account, token } = await server.createAccount();
    const client = createTestClient(server.url, token);
    const lock = await acquireAccountLock(database.url, account.id);
    const request = client.post('/sync', { cursor: null, changes: [buildVehicleChange()] });
    await lock.waitForBlockedRequest();

    databaseProxy.startOutage();
    const outageResponse = await request;
    databaseProxy.endOutage();
    await lock.release();

    expect(summarizeResponse(outageResponse)).toBe('503 serviceUnavailable');
    expect((await client.sync()).changes).toEqual([]);
  });

  it('leaks no pooled connection when it interrupts BEGIN', async () => {
    const proxiedDatabase = openDatabase(databaseProxy.url);
    await proxiedDatabase.execute('select 1');

    databaseProxy.startOutage();
    await expect(runInTransaction(proxiedDatabase, async () => {})).rejects.toThrow('begin');
    databaseProxy.endOutage();

    expect(proxiedDatabase.$client.totalCount).toBe(0);
  });
});

describe('an SMTP outage', () => {
  it('fails sign-ups until it ends, without using up the mail limit', async () => {
    const credentials = { email: generateEmail(), password: TEST_PASSWORD };
    const signUp = () => createTestClient(server.url).post('/auth/signup', credentials);

    smtpProxy.startOutage();
    const outageResponses = await runConcurrently(5, signUp);
    smtpProxy.endOutage();
    await signUp();

    expect(countResponses(outageResponses)).toEqual({ '503 serviceUnavailable': 5 });
    expect(inbox.getMessages(credentials.email)).toHaveLength(1);
  });

  it('delays the forwarding of feedback until a periodic job runs', async () => {
    smtpProxy.startOutage();
    const response = await createTestClient(server.url).post('/feedback', buildFeedback());
    await waitUntil(() => logLines.some((line) => line.includes('Forwarding feedback failed')));
    smtpProxy.endOutage();

    clock.advance(HOUR_MS);
    const newInstance = await startProxiedServer();
    await newInstance.stop();

    expect(response.status).toBe(204);
    expect(inbox.getMessages(TEST_FEEDBACK_EMAIL)).toHaveLength(1);
  });
});
