import { buildEntry, buildVehicle, SECOND_VEHICLE_ID, VEHICLE_ID } from '../../../test/builders';
import {
  createDevice,
  dropResponse,
  forwardRequest,
  runInFlight,
} from '../../../test/sync/sync-device';
import { createSyncedDevices, setUpSyncServer, syncInOrder } from '../../../test/sync/sync-server';
import { updateRecord, writeRecords } from '../../data/records/write-record';
import { BUILT_IN_FUEL_TYPE_IDS } from '../../domain/built-in-fuel-types';
import {
  loadMergePrompt,
  needsMergePrompt,
  startSession,
  startSessionWithAccountData,
} from './sign-in';
import { signOut } from './sign-out';

const server = setUpSyncServer();
const accountSeed = { vehicles: [buildVehicle({ name: 'In account' })], entries: [buildEntry()] };
const localSeed = { vehicles: [buildVehicle({ id: SECOND_VEHICLE_ID, name: 'On phone' })] };
let session;
let accountDevice;
let device;

beforeEach(async () => {
  ({ session, deviceA: accountDevice } = await createSyncedDevices(server, accountSeed));
  device = await createDevice(server.url, localSeed);
});

function listVehicleNames({ listRecords }) {
  return listRecords('vehicle').map((vehicle) => vehicle.name);
}

function writeSetting(context, id, value) {
  writeRecords(context, 'setting', [{ id, value, deleted: false }]);
}

describe('the merge prompt', () => {
  it("holds the counts of both sides and the account's currency", async () => {
    writeSetting(accountDevice, 'currency', 'GBP');
    await accountDevice.runSync();

    expect(await loadMergePrompt(device, session)).toMatchObject({
      localCounts: { vehicle: 1, entry: 0 },
      account: { recordCounts: { vehicle: 1, entry: 1 }, currency: 'GBP' },
      previousOwnerEmail: null,
    });
  });

  it('uploads nothing before the user chooses', async () => {
    await loadMergePrompt(device, session);

    await syncInOrder(device, accountDevice);

    expect(listVehicleNames(accountDevice)).toEqual(['In account']);
  });

  it('is skipped when the device has only settings and untouched built-in fuel types', async () => {
    const emptyDevice = await createDevice(server.url);
    writeSetting(emptyDevice, 'currency', 'EUR');

    expect(needsMergePrompt(emptyDevice.database, session)).toBe(false);
  });

  it('is shown for an edited built-in fuel type', async () => {
    const emptyDevice = await createDevice(server.url);
    updateRecord(emptyDevice, 'fuelType', BUILT_IN_FUEL_TYPE_IDS.ev, { defaultUnitPrice: 0.3 });

    expect(needsMergePrompt(emptyDevice.database, session)).toBe(true);
  });
});

describe('merging', () => {
  it('gives both devices the records of both', async () => {
    await startSession(device, session);
    await syncInOrder(device, accountDevice);

    expect(listVehicleNames(device)).toEqual(['In account', 'On phone']);
    expect(accountDevice.listAllRecords()).toEqual(device.listAllRecords());
  });

  it("keeps the account's setting over a newer one on the device", async () => {
    writeSetting(accountDevice, 'currency', 'GBP');
    device.clock.setTime('2027-03-22T09:44:00Z');
    writeSetting(device, 'currency', 'EUR');

    await startSession(device, session);
    await syncInOrder(accountDevice, device);

    expect(device.findRecord('setting', 'currency').value).toBe('GBP');
  });

  it('uploads a setting that the account does not have', async () => {
    writeSetting(device, 'currency', 'EUR');

    await startSession(device, session);
    await syncInOrder(device, accountDevice);

    expect(accountDevice.findRecord('setting', 'currency').value).toBe('EUR');
  });

  it('keeps the setting of the first of two devices that sign in', async () => {
    const secondDevice = await createDevice(server.url);
    writeSetting(device, 'currency', 'EUR');
    writeSetting(secondDevice, 'currency', 'USD');

    await Promise.all([startSession(device, session), startSession(secondDevice, session)]);
    await syncInOrder(device, secondDevice);

    expect(secondDevice.findRecord('setting', 'currency').value).toBe('EUR');
  });
});

describe("using only the account's data", () => {
  let controller;

  beforeEach(() => {
    controller = new AbortController();
  });

  it('changes nothing when the user cancels during the download', async () => {
    device.interceptRequests(runInFlight(() => controller.abort()));

    await startSessionWithAccountData(device, session, controller.signal);

    expect(listVehicleNames(device)).toEqual(['On phone']);
  });

  it('replaces the local records and uploads none of them', async () => {
    const accountRecords = accountDevice.listAllRecords();
    updateRecord(device, 'fuelType', BUILT_IN_FUEL_TYPE_IDS.e85, { deleted: true });

    await startSessionWithAccountData(device, session, controller.signal);
    await syncInOrder(device, accountDevice);

    expect(device.listAllRecords()).toEqual(accountRecords);
    expect(accountDevice.listAllRecords()).toEqual(accountRecords);
  });

  it('changes nothing when the download fails after its first page', async () => {
    writeRecords(
      accountDevice,
      'entry',
      Array.from({ length: 1000 }, () => buildEntry()),
    );
    await accountDevice.runSync();
    const localRecords = device.listAllRecords();
    device.interceptRequests(forwardRequest, dropResponse);

    await expect(startSessionWithAccountData(device, session, controller.signal)).rejects.toThrow(
      'Connection dropped',
    );

    expect(device.listAllRecords()).toEqual(localRecords);
    expect(await device.tokenStore.getToken()).toBeNull();
  });
});

describe('after a sign-out', () => {
  beforeEach(() => signOut(accountDevice));

  it('does not prompt for the same account', async () => {
    const nextSession = await server.createSession(session.account.email);

    expect(needsMergePrompt(accountDevice.database, nextSession)).toBe(false);
  });

  it('prompts for a different account', async () => {
    expect(needsMergePrompt(accountDevice.database, await server.createAccount())).toBe(true);
  });

  it('exchanges only what changed when the same account resumes', async () => {
    updateRecord(accountDevice, 'vehicle', VEHICLE_ID, { name: 'Edited while signed out' });

    await startSession(accountDevice, await server.createSession(session.account.email));
    await accountDevice.runSync();

    expect(accountDevice.engine.getProgress()).toMatchObject({ pushedCount: 1, pulledCount: 0 });
  });

  it('names the previous owner in the prompt for a different account', async () => {
    const prompt = await loadMergePrompt(accountDevice, await server.createAccount());

    expect(prompt.previousOwnerEmail).toBe(session.account.email);
  });

  it('uploads everything to a different account from a reset cursor', async () => {
    await startSession(accountDevice, await server.createAccount());
    await accountDevice.runSync();

    expect(accountDevice.requests).toMatchObject([
      { cursor: null, changes: [{ type: 'vehicle' }, { type: 'entry' }] },
    ]);
  });
});
