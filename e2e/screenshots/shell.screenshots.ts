import { expect, test } from '../support/screenshot-test';

test('about', async ({ openApp, capture }) => {
  await openApp({ route: '/about' });
  await capture('shell/about', { isFullLength: true });
});

test('unknown link', async ({ openApp, capture }) => {
  await openApp({ route: '/unknown' });
  await capture('shell/not-found');
});

test('database error at launch', async ({ openApp, capture, page }) => {
  await openApp({ faults: { failReads: 'device_state' } });
  await expect(page.getByText("Couldn't open your data")).toBeVisible();
  await capture('shell/startup-error');
});
