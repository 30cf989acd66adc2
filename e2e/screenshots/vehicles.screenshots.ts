import { buildEntry, buildVehicle, VEHICLE_ID } from '../../mobile/test/builders';
import { test } from '../support/screenshot-test';

test('vehicle list', async ({ openApp, capture, page }) => {
  await openApp({ route: '/vehicles', hasDemoData: true });
  await capture('vehicles/list');
  await page
    .getByRole('button', { name: /^Archive/ })
    .last()
    .click();
  await capture('vehicles/archived');
});

test('vehicle with a long name and amounts in millions', async ({ openApp, capture }) => {
  await openApp({
    route: '/vehicles',
    settings: { currency: 'IDR' },
    vehicles: [buildVehicle({ name: 'Mercedes-Benz Sprinter 319 CDI Langkawi' })],
    entries: [buildEntry({ totalCost: 48_750_000, odometer: 62_000 })],
  });
  await capture('vehicles/long-values');
});

test('no vehicles', async ({ openApp, capture, page }) => {
  await openApp({ route: '/vehicles', vehicles: [] });
  await capture('vehicles/empty');
  await page.getByRole('button', { name: 'Add vehicle' }).click();
  await capture('vehicles/new');
});

test('vehicles loading', async ({ openApp, capture }) => {
  await openApp({ route: '/vehicles', faults: { stallReads: 'vehicles' } });
  await capture('vehicles/loading');
});

test('vehicles error', async ({ openApp, capture }) => {
  await openApp({ route: '/vehicles', faults: { failReads: 'vehicles' } });
  await capture('vehicles/error');
});

test('vehicle editor', async ({ openApp, capture, page }) => {
  await openApp({ route: `/vehicles/${VEHICLE_ID}`, entries: [buildEntry()] });
  await page.getByLabel('Starting odometer').fill('11000');
  await page.getByRole('button', { name: 'Save vehicle' }).click();
  await capture('vehicles/edit-invalid', { isFullLength: true });
});

test('missing vehicle', async ({ openApp, capture }) => {
  await openApp({ route: '/vehicles/unknown' });
  await capture('vehicles/missing');
});
