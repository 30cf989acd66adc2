import { randomUUID } from 'node:crypto';

import { buildEntry, buildServiceRecord, buildVehicle } from '../../mobile/test/builders';
import { buildMonthlyEntries } from '../../mobile/test/fixtures/monthly-entries';
import type { AppScenario } from '../support/preview-page';
import { expect, test } from '../support/screenshot-test';

const EIGHT_VEHICLES = [
  'Panda',
  'Yaris',
  'Corolla',
  'Octavia',
  'Caddy',
  'Tucson',
  'Transit',
  'Hilux',
].map((name, index) =>
  buildVehicle({ id: randomUUID(), name, createdAt: `2026-01-0${index + 1}T00:00:00.000Z` }),
);

const SCENARIOS: Record<string, AppScenario> = {
  loading: { faults: { stallReads: 'entries' } },
  error: { faults: { failReads: 'entries' } },
  'no-vehicle': { vehicles: [] },
  'no-entries': {},
  'one-entry': { entries: [buildEntry()] },
  gaps: { entries: buildMonthlyEntries([48, null, null, 44, 58, null, 51]) },
  'eight-vehicles': {
    vehicles: EIGHT_VEHICLES,
    entries: EIGHT_VEHICLES.flatMap((vehicle, index) =>
      buildMonthlyEntries(
        [30, 32, 37, 39, 34, 31].map((cost) => cost + index * 7 + ((cost * index) % 5)),
        { vehicleId: vehicle.id },
      ),
    ),
  },
  millions: {
    settings: { currency: 'IDR' },
    vehicles: [buildVehicle({ name: 'Mitsubishi Fuso Fighter X Tractor Head 2' })],
    entries: buildMonthlyEntries(
      [4_150_000, 5_320_000, 6_450_000, 5_900_000, 3_780_000, 6_875_000],
      { unitPrice: 14_250 },
    ),
    serviceRecords: [buildServiceRecord({ cost: 12_500_000 })],
  },
  'right-to-left': { hasDemoData: true, layoutDirection: 'rtl', settings: { language: 'ar' } },
};

for (const [name, scenario] of Object.entries(SCENARIOS)) {
  test(`statistics: ${name}`, async ({ openApp, capture }) => {
    await openApp({ ...scenario, route: '/statistics' });
    await capture(`statistics/${name}`, { isFullLength: true });
  });
}

test('statistics: demo vehicles, periods and the vehicle sheet', async ({
  openApp,
  capture,
  page,
}) => {
  await openApp({ hasDemoData: true, route: '/statistics' });
  await expect(page.getByText('By fuel type')).toBeVisible();
  await capture('statistics/six-months');

  await page
    .getByRole('button', { name: /^December/ })
    .first()
    .click();
  await capture('statistics/selected-month', { isFullLength: true });

  await page.getByRole('radio', { name: '1 month' }).click();
  await capture('statistics/one-month');

  await page.getByRole('button', { name: 'Vehicles, 3 vehicles' }).click();
  await page.getByRole('checkbox', { name: 'Kona Electric' }).click();
  await capture('statistics/vehicle-sheet');
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('radio', { name: '3 months' }).click();
  await capture('statistics/two-vehicles');
});

test('statistics: one vehicle in one month', async ({ openApp, capture, page }) => {
  await openApp({ entries: buildMonthlyEntries([48, 51]), route: '/statistics' });
  await page.getByRole('radio', { name: '1 month' }).click();
  await capture('statistics/one-vehicle-one-month');
});
