import { buildCharge, buildEntry, buildVehicle, VEHICLE_ID } from '../../mobile/test/builders';
import { dragHorizontally } from '../support/gestures';
import { expect, test } from '../support/screenshot-test';

const route = '/history';

test('filters and search', async ({ openApp, capture, page }) => {
  await openApp({ route, hasDemoData: true });
  await capture('history/filled');

  await page.getByRole('button', { name: 'Vehicle', exact: true }).click();
  await capture('history/vehicle-sheet');
  await page.getByRole('radio').first().click();

  await page.getByRole('button', { name: 'Dates' }).click();
  await capture('history/dates-sheet');
  await page.getByRole('radio', { name: 'Last month' }).click();
  await capture('history/filtered');

  await page.getByRole('button', { name: 'Kind' }).click();
  await capture('history/kind-sheet');
  await page.getByRole('radio', { name: 'Charge' }).click();

  await page.getByRole('button', { name: 'Fuel type' }).click();
  await capture('history/fuel-type-sheet');
  await page.getByRole('radio', { name: '95' }).click();

  await page.getByRole('searchbox').fill('ferry');
  await capture('history/no-matches');
});

test('swipe', async ({ openApp, capture, page }) => {
  await openApp({
    route,
    entries: [buildEntry(), buildEntry({ dateTime: '2027-03-19T08:00:00Z', odometer: 11_000 })],
  });
  await dragHorizontally(page.getByRole('button', { name: /10 Mar/ }), -120);
  await capture('history/swipe-delete');

  await page.mouse.up();
  await expect(page.getByText('Entry deleted')).toBeVisible();
  await capture('history/undo');

  await dragHorizontally(page.getByRole('button', { name: /19 Mar/ }), 120);
  await capture('history/swipe-edit');
});

test('conflict, long name and large amounts', async ({ openApp, capture }) => {
  await openApp({
    route: `${route}?vehicleId=${VEHICLE_ID}`,
    settings: { currency: 'IDR' },
    vehicles: [buildVehicle({ name: 'Mitsubishi Outlander PHEV Exceed Tourer+', kind: 'reev' })],
    entries: [
      buildCharge({
        dateTime: '2027-03-21T08:00:00Z',
        odometer: 11_900,
        totalCost: 0,
        full: false,
      }),
      buildEntry({ dateTime: '2027-03-20T08:00:00Z', odometer: 11_800, totalCost: 1_291_125 }),
      buildEntry({
        odometer: 11_100,
        totalCost: 1_150_000,
        quantity: null,
        note: 'Client visit in Bandung, with a detour to the warehouse on the way back',
      }),
      buildEntry({ dateTime: '2027-02-20T08:00:00Z', odometer: 11_200, totalCost: 980_000 }),
    ],
  });
  await capture('history/conflict', { isFullLength: true });
});

for (const [name, faults] of Object.entries({
  empty: {},
  loading: { stallReads: 'entries' },
  error: { failReads: 'entries' },
})) {
  test(`history state: ${name}`, async ({ openApp, capture }) => {
    await openApp({ route, faults });
    await capture(`history/${name}`);
  });
}
