import type { RecordByType, RecordType } from '@tankwatt/contract';

export const BACKUP_FORMAT = 'tankwatt-backup';
/** Increase it when an older app would lose data by reading the file, as with a new field. */
export const BACKUP_VERSION = 1;
export const MAXIMUM_BACKUP_SIZE_MB = 100;

export type BackupRecords = { [Type in RecordType]: RecordByType[Type][] };

export interface Backup {
  createdAt: string;
  /** Includes tombstones. */
  records: BackupRecords;
}
