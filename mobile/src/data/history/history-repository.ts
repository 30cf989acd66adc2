import type { Entry } from '@tankwatt/contract';
import { and, desc, sql, type SQL } from 'drizzle-orm';

import { getIsoMonth, getRecordedDate, type IsoMonth } from '../../domain/dates';
import type { Consumption } from '../../domain/figures/consumption';
import type { Database } from '../../platform/database';
import { findConflictingEntryIds } from '../entries/odometer-order-repository';
import { getEntryConsumptions } from '../figures/consumption-repository';
import { selectAmountSum } from '../records/amount-sum';
import { ENTRY_SORT_KEYS } from '../records/entry-conditions';
import { definePreparedQuery } from '../records/prepared-query';
import { getRecordColumns } from '../records/record-tables';
import { entries } from '../schema/entries';
import { fuelTypes } from '../schema/fuel-types';
import {
  createFilterCondition,
  narrowToInstant,
  narrowToMonth,
  NO_HISTORY_FILTERS,
  type HistoryFilters,
} from './history-filters';

export const HISTORY_PAGE_SIZE = 30;

export interface EntryListItem {
  entry: Entry;
  /** Null while a sync has delivered the entry but not its fuel type. */
  fuelTypeName: string | null;
  consumption: Consumption | null;
  hasOdometerConflict: boolean;
}

/** The sort keys of the last entry of a page. */
export interface HistoryCursor {
  instantMs: number;
  readingKm: number;
  id: string;
}

export interface HistoryPage {
  items: EntryListItem[];
  /** For each month of `items`, the total of all its matching entries, on any page. */
  monthTotals: Record<IsoMonth, number>;
  nextCursor: HistoryCursor | null;
}

const [instantKey, readingKey, idKey] = ENTRY_SORT_KEYS;

const getFuelTypeNamesQuery = definePreparedQuery((database) =>
  database.select({ id: fuelTypes.id, name: fuelTypes.name }).from(fuelTypes).prepare(),
);

/** Includes deleted fuel types, whose names History keeps. */
function getFuelTypeNames(database: Database): Map<string, string> {
  const rows = getFuelTypeNamesQuery(database).all();
  return new Map(rows.map(({ id, name }) => [id, name]));
}

function selectNewestRows(
  database: Database,
  condition: SQL | undefined,
  rowCount: number,
): { entry: Entry; cursor: HistoryCursor }[] {
  return database
    .select({
      entry: getRecordColumns('entry'),
      cursor: { instantMs: instantKey, readingKm: readingKey, id: idKey },
    })
    .from(entries)
    .where(condition)
    .orderBy(...ENTRY_SORT_KEYS.map(desc))
    .limit(rowCount)
    .all();
}

function isOlderThan({ instantMs, readingKm, id }: HistoryCursor): SQL {
  return sql`${instantKey} <= ${instantMs}
    and (${instantKey}, ${readingKey}, ${idKey}) < (${instantMs}, ${readingKm}, ${id})`;
}

function createPageCondition(
  filters: HistoryFilters,
  cursor: HistoryCursor | null,
  fuelTypeNames: ReadonlyMap<string, string>,
): SQL | undefined {
  if (cursor !== null) {
    const narrowedFilters = narrowToInstant(filters, cursor.instantMs);
    return and(isOlderThan(cursor), createFilterCondition(narrowedFilters, fuelTypeNames));
  }
  // Without any bound on the instant, SQLite plans a search as a scan of all rows and a sort.
  const instantBound =
    filters.dateRange === null ? sql`${instantKey} <= ${Number.MAX_SAFE_INTEGER}` : undefined;
  return and(instantBound, createFilterCondition(filters, fuelTypeNames));
}

function createListItems(
  database: Database,
  rows: readonly { entry: Entry }[],
  fuelTypeNames: ReadonlyMap<string, string>,
): EntryListItem[] {
  const listedEntries = rows.map((row) => row.entry);
  const consumptions = getEntryConsumptions(database, listedEntries);
  const conflictingIds = findConflictingEntryIds(
    database,
    listedEntries.map((entry) => entry.id),
  );
  return listedEntries.map((entry) => ({
    entry,
    fuelTypeName: fuelTypeNames.get(entry.fuelTypeId) ?? null,
    consumption: consumptions.get(entry.id) ?? null,
    hasOdometerConflict: conflictingIds.has(entry.id),
  }));
}

function sumTotalCost(database: Database, condition: SQL | undefined): number {
  const [row] = database
    .select({ totalCost: selectAmountSum(entries.totalCost) })
    .from(entries)
    .where(condition)
    .all();
  return row?.totalCost ?? 0;
}

/** Returns the entries that follow `cursor`, newest first. A null cursor gives the first page. */
export function getHistoryPage(
  database: Database,
  filters: HistoryFilters,
  cursor: HistoryCursor | null,
): HistoryPage {
  const fuelTypeNames = getFuelTypeNames(database);
  const pageCondition = createPageCondition(filters, cursor, fuelTypeNames);
  const rows = selectNewestRows(database, pageCondition, HISTORY_PAGE_SIZE + 1);
  const pageRows = rows.slice(0, HISTORY_PAGE_SIZE);
  const months = new Set(pageRows.map(({ entry }) => getIsoMonth(getRecordedDate(entry.dateTime))));

  return {
    items: createListItems(database, pageRows, fuelTypeNames),
    monthTotals: Object.fromEntries(
      [...months].map((month) => [
        month,
        sumTotalCost(database, createFilterCondition(narrowToMonth(filters, month), fuelTypeNames)),
      ]),
    ),
    nextCursor: rows.length > HISTORY_PAGE_SIZE ? (pageRows.at(-1)?.cursor ?? null) : null,
  };
}

export function listLatestEntries(
  database: Database,
  vehicleId: string,
  entryCount: number,
): EntryListItem[] {
  const fuelTypeNames = getFuelTypeNames(database);
  const condition = createFilterCondition({ ...NO_HISTORY_FILTERS, vehicleId }, fuelTypeNames);
  const rows = selectNewestRows(database, condition, entryCount);
  return createListItems(database, rows, fuelTypeNames);
}
