import type { ServiceRecord } from '@tankwatt/contract';
import type { Workbook } from 'exceljs';

import type { Report, ReportEntry } from '../../../../data/reports/reports-repository';
import type { ProgressListener } from '../../../../domain/chunked-work';
import { toDistanceCell, toQuantityCell, toUnitPriceCell } from '../cell-values';
import { appendUnit, getColumnLabels } from '../column-labels';
import type { ReportContext } from '../report-context';
import { toDateTimeCell } from './excel-values';
import { addTableSheet, type SheetColumn } from './table-sheet';

export function addEntriesSheet(
  workbook: Workbook,
  report: Report,
  context: ReportContext,
  onProgress: ProgressListener,
): Promise<void> {
  const { t, formatter, settings } = context;
  const labels = getColumnLabels(t);
  const odometerColumns = report.odometerFields.map((field): SheetColumn<ReportEntry> => ({
    header: appendUnit(labels[field], formatter.distanceUnitLabel),
    type: 'distance',
    width: 14,
    getValue: (entry) => toDistanceCell(entry[field], settings),
  }));
  const columns: SheetColumn<ReportEntry>[] = [
    {
      header: labels.date,
      type: 'dateTime',
      width: 18,
      getValue: (entry) => toDateTimeCell(entry.dateTime),
    },
    { header: labels.fuelType, type: 'text', width: 22, getValue: (entry) => entry.fuelTypeName },
    ...odometerColumns,
    {
      header: labels.quantity,
      type: 'quantity',
      width: 12,
      getValue: (entry) => toQuantityCell(entry, settings),
    },
    {
      header: labels.unit,
      type: 'text',
      width: 8,
      getValue: (entry) => formatter.getQuantityUnitLabel(entry.kind),
    },
    {
      header: appendUnit(labels.unitPrice, settings.currency),
      type: 'unitPrice',
      width: 16,
      getValue: (entry) => toUnitPriceCell(entry, settings),
    },
    {
      header: appendUnit(labels.totalCost, settings.currency),
      type: 'money',
      width: 18,
      getValue: (entry) => entry.totalCost,
    },
    { header: labels.note, type: 'text', width: 50, getValue: (entry) => entry.note || null },
  ];
  const table = { name: t('common.entries'), columns, items: report.entries };
  return addTableSheet(workbook, table, context, onProgress);
}

export function addServiceSheet(
  workbook: Workbook,
  report: Report,
  context: ReportContext,
): Promise<void> {
  const { t, formatter, settings } = context;
  const labels = getColumnLabels(t);
  const columns: SheetColumn<ServiceRecord>[] = [
    { header: labels.date, type: 'date', width: 12, getValue: (record) => new Date(record.date) },
    { header: t('common.service'), type: 'text', width: 32, getValue: (record) => record.title },
    {
      header: appendUnit(labels.odometer, formatter.distanceUnitLabel),
      type: 'distance',
      width: 14,
      getValue: (record) => toDistanceCell(record.odometer, settings),
    },
    {
      header: appendUnit(labels.totalCost, settings.currency),
      type: 'money',
      width: 18,
      getValue: (record) => record.cost,
    },
    { header: labels.note, type: 'text', width: 50, getValue: (record) => record.note || null },
  ];
  const table = { name: t('common.service'), columns, items: report.serviceRecords };
  return addTableSheet(workbook, table, context);
}
