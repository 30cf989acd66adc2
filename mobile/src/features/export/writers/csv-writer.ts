import Papa from 'papaparse';

import {
  getFuelTypeTotalKey,
  type Report,
  type ReportEntry,
} from '../../../data/reports/reports-repository';
import { mapInChunks, type ProgressListener } from '../../../domain/chunked-work';
import { getLocalDateTime, getRecordedDate } from '../../../domain/dates';
import { roundMoney } from '../../../domain/money';
import { addFormulaGuard } from '../../../domain/reports/formula-guard';
import {
  buildCsvHeader,
  CSV_COLUMNS,
  CSV_QUANTITY_UNITS,
  formatCsvUtcOffset,
  type CsvColumn,
} from '../../../domain/reports/tankwatt-csv';
import { getQuantityUnit } from '../../../domain/units';
import { ENTRY_KINDS_BY_VEHICLE_KIND } from '../../../domain/vehicle-kinds';
import { toDistanceCell, toQuantityCell, toUnitPriceCell } from './cell-values';
import { getColumnLabels } from './column-labels';
import type { ReportContext } from './report-context';

type CsvCell = string | number | null;

const LINE_END = '\r\n';

function serializeRow(cells: CsvCell[]): string {
  // Some spreadsheets also split at semicolons and tabs, which could start a formula mid-note.
  return (
    Papa.unparse([cells], { quotes: (cell) => typeof cell === 'string' && /[;\t]/.test(cell) }) +
    LINE_END
  );
}

function buildHeader({ vehicle }: Report, { t, settings }: ReportContext): string[] {
  const labels = getColumnLabels(t);
  const quantityUnits = ENTRY_KINDS_BY_VEHICLE_KIND[vehicle.kind].map((kind) =>
    getQuantityUnit(kind, settings.volumeUnit),
  );
  return buildCsvHeader((column) => labels[column], settings, quantityUnits);
}

/** Maps the id of each fuel type's last entry to that fuel type's total. */
function indexTotalsByLastEntry(report: Report, currency: string): Map<string | undefined, number> {
  const lastEntryIds = new Map(
    report.entries.map((entry) => [getFuelTypeTotalKey(entry), entry.id]),
  );
  return new Map(
    report.fuelTypeTotals.map((total) => [
      lastEntryIds.get(getFuelTypeTotalKey(total)),
      roundMoney(total.totalCost, currency),
    ]),
  );
}

export async function writeCsv(
  report: Report,
  context: ReportContext,
  onProgress?: ProgressListener,
): Promise<string> {
  const { settings } = context;
  const fuelTypeTotals = indexTotalsByLastEntry(report, settings.currency);
  const finalEntry = report.entries.at(-1);

  function serializeEntry(entry: ReportEntry): string {
    const cells: Record<CsvColumn, CsvCell> = {
      date: getRecordedDate(entry.dateTime),
      time: getLocalDateTime(entry.dateTime).slice('YYYY-MM-DDT'.length),
      utcOffset: formatCsvUtcOffset(entry.dateTime),
      vehicle: addFormulaGuard(report.vehicle.name),
      fuelType: addFormulaGuard(entry.fuelTypeName),
      odometer: toDistanceCell(entry.odometer, settings),
      evOdometer: toDistanceCell(entry.evOdometer, settings),
      quantity: toQuantityCell(entry, settings),
      unit: CSV_QUANTITY_UNITS[getQuantityUnit(entry.kind, settings.volumeUnit)],
      unitPrice: toUnitPriceCell(entry, settings),
      totalCost: entry.totalCost,
      full: Number(entry.full),
      missedPrevious: Number(entry.missedPrevious),
      note: addFormulaGuard(entry.note),
      fuelTypeTotal: fuelTypeTotals.get(entry.id) ?? null,
      grandTotal: entry === finalEntry ? roundMoney(report.entryTotal, settings.currency) : null,
    };
    return serializeRow(CSV_COLUMNS.map((column) => cells[column]));
  }

  const rows = await mapInChunks(report.entries, serializeEntry, onProgress);
  return Papa.BYTE_ORDER_MARK + serializeRow(buildHeader(report, context)) + rows.join('');
}
