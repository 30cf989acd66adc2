import type { CsvRow } from '../parser/csv-rows';
import { splitSections } from '../parser/sections';
import type { Cells, SourceFile, SourceRecord, SourceTable, Table } from '../parser/source-file';
import {
  countCells,
  createUnreadableTable,
  HEADER_SEARCH_ROW_COUNT,
  joinNoteParts,
  normalizeHeader,
  pickCells,
} from '../parser/tables';
import { findDistanceUnits, findQuantityUnits } from '../values/unit-text';

/** The columns that moved between versions of Drivvo. Each list starts with the widest layout. */
interface Layout {
  width: number;
  columns: { location: number; note: number; title?: number };
}

const REFUELLING_LAYOUTS: Layout[] = [
  { width: 29, columns: { location: 23, note: 27 } },
  { width: 24, columns: { location: 19, note: 23 } },
  { width: 21, columns: { location: 18, note: 20 } },
];
const EXPENSE_LAYOUTS: Layout[] = [
  { width: 13, columns: { location: 4, note: 8, title: 9 } },
  { width: 9, columns: { location: 4, note: 8 } },
  { width: 7, columns: { location: 4, note: 6 } },
];
const SERVICE_LAYOUTS: Layout[] = [
  { width: 12, columns: { location: 4, note: 7, title: 8 } },
  { width: 8, columns: { location: 4, note: 7 } },
  { width: 6, columns: { location: 4, note: 5 } },
];

const SHARED_COLUMNS = { odometer: 0, date: 1 };
const COST_COLUMNS = { ...SHARED_COLUMNS, totalCost: 2, serviceTitle: 3 };
/** A refuelling has three fuel slots with the same five columns. */
const SLOT_START_INDEXES = [2, 7, 12];
const SLOT_COLUMNS = { fuelType: 0, unitPrice: 1, totalCost: 2, quantity: 3, full: 4 };
const EFFICIENCY_INDEX = 17;

function readSlots(cells: readonly string[]): Cells[] {
  return SLOT_START_INDEXES.map((startIndex) => pickCells(cells.slice(startIndex), SLOT_COLUMNS));
}

/** Headers are translated, so the header is the first row that starts like `Odometer (km)`. */
function findTable(rows: readonly CsvRow[], layouts: readonly Layout[]): (Table & Layout) | null {
  const headerIndex = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .findIndex(({ cells }) => /[(（]/.test(cells[0] ?? '') && countCells(cells) > 2);
  const header = rows[headerIndex]?.cells ?? [];
  const layout = layouts.find(({ width }) => header[width - 1]?.trim());
  if (layout === undefined) return null;
  const requiredCellCount = Math.min(layout.columns.location, EFFICIENCY_INDEX);
  return { ...layout, header, rows: rows.slice(headerIndex + 1), requiredCellCount };
}

/** The flag of an unused slot is the word for no in the language of the file. */
function findWordForNo(rows: readonly CsvRow[]): string | null {
  const slots = rows.slice(0, HEADER_SEARCH_ROW_COUNT).flatMap(({ cells }) => readSlots(cells));
  const word = slots.findLast((slot) => !slot.fuelType && slot.full)?.full;
  return word === undefined ? null : normalizeHeader(word);
}

function readRefuellingTable(rows: CsvRow[] = []): SourceTable {
  const table = findTable(rows, REFUELLING_LAYOUTS);
  const slotHeaders = readSlots(table?.header ?? []).map((slot) => slot.quantity);
  if (table === null || new Set(slotHeaders).size > 1) return createUnreadableTable(rows);
  const columns = { ...SHARED_COLUMNS, ...table.columns, efficiency: EFFICIENCY_INDEX };
  const wordForNo = findWordForNo(table.rows);

  function readRow(cells: readonly string[]): SourceRecord[] {
    const { date, odometer, location, note, efficiency = '' } = pickCells(cells, columns);
    const slots = readSlots(cells).filter((slot, index) => index === 0 || slot.fuelType);
    return slots.map((slot, index) => ({
      ...slot,
      type: 'entry',
      date,
      odometer,
      unit: index === 0 && /kwh/i.test(efficiency) ? 'kWh' : undefined,
      full: wordForNo && slot.full ? String(normalizeHeader(slot.full) !== wordForNo) : slot.full,
      note: joinNoteParts(note, location),
    }));
  }
  return { ...table, readRow };
}

function readCostTable(layouts: readonly Layout[], rows: CsvRow[] = []): SourceTable {
  const table = findTable(rows, layouts);
  if (table === null) return createUnreadableTable(rows);
  const columns = { ...COST_COLUMNS, ...table.columns };

  function readRow(row: readonly string[]): SourceRecord[] {
    const { title, location, ...cells } = pickCells(row, columns);
    const note = joinNoteParts(cells.note, location);
    return [{ ...cells, type: 'service', serviceTitle: title || cells.serviceTitle, note }];
  }
  return { ...table, readRow };
}

export function readDrivvoFile(rows: readonly CsvRow[]): SourceFile | null {
  const { sections, ignoredSections } = splitSections(rows, ['refuelling', 'expense', 'service']);
  const refuellingTable = readRefuellingTable(sections.refuelling);
  const tables = [
    refuellingTable,
    readCostTable(EXPENSE_LAYOUTS, sections.expense),
    readCostTable(SERVICE_LAYOUTS, sections.service),
  ];
  const firstHeader = tables.find(({ header }) => header.length > 0)?.header;
  if (firstHeader === undefined) return null;
  const priceHeader = readSlots(refuellingTable.header)[0]?.unitPrice;

  return {
    format: 'drivvo',
    tables,
    distanceUnits: findDistanceUnits(firstHeader[SHARED_COLUMNS.odometer]),
    // Each charge states its unit, and a header in kWh does not apply to the fill-ups of a hybrid.
    quantityUnits: findQuantityUnits(priceHeader).filter((unit) => unit !== 'kWh'),
    ignoredSections,
  };
}
