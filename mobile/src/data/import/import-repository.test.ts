import {
  buildEntry,
  buildFuelType,
  buildServiceRecord,
  buildVehicle,
  SECOND_VEHICLE_ID,
  VEHICLE_ID,
} from '../../../test/builders';
import { listRecords } from '../../../test/import/import-text';
import { createTestDataContext, seedRecords } from '../../../test/test-database';
import { findRecord } from '../records/record-store';
import { applyImport, undoImport, type ImportChanges } from './import-repository';

const STORED_ENTRY = buildEntry();
const IMPORTED_ENTRY = buildEntry({ odometer: 8000 });
const CHANGES: ImportChanges = {
  newRecords: {
    fuelType: [buildFuelType()],
    vehicle: [buildVehicle({ id: SECOND_VEHICLE_ID })],
    entry: [IMPORTED_ENTRY],
    serviceRecord: [buildServiceRecord()],
  },
  vehicleUpdates: [
    {
      id: VEHICLE_ID,
      previousSetup: { kind: 'gas', startOdometer: 10_000, startEvOdometer: null },
      setup: { kind: 'reev', startOdometer: 8000, startEvOdometer: null },
    },
  ],
};

async function createImportedContext() {
  const context = await createTestDataContext({
    vehicles: [buildVehicle()],
    entries: [STORED_ENTRY],
  });
  applyImport(context, CHANGES);
  return context;
}

describe('applyImport', () => {
  it('writes nothing when its last step fails', async () => {
    const context = await createTestDataContext();

    expect(() => applyImport(context, CHANGES)).toThrow(`No vehicle record has id ${VEHICLE_ID}`);
    expect(listRecords(context, 'entry')).toEqual([]);
  });
});

describe('undoImport', () => {
  it('removes the imported records and no others', async () => {
    const context = await createImportedContext();

    undoImport(context, CHANGES);

    expect(listRecords(context, 'entry')).toEqual([STORED_ENTRY]);
    expect(listRecords(context, 'serviceRecord')).toEqual([]);
    expect(listRecords(context, 'fuelType')).toHaveLength(7);
  });

  it('restores the kind and the start odometer of a stored vehicle', async () => {
    const context = await createImportedContext();

    undoImport(context, CHANGES);

    expect(listRecords(context, 'vehicle')).toMatchObject([{ kind: 'gas', startOdometer: 10_000 }]);
  });

  it('keeps a new vehicle to which another device has added an entry', async () => {
    const context = await createImportedContext();
    seedRecords(context.database, { entries: [buildEntry({ vehicleId: SECOND_VEHICLE_ID })] });

    undoImport(context, CHANGES);

    expect(findRecord(context.database, 'vehicle', SECOND_VEHICLE_ID)?.deleted).toBe(false);
  });

  it('writes tombstones that win over the imported records in a sync', async () => {
    const context = await createImportedContext();

    undoImport(context, CHANGES);

    expect(findRecord(context.database, 'entry', IMPORTED_ENTRY.id)).toMatchObject({
      deleted: true,
      updatedAt: '2027-03-22T09:41:00.001Z',
    });
  });
});
