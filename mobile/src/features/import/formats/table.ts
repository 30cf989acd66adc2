import type { CsvRow } from '../parser/csv-rows';
import type { ColumnsQuestion } from '../parser/import-types';
import type { Cells, ColumnMapping, SourceFile, SourceRecord } from '../parser/source-file';
import { countCells, HEADER_SEARCH_ROW_COUNT, pickCells } from '../parser/tables';
import { abbreviateText } from '../values/free-text';
import { findCurrency } from '../values/currency-text';
import { splitDateText } from '../values/date-text';
import { parseCode, splitNumberText } from '../values/number-text';
import { findDistanceUnits, findQuantityUnits } from '../values/unit-text';
import { guessColumns } from './guess-columns';

/** British, Irish, Canadian and Australian pumps show the price in hundredths: 145.9 for £1.459. */
const CENTS_HEADER = /\b(pence|cents?|cpl)\b|\b(p|ct?)\s*\/\s*(l|kwh)/i;

function isDate(cell: string): boolean {
  return splitDateText(cell) !== null;
}

function isNumber(cell: string): boolean {
  return splitNumberText(cell.trim()) !== null;
}

function isDataRow({ cells }: CsvRow): boolean {
  const dateIndex = cells.findIndex(isDate);
  return dateIndex !== -1 && cells.some((cell, index) => index !== dateIndex && isNumber(cell));
}

/** Counts the labels in a row, and the recognized ones twice. */
function scoreHeader({ cells }: CsvRow): number {
  const labels = cells.filter((cell) => cell.trim() !== '' && !isNumber(cell) && !isDate(cell));
  return labels.length + Object.keys(guessColumns(labels.map(abbreviateText))).length;
}

/** Returns -1 for a table without a header, and null when `rows` hold no dated amounts. */
function findHeaderIndex(rows: readonly CsvRow[]): number | null {
  const dataIndex = rows.slice(0, HEADER_SEARCH_ROW_COUNT).findIndex(isDataRow);
  if (dataIndex === -1) return null;
  const scores = rows
    .slice(0, dataIndex)
    .map((row) => (countCells(row.cells) > 1 ? scoreHeader(row) : 0));
  return scores.indexOf(Math.max(1, ...scores));
}

function hasValue(cell = ''): boolean {
  return cell !== '' && parseCode(cell) !== 0;
}

function createColumnsQuestion(header: string[], rows: readonly CsvRow[]): ColumnsQuestion {
  const columns = header.map((name, index) => {
    const firstValue = rows.find(({ cells }) => cells[index]?.trim())?.cells[index] ?? '';
    return { header: abbreviateText(name.trim()), example: abbreviateText(firstValue.trim()) };
  });
  const guess = guessColumns(columns.map((column) => (column.example ? column.header : '')));
  const dateIndex = columns.findIndex(({ example }) => isDate(example) && !isNumber(example));
  if (dateIndex !== -1) guess.date ??= dateIndex;
  if (guess.time === guess.date) delete guess.time;
  return { kind: 'columns', columns, guess };
}

function readRecord({ chargeQuantity, ...cells }: Cells): SourceRecord {
  // In a column of ticks, a partial fill-up has an empty cell.
  const entry = { ...cells, type: 'entry', full: cells.full === '' ? 'no' : cells.full } as const;
  if (hasValue(cells.quantity)) {
    return hasValue(chargeQuantity) ? { ...entry, errorReason: 'mixedEnergy' } : entry;
  }
  if (cells.serviceTitle && !hasValue(chargeQuantity)) return { ...cells, type: 'service' };

  const isChargeTable = chargeQuantity !== undefined && cells.quantity === undefined;
  const isCharge = isChargeTable || hasValue(chargeQuantity);
  return isCharge ? { ...entry, quantity: chargeQuantity, unit: 'kWh' } : entry;
}

/** Reads a table of no known app by `chosenColumns`, or by a guess until they are chosen. */
export function readTableFile(
  fileRows: readonly CsvRow[],
  chosenColumns?: ColumnMapping,
): SourceFile | null {
  const headerIndex = findHeaderIndex(fileRows);
  if (headerIndex === null) return null;

  const rows = fileRows.slice(headerIndex + 1);
  const header = fileRows[headerIndex]?.cells ?? rows.find(isDataRow)?.cells.map(() => '') ?? [];
  const columnsQuestion = createColumnsQuestion(header, rows);
  const columns = chosenColumns ?? columnsQuestion.guess;
  const { odometer, quantity = '', unitPrice = '', totalCost = '' } = pickCells(header, columns);
  const isPriceInCents = CENTS_HEADER.test(unitPrice);

  return {
    format: 'table',
    tables: [
      {
        header,
        rows,
        requiredCellCount: 0,
        readRow: (row) => [{ ...readRecord(pickCells(row, columns)), isPriceInCents }],
      },
    ],
    distanceUnits: findDistanceUnits(odometer),
    quantityUnits: findQuantityUnits(`${quantity} ${unitPrice}`),
    currency: findCurrency(`${totalCost} ${unitPrice}`),
    columnsQuestion,
  };
}
