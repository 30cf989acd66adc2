import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useDataContext } from '../data-provider';
import { LOCAL_QUERY_OPTIONS, LOCAL_QUERY_SCOPE, useLocalQuery } from '../local-query';
import { getHistoryFilterOptions, type HistoryFilterOptions } from './filter-options-repository';
import type { HistoryFilters } from './history-filters';
import {
  getHistoryPage,
  listLatestEntries,
  type EntryListItem,
  type HistoryCursor,
  type HistoryPage,
} from './history-repository';

export function useHistoryQuery(
  filters: HistoryFilters,
): UseInfiniteQueryResult<InfiniteData<HistoryPage>> {
  const { database } = useDataContext();
  return useInfiniteQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [LOCAL_QUERY_SCOPE, 'history', filters],
    queryFn: ({ pageParam }) => getHistoryPage(database, filters, pageParam),
    initialPageParam: null as HistoryCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });
}

export function useHistoryFilterOptionsQuery(): UseQueryResult<HistoryFilterOptions> {
  return useLocalQuery(['historyFilterOptions'], getHistoryFilterOptions);
}

export function useLatestEntriesQuery(
  vehicleId: string,
  entryCount: number,
): UseQueryResult<EntryListItem[]> {
  return useLocalQuery(['latestEntries', vehicleId, entryCount], (database) =>
    listLatestEntries(database, vehicleId, entryCount),
  );
}
