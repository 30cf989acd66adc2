import type { Vehicle } from '@tankwatt/contract';

import { LAST_DATE, type IsoDate } from '../../domain/dates';
import { getLatestReading, type VehicleReadings } from '../../domain/reminders/vehicle-progress';
import type { Database } from '../../platform/database';
import { listRecentReadingsByVehicle } from '../figures/odometer-repository';
import { findRecord } from '../records/record-store';
import { listServiceReadings } from '../service-records/service-records-repository';

/**
 * Adds to each item its vehicle's latest readings and those from `startDate` on. Runs two
 * statements for any number of vehicles.
 */
export function attachReadings<Item extends { vehicle: Vehicle }>(
  database: Database,
  items: readonly Item[],
  startDate: IsoDate = LAST_DATE,
): (Item & VehicleReadings)[] {
  if (items.length === 0) return [];
  const vehicles = items.map((item) => item.vehicle);
  const entryReadingsByVehicle = listRecentReadingsByVehicle(database, vehicles, startDate);
  const serviceReadings = listServiceReadings(
    database,
    vehicles.map(({ id }) => id),
    startDate,
  );

  return items.map((item) => ({
    ...item,
    entryReadings: entryReadingsByVehicle.get(item.vehicle.id) ?? [],
    serviceReadings: serviceReadings.filter((reading) => reading.vehicleId === item.vehicle.id),
  }));
}

/** Returns null when the vehicle is unknown. */
export function findLatestOdometerKm(database: Database, vehicleId: string): number | null {
  const vehicle = findRecord(database, 'vehicle', vehicleId);
  const [readings] = attachReadings(database, vehicle === null ? [] : [{ vehicle }]);
  return readings === undefined ? null : getLatestReading(readings).odometerKm;
}
