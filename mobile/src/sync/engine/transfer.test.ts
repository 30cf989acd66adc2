import {
  buildEntry,
  buildFuelType,
  buildReminder,
  buildServiceRecord,
  buildVehicle,
  VEHICLE_ID,
} from '../../../test/builders';
import {
  createDevice,
  createSignedInDevice,
  dropRequest,
  dropResponse,
  forwardRequest,
} from '../../../test/sync/sync-device';
import { createSyncedDevices, setUpSyncServer, syncInOrder } from '../../../test/sync/sync-server';
import { updateRecord, writeRecords } from '../../data/records/write-record';
import { getSyncState } from '../../data/sync/sync-state-repository';

const server = setUpSyncServer();
const seed = { vehicles: [buildVehicle()] };

function writeEntries(device, entryCount) {
  writeRecords(
    device,
    'entry',
    Array.from({ length: entryCount }, () => buildEntry()),
  );
}

it('copies a record of each type to another device', async () => {
  const { deviceA, deviceB } = await createSyncedDevices(server);
  writeRecords(deviceA, 'setting', [{ id: 'currency', value: 'JPY', deleted: false }]);
  writeRecords(deviceA, 'fuelType', [buildFuelType()]);
  writeRecords(deviceA, 'vehicle', [buildVehicle()]);
  writeRecords(deviceA, 'entry', [buildEntry({ quantity: 0.1 + 0.2, note: `Öl ⛽ '; "x" \\` })]);
  writeRecords(deviceA, 'serviceRecord', [buildServiceRecord()]);
  writeRecords(deviceA, 'reminder', [buildReminder()]);
  const expectedRecords = deviceA.listAllRecords();

  await syncInOrder(deviceA, deviceB);

  expect(deviceB.listAllRecords()).toEqual(expectedRecords);
});

it('delivers an edit that was made before, and uploaded after, the last sync of a device', async () => {
  const { deviceA, deviceB } = await createSyncedDevices(server, seed);
  deviceA.clock.setTime('2027-03-22T10:00:00Z');
  updateRecord(deviceA, 'vehicle', VEHICLE_ID, { name: 'Edited offline' });
  server.clock.setTime('2027-03-22T10:05:00Z');
  await deviceB.runSync();

  server.clock.setTime('2027-03-22T10:10:00Z');
  await syncInOrder(deviceA, deviceB);

  expect(deviceB.findRecord('vehicle', VEHICLE_ID).name).toBe('Edited offline');
});

it('makes no request when signed out', async () => {
  const device = await createDevice(server.url, seed);

  await device.runSync();

  expect(device.requests).toEqual([]);
});

it('makes one empty request when nothing changed', async () => {
  const { deviceA } = await createSyncedDevices(server, seed);

  await deviceA.runSync();

  expect(deviceA.requests).toMatchObject([{ changes: [] }]);
});

it('sends one edit in one request and receives no echo', async () => {
  const { deviceA } = await createSyncedDevices(server, { ...seed, entries: [buildEntry()] });
  updateRecord(deviceA, 'vehicle', VEHICLE_ID, { name: 'Yaris' });

  await deviceA.runSync();

  expect(deviceA.requests).toMatchObject([{ changes: [{ record: { name: 'Yaris' } }] }]);
  expect(deviceA.engine.getProgress().pulledCount).toBe(0);
});

it('pushes in pages of 1,000 records', async () => {
  const { deviceA } = await createSyncedDevices(server);
  writeEntries(deviceA, 2001);

  await deviceA.runSync();

  expect(deviceA.requests.map((request) => request.changes.length)).toEqual([1000, 1000, 1]);
});

it('reports progress after each pulled page', async () => {
  const { deviceA, deviceB } = await createSyncedDevices(server);
  writeEntries(deviceA, 2001);
  const pulledCounts = [];
  deviceB.engine.subscribeToProgress(() =>
    pulledCounts.push(deviceB.engine.getProgress().pulledCount),
  );

  await syncInOrder(deviceA, deviceB);

  expect(pulledCounts).toEqual([0, 1000, 2000, 2001]);
});

it('resumes an interrupted pull after the last stored page', async () => {
  const { deviceA, deviceB } = await createSyncedDevices(server);
  writeEntries(deviceA, 1500);
  deviceB.interceptRequests(forwardRequest, dropResponse);
  await expect(syncInOrder(deviceA, deviceB)).rejects.toThrow('Connection dropped');

  await deviceB.runSync();

  expect(deviceB.engine.getProgress().pulledCount).toBe(500);
  expect(deviceB.listRecords('entry')).toHaveLength(1500);
});

it('stores neither the records nor the cursor of a page that cannot be written', async () => {
  const { deviceA, deviceB } = await createSyncedDevices(server);
  const { cursor } = getSyncState(deviceB.database);
  writeRecords(deviceA, 'vehicle', [buildVehicle()]);
  writeRecords(deviceA, 'entry', [buildEntry()]);
  deviceB.database.run(
    `create trigger fail_insert before insert on entries begin select raise(fail, 'disk full'); end`,
  );

  await expect(syncInOrder(deviceA, deviceB)).rejects.toThrow('disk full');

  expect(deviceB.listRecords('vehicle')).toEqual([]);
  expect(getSyncState(deviceB.database).cursor).toBe(cursor);
});

it.each([
  ['request', dropRequest],
  ['response', dropResponse],
])('keeps a record pending when the %s is lost', async (_, interceptor) => {
  const device = await createSignedInDevice(server.url, await server.createAccount(), seed);
  device.interceptRequests(interceptor);

  await expect(device.runSync()).rejects.toThrow('Connection dropped');

  expect(device.countChanges().pendingCount).toBe(1);
  expect(getSyncState(device.database).lastSyncAt).toBeNull();
});

it('shares one run between concurrent calls', async () => {
  const { deviceA } = await createSyncedDevices(server, seed);

  await Promise.all([deviceA.runSync(), deviceA.runSync(), deviceA.runSync()]);

  expect(deviceA.requests).toHaveLength(1);
});
