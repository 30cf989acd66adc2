import { buildReminder } from '../../mobile/test/builders';
import { expect, test } from '../support/app-test';

for (const [layoutDirection, expectedMonth] of [
  ['ltr', 'April 2027'],
  ['rtl', 'February 2027'],
] as const) {
  test(`a left swipe on the ${layoutDirection} calendar shows ${expectedMonth}`, async ({
    openApp,
    page,
  }) => {
    await openApp({ route: '/maintenance', layoutDirection });

    await page.mouse.move(300, 280);
    await page.mouse.down();
    await page.mouse.move(80, 280, { steps: 10 });
    await page.mouse.up();

    await expect(page.getByRole('heading', { name: expectedMonth })).toBeVisible();
  });
}

test('tapping a notification opens its reminder', async ({ openApp, page }) => {
  await openApp({
    reminders: [buildReminder({ dueDate: '2027-03-23' })],
    showsNotifications: true,
  });

  await page.getByRole('button', { name: /Corolla: due 23 March 2027/ }).click();

  await expect(page.getByLabel('Title')).toHaveValue('Inspection');
});

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('the calendar marks a reminder on the first day of a month', async ({ openApp, page }) => {
      await openApp({
        route: '/maintenance',
        reminders: [buildReminder({ dueDate: '2027-04-01' })],
      });

      await page.getByRole('button', { name: 'Next month' }).click();

      await expect(page.getByRole('button', { name: / 1 April, Reminder/ })).toBeVisible();
    });
  });
}
