import { parseImportFile } from '../../src/features/import/parse-import-file';
import type { ImportOptions } from '../../src/features/import/parser/import-types';

/** Adds the records of all vehicles to the result of `parseImportFile`. */
export function parseText(text: string, options?: ImportOptions) {
  const result = parseImportFile(Uint8Array.from(Buffer.from(text)), options);
  return {
    ...result,
    entries: result.vehicles.flatMap((vehicle) => vehicle.entries),
    serviceRecords: result.vehicles.flatMap((vehicle) => vehicle.serviceRecords),
  };
}
