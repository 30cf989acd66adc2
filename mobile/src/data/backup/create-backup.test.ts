import { buildEntry, buildVehicle } from '../../../test/builders';
import { createTestDataContext } from '../../../test/test-database';
import { BUILT_IN_FUEL_TYPES } from '../../domain/built-in-fuel-types';
import { createBackupFile } from './create-backup';

const createdAt = new Date('2027-03-22T09:41:00Z');

describe('createBackupFile', () => {
  it('names the file after the date', async () => {
    const { database } = await createTestDataContext();

    const file = await createBackupFile(database, createdAt);

    expect(file.name).toBe('tankwatt-backup-2027-03-22.json');
  });

  it('writes the records and no device or sync state', async () => {
    const vehicle = buildVehicle();
    const entry = buildEntry();
    const { database } = await createTestDataContext({ vehicles: [vehicle], entries: [entry] });

    const file = await createBackupFile(database, createdAt);

    expect(JSON.parse(file.content)).toEqual({
      format: 'tankwatt-backup',
      version: 1,
      createdAt: '2027-03-22T09:41:00.000Z',
      records: {
        setting: [],
        fuelType: BUILT_IN_FUEL_TYPES,
        vehicle: [vehicle],
        entry: [entry],
        serviceRecord: [],
        reminder: [],
      },
    });
  });

  it.each([499, 500, 1001])('writes each of %i entries once', async (entryCount) => {
    const entries = Array.from({ length: entryCount }, () => buildEntry());
    const { database } = await createTestDataContext({ entries });

    const file = await createBackupFile(database, createdAt);

    const ids = JSON.parse(file.content).records.entry.map((entry) => entry.id);
    expect(ids).toEqual(entries.map((entry) => entry.id).sort());
  });

  it('fails instead of writing a record that restore would refuse', async () => {
    const { database } = await createTestDataContext({ entries: [buildEntry({ totalCost: -1 })] });

    await expect(createBackupFile(database, createdAt)).rejects.toThrow('totalCost');
  });
});
