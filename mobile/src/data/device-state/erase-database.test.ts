import {
  buildEntry,
  buildFuelType,
  buildReminder,
  buildServiceRecord,
  buildVehicle,
  TEST_SETTINGS,
} from '../../../test/builders';
import { createTestDataContext } from '../../../test/test-database';
import type { Database } from '../../platform/database';
import { RECORD_TABLES } from '../records/record-tables';
import { deviceState } from '../schema/device-state';
import { completeOnboarding } from '../settings/settings-repository';
import { eraseDatabase } from './erase-database';

function readTables(database: Database) {
  return [...Object.values(RECORD_TABLES), deviceState].map((table) =>
    database.select().from(table).all(),
  );
}

it('leaves the rows of a fresh install', async () => {
  const freshContext = await createTestDataContext();
  const context = await createTestDataContext({
    vehicles: [buildVehicle()],
    fuelTypes: [buildFuelType()],
    entries: [buildEntry()],
    serviceRecords: [buildServiceRecord()],
    reminders: [buildReminder()],
  });
  completeOnboarding(context, TEST_SETTINGS);

  eraseDatabase(context.database);

  expect(readTables(context.database)).toEqual(readTables(freshContext.database));
});

it('leaves no note in the database file', async () => {
  const entries = Array.from({ length: 100 }, () => buildEntry({ note: 'Clinic car park' }));
  const { database, sqliteClient } = await createTestDataContext({ entries });

  eraseDatabase(database);

  expect(Buffer.from(sqliteClient.export()).includes('car park')).toBe(false);
});
