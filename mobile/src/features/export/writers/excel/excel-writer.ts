import type * as ExcelJs from 'exceljs';

import type { Report } from '../../../../data/reports/reports-repository';
import { scaleProgress, type ProgressListener } from '../../../../domain/chunked-work';
import type { ReportContext } from '../report-context';
import { addEntriesSheet, addServiceSheet } from './record-sheets';
import { addSummarySheet } from './summary-sheet';

/** exceljs reports no progress while it serializes, which takes most of the time. */
const PROGRESS_BEFORE_SERIALIZATION = 0.4;

/** Uses the bare bundle, because the default one replaces the global Promise under Hermes. */
function createWorkbook(): ExcelJs.Workbook {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would run at launch
  const { Workbook } = require('exceljs/dist/exceljs.bare.min.js') as typeof ExcelJs;
  return new Workbook();
}

export async function writeExcel(
  report: Report,
  context: ReportContext,
  onProgress?: ProgressListener,
): Promise<Uint8Array<ArrayBuffer>> {
  const workbook = createWorkbook();
  workbook.creator = context.t('common.appName');
  workbook.title = context.t('report.title');

  addSummarySheet(workbook, report, context);
  await addEntriesSheet(
    workbook,
    report,
    context,
    scaleProgress(onProgress, 0, PROGRESS_BEFORE_SERIALIZATION),
  );
  if (report.serviceRecords.length > 0) await addServiceSheet(workbook, report, context);

  return new Uint8Array(await workbook.xlsx.writeBuffer());
}
