import { DISTANCE_UNITS, type DistanceUnit } from '@tankwatt/contract';

import type { QuantityUnit } from '../units';

/** The columns of Tankwatt's own CSV. Headers are translated, so a reader goes by index. */
export const CSV_COLUMNS = [
  'date',
  'time',
  'utcOffset',
  'vehicle',
  'fuelType',
  'odometer',
  'evOdometer',
  'quantity',
  'unit',
  'unitPrice',
  'totalCost',
  'full',
  'missedPrevious',
  'note',
  'fuelTypeTotal',
  'grandTotal',
] as const;

export type CsvColumn = (typeof CSV_COLUMNS)[number];

/** The values of the `unit` column, which are never translated. `kWh` marks a charge. */
export const CSV_QUANTITY_UNITS: Record<QuantityUnit, string> = {
  L: 'L',
  galUS: 'US gal',
  kWh: 'kWh',
};

export interface CsvHeaderUnits {
  distanceUnit: DistanceUnit;
  currency: string;
}

/** The untranslated text in parentheses that ends a header. It identifies the format. */
function getHeaderSuffixes(units: CsvHeaderUnits): Partial<Record<CsvColumn, string>> {
  return {
    utcOffset: 'UTC',
    odometer: units.distanceUnit,
    evOdometer: units.distanceUnit,
    unitPrice: units.currency,
    totalCost: units.currency,
    full: '1/0',
    missedPrevious: '1/0',
  };
}

export function buildCsvHeader(
  getLabel: (column: CsvColumn) => string,
  units: CsvHeaderUnits,
  quantityUnits: readonly QuantityUnit[],
): string[] {
  const suffixes = {
    ...getHeaderSuffixes(units),
    quantity: quantityUnits.map((unit) => CSV_QUANTITY_UNITS[unit]).join(' / '),
    fuelTypeTotal: units.currency,
    grandTotal: units.currency,
  };
  return CSV_COLUMNS.map((column) =>
    suffixes[column] ? `${getLabel(column)} (${suffixes[column]})` : getLabel(column),
  );
}

/** Recognizes the header in any language and letter case. Returns null for any other row. */
export function parseCsvHeader(cells: readonly string[]): CsvHeaderUnits | null {
  function readSuffix(column: CsvColumn): string | undefined {
    return cells[CSV_COLUMNS.indexOf(column)]?.match(/\(([^()]+)\)\s*$/)?.[1]?.toUpperCase();
  }

  const distanceUnit = DISTANCE_UNITS.find((unit) => unit.toUpperCase() === readSuffix('odometer'));
  const currency = readSuffix('totalCost');
  if (distanceUnit === undefined || currency === undefined) return null;

  const expectedSuffixes = getHeaderSuffixes({ distanceUnit, currency });
  const isMatch = CSV_COLUMNS.every((column) => {
    const expectedSuffix = expectedSuffixes[column];
    return expectedSuffix === undefined || expectedSuffix.toUpperCase() === readSuffix(column);
  });
  return isMatch ? { distanceUnit, currency } : null;
}

export function parseCsvQuantityUnit(cell: string): QuantityUnit | null {
  const units = Object.keys(CSV_QUANTITY_UNITS) as QuantityUnit[];
  const label = cell.trim().toUpperCase();
  return units.find((unit) => CSV_QUANTITY_UNITS[unit].toUpperCase() === label) ?? null;
}

/** Returns `UTC-07:00` or `UTC`. The prefix stops a spreadsheet from converting the cell. */
export function formatCsvUtcOffset(dateTime: string): string {
  return dateTime.endsWith('Z') ? 'UTC' : `UTC${dateTime.slice(-6)}`;
}
