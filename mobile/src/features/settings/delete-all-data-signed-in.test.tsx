import { screen, waitFor } from '@testing-library/react-native';

import { buildEntry, buildReminder } from '../../../test/builders';
import { createFakeNetworkStatus } from '../../../test/fakes/fake-network-status';
import { renderSignedInApp } from '../../../test/screens/account-screens';
import { pressButton } from '../../../test/screens/user-actions';
import { createSignedInDevice } from '../../../test/sync/sync-device';
import { setUpSyncServer } from '../../../test/sync/sync-server';
import { getDeviceState } from '../../data/device-state/device-state-repository';
import { countChanges } from '../../data/sync/push-repository';

const server = setUpSyncServer();
const ENTRY = buildEntry();

async function syncAndDeleteAllData() {
  const app = await renderSignedInApp(server, {
    route: '/settings',
    entries: [ENTRY],
    reminders: [buildReminder()],
  });
  await waitFor(() => expect(countChanges(app.database).pendingCount).toBe(0));
  expect(await app.notifier.listPendingIds()).toHaveLength(1);

  await pressButton('Delete all data');
  await pressButton('Delete everything');
  await waitFor(() => expect(getDeviceState(app.database).isOnboarded).toBe(false));
  return app;
}

it('says that the cloud copy remains', async () => {
  await renderSignedInApp(server, { route: '/settings' });

  await pressButton('Delete all data');

  expect(await screen.findByText(/copy/)).toBeOnTheScreen();
});

it('says how many changes would be lost', async () => {
  await renderSignedInApp(server, {
    route: '/settings',
    services: { networkStatus: createFakeNetworkStatus(false) },
  });

  await pressButton('Delete all data');

  // The changes are the seven settings and the vehicle.
  expect(await screen.findByText(/^8 .*changes/)).toBeOnTheScreen();
});

it('deletes the token', async () => {
  const { tokenStore } = await syncAndDeleteAllData();

  expect(await tokenStore.getToken()).toBeNull();
});

it('cancels the scheduled notifications', async () => {
  const { notifier } = await syncAndDeleteAllData();

  await waitFor(async () => expect(await notifier.listPendingIds()).toEqual([]));
});

it("leaves the account's records on the server", async () => {
  const { session } = await syncAndDeleteAllData();
  const newSession = await server.createSession(session.account.email);
  const newDevice = await createSignedInDevice(server.url, newSession);

  await newDevice.runSync();

  expect(newDevice.listRecords('entry')).toEqual([ENTRY]);
});
