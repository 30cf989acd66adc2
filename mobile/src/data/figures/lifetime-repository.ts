import { count } from 'drizzle-orm';

import { LAST_DATE } from '../../domain/dates';
import { calculateCostPer100Km } from '../../domain/figures/period-figures';
import type { Database } from '../../platform/database';
import { selectAmountSum } from '../records/amount-sum';
import { isNotDeleted } from '../records/record-tables';
import { entries } from '../schema/entries';
import { listVehicles } from '../vehicles/vehicles-repository';
import { listRecentReadingsByVehicle } from './odometer-repository';

export interface LifetimeFigures {
  odometerKm: number;
  costPer100Km: number | null;
  totalCost: number;
  entryCount: number;
}

/** Returns the figures of every vehicle by its id, archived vehicles included. */
export function getLifetimeFigures(database: Database): Record<string, LifetimeFigures> {
  const totals = database
    .select({
      vehicleId: entries.vehicleId,
      totalCost: selectAmountSum(entries.totalCost),
      entryCount: count(),
    })
    .from(entries)
    .where(isNotDeleted(entries))
    .groupBy(entries.vehicleId)
    .all();
  const vehicles = listVehicles(database);
  const latestReadings = listRecentReadingsByVehicle(database, vehicles, LAST_DATE);

  return Object.fromEntries(
    vehicles.map((vehicle) => {
      const { totalCost = 0, entryCount = 0 } =
        totals.find(({ vehicleId }) => vehicleId === vehicle.id) ?? {};
      const odometerKm =
        latestReadings.get(vehicle.id)?.at(-1)?.odometerKm ?? vehicle.startOdometer;
      const costPer100Km = calculateCostPer100Km(totalCost, odometerKm - vehicle.startOdometer);
      return [vehicle.id, { odometerKm, costPer100Km, totalCost, entryCount }];
    }),
  );
}
