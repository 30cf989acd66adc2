import type { Entry } from '@tankwatt/contract';

import { buildEntry, buildVehicle, SECOND_VEHICLE_ID, VEHICLE_ID } from '../../../test/builders';
import { explainQueries } from '../../../test/query-plan';
import { createTestDataContext } from '../../../test/test-database';
import { BUILT_IN_FUEL_TYPE_IDS } from '../../domain/built-in-fuel-types';
import { NO_HISTORY_FILTERS } from './history-filters';
import { getHistoryPage, listLatestEntries } from './history-repository';

async function createDatabase(entries: Entry[]) {
  return (await createTestDataContext({ vehicles: [buildVehicle()], entries })).database;
}

async function getFirstPage(entries: Entry[]) {
  return getHistoryPage(await createDatabase(entries), NO_HISTORY_FILTERS, null);
}

describe('getHistoryPage', () => {
  it('orders by instant, then by odometer, newest first', async () => {
    const page = await getFirstPage([
      buildEntry({ dateTime: '2027-03-10T20:00:00+09:00', odometer: 10_100 }),
      buildEntry({ dateTime: '2027-03-10T08:00:00-08:00', odometer: 10_300 }),
      buildEntry({ dateTime: '2027-03-10T16:00:00Z', odometer: 10_200 }),
    ]);

    expect(page.items.map(({ entry }) => entry.odometer)).toEqual([10_300, 10_200, 10_100]);
  });

  it('returns each entry once when a page ends between entries of the same instant', async () => {
    const entries = Array.from({ length: 45 }, (_, index) =>
      buildEntry({ odometer: index % 2 === 0 ? null : 10_400 }),
    );
    const database = await createDatabase(entries);

    const firstPage = getHistoryPage(database, NO_HISTORY_FILTERS, null);
    const secondPage = getHistoryPage(database, NO_HISTORY_FILTERS, firstPage.nextCursor);

    const ids = [...firstPage.items, ...secondPage.items].map(({ entry }) => entry.id);
    expect(ids.sort()).toEqual(entries.map((entry) => entry.id).sort());
  });

  it('continues a date filter with entries whose local date is ahead of UTC', async () => {
    const dateTime = '2027-03-11T00:30:00+14:00';
    const database = await createDatabase(
      Array.from({ length: 45 }, () => buildEntry({ dateTime })),
    );
    const filters = {
      ...NO_HISTORY_FILTERS,
      dateRange: { startDate: '2027-01-01', endDate: '2027-12-31' },
    };

    const { nextCursor } = getHistoryPage(database, filters, null);

    expect(getHistoryPage(database, filters, nextCursor).items).toHaveLength(15);
  });

  it('has no next cursor when the entries fill exactly one page', async () => {
    const page = await getFirstPage(Array.from({ length: 30 }, () => buildEntry()));

    expect(page.nextCursor).toBeNull();
  });

  it('totals a month beyond the end of the page', async () => {
    const page = await getFirstPage(
      Array.from({ length: 45 }, () => buildEntry({ totalCost: 10 })),
    );

    expect(page.monthTotals).toEqual({ '2027-03': 450 });
  });

  it('keeps 31 March 18:00 in Los Angeles in March', async () => {
    const page = await getFirstPage([
      buildEntry({ dateTime: '2027-03-31T18:00:00-07:00', totalCost: 50 }),
      buildEntry({ dateTime: '2027-04-01T00:30:00+02:00', totalCost: 20 }),
    ]);

    expect(page.monthTotals).toEqual({ '2027-03': 50, '2027-04': 20 });
  });

  it('omits deleted entries', async () => {
    const page = await getFirstPage([buildEntry({ deleted: true })]);

    expect(page).toEqual({ items: [], monthTotals: {}, nextCursor: null });
  });

  it('describes an entry with its fuel type name and consumption', async () => {
    const page = await getFirstPage([
      buildEntry(),
      buildEntry({ dateTime: '2027-03-20T08:00:00Z', odometer: 10_900 }),
    ]);

    expect(page.items[0]).toMatchObject({
      fuelTypeName: '95',
      consumption: { quantityPer100Km: 8 },
      hasOdometerConflict: false,
    });
  });

  it.each([
    [{}, 'entries_by_time (instant_ms<?)'],
    [{ searchQuery: 'coast' }, 'entries_by_time (instant_ms<?)'],
    [{ searchQuery: '95' }, 'entries_by_time (instant_ms<?)'],
    [{ vehicleId: VEHICLE_ID }, 'entries_by_vehicle (vehicle_id=? AND instant_ms<?)'],
    [
      { fuelTypeId: BUILT_IN_FUEL_TYPE_IDS.petrol95 },
      'entries_by_fuel_type (fuel_type_id=? AND instant_ms<?)',
    ],
    [
      { dateRange: { startDate: '2027-03-01', endDate: '2027-03-31' } },
      'entries_by_time (instant_ms>? AND instant_ms<?)',
    ],
  ])('seeks a page of %j in %s, without a scan or a full sort', async (filters, expected) => {
    const database = await createDatabase([buildEntry({ note: 'coast' })]);
    const cursor = { instantMs: Date.parse('2027-04-01'), readingKm: 0, id: '' };

    const steps = explainQueries(database, () =>
      getHistoryPage(database, { ...NO_HISTORY_FILTERS, ...filters }, cursor),
    );

    const pageStepIndex = steps.findIndex((step) => step.includes('entries'));
    expect(steps[pageStepIndex]).toContain(expected);
    expect(steps[pageStepIndex + 1]).toBe('USE TEMP B-TREE FOR LAST 2 TERMS OF ORDER BY');
    expect(steps).not.toContainEqual(expect.stringMatching(/^SCAN entries/));
  });

  it('reads the first page of a search from entries_by_time', async () => {
    const database = await createDatabase([]);

    const steps = explainQueries(database, () =>
      getHistoryPage(database, { ...NO_HISTORY_FILTERS, searchQuery: 'coast' }, null),
    );

    expect(steps).toContain('SEARCH entries USING INDEX entries_by_time (instant_ms<?)');
  });
});

describe('listLatestEntries', () => {
  it("returns the vehicle's newest entries", async () => {
    const database = await createDatabase([
      buildEntry({ dateTime: '2027-03-01T08:00:00Z', note: 'first' }),
      buildEntry({ dateTime: '2027-03-02T08:00:00Z', note: 'second' }),
      buildEntry({ dateTime: '2027-03-03T08:00:00Z', note: 'third' }),
      buildEntry({ vehicleId: SECOND_VEHICLE_ID }),
    ]);

    const items = listLatestEntries(database, VEHICLE_ID, 2);

    expect(items.map(({ entry }) => entry.note)).toEqual(['third', 'second']);
  });
});
