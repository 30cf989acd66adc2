import type { Entry } from '@tankwatt/contract';

import { buildEntry, buildVehicle, VEHICLE_ID } from '../../../test/builders';
import { explainQueries, listUsedIndexes } from '../../../test/query-plan';
import { createTestDataContext } from '../../../test/test-database';
import { BUILT_IN_FUEL_TYPE_IDS } from '../../domain/built-in-fuel-types';
import { findRecord } from '../records/record-store';
import { updateRecord } from '../records/write-record';
import { findEntry, findLastUnitPrice, saveEntry, setEntryDeleted } from './entry-repository';

const { petrol95, diesel } = BUILT_IN_FUEL_TYPE_IDS;
const ENTRY = buildEntry();

function createContext(entries = [ENTRY]) {
  return createTestDataContext({ vehicles: [buildVehicle()], entries });
}

function createEdit(changes: Partial<Entry>) {
  const { id: _id, updatedAt: _updatedAt, deleted: _deleted, ...fields } = { ...ENTRY, ...changes };
  return { savedEntry: ENTRY, fields, startReadings: {} };
}

describe('saveEntry', () => {
  it('returns the consumption that a new full entry completes', async () => {
    const context = await createContext();
    const edit = createEdit({ dateTime: '2027-03-20T08:00:00Z', odometer: 10_900 });

    const consumption = saveEntry(context, { ...edit, savedEntry: null });

    expect(consumption).toMatchObject({ quantityPer100Km: 8, isOverall: false });
  });

  it('writes nothing for an unchanged entry', async () => {
    const context = await createContext();

    saveEntry(context, createEdit({}));

    expect(findEntry(context.database, ENTRY.id)).toEqual(ENTRY);
  });

  it('keeps a field that changed while the form was open', async () => {
    const context = await createContext();
    updateRecord(context, 'entry', ENTRY.id, { note: 'From the tablet' });

    saveEntry(context, createEdit({ full: false }));

    expect(findEntry(context.database, ENTRY.id)).toMatchObject({
      note: 'From the tablet',
      full: false,
    });
  });

  it('restores an entry that was deleted while the form was open', async () => {
    const context = await createContext();
    setEntryDeleted(context, ENTRY.id, true);

    saveEntry(context, createEdit({ note: 'Edited' }));

    expect(findEntry(context.database, ENTRY.id)?.note).toBe('Edited');
  });

  it("lowers the vehicle's start odometer", async () => {
    const context = await createContext();

    saveEntry(context, {
      ...createEdit({ odometer: 9000 }),
      startReadings: { startOdometer: 9000 },
    });

    expect(findRecord(context.database, 'vehicle', VEHICLE_ID)?.startOdometer).toBe(9000);
  });
});

describe('findEntry', () => {
  it('returns null for a deleted entry', async () => {
    const { database } = await createContext([{ ...ENTRY, deleted: true }]);

    expect(findEntry(database, ENTRY.id)).toBeNull();
  });
});

describe('findLastUnitPrice', () => {
  it('returns the latest price that was paid for the fuel type', async () => {
    const { database } = await createContext([
      buildEntry({ dateTime: '2027-03-01T08:00:00Z', unitPrice: 1.5 }),
      buildEntry({ dateTime: '2027-03-02T08:00:00Z', unitPrice: 1.769 }),
      buildEntry({ dateTime: '2027-03-03T08:00:00Z', unitPrice: null }),
      buildEntry({ dateTime: '2027-03-04T08:00:00Z', unitPrice: 0 }),
      buildEntry({ dateTime: '2027-03-05T08:00:00Z', deleted: true }),
      buildEntry({ dateTime: '2027-03-06T08:00:00Z', fuelTypeId: diesel }),
    ]);

    expect(findLastUnitPrice(database, petrol95)).toBe(1.769);
  });

  it('uses the fuel type index', async () => {
    const { database } = await createContext();

    const steps = explainQueries(database, () => findLastUnitPrice(database, petrol95));

    expect(listUsedIndexes(steps)).toEqual(['entries_by_fuel_type']);
  });
});
