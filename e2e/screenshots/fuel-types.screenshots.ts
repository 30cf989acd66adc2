import { BUILT_IN_FUEL_TYPES } from '../../mobile/src/domain/built-in-fuel-types';
import { test } from '../support/screenshot-test';

test('fuel type list and editor', async ({ openApp, capture, page }) => {
  await openApp({ route: '/fuel-types', hasDemoData: true });
  await capture('fuel-types/list');
  await page.getByText('Home charging').click();
  await capture('fuel-types/edit');
});

test('no fuel types', async ({ openApp, capture, page }) => {
  const fuelTypes = BUILT_IN_FUEL_TYPES.map((fuelType) => ({ ...fuelType, deleted: true }));
  await openApp({ route: '/fuel-types', fuelTypes });
  await capture('fuel-types/empty');
  await page.getByRole('button', { name: 'Add fuel type' }).click();
  await page.getByLabel('Default price').fill('0');
  await page.getByRole('button', { name: 'Save fuel type' }).click();
  await capture('fuel-types/new-invalid');
});

test('fuel types loading', async ({ openApp, capture }) => {
  await openApp({ route: '/fuel-types', faults: { stallReads: 'fuel_types' } });
  await capture('fuel-types/loading');
});

test('fuel types error', async ({ openApp, capture }) => {
  await openApp({ route: '/fuel-types', faults: { failReads: 'fuel_types' } });
  await capture('fuel-types/error');
});
