import type { CsvRow } from '../parser/csv-rows';
import type { SourceFile } from '../parser/source-file';
import { findNamedTable, normalizeHeader, pickCells, type NamedTable } from '../parser/tables';

const SHARED_HEADERS = {
  date: ['date'],
  odometer: ['odometer'],
  totalCost: ['cost'],
  note: ['notes'],
};
const FUEL_HEADERS = {
  ...SHARED_HEADERS,
  quantity: ['fuelconsumed'],
  full: ['isfilltofull'],
  missedPrevious: ['missedfuelup'],
};
const SERVICE_HEADERS = { ...SHARED_HEADERS, serviceTitle: ['description'] };
const SERVICE_FILE_HEADER = /^(date|odometer|description|notes|cost|tags|extrafield.*|)$/;

/** The service headers are common words, so a table with any other column is not LubeLogger's. */
function findServiceTable(
  rows: readonly CsvRow[],
): NamedTable<keyof typeof SERVICE_HEADERS> | null {
  const requiredFields = ['date', 'odometer', 'serviceTitle', 'note', 'totalCost'] as const;
  const table = findNamedTable(rows, SERVICE_HEADERS, requiredFields);
  const isMatch = table?.header.every((name) => SERVICE_FILE_HEADER.test(normalizeHeader(name)));
  return isMatch ? table : null;
}

export function readLubeLoggerFile(rows: readonly CsvRow[]): SourceFile | null {
  const fuelTable = findNamedTable(rows, FUEL_HEADERS, ['date', 'quantity', 'totalCost', 'full']);
  const table = fuelTable ?? findServiceTable(rows);
  if (table === null) return null;

  const type = fuelTable === null ? 'service' : 'entry';
  return {
    format: 'lubelogger',
    tables: [{ ...table, readRow: (row) => [{ ...pickCells(row, table.columns), type }] }],
  };
}
