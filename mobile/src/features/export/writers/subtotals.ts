import type { TFunction } from 'i18next';

import type { ReportSummary } from '../../../data/reports/reports-repository';

/** Returns the parts of the grand total, or nothing when the entries are its only part. */
export function listSubtotals(
  summary: ReportSummary,
  t: TFunction,
): { label: string; amount: number }[] {
  if (summary.serviceRecords.length === 0) return [];
  return [
    { label: t('common.fuelAndCharging'), amount: summary.entryTotal },
    { label: t('common.service'), amount: summary.serviceTotal },
  ];
}
