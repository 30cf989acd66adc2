import { seedFeedback } from '../../mobile/test/fixtures/seed-feedback';
import { startTestServer, type TestServer } from '../../server/test/test-server';
import { expect, test } from '../support/screenshot-test';

const MESSAGE =
  'Could the dashboard show how much I save by charging at home instead of in public?';
const route = '/feedback';
let server: TestServer;

test.beforeAll(async () => {
  server = await startTestServer({ storage: 'memory' });
});
test.afterAll(() => server.stop());

test('form', async ({ openApp, capture, page }) => {
  await openApp({ route, apiUrl: server.url });
  await capture('feedback/empty');

  await page.getByLabel('Message').fill(`${MESSAGE} `.repeat(13));
  await page.getByRole('button', { name: 'Send feedback' }).click();
  await capture('feedback/invalid');

  await page.getByLabel('Message').fill(MESSAGE);
  await page.getByLabel('Email or other contact').fill('driver@example.com');
  await capture('feedback/filled');

  await page.getByRole('button', { name: 'Send feedback' }).click();
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  await capture('feedback/sent');
});

test('queued and failed messages', async ({ openApp, capture, page, context }) => {
  await openApp({
    route,
    apiUrl: server.url,
    seedDatabase: ({ database }) =>
      seedFeedback(database, [
        { state: 'sent', createdAt: '2027-02-03T18:00:00.000Z' },
        {
          state: 'failed',
          text: 'My employer needs the number plate on the PDF report.',
          contact: 'driver@example.com',
          createdAt: '2027-03-21T08:00:00.000Z',
          error: { code: 'notFound', message: 'No route matches POST /feedback' },
        },
      ]),
  });
  await context.setOffline(true);
  await page.getByLabel('Message').fill(MESSAGE);
  await page.getByRole('button', { name: 'Send feedback' }).click();
  await expect(page.getByText('Thanks for your feedback')).toBeVisible();
  await page.getByText('Thanks for your feedback').waitFor({ state: 'hidden' });
  await capture('feedback/offline', { isFullLength: true });

  await page.getByRole('button', { name: /Couldn't send/ }).click();
  await capture('feedback/failed-sheet');
  await page.getByRole('button', { name: 'Retry' }).click();

  await page
    .getByRole('button', { name: /Waiting to send/ })
    .first()
    .click();
  await capture('feedback/queued-sheet');
});

test('loading', async ({ openApp, capture }) => {
  await openApp({ route, apiUrl: server.url, faults: { stallReads: 'feedback_items' } });
  await capture('feedback/loading', { isFullLength: true });
});

test('read error', async ({ openApp, capture }) => {
  await openApp({ route, apiUrl: server.url, faults: { failReads: 'feedback_items' } });
  await capture('feedback/error', { isFullLength: true });
});

test('build without a server', async ({ openApp, capture }) => {
  await openApp({ route });
  await capture('feedback/no-server');
});
