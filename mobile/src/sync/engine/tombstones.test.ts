import { buildEntry } from '../../../test/builders';
import { dropRequest, forwardRequest, runInFlight } from '../../../test/sync/sync-device';
import { createSyncedDevices, setUpSyncServer, syncInOrder } from '../../../test/sync/sync-server';
import { updateRecord, writeRecords } from '../../data/records/write-record';
import { BUILT_IN_FUEL_TYPE_IDS } from '../../domain/built-in-fuel-types';

const AFTER_89_DAYS = '2027-06-19T09:41:00Z';
const AFTER_91_DAYS = '2027-06-21T09:41:00Z';

const server = setUpSyncServer();
const deletedEntry = buildEntry();

function deleteEntry(device) {
  updateRecord(device, 'entry', deletedEntry.id, { deleted: true });
}

describe('tombstones on the device', () => {
  it.each([
    ['keeps a synced tombstone for 89 days', AFTER_89_DAYS, [{ deleted: true }]],
    ['purges a synced tombstone after 90 days', AFTER_91_DAYS, []],
  ])('%s', async (_, serverTime, expectedEntries) => {
    const { deviceA, deviceB } = await createSyncedDevices(server, { entries: [deletedEntry] });
    deleteEntry(deviceA);
    await syncInOrder(deviceA, deviceB);

    server.clock.setTime(serverTime);
    await deviceB.runSync();

    expect(deviceB.listRecords('entry')).toMatchObject(expectedEntries);
  });

  it('uploads an unsent tombstone that is older than 90 days', async () => {
    const { deviceA, deviceB } = await createSyncedDevices(server, { entries: [deletedEntry] });
    server.clock.setTime(AFTER_91_DAYS);
    deviceA.interceptRequests(runInFlight(() => deleteEntry(deviceA)));

    await syncInOrder(deviceA, deviceB);

    expect(deviceB.listRecords('entry')).toEqual([]);
  });

  it('keeps a fuel type tombstone after 90 days', async () => {
    const { deviceA } = await createSyncedDevices(server);
    updateRecord(deviceA, 'fuelType', BUILT_IN_FUEL_TYPE_IDS.e85, { deleted: true });
    await deviceA.runSync();

    server.clock.setTime(AFTER_91_DAYS);
    await deviceA.runSync();

    expect(deviceA.findRecord('fuelType', BUILT_IN_FUEL_TYPE_IDS.e85)).toMatchObject({
      name: 'E85',
      deleted: true,
    });
  });
});

describe('a full pull after the server purged a tombstone', () => {
  const keptEntry = buildEntry();

  /** Returns a device that still holds `deletedEntry`, and whose cursor has expired. */
  async function createOutdatedDevice(keptEntries = [keptEntry]) {
    const entries = [deletedEntry, ...keptEntries];
    const { deviceA, deviceB } = await createSyncedDevices(server, { entries });
    deleteEntry(deviceA);
    await deviceA.runSync();
    server.clock.setTime(AFTER_91_DAYS);
    await server.purgeExpiredData();
    return deviceB;
  }

  function createOutdatedDeviceWithTwoPages() {
    return createOutdatedDevice(Array.from({ length: 1200 }, () => buildEntry()));
  }

  it('removes only the row that the server no longer has', async () => {
    const device = await createOutdatedDevice();

    await device.runSync();

    expect(device.listRecords('entry')).toEqual([keptEntry]);
  });

  it('keeps the untouched built-in fuel types', async () => {
    const device = await createOutdatedDevice();

    await device.runSync();

    expect(device.listRecords('fuelType')).toHaveLength(7);
  });

  it('keeps a row whose push was acknowledged during the pull', async () => {
    const device = await createOutdatedDevice();
    const newEntry = buildEntry();
    writeRecords(device, 'entry', [newEntry]);

    await device.runSync();

    expect(device.findRecord('entry', newEntry.id)).not.toBeNull();
  });

  it('keeps a row that is edited while the last page is in flight', async () => {
    const device = await createOutdatedDeviceWithTwoPages();
    const editEntry = () => updateRecord(device, 'entry', deletedEntry.id, { note: 'Edited' });
    device.interceptRequests(forwardRequest, runInFlight(editEntry));

    await device.runSync();

    expect(device.findRecord('entry', deletedEntry.id).note).toBe('Edited');
  });

  it('removes nothing before the last page', async () => {
    const device = await createOutdatedDeviceWithTwoPages();
    device.interceptRequests(forwardRequest, dropRequest);

    await expect(device.runSync()).rejects.toThrow('Connection dropped');

    expect(device.listRecords('entry')).toHaveLength(1201);
  });

  it('completes an interrupted pull without restarting it', async () => {
    const device = await createOutdatedDeviceWithTwoPages();
    device.interceptRequests(forwardRequest, dropRequest);
    await expect(device.runSync()).rejects.toThrow('Connection dropped');

    await device.runSync();

    expect(device.requests).toHaveLength(3);
    expect(device.listRecords('entry')).toHaveLength(1200);
  });

  it('removes nothing when the server is restored from a backup during the pull', async () => {
    const device = await createOutdatedDeviceWithTwoPages();
    device.interceptRequests(runInFlight(() => server.replaceSyncEpochs()));

    await device.runSync();

    expect(device.listRecords('entry')).toHaveLength(1201);
  });
});
