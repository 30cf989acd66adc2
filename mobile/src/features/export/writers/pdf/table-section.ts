import { mapInChunks, type ProgressListener } from '../../../../domain/chunked-work';
import { MISSING_VALUE } from '../../../../i18n/formatter/unit-formatter';
import { escapeHtml, renderUserText } from './html-text';
import { estimateLineCount, type Block, type Section } from './pagination';
import { FONT_SIZES, HEIGHTS } from './stylesheet';

export interface TableColumn<Item> {
  header: string;
  /** Only a `text` column, which holds user text, wraps. */
  type: 'date' | 'text' | 'number';
  /** In points. The `text` column takes the remaining width, which is at least this. */
  width: number;
  getText: (item: Item) => string | null;
}

interface Table<Item> {
  title: string;
  columns: TableColumn<Item>[];
  items: readonly Item[];
  /** Returns the text that is printed below the item's cells. */
  getNote?: (item: Item) => string;
  total?: { label: string; text: string };
}

/** In points: every column but the first. */
const NOTE_WIDTH = 400;
const NOTE_PADDING = 3;
const MAXIMUM_NOTE_LINES = 20;

function estimateTextHeight(text: string, width: number): number {
  return estimateLineCount(text, FONT_SIZES.body, width) * HEIGHTS.textLine;
}

/** Joins the lines of a note that could otherwise be taller than a page. */
function limitLineBreaks(note: string): string {
  const lines = note.split('\n');
  return lines.length > MAXIMUM_NOTE_LINES ? lines.join(' ') : note;
}

function renderHeader<Item>({ title, columns }: Table<Item>): Block {
  const cells = columns.map(({ header, type, width }) => {
    const style = type === 'text' ? '' : ` style="width: ${width}pt"`;
    return `<th class="${type}"${style}>${escapeHtml(header)}</th>`;
  });
  return {
    html: `<h2>${escapeHtml(title)}</h2><table><thead><tr>${cells.join('')}</tr></thead><tbody>`,
    height: HEIGHTS.tableTitle + HEIGHTS.tableHeader,
  };
}

function renderRow<Item>({ columns, getNote }: Table<Item>, item: Item): Block {
  let textHeight: number = HEIGHTS.textLine;
  const cells = columns.map(({ type, width, getText }) => {
    const text = getText(item) ?? MISSING_VALUE;
    if (type !== 'text') return `<td class="${type}">${escapeHtml(text)}</td>`;
    textHeight = estimateTextHeight(text, width);
    return `<td class="text">${renderUserText(text)}</td>`;
  });
  const row = { html: `<tr>${cells.join('')}</tr>`, height: textHeight + HEIGHTS.rowPadding };

  const note = limitLineBreaks(getNote?.(item) ?? '');
  if (note !== '') {
    row.html += `<tr class="note"><td></td><td colspan="${columns.length - 1}">${renderUserText(note)}</td></tr>`;
    row.height += estimateTextHeight(note, NOTE_WIDTH) + NOTE_PADDING;
  }
  return row;
}

export async function buildTableSection<Item>(
  table: Table<Item>,
  onProgress?: ProgressListener,
): Promise<Section> {
  const { columns, items, total } = table;
  const rows = await mapInChunks(items, (item) => renderRow(table, item), onProgress);

  // The total joins the last row's block, so that it never starts a page alone.
  const lastRow = rows.at(-1);
  if (lastRow && total) {
    const labelCell = `<td colspan="${columns.length - 1}">${escapeHtml(total.label)}</td>`;
    lastRow.html += `<tr class="total">${labelCell}<td class="number">${escapeHtml(total.text)}</td></tr>`;
    lastRow.height += HEIGHTS.textLine + HEIGHTS.rowPadding;
  }
  return { header: renderHeader(table), rows, closingHtml: '</tbody></table>' };
}
