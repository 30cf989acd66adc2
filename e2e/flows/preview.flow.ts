import { expect, test } from '../support/app-test';

test('the preview starts as a fresh install', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByText('Know what every kilometre costs')).toBeVisible();
});

test('the demo data outlasts navigation and a reload', async ({ page }) => {
  await page.goto('/?demo');
  await page.getByRole('tab', { name: 'History' }).click();

  await page.reload();

  await expect(page.getByText('Home charging').first()).toBeVisible();
});

test('the demo data stays out of the normal database', async ({ page }) => {
  await page.goto('/?demo');
  await expect(page.getByRole('tab', { name: 'History' })).toBeVisible();

  await page.goto('/?demo=off');

  await expect(page.getByText('Know what every kilometre costs')).toBeVisible();
});

test('a right-to-left language mirrors the tab bar', async ({ openApp, page }) => {
  await openApp({ settings: { language: 'ar' } });
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');

  const firstTab = await page.getByRole('tab').first().boundingBox();
  const lastTab = await page.getByRole('tab').last().boundingBox();

  expect(firstTab!.x).toBeGreaterThan(lastTab!.x);
});
