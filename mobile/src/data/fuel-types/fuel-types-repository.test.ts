import { buildEntry } from '../../../test/builders';
import { explainQueries } from '../../../test/query-plan';
import { createTestDataContext } from '../../../test/test-database';
import { BUILT_IN_FUEL_TYPE_IDS } from '../../domain/built-in-fuel-types';
import { listFuelTypesByLastUse } from './fuel-types-repository';

describe('listFuelTypesByLastUse', () => {
  it('lists the most recently used type first and unused types last', async () => {
    const laterEntry = buildEntry({
      dateTime: '2027-03-20T08:00:00Z',
      fuelTypeId: BUILT_IN_FUEL_TYPE_IDS.diesel,
    });
    const { database } = await createTestDataContext({ entries: [buildEntry(), laterEntry] });

    const names = listFuelTypesByLastUse(database).map((fuelType) => fuelType.name);

    expect(names).toEqual(['Diesel', '95', '91', 'E20', 'E85', 'Diesel B7', 'EV']);
  });

  it('uses the fuel type index', async () => {
    const { database } = await createTestDataContext();

    const steps = explainQueries(database, () => listFuelTypesByLastUse(database));

    expect(steps).toContainEqual(expect.stringMatching(/^SEARCH entries .*entries_by_fuel_type/));
  });
});
