import { buildEntry, buildVehicle, VEHICLE_ID } from '../../../test/builders';
import { createTestDataContext } from '../../../test/test-database';
import { getLifetimeFigures } from './lifetime-repository';

describe('getLifetimeFigures', () => {
  it('totals the entries that are not deleted', async () => {
    const { database } = await createTestDataContext({
      vehicles: [buildVehicle()],
      entries: [
        buildEntry({ dateTime: '2019-05-01T08:00:00Z', odometer: 10_400, totalCost: 50 }),
        buildEntry({ odometer: 11_000, totalCost: 70 }),
        buildEntry({ odometer: 12_000, deleted: true }),
      ],
    });

    expect(getLifetimeFigures(database)).toEqual({
      [VEHICLE_ID]: { odometerKm: 11_000, costPer100Km: 12, totalCost: 120, entryCount: 2 },
    });
  });

  it('includes an archived vehicle without entries', async () => {
    const { database } = await createTestDataContext({
      vehicles: [buildVehicle({ archived: true })],
    });

    expect(getLifetimeFigures(database)).toEqual({
      [VEHICLE_ID]: { odometerKm: 10_000, costPer100Km: null, totalCost: 0, entryCount: 0 },
    });
  });
});
