import { screen } from '@testing-library/react-native';

import { buildDeviceLocale } from '../../../test/fakes/fake-services';
import { renderApp } from '../../../test/render-app';
import { listVehicles } from '../../data/vehicles/vehicles-repository';

it("starts with the device's currency", async () => {
  const deviceLocale = buildDeviceLocale({ currencyCode: 'GBP' });

  await renderApp({ isOnboarded: false, services: { deviceLocale } });

  expect(await screen.findByText('British Pound (£)')).toBeOnTheScreen();
});

it('opens the empty Dashboard when the vehicle is skipped', async () => {
  const { user } = await renderApp({ isOnboarded: false });
  await user.press(await screen.findByRole('button', { name: 'Continue' }));

  await user.press(await screen.findByRole('button', { name: 'Skip' }));

  expect(await screen.findByText('Add your first vehicle')).toBeOnTheScreen();
});

it('stores both start readings of a range extender', async () => {
  const { user, database } = await renderApp({ isOnboarded: false, route: '/onboarding/vehicle' });
  await user.type(screen.getByLabelText('Name'), 'Deepal');
  await user.press(screen.getByRole('radio', { name: 'Range extender' }));
  await user.type(screen.getByLabelText('Odometer'), '12400');
  await user.type(screen.getByLabelText('Electric odometer'), '7950');

  await user.press(screen.getByRole('button', { name: 'Add Deepal' }));
  await screen.findByRole('tab', { name: 'Dashboard' });

  expect(listVehicles(database)).toMatchObject([
    { name: 'Deepal', kind: 'reev', startOdometer: 12_400, startEvOdometer: 7950 },
  ]);
});

it('offers sign-in, restore and import', async () => {
  const services = { apiUrl: 'https://api.tankwatt.invalid' };
  const { user } = await renderApp({ isOnboarded: false, services });

  await user.press(await screen.findByRole('button', { name: 'I already have records' }));

  expect(await screen.findByText('Sign in to your account')).toBeOnTheScreen();
  expect(screen.getByText('Restore a backup')).toBeOnTheScreen();
  expect(screen.getByText('Import from another app')).toBeOnTheScreen();
});

it('offers no sign-in in a build without a server', async () => {
  const { user } = await renderApp({ isOnboarded: false });

  await user.press(await screen.findByRole('button', { name: 'I already have records' }));
  await screen.findByText('Restore a backup');

  expect(screen.queryByText('Sign in to your account')).not.toBeOnTheScreen();
});
