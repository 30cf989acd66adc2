import { normalizeSearchText } from '../../../domain/text/search-text';
import type { CsvRow } from './csv-rows';
import type { Cells, ColumnMapping, SourceTable, Table } from './source-file';

/** A header is expected within this many non-empty rows, below any title. */
export const HEADER_SEARCH_ROW_COUNT = 30;

export interface NamedTable<Field extends string> extends Table {
  columns: ColumnMapping<Field>;
}

/** Folds a name for comparison: `Odo (km)` gives `odo`, and `car_name` gives `carname`. */
export function normalizeHeader(header: string): string {
  return normalizeSearchText(header).replace(/\(.*|[\s_.#-]/g, '');
}

function findColumns<Field extends string>(
  header: readonly string[],
  headerNames: Record<Field, readonly string[]>,
): ColumnMapping<Field> {
  const names = header.map(normalizeHeader);
  const columns: ColumnMapping<Field> = {};
  for (const field in headerNames) {
    const index = names.findIndex((name) => headerNames[field].includes(name));
    if (index !== -1) columns[field] = index;
  }
  return columns;
}

/** Finds the first row that names all of `requiredFields`, in any order. */
export function findNamedTable<Field extends string>(
  rows: readonly CsvRow[],
  headerNames: Record<Field, readonly string[]>,
  requiredFields: readonly NoInfer<Field>[],
): NamedTable<Field> | null {
  for (const [index, { cells }] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
    const columns = findColumns(cells, headerNames);
    const requiredIndexes = requiredFields.flatMap((field) => columns[field] ?? []);
    if (requiredIndexes.length === requiredFields.length) {
      const requiredCellCount = Math.max(...requiredIndexes) + 1;
      return { header: cells, rows: rows.slice(index + 1), requiredCellCount, columns };
    }
  }
  return null;
}

/** Stands for a section whose header is not recognized. No row fits it, so each is reported. */
export function createUnreadableTable(rows: CsvRow[]): SourceTable {
  return { header: [], rows, requiredCellCount: Infinity, readRow: () => [] };
}

export function pickCells<Field extends string>(
  cells: readonly string[],
  columns: ColumnMapping<Field>,
): Cells<Field> {
  const pickedCells: Cells<Field> = {};
  for (const field in columns) {
    const index = columns[field];
    if (index !== undefined) pickedCells[field] = cells[index]?.trim() ?? '';
  }
  return pickedCells;
}

/** Ignores the empty cells with which a spreadsheet pads a row. */
export function countCells(cells: readonly string[]): number {
  return cells.findLastIndex((cell) => cell.trim() !== '') + 1;
}

/** False when the cells of `row` may be shifted, merged or cut off. */
export function fitsTable({ cells, hasQuoteError }: CsvRow, table: Table): boolean {
  if (cells.length < table.requiredCellCount) return false;
  if (hasQuoteError) return cells.length === table.header.length;
  return countCells(cells) <= table.header.length;
}

/** Keeps a station or a garage, for which a record has no field, after the note. */
export function joinNoteParts(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
