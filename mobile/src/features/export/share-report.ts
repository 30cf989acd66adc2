import type { Report } from '../../data/reports/reports-repository';
import type { ProgressListener } from '../../domain/chunked-work';
import type { FileAccess } from '../../platform/file-access/file-access';
import type { ReportFormat } from './report-formats';
import { writeCsv } from './writers/csv-writer';
import { writeExcel } from './writers/excel/excel-writer';
import { writePdf } from './writers/pdf/pdf-writer';
import type { ReportContext } from './writers/report-context';

interface ShareOptions {
  format: ReportFormat;
  context: ReportContext;
  fileAccess: FileAccess;
  onProgress?: ProgressListener;
}

const EXCEL_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
/** Letters and digits of any script, with their combining marks. */
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

function buildFileName({ vehicle, range }: Report, format: ReportFormat): string {
  const words = vehicle.name.toLowerCase().match(WORD_PATTERN) ?? [];
  return `${['tankwatt', ...words, range.startDate, range.endDate].join('-')}.${format}`;
}

export async function shareReport(
  report: Report,
  { format, context, fileAccess, onProgress }: ShareOptions,
): Promise<void> {
  const name = buildFileName(report, format);
  switch (format) {
    case 'pdf':
      return fileAccess.sharePdf({ name, ...(await writePdf(report, context, onProgress)) });
    case 'xlsx': {
      const content = await writeExcel(report, context, onProgress);
      return fileAccess.shareFile({ name, mimeType: EXCEL_MIME_TYPE, content });
    }
    case 'csv': {
      const content = await writeCsv(report, context, onProgress);
      return fileAccess.shareFile({ name, mimeType: 'text/csv', content });
    }
  }
}
