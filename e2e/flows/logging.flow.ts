import { expect, test } from '../support/app-test';
import { swipeHorizontally } from '../support/gestures';

test('a new driver logs a fill-up offline and still has it after a reload', async ({
  openApp,
  page,
  context,
}) => {
  const entryRow = page.getByRole('button', { name: /€50\.00/ });
  await openApp({ isOnboarded: false });
  await context.setOffline(true);

  await test.step('complete onboarding', async () => {
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Corolla');
    await page.getByRole('textbox', { name: 'Odometer' }).fill('10000');
    await page.getByRole('button', { name: 'Add Corolla' }).click();
  });

  await test.step('add an entry', async () => {
    await page.getByRole('tablist').getByRole('button', { name: 'Add entry' }).click();
    await page.getByRole('textbox', { name: 'Odometer' }).fill('10400');
    await page.getByRole('textbox', { name: 'Total' }).fill('50');
    await page.getByRole('button', { name: 'Save €50.00' }).click();
    await expect(page.getByText('€12.50')).toBeVisible();
  });

  await test.step('delete it with a swipe', async () => {
    await page.getByRole('tab', { name: 'History' }).click();
    await expect(page.getByText('March 2027')).toBeVisible();
    await swipeHorizontally(entryRow, -150);
    await expect(page.getByText('No records yet')).toBeVisible();
  });

  await test.step('restore it with Undo', async () => {
    await page.getByRole('button', { name: 'Undo' }).click();
    await expect(entryRow).toBeVisible();
  });

  await context.setOffline(false);
  await page.reload();

  await expect(entryRow).toBeVisible();
});
