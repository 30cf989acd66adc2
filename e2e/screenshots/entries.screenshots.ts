import type { Page } from '@playwright/test';

import { BUILT_IN_FUEL_TYPES } from '../../mobile/src/domain/built-in-fuel-types';
import { buildEntry, buildVehicle } from '../../mobile/test/builders';
import { expect, test } from '../support/screenshot-test';
import { fillFields } from '../support/user-actions';

const route = '/entries/new';
const ENTRY = buildEntry({ evOdometer: 4200, unitPrice: 1.769, totalCost: 70.76 });
const REEV = buildVehicle({ name: 'Deepal S07', kind: 'reev', startEvOdometer: 4000 });

async function pressSave(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Save/ }).click();
}

test('fill-up', async ({ openApp, capture, page, setFaults }) => {
  await openApp({ route, entries: [ENTRY] });
  await capture('entries/new');

  await page.getByRole('button', { name: 'More', exact: true }).click();
  await capture('entries/fuel-type-sheet');
  await page.getByRole('radio', { name: 'Diesel B7', exact: true }).click();

  await fillFields(page, { Odometer: '11012', Total: '69.96' });
  await capture('entries/total-only');

  await fillFields(page, { Quantity: '40', Price: '1.799' });
  await setFaults({ failWrites: true });
  await pressSave(page);
  await capture('entries/save-failed');

  await setFaults({});
  await pressSave(page);
  await expect(page.getByText(/Entry saved/)).toBeVisible();
  await capture('entries/saved');
});

test('range extender', async ({ openApp, capture, page }) => {
  await openApp({ route, vehicles: [REEV], entries: [ENTRY] });
  await fillFields(page, {
    Odometer: '11312',
    'Electric odometer': '4780',
    Quantity: '28.6',
    Price: '1.769',
  });
  await capture('entries/reev-fuel');

  await page.getByRole('radio', { name: 'Charge' }).click();
  await page.getByRole('switch', { name: 'Free' }).click();
  await capture('entries/reev-free-charge', { isFullLength: true });

  await page.getByRole('button', { name: 'Close' }).first().click();
  await capture('entries/discard');
});

test('invalid entry', async ({ openApp, capture, page }) => {
  await openApp({ route, entries: [ENTRY] });
  await fillFields(page, { Odometer: '10300', Quantity: '40' });
  await pressSave(page);
  await capture('entries/invalid');
});

test('receipt before the starting odometer, without fuel types', async ({
  openApp,
  capture,
  page,
}) => {
  const fuelTypes = BUILT_IN_FUEL_TYPES.map((fuelType) => ({ ...fuelType, deleted: true }));
  await openApp({ route, fuelTypes });
  await fillFields(page, { Odometer: '9500', Total: '50' });
  await pressSave(page);
  await capture('entries/below-start');

  await page.getByRole('button', { name: /^Lower it/ }).click();
  await capture('entries/start-lowered');
});

test('long name and large amounts', async ({ openApp, capture, page }) => {
  const vehicles = [buildVehicle({ name: 'Toyota Kijang Innova Zenix HV Modellista' })];
  await openApp({ route, vehicles, settings: { currency: 'IDR' } });
  await fillFields(page, { Odometer: '1234567', Price: '16.500', Quantity: '78.25' });
  await capture('entries/large-amounts');
});

test('decimal comma and trailing currency symbol', async ({ openApp, capture, page }) => {
  await openApp({ route, vehicles: [REEV], entries: [ENTRY], settings: { language: 'de' } });
  await page.getByRole('textbox').nth(2).fill('60,28');
  await page.getByRole('textbox').last().fill('131,35');
  await capture('entries/german');
});

test('saved entry', async ({ openApp, capture, page }) => {
  const entry = buildEntry({ note: 'Trip to the coast', missedPrevious: true });
  await openApp({
    route: `/entries/${entry.id}`,
    entries: [entry],
    settings: { distanceUnit: 'mi', volumeUnit: 'galUS' },
  });
  await capture('entries/edit', { isFullLength: true });

  await page.getByRole('button', { name: /^Date/ }).click();
  await capture('entries/date-sheet');
});

for (const [name, scenario] of Object.entries({
  'no-vehicle': { route, vehicles: [] },
  'not-found': { route: '/entries/unknown' },
  loading: { route, faults: { stallReads: 'fuel_types' } },
  error: { route, faults: { failReads: 'fuel_types' } },
})) {
  test(`entry form state: ${name}`, async ({ openApp, capture }) => {
    await openApp(scenario);
    await capture(`entries/${name}`);
  });
}
