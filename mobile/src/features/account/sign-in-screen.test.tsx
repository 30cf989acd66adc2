import { screen } from '@testing-library/react-native';

import { buildEntry, buildVehicle, SECOND_VEHICLE_ID, VEHICLE_ID } from '../../../test/builders';
import { createFakeNetworkStatus } from '../../../test/fakes/fake-network-status';
import { seedSession } from '../../../test/fixtures/seed-session';
import { renderApp } from '../../../test/render-app';
import { submitCredentials } from '../../../test/screens/account-screens';
import { pressButton } from '../../../test/screens/user-actions';
import { createSyncedDevices, setUpSyncServer } from '../../../test/sync/sync-server';
import { findRecord } from '../../data/records/record-store';
import { updateSettings } from '../../data/settings/settings-repository';

const server = setUpSyncServer();

function renderSignIn(options = {}) {
  return renderApp({
    route: '/account/sign-in',
    ...options,
    services: { apiUrl: server.url, ...options.services },
  });
}

/** Signs in to an account that uses GBP and holds the vehicle "Leaf". */
async function signInToExistingAccount(options = {}) {
  const vehicles = [buildVehicle({ id: SECOND_VEHICLE_ID, name: 'Leaf' })];
  const { session, deviceA: otherDevice } = await createSyncedDevices(server, { vehicles });
  otherDevice.clock.setTime('2027-03-01T00:00:00Z');
  updateSettings(otherDevice, { currency: 'GBP' });
  await otherDevice.runSync();

  const app = await renderSignIn(options);
  await submitCredentials({ email: session.account.email, password: session.password });
  return { ...app, otherDevice };
}

describe('the form', () => {
  it('marks an invalid address and a missing password', async () => {
    await renderSignIn();

    await submitCredentials({ email: 'driver@', password: '' });

    expect(await screen.findByText('Enter a valid email address')).toBeOnTheScreen();
    expect(screen.getByText('Fill this in')).toBeOnTheScreen();
  });

  it('keeps the input after a wrong password', async () => {
    await renderSignIn();

    await submitCredentials({ email: 'driver@example.com', password: 'wrong password' });

    expect(await screen.findByText("The email address or password isn't right.")).toBeOnTheScreen();
    expect(screen.getByDisplayValue('driver@example.com')).toBeOnTheScreen();
  });

  it('asks for a connection while offline', async () => {
    await renderSignIn({ services: { networkStatus: createFakeNetworkStatus(false) } });

    expect(screen.getByText('Connect to the internet to continue.')).toBeOnTheScreen();
  });
});

it("opens the Dashboard of a new phone with the account's vehicle and settings", async () => {
  const { database } = await signInToExistingAccount({ isOnboarded: false });

  expect(await screen.findByText('Leaf')).toBeOnTheScreen();
  expect(findRecord(database, 'setting', 'currency').value).toBe('GBP');
});

describe('the merge prompt', () => {
  it('shows the counts of both sides', async () => {
    await signInToExistingAccount({ entries: [buildEntry(), buildEntry()] });

    expect(await screen.findByText('1 vehicle, 2 entries')).toBeOnTheScreen();
    expect(screen.getByText('1 vehicle, 0 entries')).toBeOnTheScreen();
  });

  it('names both currencies when they differ', async () => {
    await signInToExistingAccount();

    expect(
      await screen.findByText(/This phone uses EUR and your account uses GBP/),
    ).toBeOnTheScreen();
  });

  it('warns when the local data is from another account', async () => {
    const previousSession = await server.createAccount({ email: 'previous@example.com' });

    await signInToExistingAccount({
      seedDatabase: ({ database }) =>
        seedSession(database, previousSession, { sessionStatus: 'signedOut' }),
    });

    expect(await screen.findByText(/last synced with previous@example.com/)).toBeOnTheScreen();
  });

  it('uploads the local data after "Merge both"', async () => {
    const { otherDevice } = await signInToExistingAccount();

    await pressButton('Merge both');
    await screen.findByText(/Signed in as/);
    await otherDevice.runSync();

    expect(otherDevice.findRecord('vehicle', VEHICLE_ID)).toMatchObject({ name: 'Corolla' });
  });

  it('replaces the local data after a confirmation', async () => {
    const { database } = await signInToExistingAccount();

    await pressButton("Use only my account's data");
    await pressButton('Replace data');

    expect(await screen.findByText('Leaf')).toBeOnTheScreen();
    expect(findRecord(database, 'vehicle', VEHICLE_ID)).toBeNull();
  });

  it('uploads nothing and stores no token after "Cancel sign-in"', async () => {
    const { otherDevice, tokenStore } = await signInToExistingAccount();

    await pressButton('Cancel sign-in');
    await screen.findByRole('button', { name: 'Sign in' });
    await otherDevice.runSync();

    expect(otherDevice.findRecord('vehicle', VEHICLE_ID)).toBeNull();
    expect(await tokenStore.getToken()).toBeNull();
  });
});
