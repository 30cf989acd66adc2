import type { CsvRow } from '../parser/csv-rows';
import type { SourceFile, SourceRecord } from '../parser/source-file';
import { findNamedTable, joinNoteParts, pickCells } from '../parser/tables';
import { parseCode } from '../values/number-text';
import { findDistanceUnits, findQuantityUnits } from '../values/unit-text';

const SHARED_HEADERS = { vehicle: ['carname'], odometer: ['odometer'], note: ['notes'] };
const FUEL_HEADERS = {
  ...SHARED_HEADERS,
  date: ['fuelupdate'],
  quantity: ['gallons', 'litres', 'liters'],
  unitPrice: ['price'],
  missedPrevious: ['missedfuelup'],
  partial: ['partialfuelup'],
  tags: ['tags'],
  brand: ['brand'],
};
const SERVICE_HEADERS = {
  ...SHARED_HEADERS,
  date: ['servicedate'],
  totalCost: ['price'],
  serviceTitle: ['service', 'services', 'servicetype', 'servicetypes', 'tags'],
};

function readFuelFile(rows: readonly CsvRow[]): SourceFile | null {
  const table = findNamedTable(rows, FUEL_HEADERS, ['date', 'quantity', 'unitPrice', 'partial']);
  if (table === null) return null;
  const { columns } = table;

  function readRow(row: readonly string[]): SourceRecord[] {
    const { tags, brand, ...cells } = pickCells(row, columns);
    // A driver who logs only trip distances has 0 in every odometer cell.
    const odometer = parseCode(cells.odometer) === 0 ? '' : cells.odometer;
    return [{ ...cells, type: 'entry', odometer, note: joinNoteParts(cells.note, tags, brand) }];
  }

  return {
    format: 'fuelly',
    tables: [{ ...table, readRow }],
    distanceUnits: findDistanceUnits(table.header.join(' ')),
    // Fuelly's `gallons` are US gallons.
    quantityUnits: findQuantityUnits(`US ${pickCells(table.header, columns).quantity}`),
  };
}

function readServiceFile(rows: readonly CsvRow[]): SourceFile | null {
  const table = findNamedTable(rows, SERVICE_HEADERS, ['vehicle', 'date', 'totalCost']);
  if (table === null) return null;
  return {
    format: 'fuelly',
    tables: [
      { ...table, readRow: (row) => [{ ...pickCells(row, table.columns), type: 'service' }] },
    ],
  };
}

export function readFuellyFile(rows: readonly CsvRow[]): SourceFile | null {
  return readFuelFile(rows) ?? readServiceFile(rows);
}
