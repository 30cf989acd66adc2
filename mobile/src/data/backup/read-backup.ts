import { RECORD_SCHEMAS, RECORD_TYPES, timestampSchema, type RecordType } from '@tankwatt/contract';
import { z } from 'zod';

import { mapInChunks, scaleProgress, type ProgressListener } from '../../domain/chunked-work';
import type { PickedFile } from '../../platform/file-access/file-access';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAXIMUM_BACKUP_SIZE_MB,
  type Backup,
  type BackupRecords,
} from './backup-format';

export type InvalidBackupReason =
  'tooLarge' | 'notBackup' | 'truncated' | 'newerVersion' | 'damaged';

export class InvalidBackupError extends Error {
  readonly reason: InvalidBackupReason;

  constructor(reason: InvalidBackupReason, message: string) {
    super(message);
    this.name = 'InvalidBackupError';
    this.reason = reason;
  }
}

const MAXIMUM_SIZE_BYTES = MAXIMUM_BACKUP_SIZE_MB * 1024 * 1024;
const FILE_SIGNATURE = `{"format":"${BACKUP_FORMAT}"`;

/** The fields that every version has. */
const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });
const bodySchema = z.object({
  createdAt: timestampSchema,
  records: z.record(z.enum(RECORD_TYPES), z.array(z.unknown())),
});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    const hasSignature = FILE_SIGNATURE.startsWith(text.slice(0, FILE_SIGNATURE.length));
    throw new InvalidBackupError(
      hasSignature ? 'truncated' : 'notBackup',
      'File is not valid JSON',
    );
  }
}

function validateHeader(json: unknown): void {
  const { data: header } = headerSchema.safeParse(json);
  if (header === undefined) {
    throw new InvalidBackupError('notBackup', `File has no ${BACKUP_FORMAT} header`);
  }
  if (header.version > BACKUP_VERSION) {
    throw new InvalidBackupError(
      'newerVersion',
      `version must be at most ${BACKUP_VERSION}, received ${header.version}`,
    );
  }
}

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, path: string): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new InvalidBackupError('damaged', `${path} is invalid: ${z.prettifyError(result.error)}`);
}

async function parseRecords(
  valuesByType: Record<RecordType, unknown[]>,
  onProgress?: ProgressListener,
): Promise<BackupRecords> {
  const totalCount = RECORD_TYPES.reduce((sum, type) => sum + valuesByType[type].length, 0);
  const recordsByType: Record<string, unknown[]> = {};
  let startProgress = 0;

  for (const type of RECORD_TYPES) {
    const endProgress = startProgress + valuesByType[type].length / totalCount;
    const records = await mapInChunks(
      valuesByType[type],
      (value, index) =>
        parseValue<{ id: string }>(RECORD_SCHEMAS[type], value, `${type}[${index}]`),
      scaleProgress(onProgress, startProgress, endProgress),
    );
    if (new Set(records.map((record) => record.id)).size < records.length) {
      throw new InvalidBackupError('damaged', `${type} records have a duplicate id`);
    }
    recordsByType[type] = records;
    startProgress = endProgress;
  }
  return recordsByType as BackupRecords;
}

/** Validates the whole file. Rejects with `InvalidBackupError` when it cannot be restored. */
export async function readBackupFile(
  file: Pick<PickedFile, 'sizeBytes' | 'readText'>,
  onProgress?: ProgressListener,
): Promise<Backup> {
  if (file.sizeBytes > MAXIMUM_SIZE_BYTES) {
    throw new InvalidBackupError(
      'tooLarge',
      `sizeBytes must be at most ${MAXIMUM_SIZE_BYTES}, received ${file.sizeBytes}`,
    );
  }
  const json = parseJson(await file.readText());
  validateHeader(json);
  const { createdAt, records } = parseValue(bodySchema, json, 'body');
  return { createdAt, records: await parseRecords(records, onProgress) };
}
