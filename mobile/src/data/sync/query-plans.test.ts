import { buildEntry } from '../../../test/builders';
import { explainQueries } from '../../../test/query-plan';
import { createTestDataContext } from '../../../test/test-database';
import { purgeSyncedTombstones, storePulledChanges } from './pull-repository';
import { countChanges, listPendingChanges, storePushResults } from './push-repository';

const changes = [{ type: 'entry', record: buildEntry() }];

it.each([
  ['listPendingChanges', (database) => listPendingChanges(database, 1000), /INDEX entries_dirty/],
  ['countChanges', countChanges, /INDEX entries_dirty/],
  [
    'storePushResults',
    (database) => storePushResults(database, changes, []),
    /^SEARCH .* \(id=\?\)/,
  ],
  [
    'storePulledChanges',
    (database) => storePulledChanges(database, changes),
    /^SEARCH .* \(id=\?\)/,
  ],
  [
    'purgeSyncedTombstones',
    (database) => purgeSyncedTombstones(database, '2027-01-01T00:00:00.000Z'),
    /INDEX entries_tombstones/,
  ],
])('%s reads entries through an index', async (_, runQueries, expectedStep) => {
  const { database } = await createTestDataContext();

  const planSteps = [...new Set(explainQueries(database, () => runQueries(database)))];

  expect(planSteps.filter((step) => step.includes(' entries'))).toEqual([
    expect.stringMatching(expectedStep),
  ]);
});
