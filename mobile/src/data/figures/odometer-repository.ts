import type { Vehicle } from '@tankwatt/contract';

import { addDaysToDate, isDateInRange, type DateRange, type IsoDate } from '../../domain/dates';
import { calculateDrivingPace, estimateOdometerReadings } from '../../domain/odometer';
import type { Database } from '../../platform/database';
import { listPeriodEntries } from './period-repository';

export interface CurrentOdometer {
  odometerKm: number;
  /** Null when the reading is the start odometer. */
  date: IsoDate | null;
}

const PACE_DAY_COUNT = 90;
/** Follows every entry, so its period list holds only the latest readings. */
const FINAL_DATE_RANGE: DateRange = { startDate: '9999-12-31', endDate: '9999-12-31' };

/** Returns the latest reading of the entries, which for a REEV can be an estimate. */
export function getCurrentOdometer(database: Database, vehicle: Vehicle): CurrentOdometer {
  const latestEntries = listPeriodEntries(database, [vehicle], FINAL_DATE_RANGE);
  const latestReading = estimateOdometerReadings(vehicle, latestEntries).at(-1);
  return latestReading ?? { odometerKm: vehicle.startOdometer, date: null };
}

/** Returns km per day, or null unless the last 90 days have increasing readings on two dates. */
export function getDrivingPace(
  database: Database,
  vehicle: Vehicle,
  today: IsoDate,
): number | null {
  const range = { startDate: addDaysToDate(today, -PACE_DAY_COUNT), endDate: today };
  const readings = estimateOdometerReadings(vehicle, listPeriodEntries(database, [vehicle], range));
  return calculateDrivingPace(readings.filter((reading) => isDateInRange(reading.date, range)));
}
