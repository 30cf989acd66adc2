import { readFileSync } from 'node:fs';
import path from 'node:path';

import { RECORD_TYPES } from '@tankwatt/contract';
import fc from 'fast-check';

import {
  buildEntry,
  buildFuelType,
  buildReminder,
  buildServiceRecord,
  buildVehicle,
} from '../../../test/builders';
import { readBackupText } from '../../../test/fixtures/backups';
import { createTestDataContext } from '../../../test/test-database';
import { findRecord } from '../records/record-store';
import { createBackupFile } from './create-backup';
import { restoreBackup } from './restore-backup';

const instant = fc.date({
  min: new Date('2000-01-01'),
  max: new Date('2030-01-01'),
  noInvalidDate: true,
});
const distance = fc.double({ min: 0, max: 10_000_000, noNaN: true });
const amount = fc.double({ min: 0, max: 1e12, noNaN: true });
const text = fc.string({
  unit: fc.constantFrom(...'aZ9 "\\\n=<éน้ำ油⛽🚗'),
  minLength: 1,
  maxLength: 10,
});
const dateTime = fc
  .tuple(instant, fc.constantFrom('Z', '+05:45', '-07:00'))
  .map(([date, offset]) => date.toISOString().slice(0, 19) + offset);

function generateRecords(buildRecord, fields) {
  const record = fc.record({
    id: fc.uuid({ version: 7 }),
    updatedAt: instant.map((date) => date.toISOString()),
    deleted: fc.boolean(),
    ...fields,
  });
  return fc.uniqueArray(record.map(buildRecord), { selector: ({ id }) => id });
}

const seedArbitrary = fc.record({
  vehicles: generateRecords(buildVehicle, {
    name: text,
    startOdometer: distance,
    archived: fc.boolean(),
  }),
  fuelTypes: generateRecords(buildFuelType, { name: text, defaultUnitPrice: fc.option(amount) }),
  entries: generateRecords(buildEntry, {
    kind: fc.constantFrom('fuel', 'charge'),
    dateTime,
    odometer: fc.option(distance),
    evOdometer: fc.option(distance),
    quantity: fc.option(fc.double({ min: 0.001, max: 300, noNaN: true })),
    unitPrice: fc.option(amount),
    totalCost: amount,
    full: fc.boolean(),
    missedPrevious: fc.boolean(),
    note: text,
  }),
  serviceRecords: generateRecords(buildServiceRecord, { title: text, cost: fc.option(amount) }),
  reminders: generateRecords(buildReminder, { title: text, dueOdometer: fc.option(distance) }),
});

function findStoredCopies(database, type, records) {
  return records.map((record) => findRecord(database, type, record.id));
}

it('reproduces every record when a backup is restored on a new device', async () => {
  await fc.assert(
    fc.asyncProperty(seedArbitrary, async (seed) => {
      const source = await createTestDataContext(seed);
      const target = await createTestDataContext();

      const file = await createBackupFile(source.database, source.clock.now());
      restoreBackup(target, await readBackupText(file.content));

      const { database } = target;
      expect(findStoredCopies(database, 'vehicle', seed.vehicles)).toEqual(seed.vehicles);
      expect(findStoredCopies(database, 'fuelType', seed.fuelTypes)).toEqual(seed.fuelTypes);
      expect(findStoredCopies(database, 'entry', seed.entries)).toEqual(seed.entries);
      expect(findStoredCopies(database, 'serviceRecord', seed.serviceRecords)).toEqual(
        seed.serviceRecords,
      );
      expect(findStoredCopies(database, 'reminder', seed.reminders)).toEqual(seed.reminders);
    }),
    { seed: 7, numRuns: 50 },
  );
}, 60_000);

// Users keep backups for years. Never edit this fixture; add one for each new version.
it.each(RECORD_TYPES)('restores the %s records of a version 1 file', async (type) => {
  const fixture = readFileSync(path.join(__dirname, 'fixtures/version-1.json'), 'utf8');
  const context = await createTestDataContext();

  restoreBackup(context, await readBackupText(fixture));

  const expected = JSON.parse(fixture).records[type];
  expect(expected).not.toHaveLength(0);
  expect(findStoredCopies(context.database, type, expected)).toMatchObject(expected);
});
