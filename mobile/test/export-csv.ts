import type { Settings } from '@tankwatt/contract';

import { writeCsv } from '../src/features/export/writers/csv-writer';
import { buildReport, createReportContext } from './reports';
import type { SeedRecords } from './test-database';

/** Returns the CSV report of every entry of the first vehicle of `seed`. */
export async function exportCsv(
  seed: SeedRecords,
  settings: Partial<Settings> = {},
): Promise<string> {
  const range = { startDate: '1900-01-01', endDate: '2999-12-31' };
  return writeCsv(await buildReport(seed, { range }), createReportContext(settings));
}
