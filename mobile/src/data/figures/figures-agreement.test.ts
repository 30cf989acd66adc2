import type { Vehicle } from '@tankwatt/contract';
import fc from 'fast-check';

import { buildEntry, buildVehicle } from '../../../test/builders';
import { createHistoryArbitrary } from '../../../test/fixtures/history-arbitrary';
import { createTestDataContext, seedRecords } from '../../../test/test-database';
import { getMonthlyPeriod } from '../../domain/figures/monthly-period';
import { sumAmounts } from '../../domain/money';
import type { Database } from '../../platform/database';
import { NO_HISTORY_FILTERS } from '../history/history-filters';
import { getHistoryPage } from '../history/history-repository';
import { getReport } from '../reports/reports-repository';
import { entries as entriesTable } from '../schema/entries';
import { getLifetimeFigures } from './lifetime-repository';
import { getStatistics, getVehicleFigures } from './statistics-repository';

const MONTH = '2027-02';
const PERIOD = getMonthlyPeriod(MONTH, 1);

function readMonth(database: Database, vehicle: Vehicle) {
  const statistics = getStatistics(database, [{ ...vehicle, colorIndex: 0 }], PERIOD);
  const report = getReport(database, { vehicle, range: PERIOD.range, includesService: false });
  const history = getHistoryPage(
    database,
    { ...NO_HISTORY_FILTERS, dateRange: PERIOD.range },
    null,
  );
  return {
    dashboard: getVehicleFigures(database, vehicle, getMonthlyPeriod(MONTH, 6)).monthly[5],
    otherFigures: [statistics.vehicles[0].total, report.figures],
    otherTotals: [
      history.monthTotals[MONTH] ?? 0,
      sumAmounts(statistics.fuelTypes.map(({ totalCost }) => totalCost)),
      report.entryTotal,
    ],
  };
}

it('gives a month the same figures on the Dashboard, History, Statistics and a report', async () => {
  const { database } = await createTestDataContext();

  const property = fc.property(
    createHistoryArbitrary({ hasConflicts: true }),
    ({ vehicle, entries }) => {
      database.delete(entriesTable).run();
      seedRecords(database, { vehicles: [vehicle], entries });

      const { dashboard, otherFigures, otherTotals } = readMonth(database, vehicle);

      for (const figures of otherFigures) expect(dashboard).toMatchObject(figures);
      for (const total of otherTotals) expect(total).toBe(dashboard.totalCost);
    },
  );
  fc.assert(property, { seed: 2027, numRuns: 200 });
});

it('keeps a half cent in every total, so that all screens round it up', async () => {
  const vehicle = buildVehicle();
  const entries = [1.005, 2.01].map((totalCost) =>
    buildEntry({ dateTime: '2027-02-10T08:00:00Z', totalCost }),
  );
  const { database } = await createTestDataContext({ vehicles: [vehicle], entries });

  const { dashboard, otherTotals } = readMonth(database, vehicle);

  expect(dashboard.totalCost).toBe(3.015);
  expect(otherTotals).toEqual([3.015, 3.015, 3.015]);
  expect(getLifetimeFigures(database)[vehicle.id].totalCost).toBe(3.015);
});
