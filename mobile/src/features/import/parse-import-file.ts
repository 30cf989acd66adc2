import { runToCompletion } from '../../domain/chunked-work';
import { readCsvRows } from './parser/csv-rows';
import type {
  Ambiguity,
  ImportedVehicle,
  ImportFormat,
  ImportOptions,
} from './parser/import-types';
import { listOpenQuestions, parseRows } from './parser/parse-rows';
import { RefusedFileError, type RefusalReason } from './parser/refusal';
import type { RowError } from './parser/row-error';

interface FileError {
  rowNumber: null;
  action: 'refused';
  reason: RefusalReason;
}

interface ImportResult {
  /** Null for a refused file, whose only error gives the reason. */
  format: ImportFormat | null;
  vehicles: ImportedVehicle[];
  rowErrors: (RowError | FileError)[];
  /** While any remain, the values in `vehicles` rest on a guess and must not be stored. */
  ambiguities: Ambiguity[];
}

/**
 * Reads a file in one call, into kilometres, litres and kWh. It throws for no content of `bytes`.
 * The import screen runs the same two stages in chunks, to draw their progress.
 */
export function parseImportFile(bytes: Uint8Array, options: ImportOptions = {}): ImportResult {
  try {
    const rows = runToCompletion(readCsvRows(bytes));
    const file = runToCompletion(parseRows(rows, options));
    const { format, vehicles, rowErrors } = file;
    return { format, vehicles, rowErrors, ambiguities: listOpenQuestions(file, options) };
  } catch (error) {
    if (!(error instanceof RefusedFileError)) throw error;
    return {
      format: null,
      vehicles: [],
      rowErrors: [{ rowNumber: null, action: 'refused', reason: error.reason }],
      ambiguities: [],
    };
  }
}
