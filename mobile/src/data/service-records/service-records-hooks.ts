import type { ServiceRecord } from '@tankwatt/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { DateRange } from '../../domain/dates';
import { useDataContext } from '../data-provider';
import { useLocalMutation } from '../local-mutation';
import { LOCAL_QUERY_OPTIONS, LOCAL_QUERY_SCOPE, useLocalQuery } from '../local-query';
import { findRecord } from '../records/record-store';
import { updateRecord } from '../records/write-record';
import {
  createServiceRecord,
  updateServiceRecord,
  type ServiceRecordFields,
} from './service-record-writes';
import {
  getServiceTotals,
  listServiceRecordPage,
  listServiceRecordsInRange,
  SERVICE_RECORD_PAGE_SIZE,
  type ServiceRecordCursor,
  type ServiceTotals,
} from './service-records-repository';

/** The result is null when `id` is unknown. */
export function useServiceRecordQuery(id: string): UseQueryResult<ServiceRecord | null> {
  return useLocalQuery(['serviceRecords', 'record', id], (database) =>
    findRecord(database, 'serviceRecord', id),
  );
}

export function useServiceRecordsInRangeQuery(
  vehicleId: string | null,
  range: DateRange,
): UseQueryResult<ServiceRecord[]> {
  return useLocalQuery(
    ['serviceRecords', 'range', vehicleId, range],
    (database) => listServiceRecordsInRange(database, vehicleId, range),
    { keepsPreviousData: true },
  );
}

export function useServiceTotalsQuery(vehicleId: string | null): UseQueryResult<ServiceTotals> {
  return useLocalQuery(
    ['serviceRecords', 'totals', vehicleId],
    (database) => getServiceTotals(database, vehicleId),
    { keepsPreviousData: true },
  );
}

/** The result holds the records of all loaded pages, newest first. */
export function useServiceHistoryQuery(
  vehicleId: string | null,
): UseInfiniteQueryResult<ServiceRecord[]> {
  const { database } = useDataContext();
  return useInfiniteQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [LOCAL_QUERY_SCOPE, 'serviceRecords', 'history', vehicleId],
    queryFn: ({ pageParam }) => listServiceRecordPage(database, vehicleId, pageParam),
    initialPageParam: null as ServiceRecordCursor | null,
    getNextPageParam: (page) => (page.length === SERVICE_RECORD_PAGE_SIZE ? page.at(-1) : null),
    placeholderData: keepPreviousData,
    select: ({ pages }) => pages.flat(),
  });
}

export function useCreateServiceRecordMutation(): UseMutationResult<
  string,
  Error,
  ServiceRecordFields
> {
  return useLocalMutation(createServiceRecord);
}

export function useUpdateServiceRecordMutation(): UseMutationResult<
  void,
  Error,
  { id: string; changes: Partial<ServiceRecordFields> }
> {
  return useLocalMutation((context, { id, changes }) => updateServiceRecord(context, id, changes));
}

export function useSetServiceRecordDeletedMutation(): UseMutationResult<
  void,
  Error,
  { id: string; deleted: boolean }
> {
  return useLocalMutation((context, { id, deleted }) =>
    updateRecord(context, 'serviceRecord', id, { deleted }),
  );
}
