import { removeFormulaGuard } from '../../../domain/reports/formula-guard';
import {
  CSV_COLUMNS,
  parseCsvHeader,
  parseCsvQuantityUnit,
  type CsvColumn,
} from '../../../domain/reports/tankwatt-csv';
import type { CsvRow } from '../parser/csv-rows';
import type { FileQuantityUnit } from '../parser/import-types';
import type { SourceFile, SourceRecord } from '../parser/source-file';
import { HEADER_SEARCH_ROW_COUNT } from '../parser/tables';
import { normalizeCell } from '../values/number-text';

function getCell(cells: readonly string[], column: CsvColumn): string {
  return cells[CSV_COLUMNS.indexOf(column)]?.trim() ?? '';
}

function readRow(cells: readonly string[]): SourceRecord[] {
  return [
    {
      type: 'entry',
      date: getCell(cells, 'date'),
      time: `${getCell(cells, 'time')} ${getCell(cells, 'utcOffset')}`.trim(),
      vehicle: removeFormulaGuard(getCell(cells, 'vehicle')),
      fuelType: removeFormulaGuard(getCell(cells, 'fuelType')),
      odometer: getCell(cells, 'odometer'),
      evOdometer: getCell(cells, 'evOdometer'),
      quantity: getCell(cells, 'quantity'),
      unit: getCell(cells, 'unit'),
      unitPrice: getCell(cells, 'unitPrice'),
      totalCost: getCell(cells, 'totalCost'),
      full: getCell(cells, 'full'),
      missedPrevious: getCell(cells, 'missedPrevious'),
      note: removeFormulaGuard(cells[CSV_COLUMNS.indexOf('note')] ?? ''),
    },
  ];
}

/** Each row has its own unit. The file's is that of its fill-ups, if it has any. */
function findFileUnit(rows: readonly CsvRow[]): FileQuantityUnit {
  for (const { cells } of rows) {
    const unit = parseCsvQuantityUnit(getCell(cells, 'unit'));
    if (unit !== null && unit !== 'kWh') return unit;
  }
  return 'kWh';
}

export function readTankwattFile(fileRows: readonly CsvRow[]): SourceFile | null {
  for (const [index, { cells: header }] of fileRows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
    const headerUnits = parseCsvHeader(header.map(normalizeCell));
    if (headerUnits === null) continue;

    const rows = fileRows.slice(index + 1);
    return {
      format: 'tankwatt',
      tables: [{ header, rows, requiredCellCount: CSV_COLUMNS.indexOf('note'), readRow }],
      distanceUnits: [headerUnits.distanceUnit],
      quantityUnits: [findFileUnit(rows)],
      currency: headerUnits.currency,
    };
  }
  return null;
}
