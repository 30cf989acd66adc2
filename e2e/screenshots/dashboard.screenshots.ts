import { buildCharge, buildEntry, buildVehicle } from '../../mobile/test/builders';
import { buildMonthlyEntries } from '../../mobile/test/fixtures/monthly-entries';
import type { AppScenario } from '../support/preview-page';
import { expect, test } from '../support/screenshot-test';

const REEV = buildVehicle({ name: 'Deepal S07', kind: 'reev', startEvOdometer: 4000 });

const SCENARIOS: Record<string, AppScenario> = {
  loading: { faults: { stallReads: 'entries' } },
  error: { faults: { failReads: 'entries' } },
  'no-vehicle': { vehicles: [], apiUrl: 'https://api.tankwatt.invalid' },
  'no-active-vehicle': { vehicles: [buildVehicle({ archived: true })] },
  'no-entries': {},
  'first-entry': { entries: [buildEntry()] },
  'empty-month': { entries: buildMonthlyEntries([50, 54, 58, 52, null]) },
  'reev-electric-only': {
    vehicles: [REEV],
    entries: [buildCharge({ odometer: null, evOdometer: 4600 })],
  },
  'reev-spending-only': {
    vehicles: [REEV],
    entries: [...buildMonthlyEntries([30, 26]), buildCharge({ odometer: 11_000 })],
  },
  millions: {
    settings: { currency: 'IDR' },
    vehicles: [buildVehicle({ name: 'Mitsubishi Fuso Fighter X Tractor Head 2' })],
    entries: buildMonthlyEntries([6_450_000, 5_900_000, null, 6_875_000], { unitPrice: 14_250 }),
  },
  'right-to-left': { hasDemoData: true, layoutDirection: 'rtl', settings: { language: 'ar' } },
};

for (const [name, scenario] of Object.entries(SCENARIOS)) {
  test(`dashboard: ${name}`, async ({ openApp, capture }) => {
    await openApp(scenario);
    await capture(`dashboard/${name}`, { isFullLength: true });
  });
}

test('dashboard: demo vehicles and sheets', async ({ openApp, capture, page }) => {
  await openApp({ hasDemoData: true });
  await expect(page.getByText('Latest')).toBeVisible();
  await capture('dashboard/reev');
  await capture('dashboard/reev-full', { isFullLength: true });

  await page.getByRole('button', { name: /per 100 km/ }).click();
  await expect(page.getByText('Latest reading')).toBeVisible();
  await capture('dashboard/explanation');
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Vehicle, Deepal S07' }).click();
  await capture('dashboard/vehicle-switcher');
  await page.getByRole('radio', { name: 'Corolla' }).click();
  await expect(page.getByText('Consumption', { exact: true })).toBeVisible();
  await capture('dashboard/gas');
});
