import type { CsvRow } from '../parser/csv-rows';
import type { ColumnMapping, SourceFile } from '../parser/source-file';
import { readDrivvoFile } from './drivvo';
import { readFuelioFile } from './fuelio';
import { readFuellyFile } from './fuelly';
import { readLubeLoggerFile } from './lubelogger';
import { readSpritmonitorFile } from './spritmonitor';
import { readTableFile } from './table';
import { readTankwattFile } from './tankwatt';

/** `columns` applies only to a table of no known app. Returns null when `rows` hold no table. */
export function recognizeFormat(
  rows: readonly CsvRow[],
  columns?: ColumnMapping,
): SourceFile | null {
  return (
    readTankwattFile(rows) ??
    readFuellyFile(rows) ??
    readSpritmonitorFile(rows) ??
    readLubeLoggerFile(rows) ??
    readFuelioFile(rows) ??
    readDrivvoFile(rows) ??
    readTableFile(rows, columns)
  );
}
