import type { Vehicle } from '@tankwatt/contract';

import { addDaysToDate, isDateInRange, type DateRange, type IsoDate } from '../dates';
import { calculateDrivingPace, type OdometerReading } from '../figures/odometer';

const PACE_DAY_COUNT = 90;

export interface VehicleReadings {
  vehicle: Vehicle;
  /** Oldest first. */
  entryReadings: readonly OdometerReading[];
  serviceReadings: readonly OdometerReading[];
}

export interface VehicleProgress {
  odometerKm: number;
  /** The date on which `odometerKm` was read. */
  readingDate: IsoDate;
  /** Null when the recent readings give no pace. */
  kmPerDay: number | null;
}

interface LatestReading {
  odometerKm: number;
  /** Null for the start odometer. */
  date: IsoDate | null;
}

export function getPaceRange(today: IsoDate): DateRange {
  return { startDate: addDaysToDate(today, -PACE_DAY_COUNT), endDate: today };
}

/** Returns the last entry reading, or the highest service reading if that is higher. */
export function getLatestReading({
  vehicle,
  entryReadings,
  serviceReadings,
}: VehicleReadings): LatestReading {
  return serviceReadings.reduce<LatestReading>(
    (highest, reading) => (reading.odometerKm > highest.odometerKm ? reading : highest),
    entryReadings.at(-1) ?? { odometerKm: vehicle.startOdometer, date: null },
  );
}

export function getVehicleProgress(readings: VehicleReadings, today: IsoDate): VehicleProgress {
  const paceRange = getPaceRange(today);
  const paceReadings = [...readings.entryReadings, ...readings.serviceReadings]
    .filter((reading) => isDateInRange(reading.date, paceRange))
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
  const { odometerKm, date } = getLatestReading(readings);
  return { odometerKm, readingDate: date ?? today, kmPerDay: calculateDrivingPace(paceReadings) };
}
