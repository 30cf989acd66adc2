import { screen } from '@testing-library/react-native';

import { fillField, pressButton, renderSignedInApp, submitCredentials } from '../account-screens';
import { renderApp } from '../render-app';
import { setUpSyncServer } from '../sync-server';

const server = setUpSyncServer();

it('check 11: a vehicle added on one device appears on another after Sync now', async () => {
  const deviceA = await renderSignedInApp(server, { route: '/vehicles/new', vehicles: [] });
  await fillField(deviceA.user, 'Name', 'Octavia');
  await fillField(deviceA.user, 'Odometer', '10000');
  await pressButton(deviceA.user, 'Add Octavia');
  await screen.findByText('Octavia');
  await deviceA.restartApp('/account');
  await screen.findByText('Synced just now');
  screen.unmount();

  const { user } = await renderApp({
    route: '/account',
    vehicles: [],
    services: { apiUrl: server.url },
  });
  const { account, password } = deviceA.session;
  await pressButton(user, 'Sign in');
  await submitCredentials(user, { email: account.email, password });
  await pressButton(user, 'Sync now');
  await screen.findByText('Synced just now');
  await pressButton(user, 'Back');

  expect(await screen.findByText('Octavia')).toBeOnTheScreen();
});
