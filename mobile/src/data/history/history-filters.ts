import type { EntryKind } from '@tankwatt/contract';
import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';

import {
  addDaysToDate,
  getMonthRange,
  toIsoDate,
  type DateRange,
  type IsoMonth,
} from '../../domain/dates';
import { getSearchTerms, normalizeSearchText } from '../../domain/text/search-text';
import { isRecordedInRange } from '../records/entry-conditions';
import { isNotDeleted } from '../records/record-tables';
import { entries } from '../schema/entries';

/** A null filter matches every entry. */
export interface HistoryFilters {
  searchQuery: string;
  vehicleId: string | null;
  kind: EntryKind | null;
  fuelTypeId: string | null;
  dateRange: DateRange | null;
}

export const NO_HISTORY_FILTERS: HistoryFilters = {
  searchQuery: '',
  vehicleId: null,
  kind: null,
  fuelTypeId: null,
  dateRange: null,
};

function createSearchCondition(
  term: string,
  fuelTypeNames: ReadonlyMap<string, string>,
): SQL | undefined {
  const fuelTypeIds = [...fuelTypeNames]
    .filter(([, name]) => normalizeSearchText(name).includes(term))
    .map(([id]) => id);
  // Unlike LIKE, instr has no wildcards, so % and _ in a term need no escaping.
  return or(
    sql`instr(${entries.searchText}, ${term}) > 0`,
    inArray(entries.fuelTypeId, fuelTypeIds),
  );
}

export function createFilterCondition(
  { searchQuery, vehicleId, kind, fuelTypeId, dateRange }: HistoryFilters,
  fuelTypeNames: ReadonlyMap<string, string>,
): SQL | undefined {
  return and(
    isNotDeleted(entries),
    vehicleId === null ? undefined : eq(entries.vehicleId, vehicleId),
    kind === null ? undefined : eq(entries.kind, kind),
    fuelTypeId === null ? undefined : eq(entries.fuelTypeId, fuelTypeId),
    dateRange === null ? undefined : isRecordedInRange(dateRange),
    ...getSearchTerms(searchQuery).map((term) => createSearchCondition(term, fuelTypeNames)),
  );
}

/** Of two ranges on one column SQLite seeks by either, so a query must hold only their overlap. */
function intersectRanges(first: DateRange, second: DateRange): DateRange {
  return {
    startDate: first.startDate > second.startDate ? first.startDate : second.startDate,
    endDate: first.endDate < second.endDate ? first.endDate : second.endDate,
  };
}

export function narrowToMonth(filters: HistoryFilters, month: IsoMonth): HistoryFilters {
  const monthRange = getMonthRange(month);
  return { ...filters, dateRange: intersectRanges(filters.dateRange ?? monthRange, monthRange) };
}

/** Ends the date filter at the last date that an entry up to `instantMs` has in any time zone. */
export function narrowToInstant(filters: HistoryFilters, instantMs: number): HistoryFilters {
  const { dateRange } = filters;
  if (dateRange === null) return filters;
  const endDate = addDaysToDate(toIsoDate(new Date(instantMs)), 2);
  return { ...filters, dateRange: intersectRanges(dateRange, { ...dateRange, endDate }) };
}
