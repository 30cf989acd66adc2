import {
  buildEntry,
  buildFuelType,
  buildServiceRecord,
  buildVehicle,
  SECOND_VEHICLE_ID,
} from '../../../test/builders';
import { buildReport, MARCH, MARCH_ENTRIES } from '../../../test/fixtures/reports';
import { explainQueries, listUsedIndexes } from '../../../test/query-plan';
import { createTestDataContext } from '../../../test/test-database';
import { getReportSummary } from './reports-repository';

describe('getReport', () => {
  it('totals each fuel type, the most expensive first', async () => {
    const report = await buildReport({ entries: MARCH_ENTRIES });

    expect(report.fuelTypeTotals).toMatchObject([
      { fuelTypeName: 'Diesel', entryCount: 2, quantity: 76, totalCost: 95 },
      { fuelTypeName: 'E20', entryCount: 1, quantity: 24, totalCost: 30 },
    ]);
  });

  it('sums without binary floating point error', async () => {
    const entries = [buildEntry({ totalCost: 0.1 }), buildEntry({ totalCost: 0.2 })];

    expect((await buildReport({ entries })).grandTotal).toBe(0.3);
  });

  it('opens with the last reading before the range', async () => {
    const februaryEntry = buildEntry({ dateTime: '2027-02-20T08:00:00Z', odometer: 10_200 });

    const { figures } = await buildReport({ entries: [februaryEntry, ...MARCH_ENTRIES] });

    expect(figures).toMatchObject({
      openingOdometerKm: 10_200,
      closingOdometerKm: 11_000,
      distanceKm: 800,
      costPer100Km: 15.625,
    });
  });

  it.each([
    ['2027-02-28T23:59:59-08:00', 0],
    ['2027-03-01T00:00:00+13:00', 1],
    ['2027-03-31T23:59:59-07:00', 1],
    ['2027-04-01T00:00:00+07:00', 0],
  ])('counts an entry at %s in March %i times', async (dateTime, expected) => {
    const report = await buildReport({ entries: [buildEntry({ dateTime })] });

    expect(report.entries).toHaveLength(expected);
  });

  it("omits deleted entries and other vehicles' entries", async () => {
    const entries = [buildEntry({ deleted: true }), buildEntry({ vehicleId: SECOND_VEHICLE_ID })];

    expect(await buildReport({ entries })).toMatchObject({
      entries: [],
      grandTotal: 0,
      isEmpty: true,
    });
  });

  it('orders entries by instant', async () => {
    const report = await buildReport({ entries: [...MARCH_ENTRIES].reverse() });

    expect(report.entries.map((entry) => entry.totalCost)).toEqual([50, 45, 30]);
  });

  it('keeps the name of a deleted fuel type', async () => {
    const fuelType = buildFuelType({ name: 'Premium', deleted: true });

    const report = await buildReport({
      fuelTypes: [fuelType],
      entries: [buildEntry({ fuelTypeId: fuelType.id })],
    });

    expect(report.entries).toMatchObject([{ fuelTypeName: 'Premium' }]);
  });

  it('counts an entry whose fuel type has not been synchronized yet', async () => {
    const report = await buildReport({ entries: [buildEntry({ fuelTypeId: buildFuelType().id })] });

    expect(report.grandTotal).toBe(50);
  });

  it.each([
    { includesService: false, expected: { entryTotal: 125, serviceTotal: 0, grandTotal: 125 } },
    { includesService: true, expected: { entryTotal: 125, serviceTotal: 120, grandTotal: 245 } },
  ])(
    'totals $expected when includesService is $includesService',
    async ({ includesService, expected }) => {
      const serviceRecords = [
        buildServiceRecord({ cost: 120 }),
        buildServiceRecord({ cost: null }),
      ];

      const report = await buildReport(
        { entries: MARCH_ENTRIES, serviceRecords },
        { includesService },
      );

      expect(report).toMatchObject(expected);
    },
  );

  it('leaves service out of the cost per distance', async () => {
    const seed = { entries: MARCH_ENTRIES, serviceRecords: [buildServiceRecord()] };

    const report = await buildReport(seed, { includesService: true });

    expect(report.figures.costPer100Km).toBe(12.5);
  });
});

describe('getReportSummary', () => {
  it('finds the entries by index', async () => {
    const { database } = await createTestDataContext();
    const scope = { vehicle: buildVehicle(), range: MARCH, includesService: false };

    const planSteps = explainQueries(database, () => getReportSummary(database, scope));

    expect(listUsedIndexes(planSteps)).toContain('entries_by_vehicle');
  });
});
