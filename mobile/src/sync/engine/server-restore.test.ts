import { buildEntry, buildVehicle, VEHICLE_ID } from '../../../test/builders';
import { createSyncedDevices, setUpSyncServer, syncInOrder } from '../../../test/sync/sync-server';

const server = setUpSyncServer();

/**
 * Simulates a restore by giving a synced device the token of another account that holds `backup`.
 * The device then has clean rows that the server lacks, and a cursor of another epoch.
 */
async function simulateRestore({ backup, latest }) {
  const { deviceA: restoredDevice, session } = await createSyncedDevices(server, backup);
  const { deviceA: device } = await createSyncedDevices(server, latest);
  await device.tokenStore.setToken(session.token);
  return { device, restoredDevice };
}

it('uploads every synced record again after the epoch is replaced', async () => {
  const seed = { vehicles: [buildVehicle()], entries: [buildEntry()] };
  const { deviceB } = await createSyncedDevices(server, seed);

  await server.replaceSyncEpochs();
  await deviceB.runSync();

  const pushedChanges = deviceB.requests.flatMap((request) => request.changes);
  expect(pushedChanges.map((change) => change.type)).toEqual(['vehicle', 'entry']);
});

it('returns a record that the backup lacks to the server', async () => {
  const entries = [buildEntry()];
  const { device, restoredDevice } = await simulateRestore({ backup: {}, latest: { entries } });

  await syncInOrder(device, restoredDevice);

  expect(restoredDevice.listRecords('entry')).toEqual(entries);
});

it('keeps an edit that is newer than the backup', async () => {
  const { device, restoredDevice } = await simulateRestore({
    backup: { vehicles: [buildVehicle({ name: 'Older' })] },
    latest: { vehicles: [buildVehicle({ name: 'Newer', updatedAt: '2027-03-01T00:00:00.000Z' })] },
  });

  await syncInOrder(device, restoredDevice);

  expect(restoredDevice.findRecord('vehicle', VEHICLE_ID).name).toBe('Newer');
});

it('pulls the restored records from the start', async () => {
  const entries = [buildEntry()];
  const { device } = await simulateRestore({
    backup: { entries },
    latest: { vehicles: [buildVehicle()] },
  });

  await device.runSync();

  expect(device.listRecords('entry')).toEqual(entries);
});
