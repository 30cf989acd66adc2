import { RECORD_SCHEMAS, RECORD_TYPES } from '@tankwatt/contract';

import { runInChunks, type ChunkedWork, type ProgressListener } from '../../domain/chunked-work';
import { toIsoDate } from '../../domain/dates';
import type { Database } from '../../platform/database';
import type { OutputFile } from '../../platform/file-access/file-access';
import { BACKUP_FORMAT, BACKUP_VERSION } from './backup-format';
import { countRecords, iterateRecordPages } from './backup-repository';

export interface BackupFile extends OutputFile {
  content: string;
}

/** Validates each record, so that a file that restore would refuse is never handed out. */
function* collectRecords(database: Database): ChunkedWork<Record<string, unknown[]>> {
  const totalCount = RECORD_TYPES.reduce((sum, type) => sum + countRecords(database, type), 0);
  const recordsByType: Record<string, unknown[]> = {};
  let collectedCount = 0;

  for (const type of RECORD_TYPES) {
    const records: unknown[] = [];
    for (const page of iterateRecordPages(database, type)) {
      records.push(...page.map((record) => RECORD_SCHEMAS[type].parse(record)));
      collectedCount += page.length;
      yield collectedCount / totalCount;
    }
    recordsByType[type] = records;
  }
  return recordsByType;
}

export async function createBackupFile(
  database: Database,
  createdAt: Date,
  onProgress?: ProgressListener,
): Promise<BackupFile> {
  const records = await runInChunks(collectRecords(database), onProgress);
  return {
    name: `${BACKUP_FORMAT}-${toIsoDate(createdAt)}.json`,
    mimeType: 'application/json',
    // `format` comes first, because readBackupFile recognizes a truncated file by it.
    content: JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt, records }),
  };
}
