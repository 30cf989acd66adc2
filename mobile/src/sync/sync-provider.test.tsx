import { act, screen, waitFor } from '@testing-library/react-native';
import { Axios } from 'axios';

import { VEHICLE_ID } from '../../test/builders';
import { createFakeNetworkStatus } from '../../test/fakes/fake-network-status';
import { renderApp } from '../../test/render-app';
import { renderSignedInApp } from '../../test/screens/account-screens';
import { returnToForeground } from '../../test/screens/app-state';
import { pressButton } from '../../test/screens/user-actions';
import { createSignedInDevice } from '../../test/sync/sync-device';
import { setUpSyncServer } from '../../test/sync/sync-server';
import { updateRecord } from '../data/records/write-record';
import { countChanges } from '../data/sync/push-repository';
import { ApiError } from './api/api-error';

const server = setUpSyncServer();
let requestSpy;

beforeEach(() => {
  requestSpy = jest.spyOn(Axios.prototype, 'request');
});
afterEach(() => requestSpy.mockRestore());

function waitUntilSynced(database) {
  return waitFor(() => expect(countChanges(database).pendingCount).toBe(0));
}

it('makes no request while signed out', async () => {
  await renderApp({ route: '/account', services: { apiUrl: server.url } });

  await returnToForeground();

  expect(requestSpy).not.toHaveBeenCalled();
});

it('waits while offline and syncs on reconnect', async () => {
  const networkStatus = createFakeNetworkStatus(false);
  await renderSignedInApp(server, { services: { networkStatus } });
  await returnToForeground();
  expect(requestSpy).not.toHaveBeenCalled();

  act(() => networkStatus.setOnline(true));

  expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
});

it('syncs after a write', async () => {
  const { user, database } = await renderSignedInApp(server, { route: '/settings' });
  await waitUntilSynced(database);

  await user.press(screen.getByText('Dark'));
  await waitUntilSynced(database);

  expect(requestSpy.mock.lastCall[0].data.changes).toMatchObject([
    { record: { id: 'theme', value: 'dark' } },
  ]);
});

it('syncs on foreground and refreshes the open screen', async () => {
  const { database, session } = await renderSignedInApp(server, { route: '/vehicles' });
  await waitUntilSynced(database);
  const otherDevice = await createSignedInDevice(server.url, session);
  await otherDevice.runSync();
  updateRecord(otherDevice, 'vehicle', VEHICLE_ID, { name: 'Yaris' });
  await otherDevice.runSync();

  await returnToForeground();

  expect(await screen.findByText('Yaris')).toBeOnTheScreen();
});

describe('after a timeout', () => {
  const timeoutError = new ApiError({
    code: 'unreachable',
    message: 'timeout of 90000ms exceeded',
  });

  it('retries by itself', async () => {
    requestSpy.mockRejectedValueOnce(timeoutError);

    await renderSignedInApp(server);

    await screen.findByText('Synced just now');
    expect(requestSpy).toHaveBeenCalledTimes(2);
  });

  it('shows the cause while it waits to retry', async () => {
    requestSpy.mockRejectedValue(timeoutError);

    await renderSignedInApp(server);

    expect(await screen.findByText('Trying to sync again…')).toBeOnTheScreen();
    expect(screen.getByText(/Couldn't reach the server/)).toBeOnTheScreen();
  });

  it('starts at once on "Sync now" and shows the progress', async () => {
    requestSpy.mockRejectedValue(new ApiError({ ...timeoutError, retryAfterSeconds: 20 }));
    await renderSignedInApp(server);
    await screen.findByText('Trying to sync again…');
    requestSpy.mockReturnValue(new Promise(() => {}));

    await pressButton('Sync now');

    expect(await screen.findByRole('progressbar', { name: 'Syncing…' })).toBeOnTheScreen();
  });
});
