import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { acquireAccountLock } from '../test/account-lock';
import { waitUntil } from '../test/async-helpers';
import { buildVehicleChange } from '../test/builders';
import { startServerProcess } from '../test/server-process';
import { startSmtpInbox } from '../test/smtp-inbox';
import { createTestClient } from '../test/test-client';
import { createTestDatabase } from '../test/test-database';
import { startTestServer } from '../test/test-server';

let database, inbox, server;

beforeAll(async () => {
  database = await createTestDatabase();
  inbox = await startSmtpInbox();
  server = await startTestServer({ storage: { databaseUrl: database.url } });
});

afterAll(async () => {
  await Promise.all([server.stop(), inbox.stop()]);
  await database.drop();
});

function getNodeArguments(entryPoint) {
  return ['--import', 'tsx', join(__dirname, entryPoint)];
}

function runEntryPoint(entryPoint, env) {
  return promisify(execFile)(process.execPath, getNodeArguments(entryPoint), { env });
}

async function isRefusingConnections(url) {
  const [result] = await Promise.allSettled([createTestClient(url).sendRequest('GET', '/health')]);
  return result.status === 'rejected';
}

it('main exits with the name of a missing variable', async () => {
  await expect(runEntryPoint('main.ts', { DATABASE_URL: database.url })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('CODE_SECRET'),
  });
});

it('main completes a running request after SIGTERM, then exits with 0', async () => {
  const { account, token } = await server.createAccount();
  const serverProcess = await startServerProcess(getNodeArguments('main.ts'), {
    DATABASE_URL: database.url,
    SMTP_URL: inbox.url,
  });
  const lock = await acquireAccountLock(database.url, account.id);
  const request = createTestClient(serverProcess.url, token).sync([buildVehicleChange()]);
  await lock.waitForBlockedRequest();

  const exitCode = serverProcess.stop('SIGTERM');
  await waitUntil(() => isRefusingConnections(serverProcess.url));
  await lock.release();

  expect((await request).rejections).toEqual([]);
  expect(await exitCode).toBe(0);
});

it('migrate keeps the data of a migrated database', async () => {
  const { token } = await server.createAccount();
  const vehicle = buildVehicleChange();
  await createTestClient(server.url, token).sync([vehicle]);

  await runEntryPoint('migrate.ts', { DATABASE_URL: database.url });

  expect((await createTestClient(server.url, token).sync()).changes).toEqual([vehicle]);
});

it('replace-sync-epoch resets the cursor of a device', async () => {
  const phone = createTestClient(server.url, (await server.createAccount()).token);
  await phone.sync();

  await runEntryPoint('replace-sync-epoch.ts', { DATABASE_URL: database.url });

  expect((await phone.sync()).reset).toBe('epochChanged');
});
