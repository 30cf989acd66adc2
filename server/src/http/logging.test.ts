import { buildVehicleChange } from '../../test/builders';
import { createTestClient } from '../../test/test-client';
import { createTestDatabase, runSql } from '../../test/test-database';
import { startTestServer } from '../../test/test-server';

let database, server;
let logLines = [];

beforeAll(async () => {
  database = await createTestDatabase();
  server = await startTestServer({
    storage: { databaseUrl: database.url },
    log: { level: 'debug', stream: { write: (line) => logLines.push(line) } },
  });
});

beforeEach(() => {
  logLines = [];
});

afterAll(async () => {
  await server.stop();
  await database.drop();
});

it('logs the route and status of a request as JSON', async () => {
  await createTestClient(server.url).sendRequest('GET', '/health');

  expect(logLines.map((line) => JSON.parse(line))).toMatchObject([
    { req: { method: 'GET', route: '/health' } },
    { res: { statusCode: 200 } },
  ]);
});

it('logs no email, password, code or token', async () => {
  const credentials = { email: 'driver@example.com', password: 'a secret password' };
  const client = createTestClient(server.url);
  const challenge = (await client.post('/auth/signup', credentials)).body;
  const code = server.getLatestCode(credentials.email);
  const { token } = (await client.post('/auth/verify', { ...challenge, code })).body;
  await client.post('/auth/signin', credentials);
  await createTestClient(server.url, token).post(`/sync?token=${token}`, credentials);

  expect(logLines.join('')).not.toMatch(
    new RegExp(`${credentials.email}|${credentials.password}|\\b${code}\\b|${token}`),
  );
});

it('keeps the parameters of a failed query out of the log and the response', async () => {
  const { token } = await server.createAccount();
  await runSql(database.url, `alter table records add constraint always_fails check (false)`);

  const response = await createTestClient(server.url, token).post('/sync', {
    cursor: null,
    changes: [buildVehicleChange({ name: 'Private name' })],
  });

  expect(response.body).toEqual({
    error: { code: 'internalError', message: 'The server failed to process the request' },
  });
  expect(logLines.join('')).toContain('always_fails');
  expect(logLines.join('')).not.toContain('Private name');
});
