import type { Vehicle } from '@tankwatt/contract';

import type { IsoDate } from '../../domain/dates';
import type { VehicleProgress } from '../../domain/reminders/status';
import type { Database } from '../../platform/database';
import {
  getCurrentOdometer,
  getDrivingPace,
  type CurrentOdometer,
} from '../figures/odometer-repository';
import { findHighestServiceReading } from '../service-records/service-records-repository';

/** Returns the higher of the entries' estimated odometer and the service records' readings. */
export function getLatestReading(database: Database, vehicle: Vehicle): CurrentOdometer {
  const entryReading = getCurrentOdometer(database, vehicle);
  const serviceReading = findHighestServiceReading(database, vehicle.id);
  if (serviceReading === null) return entryReading;
  return serviceReading.odometerKm > entryReading.odometerKm ? serviceReading : entryReading;
}

export function getVehicleProgress(
  database: Database,
  vehicle: Vehicle,
  today: IsoDate,
): VehicleProgress {
  const { odometerKm, date } = getLatestReading(database, vehicle);
  return {
    odometerKm,
    readingDate: date ?? today,
    kmPerDay: getDrivingPace(database, vehicle, today),
  };
}
