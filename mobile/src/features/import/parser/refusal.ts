export const FILE_LIMITS = { megabytes: 20, rowCount: 100_000, vehicleCount: 100 } as const;

export type RefusalReason =
  | 'fileTooLarge'
  | 'tooManyRows'
  | 'tooManyVehicles'
  | 'notText'
  | 'unsupportedEncoding'
  | 'noRecords';

/** A defect of the whole file, which prevents any import. */
export class FileRefusal extends Error {
  readonly reason: RefusalReason;
  /** The first line with the defect, when it has a location. */
  readonly lineNumber: number | null;

  constructor(reason: RefusalReason, lineNumber: number | null = null) {
    super(`The import file was refused with reason ${reason}`);
    this.reason = reason;
    this.lineNumber = lineNumber;
  }
}

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > FILE_LIMITS.megabytes * 1024 * 1024) throw new FileRefusal('fileTooLarge');
}
