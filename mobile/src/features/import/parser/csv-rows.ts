import { parse } from 'papaparse';

import { visitItems, type ChunkedWork } from '../../../domain/chunked-work';
import { detectDelimiter } from './detect-delimiter';
import { assertFileSize, FILE_LIMITS, RefusedFileError } from './refusal';

export interface CsvRow {
  rowNumber: number;
  cells: string[];
  /** The cell boundaries are then a reconstruction, which the cell count has to confirm. */
  hasQuoteError: boolean;
}

interface RowText {
  rowNumber: number;
  text: string;
}

const MAXIMUM_COLUMN_COUNT = 100;
const EMPTY_ROW = /^[\s,;|"]*$/;

/** On Hermes, Expo provides `TextDecoder`, for UTF-8 only. It removes a BOM. */
function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new RefusedFileError('unsupportedEncoding');
  }
}

/** Returns null unless `text` is exactly one valid row. */
function parseCells(text: string, delimiter: string): string[] | null {
  const { data, errors } = parse<string[]>(text, { delimiter, newline: '\n' });
  return errors.length === 0 && data.length === 1 ? (data[0] ?? null) : null;
}

function hasUnpairedQuote(line: string): boolean {
  let isUnpaired = false;
  for (let index = line.indexOf('"'); index !== -1; index = line.indexOf('"', index + 1)) {
    isUnpaired = !isUnpaired;
  }
  return isUnpaired;
}

/** A row spans lines only if they are valid CSV together, so a stray quote absorbs no other row. */
function countRowLines(lines: readonly string[], startIndex: number, delimiter: string): number {
  if (!hasUnpairedQuote(lines[startIndex] ?? '')) return 1;

  let endIndex = startIndex + 1;
  while (endIndex < lines.length && !hasUnpairedQuote(lines[endIndex] ?? '')) endIndex += 1;
  const rowLines = lines.slice(startIndex, endIndex + 1);
  return parseCells(rowLines.join('\n'), delimiter) === null ? 1 : rowLines.length;
}

/** Omits empty rows. Checks the row limit, which excludes one header, before cells are parsed. */
function splitRows(fileText: string, delimiter: string): RowText[] {
  const lines = fileText.split('\n');
  const rows: RowText[] = [];
  for (let lineIndex = 0, rowNumber = 1; lineIndex < lines.length; rowNumber += 1) {
    const endIndex = lineIndex + countRowLines(lines, lineIndex, delimiter);
    const text = lines.slice(lineIndex, endIndex).join('\n');
    if (!EMPTY_ROW.test(text)) rows.push({ rowNumber, text });
    if (rows.length > FILE_LIMITS.rowCount + 1) throw new RefusedFileError('tooManyRows');
    lineIndex = endIndex;
  }
  return rows;
}

/** Rewrites Drivvo's `"Full" 2` and unescaped inner quotes, and Spritmonitor's `\"`, as CSV. */
function repairQuotes(text: string, delimiter: string): string {
  const joinedText = text.replace(/" ([23])(?=[,;\t])/g, ' $1"');
  return joinedText.replace(/\\?"/g, (quote: string, index: number) => {
    const opensCell = index === 0 || joinedText.endsWith(delimiter, index);
    const closesCell =
      index === joinedText.length - 1 || joinedText.startsWith(delimiter, index + 1);
    return quote === '"' && (opensCell || closesCell) ? quote : '""';
  });
}

function parseRow({ rowNumber, text }: RowText, delimiter: string): CsvRow {
  const validCells = parseCells(text, delimiter);
  const cells = validCells ?? parseCells(repairQuotes(text, delimiter), delimiter) ?? [];
  return {
    rowNumber,
    cells: cells.slice(0, MAXIMUM_COLUMN_COUNT),
    hasQuoteError: validCells === null,
  };
}

/** Throws `RefusedFileError` when the file is over a limit or is not UTF-8. */
export function* readCsvRows(bytes: Uint8Array): ChunkedWork<CsvRow[]> {
  assertFileSize(bytes.length);
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  const delimiter = detectDelimiter(text);

  const rows: CsvRow[] = [];
  yield* visitItems(splitRows(text, delimiter), (row) => rows.push(parseRow(row, delimiter)));
  return rows;
}
