import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import type { Database } from '../platform/database';
import { useDataContext } from './data-provider';

/** The first key segment of every query that reads the device database. */
export const LOCAL_QUERY_SCOPE = 'local';

/** SQLite needs no network, and its rows change only through writes that invalidate the scope. */
export const LOCAL_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: Infinity,
  retry: false,
} as const;

export function useLocalQuery<Data>(
  key: QueryKey,
  read: (database: Database) => Data,
  { keepsPreviousData = false }: { keepsPreviousData?: boolean } = {},
): UseQueryResult<Data> {
  const { database } = useDataContext();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [LOCAL_QUERY_SCOPE, ...key],
    queryFn: () => read(database),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** Like `useLocalQuery`, for a small value that the first frame needs: it is read while rendering. */
export function useLocalValue<Data extends object>(
  key: QueryKey,
  read: (database: Database) => Data,
): Data {
  const { database } = useDataContext();
  const [initialValue] = useState(() => read(database));
  return useLocalQuery(key, read).data ?? initialValue;
}

/** Returns a function that refreshes only the local queries whose key starts with `name`. */
export function useRefreshLocalQueries(name: string): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_SCOPE, name] }),
    [queryClient, name],
  );
}
