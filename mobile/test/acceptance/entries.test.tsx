import { screen } from '@testing-library/react-native';

import { BUILT_IN_FUEL_TYPE_IDS } from '../../src/domain/built-in-fuel-types';
import { buildEntry, buildVehicle } from '../builders';
import { createFakeNetworkStatus } from '../fakes/fake-network-status';
import { renderApp } from '../render-app';
import { listStoredEntries, submitEntryForm, swipeEntryRow } from '../screens/entry-screens';
import { fillFields } from '../screens/user-actions';

it('check 1: logs a first entry after onboarding, offline', async () => {
  const services = { networkStatus: createFakeNetworkStatus(false) };
  const { user } = await renderApp({ isOnboarded: false, services });

  await user.press(await screen.findByRole('button', { name: 'Continue' }));
  await fillFields({ Name: 'Corolla', Odometer: '10000' });
  await user.press(screen.getByRole('button', { name: 'Add Corolla' }));
  const [addEntryButton] = await screen.findAllByRole('button', { name: 'Add entry' });
  await user.press(addEntryButton);
  await submitEntryForm({ Odometer: '10400', Total: '50' });

  expect(await screen.findByLabelText('Entries, 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance, 400 km')).toBeOnTheScreen();
});

it('check 2: calculates the total from quantity and price', async () => {
  await renderApp({ route: '/entries/new' });

  await fillFields({ Quantity: '40', Price: '1.25' });

  expect(screen.getByLabelText('Total')).toHaveDisplayValue('50.00');
});

it('check 3: blocks an odometer below the last entry', async () => {
  const { database } = await renderApp({
    route: '/entries/new',
    entries: [buildEntry({ odometer: 10_400 })],
  });

  await submitEntryForm({ Odometer: '10300', Total: '50' });

  expect(await screen.findByText('Odometer out of order')).toBeOnTheScreen();
  expect(listStoredEntries(database)).toHaveLength(1);
});

it("check 4: keeps a REEV's fuel odometer unchanged by a charge", async () => {
  const { user, database } = await renderApp({
    route: '/history',
    vehicles: [buildVehicle({ kind: 'reev', startEvOdometer: 4000 })],
    entries: [buildEntry({ odometer: 10_400 })],
  });

  await user.press(screen.getByRole('button', { name: 'Add entry' }));
  await user.press(await screen.findByRole('radio', { name: 'Charge' }));
  await submitEntryForm({ 'Electric odometer': '4600', Total: '20' });

  expect(await screen.findByLabelText(/^EV, €20.00/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^95, €50.00/)).toBeOnTheScreen();
  expect(listStoredEntries(database)).toMatchObject([
    { kind: 'charge', odometer: null, evOdometer: 4600 },
    { kind: 'fuel', odometer: 10_400, evOdometer: null },
  ]);
});

it('check 5: restores a swiped entry with Undo', async () => {
  const { user } = await renderApp({ route: '/history', entries: [buildEntry()] });

  await swipeEntryRow(/^95, €50.00/, 'left');
  expect(await screen.findByText('No records yet')).toBeOnTheScreen();
  await user.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await screen.findByLabelText(/^95, €50.00/)).toBeOnTheScreen();
});

it('check 12: hides a deleted fuel type from the picker and keeps its name in History', async () => {
  const entries = [buildEntry({ fuelTypeId: BUILT_IN_FUEL_TYPE_IDS.e85 })];
  const { user, restartApp } = await renderApp({ route: '/fuel-types', entries });

  await user.press(await screen.findByRole('button', { name: 'Delete E85' }));
  await screen.findByRole('button', { name: 'Undo' });
  await restartApp('/history');

  expect(await screen.findByText('E85')).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'Add entry' }));
  await user.press(await screen.findByRole('button', { name: 'More' }));
  expect(await screen.findByRole('radio', { name: 'Diesel B7' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /E85/ })).not.toBeOnTheScreen();
});
