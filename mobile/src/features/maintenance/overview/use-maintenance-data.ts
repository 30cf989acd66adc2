import type { ServiceRecord } from '@tankwatt/contract';

import { useReminderStatusesQuery } from '../../../data/reminders/reminders-hooks';
import {
  useServiceRecordsInRangeQuery,
  useServiceTotalsQuery,
} from '../../../data/service-records/service-records-hooks';
import type { ServiceTotals } from '../../../data/service-records/service-records-repository';
import { useVehiclesQuery } from '../../../data/vehicles/vehicles-hooks';
import type { ListedVehicle } from '../../../data/vehicles/vehicles-repository';
import { getMonthRange, type IsoMonth } from '../../../domain/dates';
import type { ReminderStatus } from '../../../domain/reminders/status';

export interface MaintenanceData {
  vehicles: ListedVehicle[];
  statuses: ReminderStatus[];
  monthServiceRecords: ServiceRecord[];
  serviceTotals: ServiceTotals;
}

interface MaintenanceDataResult {
  /** Null until every query has loaded. */
  data: MaintenanceData | null;
  isError: boolean;
  refetch: () => void;
}

/** A null `vehicleId` selects every vehicle. */
export function useMaintenanceData(
  vehicleId: string | null,
  month: IsoMonth,
): MaintenanceDataResult {
  const queries = [
    useVehiclesQuery(),
    useReminderStatusesQuery(null),
    useServiceRecordsInRangeQuery(vehicleId, getMonthRange(month)),
    useServiceTotalsQuery(vehicleId),
  ] as const;
  const [
    { data: vehicles },
    { data: allStatuses },
    { data: monthServiceRecords },
    { data: serviceTotals },
  ] = queries;
  const statuses = allStatuses?.filter(
    ({ reminder }) => vehicleId === null || reminder.vehicleId === vehicleId,
  );
  const isLoaded = vehicles && statuses && monthServiceRecords && serviceTotals;

  return {
    data: isLoaded ? { vehicles, statuses, monthServiceRecords, serviceTotals } : null,
    isError: queries.some((query) => query.isError),
    refetch: () => queries.forEach((query) => void query.refetch()),
  };
}
