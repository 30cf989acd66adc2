import type {
  FuelTypeTotal,
  Report,
  ReportEntry,
} from '../../../../data/reports/reports-repository';
import type { ProgressListener } from '../../../../domain/chunked-work';
import { getRecordedDate } from '../../../../domain/dates';
import { getQuantityUnit, toDisplayQuantity } from '../../../../domain/units';
import { getColumnLabels } from '../column-labels';
import type { ReportContext } from '../report-context';
import type { Section } from './pagination';
import { buildTableSection, type TableColumn } from './table-section';

/** Has the decimals of a receipt: three for gallons, otherwise two. */
function formatExactQuantity(
  { quantity, kind }: ReportEntry | FuelTypeTotal,
  { formatter, settings }: ReportContext,
): string | null {
  if (quantity === null) return null;
  const unit = getQuantityUnit(kind, settings.volumeUnit);
  const decimalCount = unit === 'galUS' ? 3 : 2;
  const number = formatter.formatNumber(
    toDisplayQuantity(quantity, unit),
    decimalCount,
    decimalCount,
  );
  return `${number} ${formatter.getQuantityUnitLabel(kind)}`;
}

export function buildEntryTable(
  report: Report,
  context: ReportContext,
  onProgress?: ProgressListener,
): Promise<Section> {
  const { t, formatter } = context;
  const labels = getColumnLabels(t);
  const odometerColumns = report.odometerFields.map((field): TableColumn<ReportEntry> => ({
    header: labels[field],
    type: 'number',
    width: 66,
    getText: (entry) =>
      entry[field] === null ? null : formatter.formatExactDistance(entry[field]),
  }));
  const columns: TableColumn<ReportEntry>[] = [
    {
      header: labels.date,
      type: 'date',
      width: 62,
      getText: (entry) => formatter.formatDate(getRecordedDate(entry.dateTime), 'medium'),
    },
    { header: labels.fuelType, type: 'text', width: 80, getText: (entry) => entry.fuelTypeName },
    ...odometerColumns,
    {
      header: labels.quantity,
      type: 'number',
      width: 68,
      getText: (entry) => formatExactQuantity(entry, context),
    },
    {
      header: labels.unitPrice,
      type: 'number',
      width: 72,
      getText: ({ unitPrice, kind }) =>
        unitPrice === null ? null : formatter.formatUnitPrice(unitPrice, kind),
    },
    {
      header: labels.totalCost,
      type: 'number',
      width: 68,
      getText: (entry) => formatter.formatMoney(entry.totalCost),
    },
  ];
  return buildTableSection(
    {
      title: t('common.fuelAndCharging'),
      columns,
      items: report.entries,
      getNote: (entry) => entry.note,
    },
    onProgress,
  );
}

export function buildFuelTypeTable(report: Report, context: ReportContext): Promise<Section> {
  const { t, formatter } = context;
  const labels = getColumnLabels(t);
  return buildTableSection({
    title: t('report.fuelTypeTotals'),
    items: report.fuelTypeTotals,
    columns: [
      { header: labels.fuelType, type: 'text', width: 240, getText: (total) => total.fuelTypeName },
      {
        header: t('common.entries'),
        type: 'number',
        width: 66,
        getText: (total) => formatter.formatNumber(total.entryCount),
      },
      {
        header: labels.quantity,
        type: 'number',
        width: 68,
        getText: (total) => formatExactQuantity(total, context),
      },
      {
        header: labels.totalCost,
        type: 'number',
        width: 140,
        getText: (total) => formatter.formatMoney(total.totalCost),
      },
    ],
  });
}

export function buildServiceTable(report: Report, context: ReportContext): Promise<Section> {
  const { t, formatter } = context;
  const labels = getColumnLabels(t);
  return buildTableSection({
    title: t('common.serviceRecords'),
    items: report.serviceRecords,
    columns: [
      {
        header: labels.date,
        type: 'date',
        width: 62,
        getText: (record) => formatter.formatDate(record.date, 'medium'),
      },
      { header: t('common.service'), type: 'text', width: 220, getText: (record) => record.title },
      {
        header: labels.odometer,
        type: 'number',
        width: 66,
        getText: ({ odometer }) =>
          odometer === null ? null : formatter.formatExactDistance(odometer),
      },
      {
        header: labels.totalCost,
        type: 'number',
        width: 140,
        getText: ({ cost }) => (cost === null ? null : formatter.formatMoney(cost)),
      },
    ],
    getNote: (record) => record.note,
    total: { label: labels.totalCost, text: formatter.formatMoney(report.serviceTotal) },
  });
}
