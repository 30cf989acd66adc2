import type { CellValue, Workbook } from 'exceljs';

import { forEachInChunks, type ProgressListener } from '../../../../domain/chunked-work';
import { getLanguage } from '../../../../i18n/languages';
import type { ReportContext } from '../report-context';
import { createCellStyles, HEADER_STYLE, type CellType } from './cell-styles';
import { escapeCellValue } from './excel-values';

export interface SheetColumn<Item> {
  header: string;
  type: CellType;
  /** In characters. A longer header widens the column. */
  width: number;
  getValue: (item: Item) => CellValue;
}

interface SheetTable<Item> {
  /** Must not be user text, because Excel forbids characters such as `/` in a sheet name. */
  name: string;
  columns: SheetColumn<Item>[];
  items: readonly Item[];
}

const FILTER_BUTTON_WIDTH = 4;
const HEADER_ROW_HEIGHT = 24;

/** Adds a sheet with a frozen, filterable header row that repeats on printed pages. */
export async function addTableSheet<Item>(
  workbook: Workbook,
  { name, columns, items }: SheetTable<Item>,
  { settings }: ReportContext,
  onProgress?: ProgressListener,
): Promise<void> {
  const rightToLeft = getLanguage(settings.language).direction === 'rtl';
  const sheet = workbook.addWorksheet(name, {
    views: [{ state: 'frozen', ySplit: 1, rightToLeft }],
    pageSetup: { orientation: 'landscape', fitToPage: true, fitToHeight: 0, printTitlesRow: '1:1' },
  });
  sheet.columns = columns.map(({ header, width }) => ({
    header,
    width: Math.max(width, header.length + FILTER_BUTTON_WIDTH),
  }));
  sheet.autoFilter = { from: 'A1', to: { row: items.length + 1, column: columns.length } };
  sheet.getRow(1).height = HEADER_ROW_HEIGHT;
  sheet.getRow(1).eachCell((cell) => (cell.style = HEADER_STYLE));

  // Cells share style objects, because exceljs serializes each distinct object.
  const styles = createCellStyles(settings.currency);
  function addRow(item: Item): void {
    const row = sheet.addRow(columns.map((column) => escapeCellValue(column.getValue(item))));
    columns.forEach((column, index) => (row.getCell(index + 1).style = styles[column.type]));
  }
  await forEachInChunks(items, addRow, onProgress);
}
