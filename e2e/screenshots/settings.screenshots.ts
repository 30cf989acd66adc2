import { test } from '../support/screenshot-test';

test('more', async ({ openApp, capture }) => {
  await openApp({ route: '/more', hasDemoData: true });
  await capture('settings/more');
});

test('settings', async ({ openApp, capture, page }) => {
  await openApp({ route: '/settings', settings: { accent: 'purple' } });
  await capture('settings/settings', { isFullLength: true });
  await page.getByRole('button', { name: /^Consumption/ }).click();
  await capture('settings/unit-sheet');
  await page.getByRole('radio', { name: 'km/L' }).click();
  await page.getByRole('button', { name: 'Delete all data' }).click();
  await capture('settings/delete-all-data');
});

test('currency list', async ({ openApp, capture, page }) => {
  await openApp({ route: '/settings/currency' });
  await capture('settings/currency');
  await page.getByRole('searchbox').fill('zzz');
  await capture('settings/currency-no-match');
});

test('language list', async ({ openApp, capture }) => {
  await openApp({ route: '/settings/language' });
  await capture('settings/language');
});
