import { act, screen } from '@testing-library/react-native';

import { buildEntry, VEHICLE_ID } from '../../../test/builders';
import { createFakeNetworkStatus } from '../../../test/fakes/fake-network-status';
import { createFakeTokenStore } from '../../../test/fakes/fake-token-store';
import { renderApp } from '../../../test/render-app';
import { renderSignedInApp } from '../../../test/screens/account-screens';
import { fillFields, pressButton } from '../../../test/screens/user-actions';
import { setUpSyncServer } from '../../../test/sync/sync-server';
import { findRecord } from '../../data/records/record-store';

const server = setUpSyncServer();

it('explains that a build without a server cannot sign in', async () => {
  await renderApp({ route: '/account/sign-in' });

  expect(await screen.findByText("Sync isn't available")).toBeOnTheScreen();
});

it('leads to the backup in a build without a server', async () => {
  const { user } = await renderApp({ route: '/account' });

  await user.press(await screen.findByRole('button', { name: 'Back up and restore' }));

  expect(await screen.findByRole('button', { name: 'Back up now' })).toBeOnTheScreen();
});

it('shows the time of the last sync', async () => {
  await renderSignedInApp(server);

  expect(await screen.findByLabelText('Last sync, Today, 09:41')).toBeOnTheScreen();
});

it('counts the pending changes while offline', async () => {
  await renderSignedInApp(server, { services: { networkStatus: createFakeNetworkStatus(false) } });

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  // One vehicle and seven settings.
  expect(screen.getByLabelText('Changes waiting, 8')).toBeOnTheScreen();
});

it('translates a refusal by its code', async () => {
  await renderSignedInApp(server, { services: { apiUrl: `${server.url}/unknown` } });

  expect(await screen.findByText("Couldn't sync")).toBeOnTheScreen();
  expect(screen.getByText(/The server doesn't offer this/)).toBeOnTheScreen();
});

it("shows the server's message for a rejected record and opens its form", async () => {
  await renderSignedInApp(server, { entries: [buildEntry({ quantity: 501 })] });

  await pressButton(/at most 500 L/);

  expect(await screen.findByDisplayValue('501')).toBeOnTheScreen();
});

it('offers to sign in with the same address after a 401', async () => {
  const tokenStore = createFakeTokenStore('revoked-token');
  const { session } = await renderSignedInApp(server, { services: { tokenStore } });
  await screen.findByText('You were signed out');

  await pressButton('Sign in');

  expect(await screen.findByDisplayValue(session.account.email)).toBeOnTheScreen();
});

it('signs out while offline and keeps the local data', async () => {
  const { database, networkStatus } = await renderSignedInApp(server);
  await screen.findByText('Synced just now');
  act(() => networkStatus.setOnline(false));

  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  expect(findRecord(database, 'vehicle', VEHICLE_ID)).not.toBeNull();
});

describe('Delete account', () => {
  async function submitDeletion(password) {
    await pressButton('Delete account');
    await fillFields({ Password: password });
    await pressButton('Delete account');
  }

  it('refuses a wrong password and stays signed in', async () => {
    const { tokenStore, session } = await renderSignedInApp(server);

    await submitDeletion('wrong password');

    expect(await screen.findByText(/password isn't right/)).toBeOnTheScreen();
    expect(await tokenStore.getToken()).toBe(session.token);
  });

  it('returns to the signed-out screen', async () => {
    const { session } = await renderSignedInApp(server);

    await submitDeletion(session.password);

    expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  });
});
