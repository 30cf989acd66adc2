import { buildEntry, buildVehicle, VEHICLE_ID } from '../../../test/builders';
import { createTestDataContext } from '../../../test/test-database';
import { listPendingChanges } from '../sync/push-repository';
import { updateSyncState } from '../sync/sync-state-repository';
import { findRecord, storeRecords } from './record-store';
import { createRecord, updateRecord, writeRecords } from './write-record';

async function createContextWithSyncedVehicle(overrides = {}) {
  const context = await createTestDataContext();
  storeRecords(context.database, 'vehicle', [buildVehicle(overrides)], { dirty: false });
  return context;
}

function findVehicle({ database }) {
  return findRecord(database, 'vehicle', VEHICLE_ID);
}

describe('writeRecords', () => {
  it('stamps the record with the device time', async () => {
    const context = await createTestDataContext();

    writeRecords(context, 'vehicle', [buildVehicle()]);

    expect(findVehicle(context).updatedAt).toBe('2027-03-22T09:41:00.000Z');
  });

  it('adds the server clock offset to the device time', async () => {
    const context = await createTestDataContext();
    updateSyncState(context.database, { serverClockOffsetMs: -3_600_000 });

    writeRecords(context, 'vehicle', [buildVehicle()]);

    expect(findVehicle(context).updatedAt).toBe('2027-03-22T08:41:00.000Z');
  });

  it('stamps 1 ms after a stored version that is ahead of the clock', async () => {
    const context = await createContextWithSyncedVehicle({ updatedAt: '2027-03-23T00:00:00.000Z' });

    writeRecords(context, 'vehicle', [buildVehicle()]);

    expect(findVehicle(context).updatedAt).toBe('2027-03-23T00:00:00.001Z');
  });

  it('makes a synced record pending', async () => {
    const context = await createContextWithSyncedVehicle();

    writeRecords(context, 'vehicle', [buildVehicle({ name: 'Yaris' })]);

    expect(listPendingChanges(context.database, 10)).toMatchObject([{ record: { name: 'Yaris' } }]);
  });

  it('stores nothing when one record fails', async () => {
    const context = await createTestDataContext();
    const entries = [
      ...Array.from({ length: 60 }, () => buildEntry()),
      buildEntry({ totalCost: null }),
    ];

    expect(() => writeRecords(context, 'entry', entries)).toThrow('NOT NULL');
    expect(listPendingChanges(context.database, 100)).toEqual([]);
  });
});

describe('createRecord', () => {
  it('stores the fields under a generated id', async () => {
    const context = { ...(await createTestDataContext()), generateId: () => 'generated-id' };
    const fields = { name: 'LPG', energy: 'liquid', defaultUnitPrice: 0.9, builtIn: false };

    const id = createRecord(context, 'fuelType', fields);

    expect(findRecord(context.database, 'fuelType', id)).toEqual({
      ...fields,
      id: 'generated-id',
      updatedAt: '2027-03-22T09:41:00.000Z',
      deleted: false,
    });
  });
});

describe('updateRecord', () => {
  it('changes only the given fields', async () => {
    const context = await createContextWithSyncedVehicle();

    updateRecord(context, 'vehicle', VEHICLE_ID, { name: 'Yaris' });

    expect(findVehicle(context)).toEqual(
      buildVehicle({ name: 'Yaris', updatedAt: '2027-03-22T09:41:00.000Z' }),
    );
  });

  it('orders a deletion and its undo within one millisecond', async () => {
    const context = await createContextWithSyncedVehicle();

    updateRecord(context, 'vehicle', VEHICLE_ID, { deleted: true });
    updateRecord(context, 'vehicle', VEHICLE_ID, { deleted: false });

    expect(findVehicle(context)).toMatchObject({
      deleted: false,
      updatedAt: '2027-03-22T09:41:00.001Z',
    });
  });

  it('throws for an unknown id', async () => {
    const context = await createTestDataContext();

    expect(() => updateRecord(context, 'vehicle', 'unknown-id', { name: 'Yaris' })).toThrow(
      'No vehicle record has id unknown-id',
    );
  });
});
