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

test('screen that fails to render', async ({ openApp, capture, page, consoleErrors }) => {
  await openApp({
    route: '/vehicles',
    seedDatabase: ({ sqliteClient }) => sqliteClient.run("UPDATE vehicles SET kind = 'unknown'"),
  });
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await capture('shell/render-error');
  // React and the crash reporter have logged the expected error.
  consoleErrors.length = 0;
});

test('ad banner', async ({ openApp, capture, page }) => {
  await openApp({ hasDemoData: true, showsAd: true });
  await capture('shell/ad-dashboard');
  await page.getByRole('tab', { name: 'History' }).click();
  await capture('shell/ad-history');
});

test("the preview's date picker", async ({ openApp, capture, page }) => {
  await openApp({ route: '/entries/new' });
  await page.getByRole('button', { name: /Date/ }).click();
  await capture('shell/date-picker');
});
