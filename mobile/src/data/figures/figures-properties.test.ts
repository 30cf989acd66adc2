import fc from 'fast-check';

import { createHistoryArbitrary } from '../../../test/fixtures/history-arbitrary';
import { createTestDataContext, seedRecords } from '../../../test/test-database';
import { findConsumptionIntervals } from '../../domain/figures/consumption';
import { getMonthlyPeriod } from '../../domain/figures/monthly-period';
import { estimateOdometerReadings } from '../../domain/figures/odometer';
import { calculateVehicleFigures } from '../../domain/figures/vehicle-figures';
import { deriveEntryColumns } from '../records/entry-columns';
import { entries as entriesTable } from '../schema/entries';
import { getEntryConsumptions } from './consumption-repository';
import { getLifetimeFigures } from './lifetime-repository';
import { getStatistics, getVehicleFigures } from './statistics-repository';

const YEAR = getMonthlyPeriod('2027-12', 12);
const orderedHistories = createHistoryArbitrary({ hasConflicts: false });
const anyHistories = fc.oneof(orderedHistories, createHistoryArbitrary({ hasConflicts: true }));

let database;

beforeAll(async () => {
  ({ database } = await createTestDataContext());
});

function assertForHistories(histories, assertion) {
  const property = fc.property(histories, ({ vehicle, entries }) => {
    database.delete(entriesTable).run();
    seedRecords(database, { vehicles: [vehicle], entries });
    assertion(
      vehicle,
      entries.map((entry) => ({ ...entry, ...deriveEntryColumns(entry) })),
    );
  });
  fc.assert(property, { seed: 2027, numRuns: 200 });
}

function collectNumbers(value) {
  if (typeof value === 'number') return [value];
  return typeof value === 'object' && value !== null
    ? Object.values(value).flatMap(collectNumbers)
    : [];
}

describe('properties of the figures', () => {
  it('adds the monthly distances up to the total distance', () => {
    assertForHistories(orderedHistories, (vehicle) => {
      const { monthly } = getVehicleFigures(database, vehicle, YEAR);

      const sumKm = monthly.reduce((sum, month) => sum + month.distanceKm, 0);
      expect(sumKm).toBeCloseTo(
        getLifetimeFigures(database)[vehicle.id].odometerKm - vehicle.startOdometer,
      );
    });
  });

  it('never decreases the estimated odometer of an ordered history', () => {
    assertForHistories(orderedHistories, (vehicle, entries) => {
      const readingsKm = estimateOdometerReadings(vehicle, entries).map(
        (reading) => reading.odometerKm,
      );

      expect(readingsKm).toEqual([...readingsKm].sort((first, second) => first - second));
    });
  });

  it('has no negative, NaN or infinite figure', () => {
    assertForHistories(anyHistories, (vehicle) => {
      const numbers = collectNumbers([
        getStatistics(database, [vehicle], YEAR),
        getLifetimeFigures(database),
      ]);

      expect(numbers.filter((number) => !Number.isFinite(number) || number < 0)).toEqual([]);
    });
  });
});

describe('the indexed reads and a calculation over the whole history', () => {
  it.each([
    ['2027-01', 1],
    ['2027-02', 1],
    ['2027-03', 1],
    ['2027-06', 3],
  ])('agree on the period that ends with %s and has %i months', (lastMonth, monthCount) => {
    const period = getMonthlyPeriod(lastMonth, monthCount);

    assertForHistories(anyHistories, (vehicle, entries) => {
      expect(getVehicleFigures(database, vehicle, period)).toEqual(
        calculateVehicleFigures(vehicle, entries, period),
      );
    });
  });

  it('agree on the current odometer', () => {
    assertForHistories(anyHistories, (vehicle, entries) => {
      const expected =
        estimateOdometerReadings(vehicle, entries).at(-1)?.odometerKm ?? vehicle.startOdometer;

      expect(getLifetimeFigures(database)[vehicle.id].odometerKm).toBe(expected);
    });
  });

  it('agree on the consumption of scattered entries', () => {
    assertForHistories(anyHistories, (vehicle, entries) => {
      const listedEntries = entries.filter((_, index) => index % 7 === 3);
      const expected = findConsumptionIntervals(entries, vehicle.kind)
        .filter(({ endEntry }) => listedEntries.includes(endEntry))
        .map(({ endEntry, quantityPer100Km, isOverall }) => [
          endEntry.id,
          { quantityPer100Km, isOverall },
        ]);

      expect(getEntryConsumptions(database, listedEntries)).toEqual(new Map(expected));
    });
  });
});
