import fc from 'fast-check';

import { buildEntry, buildVehicle } from '../../../test/builders';
import {
  buildBackupText,
  buildSettingRecords,
  readBackupText,
} from '../../../test/fixtures/backups';
import { InvalidBackupError, readBackupFile } from './read-backup';

describe('readBackupFile', () => {
  it('refuses a file over 100 MB without reading it', async () => {
    const readText = jest.fn();

    const result = readBackupFile({ sizeBytes: 100 * 1024 * 1024 + 1, readText });

    await expect(result).rejects.toMatchObject({ reason: 'tooLarge' });
    expect(readText).not.toHaveBeenCalled();
  });

  it('refuses a file truncated at any length', async () => {
    const text = buildBackupText({ vehicle: [buildVehicle()], entry: [buildEntry()] });

    for (let length = 0; length < text.length; length += 1) {
      await expect(readBackupText(text.slice(0, length))).rejects.toMatchObject({
        reason: 'truncated',
      });
    }
  });

  it('refuses a newer version whatever its body is', async () => {
    const text = '{"format":"tankwatt-backup","version":2,"tables":[]}';

    await expect(readBackupText(text)).rejects.toMatchObject({ reason: 'newerVersion' });
  });

  it.each([
    ['a CSV file', 'Date,Odometer\n2027-03-01,10400'],
    ['the JSON of another app', '{"version":1,"cars":[]}'],
    ['JSON null', 'null'],
  ])('refuses %s as not a backup', async (_, text) => {
    await expect(readBackupText(text)).rejects.toMatchObject({ reason: 'notBackup' });
  });

  it.each([
    ['an invalid last entry', { entry: [buildEntry(), buildEntry({ totalCost: -1 })] }],
    ['an invalid setting', { setting: buildSettingRecords({ distanceUnit: 'furlong' }) }],
    ['a duplicate id', { vehicle: [buildVehicle(), buildVehicle()] }],
    ['a missing record type', { reminder: undefined }],
    ['an unknown record type', { trip: [] }],
  ])('refuses a file with %s as damaged', async (_, records) => {
    await expect(readBackupText(buildBackupText(records))).rejects.toMatchObject({
      reason: 'damaged',
    });
  });

  it('gives a reason for arbitrary text', async () => {
    await fc.assert(
      fc.asyncProperty(fc.oneof(fc.json(), fc.string({ unit: 'binary' })), async (text) => {
        await expect(readBackupText(text)).rejects.toBeInstanceOf(InvalidBackupError);
      }),
      { seed: 7 },
    );
  });

  it('reports progress over all record types', async () => {
    const text = buildBackupText({
      vehicle: [buildVehicle()],
      entry: [buildEntry(), buildEntry(), buildEntry()],
    });
    const onProgress = jest.fn();

    await readBackupFile({ sizeBytes: text.length, readText: async () => text }, onProgress);

    expect(onProgress.mock.calls).toEqual([[0.25], [1]]);
  });
});
