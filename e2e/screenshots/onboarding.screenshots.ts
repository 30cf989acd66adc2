import { expect, test } from '../support/screenshot-test';

test('onboarding', async ({ openApp, capture, page }) => {
  await openApp({ isOnboarded: false, apiUrl: 'https://api.tankwatt.invalid' });
  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
  await capture('onboarding/welcome');

  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Add vehicle' }).click();
  await capture('onboarding/vehicle-invalid');

  await page.getByLabel('Name').fill('Deepal S07');
  await page.getByRole('radio', { name: 'Range extender' }).click();
  await page.getByLabel('Odometer', { exact: true }).fill('12400');
  await page.getByLabel('Electric odometer').fill('7950');
  await capture('onboarding/vehicle');
});

test('onboarding with existing data', async ({ openApp, capture, page }) => {
  await openApp({ isOnboarded: false, apiUrl: 'https://api.tankwatt.invalid' });
  await page.getByRole('button', { name: 'I already have records' }).click();
  await capture('onboarding/existing-data');
});
