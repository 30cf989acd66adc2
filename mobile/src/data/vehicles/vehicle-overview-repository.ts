import type { Database } from '../../platform/database';
import { getLifetimeFigures, type LifetimeFigures } from '../figures/lifetime-repository';
import { listVehicles, type ListedVehicle } from './vehicles-repository';

export interface VehicleOverview {
  vehicle: ListedVehicle;
  figures: LifetimeFigures;
}

/** Includes archived vehicles. */
export function listVehicleOverviews(database: Database): VehicleOverview[] {
  const figuresByVehicleId = getLifetimeFigures(database);
  return listVehicles(database).flatMap((vehicle) => {
    const figures = figuresByVehicleId[vehicle.id];
    return figures === undefined ? [] : [{ vehicle, figures }];
  });
}
