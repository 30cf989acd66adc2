export const FILE_LIMITS = { megabytes: 20, rowCount: 100_000, vehicleCount: 100 } as const;

export type RefusalReason =
  'fileTooLarge' | 'tooManyRows' | 'tooManyVehicles' | 'unsupportedEncoding' | 'noRecords';

/** A defect of the whole file, which prevents any import. */
export class RefusedFileError extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason) {
    super(`The import file was refused with reason ${reason}`);
    this.reason = reason;
  }
}

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > FILE_LIMITS.megabytes * 1024 * 1024) throw new RefusedFileError('fileTooLarge');
}
