import { buildEntry, buildVehicle } from '../../mobile/test/builders';
import { seedSession } from '../../mobile/test/fixtures/seed-session';
import { startTestServer, type TestServer } from '../../server/test/test-server';
import type { AppScenario } from '../support/preview-page';
import { test } from '../support/screenshot-test';
import { clickButton, fillFields } from '../support/user-actions';

const EMAIL = 'driver@example.com';
const LONG_EMAIL = 'maximiliane.von-hohenzollern@fuhrpark.example.com';
let server: TestServer;

test.beforeAll(async () => {
  server = await startTestServer({ storage: 'memory' });
  await Promise.all([EMAIL, LONG_EMAIL].map((email) => server.createAccount({ email })));
});
test.afterAll(() => server.stop());

async function createSignedInScenario(email = EMAIL): Promise<AppScenario> {
  const session = await server.createSession(email);
  return {
    route: '/account',
    apiUrl: server.url,
    token: session.token,
    seedDatabase: ({ database }) =>
      seedSession(database, session, { lastSyncAt: '2027-03-21T18:05:00.000Z' }),
  };
}

test('account without a server', async ({ openApp, capture }) => {
  await openApp({ route: '/account' });
  await capture('account/no-server');
});

test('account loading', async ({ openApp, capture }) => {
  await openApp({ route: '/account', faults: { stallReads: 'sync_state' } });
  await capture('account/loading');
});

test('account error', async ({ page, openApp, capture }) => {
  await openApp({ route: '/account', faults: { failReads: 'sync_state' } });
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('account/error');
});

test('account synced, offline and signed out', async ({ page, context, openApp, capture }) => {
  await openApp({ ...(await createSignedInScenario()), route: '/more' });
  await page.getByText('Synced just now').waitFor();
  await capture('account/row-synced');

  await page.getByText(EMAIL).click();
  await capture('account/synced');

  await context.setOffline(true);
  await capture('account/offline');

  await clickButton(page, 'Sign out');
  await capture('account/signed-out');
});

test('account syncing', async ({ page, openApp, capture }) => {
  // The request for the second page is never answered.
  await page.route(`${server.url}/sync`, async (route) => {
    if (route.request().postDataJSON().cursor === null) await route.continue();
  });
  const entries = Array.from({ length: 1600 }, () => buildEntry());
  await openApp({ ...(await createSignedInScenario()), entries });
  await page.getByText(/Sent: 1,000/).waitFor();
  await capture('account/syncing');
});

test('account retrying, refused and expired', async ({ page, openApp, capture }) => {
  let response = { status: 503, code: 'serviceUnavailable' };
  await page.route(`${server.url}/sync`, (route) =>
    route.fulfill({
      status: response.status,
      json: { error: { code: response.code, message: '' } },
    }),
  );
  await openApp(await createSignedInScenario());
  await page.getByText('Trying to sync again…').waitFor();
  await capture('account/retrying');

  response = { status: 400, code: 'invalidRequest' };
  await clickButton(page, 'Sync now');
  await page.getByText("Couldn't sync").waitFor();
  await capture('account/refused');

  response = { status: 401, code: 'unauthenticated' };
  await clickButton(page, 'Sync now');
  await page.getByText('Stay signed out').waitFor();
  await capture('account/expired');
});

test('account with failed changes, and its deletion', async ({ page, openApp, capture }) => {
  await openApp({
    ...(await createSignedInScenario(LONG_EMAIL)),
    vehicles: [
      buildVehicle({ name: 'Mercedes-Benz Sprinter 316 CDI Hochdach2', startOdometer: -1 }),
    ],
    entries: [buildEntry({ quantity: 501 })],
  });
  await page.getByText('Failed changes').waitFor();
  await capture('account/failed-changes', { isFullLength: true });

  await clickButton(page, 'Delete account');
  await capture('account/delete');

  await fillFields(page, { Password: 'wrong password' });
  await clickButton(page, 'Delete account');
  await page.getByRole('alert').waitFor();
  await capture('account/delete-refused');
});
