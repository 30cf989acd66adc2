import { buildEntry } from '../../mobile/test/builders';
import { expect, test } from '../support/app-test';
import { swipeHorizontally } from '../support/gestures';

const route = '/history';
/** One a day, newest first, with the totals 1 to 70. */
const entries = Array.from({ length: 70 }, (_, index) =>
  buildEntry({
    dateTime: new Date(Date.UTC(2027, 2, 20 - index)).toISOString().replace('.000', ''),
    odometer: 20_000 - index * 100,
    totalCost: index + 1,
  }),
);

test('a row swiped away at the top is visible again after Undo', async ({ openApp, page }) => {
  await openApp({ route, entries });
  const firstRow = page.getByRole('button', { name: '95, €1.00' });

  await swipeHorizontally(firstRow, -150);
  await expect(firstRow).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(firstRow).toBeInViewport({ ratio: 1 });
});

test('a swipe to the right opens the entry', async ({ openApp, page }) => {
  await openApp({ route, entries });

  await swipeHorizontally(page.getByRole('button', { name: '95, €2.00' }), 150);

  await expect(page.getByRole('textbox', { name: 'Total' })).toHaveValue('2.00');
});

test('scrolling loads every page', async ({ openApp, page }) => {
  await openApp({ route, entries });
  await page.getByRole('button', { name: '95, €2.00' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByRole('button', { name: '95, €70.00' })).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('no further page loads while the list is hidden behind a form', async ({ openApp, page }) => {
  await openApp({ route, entries });

  await page.getByRole('button', { name: '95, €2.00' }).click();
  await page.getByRole('textbox', { name: 'Total' }).pressSequentially('12.34', { delay: 200 });

  await expect(page.getByText('€70.00')).not.toBeAttached();
});
