import type { Vehicle } from '@tankwatt/contract';
import type { UseQueryResult } from '@tanstack/react-query';

import type { MonthlyPeriod } from '../../domain/figures/monthly-period';
import type { VehicleFigures } from '../../domain/figures/vehicle-figures';
import { useLocalQuery } from '../local-query';
import type { ListedVehicle } from '../vehicles/vehicles-repository';
import { getStatistics, getVehicleFigures, type Statistics } from './statistics-repository';

export function useVehicleFiguresQuery(
  vehicle: Vehicle,
  period: MonthlyPeriod,
): UseQueryResult<VehicleFigures> {
  return useLocalQuery(['vehicleFigures', vehicle, period.range], (database) =>
    getVehicleFigures(database, vehicle, period),
  );
}

export function useStatisticsQuery(
  vehicles: readonly ListedVehicle[],
  period: MonthlyPeriod,
): UseQueryResult<Statistics> {
  return useLocalQuery(
    ['statistics', vehicles, period.range],
    (database) => getStatistics(database, vehicles, period),
    { keepsPreviousData: true },
  );
}
