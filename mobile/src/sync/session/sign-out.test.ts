import { buildEntry, buildVehicle, VEHICLE_ID } from '../../../test/builders';
import { dropRequest, runInFlight } from '../../../test/sync/sync-device';
import { createSyncedDevices, setUpSyncServer, syncInOrder } from '../../../test/sync/sync-server';
import { updateRecord } from '../../data/records/write-record';
import { getSyncState } from '../../data/sync/sync-state-repository';
import { startSession } from './sign-in';
import { deleteAccount, signOut } from './sign-out';

const server = setUpSyncServer();
let session;
let deviceA;
let deviceB;

beforeEach(async () => {
  const seed = { vehicles: [buildVehicle()], entries: [buildEntry()] };
  ({ session, deviceA, deviceB } = await createSyncedDevices(server, seed));
});

function getSessionStatus(device) {
  return getSyncState(device.database).sessionStatus;
}

describe('signOut', () => {
  it('revokes the token on the server', async () => {
    const signOutRequest = jest.spyOn(deviceA.apiClient, 'signOut');

    await signOut(deviceA);
    await signOutRequest.mock.results[0].value;

    await expect(deviceA.apiClient.getAccountSummary(session.token)).rejects.toMatchObject({
      status: 401,
    });
  });

  it('deletes the token when the server is unreachable', async () => {
    jest.spyOn(deviceA.apiClient, 'signOut').mockImplementation(dropRequest);

    await signOut(deviceA);

    expect(await deviceA.tokenStore.getToken()).toBeNull();
    expect(getSessionStatus(deviceA)).toBe('signedOut');
  });

  it('succeeds when the token cannot be read', async () => {
    jest.spyOn(deviceA.tokenStore, 'getToken').mockRejectedValue(new Error('Could not decrypt'));

    await signOut(deviceA);

    expect(getSessionStatus(deviceA)).toBe('signedOut');
  });

  it('discards a response that arrives after it', async () => {
    const { cursor } = getSyncState(deviceA.database);
    updateRecord(deviceB, 'vehicle', VEHICLE_ID, { name: 'Yaris' });
    deviceA.interceptRequests(runInFlight(() => signOut(deviceA)));

    await syncInOrder(deviceB, deviceA);

    expect(deviceA.findRecord('vehicle', VEHICLE_ID).name).toBe('Corolla');
    expect(getSyncState(deviceA.database).cursor).toBe(cursor);
  });
});

describe('an invalid token', () => {
  beforeEach(() => deviceA.apiClient.signOut(session.token));

  it('signs out on a 401 and keeps the records and dirty flags', async () => {
    updateRecord(deviceA, 'vehicle', VEHICLE_ID, { name: 'Yaris' });
    const records = deviceA.listAllRecords();

    await expect(deviceA.runSync()).rejects.toMatchObject({ status: 401 });

    expect(getSessionStatus(deviceA)).toBe('expired');
    expect(deviceA.listAllRecords()).toEqual(records);
    expect(deviceA.countChanges().pendingCount).toBe(1);
  });

  it('does not end a new session when the 401 of the previous one arrives', async () => {
    deviceA.interceptRequests(
      runInFlight(async () => {
        await signOut(deviceA);
        await startSession(deviceA, await server.createSession(session.account.email));
      }),
    );

    await deviceA.runSync();

    expect(getSessionStatus(deviceA)).toBe('signedIn');
  });
});

it('signs out without a request when a restored database has no token', async () => {
  await deviceA.tokenStore.deleteToken();

  await deviceA.runSync();

  expect(getSessionStatus(deviceA)).toBe('expired');
  expect(deviceA.requests).toEqual([]);
});

describe('deleteAccount', () => {
  it('stays signed in after a wrong password', async () => {
    await expect(deleteAccount(deviceA, 'wrong password')).rejects.toMatchObject({
      code: 'invalidCredentials',
    });

    expect(getSessionStatus(deviceA)).toBe('signedIn');
  });

  it('keeps the local data and resets the sync state', async () => {
    const records = deviceA.listAllRecords();

    await deleteAccount(deviceA, session.password);

    expect(deviceA.listAllRecords()).toEqual(records);
    expect(getSyncState(deviceA.database)).toMatchObject({
      sessionStatus: 'signedOut',
      ownerAccountId: null,
      cursor: null,
    });
  });

  it('signs the other devices out', async () => {
    await deleteAccount(deviceA, session.password);

    await expect(deviceB.runSync()).rejects.toMatchObject({ status: 401 });
  });

  it('lets a new account receive all the local data', async () => {
    const records = deviceA.listAllRecords();
    const newAccount = await createSyncedDevices(server);
    await deleteAccount(deviceA, session.password);

    await startSession(deviceA, newAccount.session);
    await syncInOrder(deviceA, newAccount.deviceB);

    expect(newAccount.deviceB.listAllRecords()).toEqual(records);
  });
});
