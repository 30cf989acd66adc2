import type { Vehicle } from '@tankwatt/contract';

import { addDaysToDate, isDateInRange, type IsoDate } from '../../domain/dates';
import { calculateDrivingPace } from '../../domain/odometer';
import type { VehicleProgress } from '../../domain/reminders/status';
import type { Database } from '../../platform/database';
import {
  getCurrentOdometer,
  listRecentReadings,
  type CurrentOdometer,
} from '../figures/odometer-repository';
import {
  findHighestServiceReading,
  listServiceReadings,
} from '../service-records/service-records-repository';

const PACE_DAY_COUNT = 90;

/** Returns the higher of the entries' estimated odometer and the service records' readings. */
export function getLatestReading(database: Database, vehicle: Vehicle): CurrentOdometer {
  return raiseToServiceReading(database, vehicle, getCurrentOdometer(database, vehicle));
}

export function getVehicleProgress(
  database: Database,
  vehicle: Vehicle,
  today: IsoDate,
): VehicleProgress {
  const paceRange = { startDate: addDaysToDate(today, -PACE_DAY_COUNT), endDate: today };
  const entryReadings = listRecentReadings(database, vehicle, paceRange.startDate);
  const paceReadings = [...entryReadings, ...listServiceReadings(database, vehicle.id, paceRange)]
    .filter((reading) => isDateInRange(reading.date, paceRange))
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date));

  const entryReading = entryReadings.at(-1) ?? { odometerKm: vehicle.startOdometer, date: null };
  const { odometerKm, date } = raiseToServiceReading(database, vehicle, entryReading);
  return { odometerKm, readingDate: date ?? today, kmPerDay: calculateDrivingPace(paceReadings) };
}

function raiseToServiceReading(
  database: Database,
  vehicle: Vehicle,
  entryReading: CurrentOdometer,
): CurrentOdometer {
  const serviceReading = findHighestServiceReading(database, vehicle.id);
  if (serviceReading === null) return entryReading;
  return serviceReading.odometerKm > entryReading.odometerKm ? serviceReading : entryReading;
}
