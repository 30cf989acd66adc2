import {
  buildCharge,
  buildEntry,
  buildFuelType,
  buildVehicle,
  SECOND_VEHICLE_ID,
  VEHICLE_ID,
} from '../../../test/builders';
import { createTestDataContext } from '../../../test/test-database';
import { BUILT_IN_FUEL_TYPE_IDS } from '../../domain/built-in-fuel-types';
import { getHistoryFilterOptions } from './filter-options-repository';
import { NO_HISTORY_FILTERS, type HistoryFilters } from './history-filters';
import { getHistoryPage } from './history-repository';

const { diesel } = BUILT_IN_FUEL_TYPE_IDS;
const DELETED_FUEL_TYPE = buildFuelType({ name: 'Éthanol', deleted: true });
const SEED = {
  vehicles: [buildVehicle({ id: SECOND_VEHICLE_ID, name: 'Van', archived: true }), buildVehicle()],
  fuelTypes: [DELETED_FUEL_TYPE],
  entries: [
    buildCharge({ dateTime: '2027-03-31T18:00:00-07:00', totalCost: 1, note: 'Up to 80%' }),
    buildEntry({
      dateTime: '2027-03-20T08:00:00Z',
      totalCost: 2,
      note: 'Köln',
      fuelTypeId: diesel,
    }),
    buildEntry({ dateTime: '2027-03-01T00:30:00+02:00', totalCost: 4, note: 'КИЇВ, Köln' }),
    buildEntry({
      dateTime: '2027-02-28T08:00:00Z',
      totalCost: 8,
      vehicleId: SECOND_VEHICLE_ID,
      fuelTypeId: DELETED_FUEL_TYPE.id,
    }),
  ],
};

async function getFilteredPage(filters: Partial<HistoryFilters>) {
  const { database } = await createTestDataContext(SEED);
  return getHistoryPage(database, { ...NO_HISTORY_FILTERS, ...filters }, null);
}

async function listMatchingTotals(filters: Partial<HistoryFilters>) {
  return (await getFilteredPage(filters)).items.map(({ entry }) => entry.totalCost);
}

describe('History filters', () => {
  it.each([
    ['vehicle', { vehicleId: SECOND_VEHICLE_ID }, [8]],
    ['kind', { kind: 'charge' }, [1]],
    ['fuel type', { fuelTypeId: diesel }, [2]],
    ['recorded date', { dateRange: { startDate: '2027-03-01', endDate: '2027-03-31' } }, [1, 2, 4]],
    ['vehicle and kind', { vehicleId: VEHICLE_ID, kind: 'fuel' }, [2, 4]],
  ] as const)('filters by %s', async (_name, filters, expected) => {
    expect(await listMatchingTotals(filters)).toEqual(expected);
  });

  it.each([
    [{ kind: 'charge' }, 1],
    [{ searchQuery: 'koln' }, 6],
    [{ dateRange: { startDate: '2027-03-20', endDate: '2027-12-31' } }, 3],
  ] as const)('applies %j to the month total', async (filters, expected) => {
    expect((await getFilteredPage(filters)).monthTotals).toEqual({ '2027-03': expected });
  });
});

describe('History search', () => {
  it.each([
    ['a note without case or accents', 'KOLN', [2, 4]],
    ['a note in Cyrillic', 'київ', [4]],
    ['a fuel type name', 'dies', [2]],
    ['the name of a deleted fuel type', 'ethanol', [8]],
    ['one word in the note and one in the fuel type', 'diesel köln', [2]],
    ['% as text', '%', [1]],
    ['_ as text', 'k_ln', []],
    ['a quote as text', "' or 1=1 --", []],
  ])('matches %s', async (_description, searchQuery, expected) => {
    expect(await listMatchingTotals({ searchQuery })).toEqual(expected);
  });
});

describe('getHistoryFilterOptions', () => {
  it('includes archived vehicles', async () => {
    const { database } = await createTestDataContext(SEED);

    const { vehicles } = getHistoryFilterOptions(database);

    expect(vehicles.map(({ name }) => name)).toEqual(['Corolla', 'Van']);
  });

  it('lists only the fuel types that entries use, deleted ones included', async () => {
    const { database } = await createTestDataContext(SEED);

    const { fuelTypes } = getHistoryFilterOptions(database);

    expect(fuelTypes.map(({ name }) => name)).toEqual(['95', 'Diesel', 'EV', 'Éthanol']);
  });
});
