import { RECORD_SCHEMAS, RECORD_TYPES } from '@tankwatt/contract';

import { createTestDataContext, listStoredRecords } from '../../test/test-database';
import { seedDemoData } from './demo-data';

const NOW = '2027-03-22T09:41:00Z';

async function listDemoRecords(type) {
  const { database } = await createTestDataContext();
  seedDemoData(database, new Date(NOW));
  return listStoredRecords(database, type);
}

it.each(RECORD_TYPES)('seeds %s records that the server accepts', async (type) => {
  const records = await listDemoRecords(type);

  expect(RECORD_SCHEMAS[type].array().min(1).safeParse(records).error).toBeUndefined();
});

it('covers 14 months', async () => {
  const entries = await listDemoRecords('entry');

  expect(new Set(entries.map((entry) => entry.dateTime.slice(0, 7))).size).toBe(14);
});

it('has no entry in the future', async () => {
  const entries = await listDemoRecords('entry');

  expect(entries.filter((entry) => entry.dateTime > NOW)).toEqual([]);
});
