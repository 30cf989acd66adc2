import { seedSession } from '../../mobile/test/fixtures/seed-session';
import { startTestServer, type TestServer } from '../../server/test/test-server';
import { submitCredentials } from '../support/account-page';
import { test } from '../support/screenshot-test';
import { clickButton, fillFields } from '../support/user-actions';

let server: TestServer;

test.beforeAll(async () => {
  server = await startTestServer({ storage: 'memory' });
});
test.afterAll(() => server.stop());

test('sign-in and password reset', async ({ page, context, openApp, capture }) => {
  await openApp({ route: '/account/sign-in', apiUrl: server.url });
  await capture('sign-in/empty');

  await clickButton(page, 'Sign in');
  await capture('sign-in/invalid');

  await submitCredentials(page, 'unknown@example.com');
  await page.getByText(/isn't right/).waitFor();
  await capture('sign-in/refused');

  await clickButton(page, 'Forgot your password?');
  await capture('sign-in/reset');

  await clickButton(page, 'Send code');
  await fillFields(page, { Code: '4829' });
  await capture('sign-in/new-password');

  await context.setOffline(true);
  await capture('sign-in/offline');
});

test('sign-up, code entry and merge prompt', async ({ page, openApp, capture }) => {
  const email = 'driver@example.com';
  await openApp({ route: '/account/sign-up', apiUrl: server.url, hasDemoData: true });
  await capture('sign-in/sign-up-empty');

  await submitCredentials(page, email, 'Create account');
  await fillFields(page, { Code: '482' });
  await capture('sign-in/sign-up-code');

  const code = server.getLatestCode(email);
  await fillFields(page, { Code: code === '000000' ? '111111' : '000000' });
  await page.getByText(/isn't right/).waitFor();
  await capture('sign-in/sign-up-code-refused');

  await page.route(`${server.url}/account/summary`, (route) => route.abort(), { times: 1 });
  await fillFields(page, { Code: code });
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('sign-in/merge-error');

  await clickButton(page, 'Retry');
  await page.getByText('Add to my account').waitFor();
  await capture('sign-in/merge-empty-account');
});

test('merge prompt with warnings', async ({ page, openApp, openSecondDevice, capture }) => {
  const previousSession = await server.createAccount({ email: 'previous@example.com' });
  const session = await server.createAccount({ email: 'alex@example.com' });
  const otherDevice = await openSecondDevice({
    route: '/account',
    apiUrl: server.url,
    token: session.token,
    hasDemoData: true,
    settings: { currency: 'GBP' },
    seedDatabase: ({ database }) => seedSession(database, session),
  });
  await otherDevice.getByText('Synced just now').waitFor();

  await openApp({
    route: '/account/sign-in',
    apiUrl: server.url,
    seedDatabase: ({ database }) =>
      seedSession(database, previousSession, { sessionStatus: 'signedOut' }),
  });
  await submitCredentials(page, session.account.email);
  await page.getByText('Merge both').waitFor();
  await capture('sign-in/merge-warnings');

  await clickButton(page, "Use only my account's data");
  await capture('sign-in/replace');

  await clickButton(page, 'Replace data');
  await page.getByText(/Signed in as/).waitFor();
  await capture('sign-in/complete');
});
