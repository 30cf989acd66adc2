import type { CellValue, Workbook } from 'exceljs';

import type { FuelTypeTotal, Report } from '../../../../data/reports/reports-repository';
import { roundMoney } from '../../../../domain/money';
import { toDisplayCostPer100 } from '../../../../domain/units';
import { getLanguage } from '../../../../i18n/languages';
import { toDistanceCell, toQuantityCell } from '../cell-values';
import { appendUnit, getColumnLabels } from '../column-labels';
import type { ReportContext } from '../report-context';
import { listSubtotals } from '../subtotals';
import { createCellStyles, FONT, HEADER_STYLE, type CellStyle, type CellType } from './cell-styles';
import { escapeCellValue } from './excel-values';

interface SummaryRow {
  cells: [value: CellValue, type: CellType][];
  /** Overrides the style of each cell. */
  style?: CellStyle;
}

const COLUMN_WIDTHS = [34, 16, 16, 10, 20];
const BLANK_ROW: SummaryRow = { cells: [] };
// Without wrapping, a long title extends over the empty cells beside it.
const TITLE_STYLE: CellStyle = {
  font: { ...FONT, size: 16, bold: true },
  alignment: { wrapText: false },
};
const SUBTITLE_STYLE: CellStyle = { ...TITLE_STYLE, font: { ...FONT, size: 13 } };
const GRAND_TOTAL_STYLE: CellStyle = {
  font: { ...FONT, bold: true },
  border: { top: { style: 'thin' } },
};

function buildPeriodRows(
  { range, figures }: Report,
  { t, formatter, settings }: ReportContext,
): SummaryRow[] {
  const unit = formatter.distanceUnitLabel;
  const costPer100 =
    figures.costPer100Km === null
      ? null
      : roundMoney(
          toDisplayCostPer100(figures.costPer100Km, settings.distanceUnit),
          settings.currency,
        );

  function buildRow(label: string, value: CellValue, type: CellType): SummaryRow {
    return {
      cells: [
        [label, 'text'],
        [value, type],
      ],
    };
  }

  function buildDistanceRow(label: string, distanceKm: number): SummaryRow {
    return buildRow(appendUnit(label, unit), toDistanceCell(distanceKm, settings), 'distance');
  }

  return [
    buildRow(t('common.from'), new Date(range.startDate), 'date'),
    buildRow(t('common.to'), new Date(range.endDate), 'date'),
    buildDistanceRow(t('report.openingOdometer'), figures.openingOdometerKm),
    buildDistanceRow(t('report.closingOdometer'), figures.closingOdometerKm),
    buildDistanceRow(t('common.distance'), figures.distanceKm),
    buildRow(appendUnit(t('common.costPer100', { unit }), settings.currency), costPer100, 'money'),
  ];
}

function buildTotalRows(report: Report, { t, formatter, settings }: ReportContext): SummaryRow[] {
  const labels = getColumnLabels(t);
  const headers = [
    labels.fuelType,
    t('common.entries'),
    labels.quantity,
    labels.unit,
    appendUnit(labels.totalCost, settings.currency),
  ];

  function buildRow(label: string, amount: number, total?: FuelTypeTotal): SummaryRow {
    return {
      cells: [
        [label, 'text'],
        [total?.entryCount, 'count'],
        [total && toQuantityCell(total, settings), 'quantity'],
        [total && formatter.getQuantityUnitLabel(total.kind), 'text'],
        [roundMoney(amount, settings.currency), 'money'],
      ],
    };
  }

  return [
    { cells: headers.map((header) => [header, 'text']), style: HEADER_STYLE },
    ...report.fuelTypeTotals.map((total) => buildRow(total.fuelTypeName, total.totalCost, total)),
    BLANK_ROW,
    ...listSubtotals(report, t).map(({ label, amount }) => buildRow(label, amount)),
    { ...buildRow(labels.grandTotal, report.grandTotal), style: GRAND_TOTAL_STYLE },
  ];
}

export function addSummarySheet(workbook: Workbook, report: Report, context: ReportContext): void {
  const { t, settings } = context;
  const sheet = workbook.addWorksheet(t('report.summary'), {
    views: [
      { showGridLines: false, rightToLeft: getLanguage(settings.language).direction === 'rtl' },
    ],
    pageSetup: { fitToPage: true, fitToHeight: 0 },
  });
  sheet.columns = COLUMN_WIDTHS.map((width) => ({ width }));

  const rows: SummaryRow[] = [
    { cells: [[t('report.title'), 'text']], style: TITLE_STYLE },
    { cells: [[report.vehicle.name, 'text']], style: SUBTITLE_STYLE },
    BLANK_ROW,
    ...buildPeriodRows(report, context),
    BLANK_ROW,
    ...buildTotalRows(report, context),
  ];
  const styles = createCellStyles(settings.currency);
  for (const { cells, style } of rows) {
    const row = sheet.addRow(cells.map(([value]) => escapeCellValue(value)));
    cells.forEach(
      ([, type], index) => (row.getCell(index + 1).style = { ...styles[type], ...style }),
    );
  }
}
