import type { DistanceUnit } from '@tankwatt/contract';

import type { CsvRow } from './csv-rows';
import type { ColumnsQuestion, FileQuantityUnit, ImportFormat } from './import-types';
import type { RowReason } from './row-error';

/** The values that a row can give, in the order of the column mapping screen. */
export const SOURCE_FIELDS = [
  'date',
  'odometer',
  'quantity',
  'totalCost',
  'unitPrice',
  'fuelType',
  'full',
  'note',
  'vehicle',
  'time',
  'chargeQuantity',
  'evOdometer',
  'unit',
  'currency',
  'partial',
  'missedPrevious',
  'serviceTitle',
] as const;

export type SourceField = (typeof SOURCE_FIELDS)[number];

/** The column index of each field that a table has. */
export type ColumnMapping<Field extends string = SourceField> = Partial<Record<Field, number>>;

/** The text of each field that a table has. */
export type Cells<Field extends string = SourceField> = Partial<Record<Field, string>>;

/** One record of a file, still as text. Every format reduces its rows to these. */
export interface SourceRecord extends Omit<Cells, 'chargeQuantity'> {
  type: 'entry' | 'service';
  /** The distance since the previous fill-up. A longer odometer step means that one was missed. */
  trip?: string;
  /** True when `unitPrice` is in hundredths of the currency. */
  isPriceInCents?: boolean;
  /** An error that only the format can detect. */
  errorReason?: RowReason;
}

export interface Table {
  header: string[];
  rows: CsvRow[];
  /** A row with fewer cells is truncated. Spreadsheets may omit empty cells after these. */
  requiredCellCount: number;
}

export interface SourceTable extends Table {
  readRow: (cells: readonly string[]) => SourceRecord[];
}

/** A recognized file. An absent or empty list of units means that the file states none. */
export interface SourceFile {
  format: ImportFormat;
  tables: SourceTable[];
  distanceUnits?: DistanceUnit[];
  quantityUnits?: FileQuantityUnit[];
  /** The spelling of dates until a spreadsheet changes it, such as `dd.MM.yyyy`. */
  datePattern?: string;
  currency?: string | null;
  ignoredSections?: string[];
  columnsQuestion?: ColumnsQuestion;
}
