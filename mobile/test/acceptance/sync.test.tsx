import { screen } from '@testing-library/react-native';

import { renderApp } from '../render-app';
import { renderSignedInApp, submitCredentials } from '../screens/account-screens';
import { fillFields, pressButton } from '../screens/user-actions';
import { setUpSyncServer } from '../sync/sync-server';

const server = setUpSyncServer();

it('check 11: a vehicle added on one device appears on another after Sync now', async () => {
  const deviceA = await renderSignedInApp(server, { route: '/vehicles/new', vehicles: [] });
  await fillFields({ Name: 'Octavia', Odometer: '10000' });
  await pressButton('Add Octavia');
  await screen.findByText('Octavia');
  await deviceA.restartApp('/account');
  await screen.findByText('Synced just now');
  screen.unmount();

  await renderApp({
    route: '/account',
    vehicles: [],
    services: { apiUrl: server.url },
  });
  const { account, password } = deviceA.session;
  await pressButton('Sign in');
  await submitCredentials({ email: account.email, password });
  await pressButton('Sync now');
  await screen.findByText('Synced just now');
  await pressButton('Back');

  expect(await screen.findByText('Octavia')).toBeOnTheScreen();
});
