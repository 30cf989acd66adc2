import type { TFunction } from 'i18next';

import type { CsvColumn } from '../../../domain/reports/tankwatt-csv';

export function getColumnLabels(t: TFunction): Record<CsvColumn, string> {
  return {
    date: t('common.date'),
    time: t('common.time'),
    utcOffset: t('report.timeZone'),
    vehicle: t('common.vehicle'),
    fuelType: t('common.fuelType'),
    odometer: t('common.odometer'),
    evOdometer: t('common.electricOdometer'),
    quantity: t('common.quantity'),
    unit: t('common.unit'),
    unitPrice: t('common.unitPrice'),
    totalCost: t('common.total'),
    full: t('report.full'),
    missedPrevious: t('common.missedPrevious'),
    note: t('common.note'),
    fuelTypeTotal: t('report.fuelTypeTotal'),
    grandTotal: t('report.grandTotal'),
  };
}

export function appendUnit(label: string, unit: string): string {
  return `${label} (${unit})`;
}
