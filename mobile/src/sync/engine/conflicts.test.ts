import { buildVehicle, VEHICLE_ID } from '../../../test/builders';
import { dropRequest, runInFlight } from '../../../test/sync/sync-device';
import { createSyncedDevices, setUpSyncServer, syncInOrder } from '../../../test/sync/sync-server';
import { updateRecord, writeRecords } from '../../data/records/write-record';

const server = setUpSyncServer();
let deviceA;
let deviceB;

beforeEach(async () => {
  ({ deviceA, deviceB } = await createSyncedDevices(server, { vehicles: [buildVehicle()] }));
});

function renameVehicle(device, name, time = device.clock.now()) {
  device.clock.setTime(time);
  updateRecord(device, 'vehicle', VEHICLE_ID, { name });
}

function getVehicleName(device) {
  return device.findRecord('vehicle', VEHICLE_ID).name;
}

it('keeps the newer edit when it is uploaded last', async () => {
  renameVehicle(deviceA, 'Older', '2027-03-22T09:42:00Z');
  renameVehicle(deviceB, 'Newer', '2027-03-22T09:43:00Z');

  await syncInOrder(deviceA, deviceB, deviceA);

  expect([deviceA, deviceB].map(getVehicleName)).toEqual(['Newer', 'Newer']);
});

it('replaces a losing edit with the winner in the same sync', async () => {
  renameVehicle(deviceA, 'Older', '2027-03-22T09:42:00Z');
  renameVehicle(deviceB, 'Newer', '2027-03-22T09:43:00Z');

  await syncInOrder(deviceB, deviceA);

  expect(getVehicleName(deviceA)).toBe('Newer');
  expect(deviceA.countChanges().pendingCount).toBe(0);
});

it('keeps the copy on the server in a tie', async () => {
  renameVehicle(deviceA, 'Uploaded first');
  renameVehicle(deviceB, 'Uploaded second');

  await syncInOrder(deviceA, deviceB);

  expect(getVehicleName(deviceB)).toBe('Uploaded first');
});

it('keeps changes to different settings from two devices', async () => {
  writeRecords(deviceA, 'setting', [{ id: 'accent', value: 'pink', deleted: false }]);
  writeRecords(deviceB, 'setting', [{ id: 'theme', value: 'dark', deleted: false }]);

  await syncInOrder(deviceA, deviceB, deviceA);

  expect(deviceA.listRecords('setting')).toMatchObject([{ value: 'pink' }, { value: 'dark' }]);
});

it('uploads an edit made while the same row was in flight', async () => {
  renameVehicle(deviceA, 'First edit');
  deviceA.interceptRequests(runInFlight(() => renameVehicle(deviceA, 'Second edit')));

  await syncInOrder(deviceA, deviceB);

  expect(getVehicleName(deviceB)).toBe('Second edit');
});

it('does not overwrite a dirty row with a pulled one', async () => {
  renameVehicle(deviceB, 'Remote edit', '2027-03-22T09:43:00Z');
  deviceA.interceptRequests(
    runInFlight(() => renameVehicle(deviceA, 'Local edit')),
    dropRequest,
  );

  await expect(syncInOrder(deviceB, deviceA)).rejects.toThrow('Connection dropped');

  expect(getVehicleName(deviceA)).toBe('Local edit');
});

it('receives a newer record again after skipping it for a dirty row', async () => {
  renameVehicle(deviceB, 'Remote edit', '2027-03-22T09:43:00Z');
  deviceA.interceptRequests(runInFlight(() => renameVehicle(deviceA, 'Local edit')));

  await syncInOrder(deviceB, deviceA);

  expect(getVehicleName(deviceA)).toBe('Remote edit');
});

describe('clock skew', () => {
  it('lets the later edit win on a device whose clock is a day behind', async () => {
    deviceB.clock.setTime('2027-03-21T09:41:00Z');
    await deviceB.runSync();
    renameVehicle(deviceA, 'Earlier', '2027-03-22T09:42:00Z');
    renameVehicle(deviceB, 'Later', '2027-03-21T09:43:00Z');

    await syncInOrder(deviceA, deviceB, deviceA);

    expect(getVehicleName(deviceA)).toBe('Later');
  });

  it('stores the clamped timestamp of an edit stamped a day ahead', async () => {
    renameVehicle(deviceA, 'Ahead', '2027-03-23T09:41:00Z');

    await syncInOrder(deviceA, deviceB);

    const vehicle = deviceA.findRecord('vehicle', VEHICLE_ID);
    expect(vehicle).toMatchObject({ name: 'Ahead', updatedAt: '2027-03-22T09:41:00.000Z' });
    expect(deviceB.findRecord('vehicle', VEHICLE_ID)).toEqual(vehicle);
  });
});
