export const REPORT_FORMATS = ['pdf', 'xlsx', 'csv'] as const;

/** Also the file extension. */
export type ReportFormat = (typeof REPORT_FORMATS)[number];

/** These names are the same in every language. */
export const REPORT_FORMAT_NAMES: Record<ReportFormat, string> = {
  pdf: 'PDF',
  xlsx: 'Excel',
  csv: 'CSV',
};
