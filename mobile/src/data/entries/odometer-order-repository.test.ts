import type { Entry } from '@tankwatt/contract';

import { buildEntry, buildVehicle, SECOND_VEHICLE_ID, VEHICLE_ID } from '../../../test/builders';
import { explainQueries, listUsedIndexes } from '../../../test/query-plan';
import { createTestDataContext } from '../../../test/test-database';
import { findConflictingEntryIds, getAdjacentReadings } from './odometer-order-repository';

const POSITION = { vehicleId: VEHICLE_ID, dateTime: '2027-03-15T08:00:00Z', entryId: null };

function buildEntryOnDay(day: number, overrides: Partial<Entry>) {
  return buildEntry({ dateTime: `2027-03-${day}T08:00:00Z`, ...overrides });
}

async function createDatabase(entries: Entry[]) {
  const vehicles = [buildVehicle({ kind: 'reev', startEvOdometer: 4000 })];
  return (await createTestDataContext({ vehicles, entries })).database;
}

async function listConflictFlags(entries: Entry[]) {
  const ids = entries.map((entry) => entry.id);
  const conflictingIds = findConflictingEntryIds(await createDatabase(entries), ids);
  return ids.map((id) => conflictingIds.has(id));
}

describe('getAdjacentReadings', () => {
  it('returns the nearest reading on each side', async () => {
    const database = await createDatabase([
      buildEntryOnDay(10, { odometer: 10_100 }),
      buildEntryOnDay(12, { odometer: 10_200 }),
      buildEntryOnDay(18, { odometer: 10_800 }),
      buildEntryOnDay(20, { odometer: 10_900 }),
    ]);

    expect(getAdjacentReadings(database, 'odometer', POSITION)).toEqual({
      previous: { readingKm: 10_200, date: '2027-03-12' },
      next: { readingKm: 10_800, date: '2027-03-18' },
    });
  });

  it.each([
    ['a blank reading', { odometer: null, evOdometer: 4600 }],
    ['a deleted entry', { deleted: true }],
    ["another vehicle's entry", { vehicleId: SECOND_VEHICLE_ID }],
  ])('skips %s', async (_description, overrides) => {
    const database = await createDatabase([buildEntryOnDay(12, overrides)]);

    expect(getAdjacentReadings(database, 'odometer', POSITION).previous).toBeNull();
  });

  it('skips the entry that is being moved to another date', async () => {
    const entry = buildEntryOnDay(12, {});
    const database = await createDatabase([entry]);

    const readings = getAdjacentReadings(database, 'odometer', { ...POSITION, entryId: entry.id });

    expect(readings.previous).toBeNull();
  });

  it.each([
    ['odometer', 'entries_with_odometer'],
    ['evOdometer', 'entries_with_ev_odometer'],
  ] as const)('reads the %s chain from %s', async (chain, expected) => {
    const database = await createDatabase([]);

    const steps = explainQueries(database, () => getAdjacentReadings(database, chain, POSITION));

    expect(listUsedIndexes(steps)).toEqual([expected]);
  });
});

describe('findConflictingEntryIds', () => {
  it('returns both entries of a decreasing pair', async () => {
    const entries = [10_100, 10_500, 10_300, 10_600].map((odometer, index) =>
      buildEntryOnDay(10 + index, { odometer }),
    );

    expect(await listConflictFlags(entries)).toEqual([false, true, true, false]);
  });

  it('returns an electric reading below the start reading', async () => {
    expect(await listConflictFlags([buildEntryOnDay(10, { evOdometer: 3900 })])).toEqual([true]);
  });

  it('accepts any readings at the same instant', async () => {
    const entries = [10_500, 10_300].map((odometer) => buildEntryOnDay(10, { odometer }));

    expect(await listConflictFlags(entries)).toEqual([false, false]);
  });

  it('reads each chain from its index', async () => {
    const database = await createDatabase([]);

    const steps = explainQueries(database, () => findConflictingEntryIds(database, []));

    expect(listUsedIndexes(steps).filter((name) => name.startsWith('entries_'))).toEqual([
      'entries_with_ev_odometer',
      'entries_with_odometer',
    ]);
  });
});
