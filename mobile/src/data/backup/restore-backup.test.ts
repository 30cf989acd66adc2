import {
  buildEntry,
  buildFuelType,
  buildReminder,
  buildVehicle,
  VEHICLE_ID,
} from '../../../test/builders';
import { buildBackup, buildSettingRecords } from '../../../test/fixtures/backups';
import { createTestDataContext } from '../../../test/test-database';
import { findRecord } from '../records/record-store';
import { writeRecords } from '../records/write-record';
import { entries } from '../schema/entries';
import { createVehicle, getVehicleSelection } from '../vehicles/vehicles-repository';
import { previewRestore, restoreBackup } from './restore-backup';

const OLDER = '2027-02-01T00:00:00.000Z';
const NEWER = '2027-03-01T00:00:00.000Z';
const NO_ACTIONS = { add: 0, update: 0, undelete: 0, delete: 0 };
const entry = buildEntry();

describe('restoreBackup', () => {
  it('adds a missing record with its own updatedAt', async () => {
    const context = await createTestDataContext();

    restoreBackup(context, buildBackup({ entry: [entry] }));

    expect(findRecord(context.database, 'entry', entry.id)).toEqual(entry);
  });

  it('queues a restored record for sync', async () => {
    const context = await createTestDataContext();

    restoreBackup(context, buildBackup({ entry: [entry] }));

    expect(context.database.select().from(entries).all()).toMatchObject([{ dirty: true }]);
  });

  it('keeps a record that is only on the device', async () => {
    const context = await createTestDataContext({ entries: [entry] });

    restoreBackup(context, buildBackup());

    expect(findRecord(context.database, 'entry', entry.id)).toEqual(entry);
  });

  it.each([
    { backupTime: NEWER, deviceTime: OLDER, expected: 'backup' },
    { backupTime: OLDER, deviceTime: NEWER, expected: 'device' },
    { backupTime: NEWER, deviceTime: NEWER, expected: 'device' },
  ])(
    'keeps the $expected copy of backup $backupTime and device $deviceTime',
    async ({ backupTime, deviceTime, expected }) => {
      const context = await createTestDataContext({
        entries: [{ ...entry, note: 'device', updatedAt: deviceTime }],
      });

      restoreBackup(
        context,
        buildBackup({ entry: [{ ...entry, note: 'backup', updatedAt: backupTime }] }),
      );

      expect(findRecord(context.database, 'entry', entry.id).note).toBe(expected);
    },
  );

  it('undeletes a record with an updatedAt that beats its tombstone', async () => {
    const tombstone = { ...entry, deleted: true, updatedAt: '2027-03-22T09:42:00.000Z' };
    const context = await createTestDataContext({ entries: [tombstone] });

    restoreBackup(context, buildBackup({ entry: [entry] }));

    expect(findRecord(context.database, 'entry', entry.id)).toEqual({
      ...entry,
      updatedAt: '2027-03-22T09:42:00.001Z',
    });
  });

  it('applies a deletion that is newer than the device copy', async () => {
    const context = await createTestDataContext({ entries: [entry] });

    restoreBackup(context, buildBackup({ entry: [{ ...entry, deleted: true, updatedAt: NEWER }] }));

    expect(findRecord(context.database, 'entry', entry.id).deleted).toBe(true);
  });

  it('stores a deleted fuel type, whose name History shows', async () => {
    const fuelType = buildFuelType({ deleted: true });
    const context = await createTestDataContext();

    restoreBackup(context, buildBackup({ fuelType: [fuelType] }));

    expect(findRecord(context.database, 'fuelType', fuelType.id)).toEqual(fuelType);
  });

  it('selects a restored vehicle on a device without entries', async () => {
    const context = await createTestDataContext();
    createVehicle(context, buildVehicle({ name: 'Added in onboarding' }));

    restoreBackup(
      context,
      buildBackup({ vehicle: [buildVehicle({ name: 'Restored' })], entry: [entry] }),
    );

    expect(getVehicleSelection(context.database).selectedVehicle.name).toBe('Restored');
  });

  it('changes nothing when a write fails', async () => {
    const context = await createTestDataContext();
    const backup = buildBackup({
      vehicle: [buildVehicle()],
      reminder: [buildReminder({ title: null })],
    });

    expect(() => restoreBackup(context, backup)).toThrow();

    expect(findRecord(context.database, 'vehicle', VEHICLE_ID)).toBeNull();
  });

  it.each([
    { device: 'without entries', deviceEntries: [], expected: 'THB' },
    {
      device: 'with only deleted entries',
      deviceEntries: [buildEntry({ deleted: true })],
      expected: 'THB',
    },
    { device: 'with entries', deviceEntries: [buildEntry()], expected: 'EUR' },
  ])(
    'leaves a EUR device $device in $expected after a THB backup',
    async ({ deviceEntries, expected }) => {
      const context = await createTestDataContext({ entries: deviceEntries });
      writeRecords(context, 'setting', buildSettingRecords({ currency: 'EUR' }));

      restoreBackup(
        context,
        buildBackup({ setting: buildSettingRecords({ currency: 'THB' }), entry: [entry] }),
      );

      expect(findRecord(context.database, 'setting', 'currency').value).toBe(expected);
    },
  );
});

describe('previewRestore', () => {
  const newerEntry = { ...entry, updatedAt: NEWER };
  const tombstone = { ...newerEntry, deleted: true };

  it.each([
    { deviceEntries: [], backupEntry: entry, expected: { add: 1 } },
    { deviceEntries: [entry], backupEntry: newerEntry, expected: { update: 1 } },
    { deviceEntries: [tombstone], backupEntry: entry, expected: { undelete: 1 } },
    { deviceEntries: [entry], backupEntry: tombstone, expected: { delete: 1 } },
    { deviceEntries: [], backupEntry: tombstone, expected: {} },
  ])('counts $expected', async ({ deviceEntries, backupEntry, expected }) => {
    const { database } = await createTestDataContext({ entries: deviceEntries });

    const preview = previewRestore(database, buildBackup({ entry: [backupEntry] }));

    expect(preview.actionCounts).toEqual({ ...NO_ACTIONS, ...expected });
  });

  it.each([
    { deviceEntries: [entry], expected: { backupCurrency: 'THB', deviceCurrency: 'EUR' } },
    { deviceEntries: [], expected: null },
  ])(
    'names a different currency only when the device keeps its own: $expected',
    async ({ deviceEntries, expected }) => {
      const context = await createTestDataContext({ entries: deviceEntries });
      writeRecords(context, 'setting', buildSettingRecords({ currency: 'EUR' }));
      const backup = buildBackup({ setting: buildSettingRecords({ currency: 'THB' }) });

      expect(previewRestore(context.database, backup).currencyMismatch).toEqual(expected);
    },
  );

  it('finds nothing to change in a backup that was just restored', async () => {
    const context = await createTestDataContext({ entries: [tombstone] });
    const backup = buildBackup({
      setting: buildSettingRecords({ currency: 'THB' }),
      vehicle: [buildVehicle()],
      entry: [entry],
    });
    restoreBackup(context, backup);

    expect(previewRestore(context.database, backup)).toEqual({
      actionCounts: NO_ACTIONS,
      changesSettings: false,
      currencyMismatch: null,
    });
  });
});
