import type { CsvRow } from '../parser/csv-rows';
import type { Cells, SourceFile, SourceRecord } from '../parser/source-file';
import { findNamedTable, joinNoteParts, pickCells } from '../parser/tables';
import { parseCode } from '../values/number-text';
import { findDistanceUnits } from '../values/unit-text';

const HEADERS = {
  date: ['datum', 'date'],
  odometer: ['kmstand', 'odometer'],
  trip: ['teilkm', 'trip'],
  quantity: ['spritmenge', 'quantity'],
  totalCost: ['kosten', 'totalprice'],
  currency: ['wahrung', 'currency'],
  fillType: ['tankart', 'type'],
  fuelCode: ['kraftstoff', 'fuel'],
  note: ['bemerkung', 'note'],
  station: ['tankstelle', 'company', 'station'],
};

/** By the code in the Type column: invalid, full, partial, first. */
const FILL_TYPES: Partial<SourceRecord>[] = [
  { full: 'no', missedPrevious: 'yes', errorReason: 'flaggedInvalid' },
  { full: 'yes' },
  { full: 'no' },
  { full: 'yes', trip: '0' },
];

const FUEL_NAMES: Record<number, string> = {
  1: 'Diesel',
  2: 'Biodiesel',
  3: 'Diesel',
  4: 'Premium diesel',
  6: '91',
  7: '95',
  8: '98',
  9: 'Premium petrol',
  12: 'LPG',
  13: 'CNG',
  14: 'CNG',
  15: 'E85',
  19: 'EV',
  20: 'E10',
  21: 'AdBlue',
  24: 'EV',
};

function readFuelling({
  fillType,
  fuelCode,
  station,
  ...cells
}: Cells<keyof typeof HEADERS>): SourceRecord {
  return {
    ...cells,
    type: 'entry',
    // Spritmonitor writes 0 for a distance that was not entered.
    odometer: parseCode(cells.odometer) === 0 ? '' : cells.odometer,
    trip: parseCode(cells.trip) === 0 ? '' : cells.trip,
    fuelType: FUEL_NAMES[parseCode(fuelCode) ?? 0],
    note: joinNoteParts(cells.note, station),
    ...(FILL_TYPES[parseCode(fillType) ?? -1] ?? { full: fillType }),
  };
}

export function readSpritmonitorFile(rows: readonly CsvRow[]): SourceFile | null {
  const requiredFields = ['date', 'trip', 'quantity', 'totalCost', 'currency', 'fillType'] as const;
  const table = findNamedTable(rows, HEADERS, requiredFields);
  if (table === null) return null;

  return {
    format: 'spritmonitor',
    tables: [{ ...table, readRow: (row) => [readFuelling(pickCells(row, table.columns))] }],
    distanceUnits: findDistanceUnits(pickCells(table.header, table.columns).odometer),
    quantityUnits: ['L'],
    datePattern: 'dd.MM.yyyy',
  };
}
