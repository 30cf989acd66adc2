import { buildEntry, buildVehicle, SECOND_VEHICLE_ID } from '../../../test/builders';
import { explainQueries, listUsedIndexes } from '../../../test/query-plan';
import { createTestDataContext } from '../../../test/test-database';
import { getMonthlyPeriod } from '../../domain/figures/monthly-period';
import { getEntryConsumptions } from './consumption-repository';
import { getLifetimeFigures } from './lifetime-repository';
import { getPeriodFigures } from './period-repository';
import { getStatistics, getVehicleFigures } from './statistics-repository';

const VEHICLES = [buildVehicle(), buildVehicle({ id: SECOND_VEHICLE_ID })];
const PERIOD = getMonthlyPeriod('2027-03', 6);

async function explainEntryReads(read) {
  const { database } = await createTestDataContext({ vehicles: VEHICLES });
  return explainQueries(database, () => read(database)).filter((step) =>
    /^(SCAN|SEARCH) (entries|other|member)\b/.test(step),
  );
}

describe('the query plans of the figures', () => {
  it.each([
    ['the Dashboard', (database) => getVehicleFigures(database, VEHICLES[0], PERIOD)],
    ['Statistics', (database) => getStatistics(database, VEHICLES, PERIOD)],
    [
      'the consumption of listed entries',
      (database) => getEntryConsumptions(database, [buildEntry()]),
    ],
  ])('reads entries for %s only through index searches', async (_, read) => {
    const operations = (await explainEntryReads(read)).map((step) =>
      /^SEARCH \w+ USING (?!AUTOMATIC)/.test(step),
    );

    expect(new Set(operations)).toEqual(new Set([true]));
  });

  it('bounds every search of a whole vehicle by time', async () => {
    const steps = await explainEntryReads((database) => getStatistics(database, VEHICLES, PERIOD));

    expect(steps.filter((step) => step.endsWith('(vehicle_id=?)'))).toEqual([]);
  });

  it('finds the readings around a period in the index of each odometer', async () => {
    const steps = await explainEntryReads((database) =>
      getPeriodFigures(database, VEHICLES[0], PERIOD.range),
    );

    expect(listUsedIndexes(steps)).toEqual([
      'entries_by_vehicle',
      'entries_with_ev_odometer',
      'entries_with_odometer',
    ]);
  });

  it('finds neighbouring full entries in the index of full entries', async () => {
    const steps = await explainEntryReads((database) => getStatistics(database, VEHICLES, PERIOD));

    expect(listUsedIndexes(steps.filter((step) => step.startsWith('SEARCH other')))).toEqual([
      'entries_full',
    ]);
  });

  it('sums the lifetime totals without reading the table', async () => {
    expect(await explainEntryReads(getLifetimeFigures)).toContain(
      'SCAN entries USING COVERING INDEX entries_by_vehicle',
    );
  });
});
