import type { Settings } from '@tankwatt/contract';

import type { Backup, BackupRecords } from '../src/data/backup/backup-format';
import { readBackupFile } from '../src/data/backup/read-backup';

export function buildBackup(records: Partial<BackupRecords> = {}): Backup {
  return {
    createdAt: '2027-03-15T18:30:00.000Z',
    records: {
      setting: [],
      fuelType: [],
      vehicle: [],
      entry: [],
      serviceRecord: [],
      reminder: [],
      ...records,
    },
  };
}

export function buildSettingRecords(settings: Partial<Settings>): BackupRecords['setting'] {
  return Object.entries(settings).map(([id, value]) => ({
    id: id as keyof Settings,
    value,
    updatedAt: '2027-01-01T00:00:00.000Z',
    deleted: false,
  }));
}

export function buildBackupText(records: Partial<BackupRecords> = {}, version = 1): string {
  return JSON.stringify({ format: 'tankwatt-backup', version, ...buildBackup(records) });
}

export function readBackupText(text: string): Promise<Backup> {
  return readBackupFile({ sizeBytes: text.length, readText: async () => text });
}
