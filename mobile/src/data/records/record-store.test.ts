import fc from 'fast-check';

import { buildEntry } from '../../../test/builders';
import { createTestDataContext } from '../../../test/test-database';
import { findRecord, storeRecords } from './record-store';

function findEntries(database, entries) {
  return entries.map((entry) => findRecord(database, 'entry', entry.id));
}

it.each([1, 24, 25, 26, 103])('stores every field of %i records', async (recordCount) => {
  const { database } = await createTestDataContext();
  const entries = Array.from({ length: recordCount }, (_, index) =>
    buildEntry({ totalCost: index, full: index % 2 === 0, note: `Note '${index}'` }),
  );

  storeRecords(database, 'entry', entries, { dirty: false });

  expect(findEntries(database, entries)).toEqual(entries);
});

it('keeps the last of two records with the same id', async () => {
  const { database } = await createTestDataContext();
  const entry = buildEntry({ note: 'First' });

  storeRecords(database, 'entry', [entry, { ...entry, note: 'Last' }], { dirty: false });

  expect(findRecord(database, 'entry', entry.id).note).toBe('Last');
});

it('keeps every bit of a floating-point value', async () => {
  const { database } = await createTestDataContext();
  const values = fc.sample(fc.double({ min: 1e-9, max: 1e12, noNaN: true }), {
    numRuns: 500,
    seed: 1,
  });
  const entries = values.map((totalCost) => buildEntry({ totalCost }));

  storeRecords(database, 'entry', entries, { dirty: false });

  expect(findEntries(database, entries).map((entry) => entry.totalCost)).toEqual(values);
});
