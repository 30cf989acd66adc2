import {
  buildDatedEntry,
  buildEntry,
  buildServiceRecord,
  buildVehicle,
  SECOND_VEHICLE_ID,
} from '../../../test/builders';
import { createTestDataContext } from '../../../test/test-database';
import { BUILT_IN_FUEL_TYPE_IDS } from '../../domain/built-in-fuel-types';
import { getMonthlyPeriod } from '../../domain/figures/monthly-period';
import { getStatistics } from './statistics-repository';

async function getFirstQuarter(seed, vehicles = [buildVehicle()]) {
  const { database } = await createTestDataContext({ vehicles, ...seed });
  return getStatistics(database, vehicles, getMonthlyPeriod('2027-03', 3));
}

describe('getStatistics', () => {
  const entries = [
    buildDatedEntry('2026-12-20', { odometer: 10_000 }),
    buildDatedEntry('2027-01-10', { odometer: 10_500, quantity: 40, totalCost: 50 }),
    buildDatedEntry('2027-03-10', { odometer: 11_500, quantity: 50, totalCost: 60 }),
  ];

  it('fills a month without entries with zero spending and no ratio', async () => {
    const { vehicles } = await getFirstQuarter({ entries });

    expect(vehicles[0].monthly).toMatchObject([
      { totalCost: 50, costPer100Km: 10 },
      { totalCost: 0, costPer100Km: null },
      { totalCost: 60, costPer100Km: 6 },
    ]);
  });

  it('assigns an interval to the month in which it ends', async () => {
    const { vehicles } = await getFirstQuarter({ entries });

    expect(vehicles[0].consumptionTrends).toEqual([
      {
        kind: 'fuel',
        isOverall: false,
        quantityPer100Km: 6,
        monthlyQuantitiesPer100Km: [8, null, 5],
      },
    ]);
  });

  it('does not average overall consumption with consumption on fuel', async () => {
    const reevEntries = [
      { ...entries[0], evOdometer: 4000 },
      { ...entries[1], evOdometer: 4100 },
      entries[2],
    ];

    const { vehicles } = await getFirstQuarter({ entries: reevEntries }, [
      buildVehicle({ kind: 'reev' }),
    ]);

    expect(vehicles[0].consumptionTrends).toMatchObject([
      { isOverall: false, quantityPer100Km: 10 },
    ]);
  });

  it('keeps service costs out of the cost per distance', async () => {
    const { vehicles } = await getFirstQuarter({
      entries: [buildEntry()],
      serviceRecords: [buildServiceRecord({ cost: 120 })],
    });

    expect(vehicles[0]).toMatchObject({ serviceCost: 120, total: { costPer100Km: 12.5 } });
  });

  it('lists the fuel types of the selected vehicles by spending', async () => {
    const { fuelTypes } = await getFirstQuarter({
      entries: [
        buildEntry({ totalCost: 50 }),
        buildEntry({ fuelTypeId: BUILT_IN_FUEL_TYPE_IDS.e20, totalCost: 70 }),
        buildEntry({ fuelTypeId: BUILT_IN_FUEL_TYPE_IDS.diesel, vehicleId: SECOND_VEHICLE_ID }),
      ],
    });

    expect(fuelTypes).toMatchObject([
      { name: 'E20', totalCost: 70 },
      { name: '95', totalCost: 50 },
    ]);
  });

  it('leaves entries without a quantity out of the average unit price', async () => {
    const { fuelTypes } = await getFirstQuarter({
      entries: [
        buildEntry({ quantity: 40, totalCost: 50 }),
        buildEntry({ quantity: null, totalCost: 30 }),
      ],
    });

    expect(fuelTypes).toMatchObject([{ totalCost: 80, quantity: 40, averageUnitPrice: 1.25 }]);
  });
});
