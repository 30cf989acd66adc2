import type { Entry, Vehicle } from '@tankwatt/contract';

import { countDaysBetween, isDateInRange, type DateRange, type IsoDate } from '../dates';
import { compareDistances } from '../units';

export type StartReadings = Pick<Vehicle, 'startOdometer' | 'startEvOdometer'>;

export interface OdometerEntry extends Pick<Entry, 'odometer' | 'evOdometer'> {
  instantMs: number;
  localDate: IsoDate;
}

export interface OdometerReading {
  date: IsoDate;
  odometerKm: number;
}

export interface PeriodDistance {
  openingOdometerKm: number;
  closingOdometerKm: number;
  distanceKm: number;
}

/**
 * Returns the main odometer at each of `entries` that has a reading, oldest first like `entries`.
 * Where only the electric odometer was read, it is the last main reading plus the electric
 * distance since then, capped at the next main reading. No result is below the start odometer.
 */
export function estimateOdometerReadings(
  vehicle: StartReadings,
  entries: readonly OdometerEntry[],
): OdometerReading[] {
  const readings: OdometerReading[] = [];
  let uncappedReadings: OdometerReading[] = [];
  let mainKm = vehicle.startOdometer;
  let electricBaselineKm = vehicle.startEvOdometer;
  let lastElectricEntry: OdometerEntry | null = null;

  for (const entry of entries) {
    if (entry.evOdometer !== null) lastElectricEntry = entry;

    if (entry.odometer !== null) {
      const capKm = Math.max(mainKm, entry.odometer);
      for (const reading of uncappedReadings) {
        reading.odometerKm = Math.min(reading.odometerKm, capKm);
      }
      uncappedReadings = [];
      mainKm = Math.max(vehicle.startOdometer, entry.odometer);
      electricBaselineKm =
        lastElectricEntry?.instantMs === entry.instantMs ? lastElectricEntry.evOdometer : null;
      readings.push({ date: entry.localDate, odometerKm: mainKm });
    } else if (entry.evOdometer !== null) {
      electricBaselineKm ??= entry.evOdometer;
      const electricKm = Math.max(0, entry.evOdometer - electricBaselineKm);
      const reading = { date: entry.localDate, odometerKm: mainKm + electricKm };
      readings.push(reading);
      uncappedReadings.push(reading);
    }
  }
  return readings;
}

/** Measures from the last reading before `range`, or `startKm`, to the highest reading in it. */
export function measurePeriodDistance(
  readings: readonly OdometerReading[],
  startKm: number,
  range: DateRange,
): PeriodDistance {
  let openingOdometerKm = startKm;
  let highestKm = startKm;
  for (const { date, odometerKm } of readings) {
    if (date < range.startDate) openingOdometerKm = Math.max(startKm, odometerKm);
    else if (date <= range.endDate) highestKm = Math.max(highestKm, odometerKm);
  }
  const hasMoved = compareDistances(highestKm, openingOdometerKm) > 0;
  const closingOdometerKm = hasMoved ? highestKm : openingOdometerKm;
  return {
    openingOdometerKm,
    closingOdometerKm,
    distanceKm: closingOdometerKm - openingOdometerKm,
  };
}

/** Returns null unless `range` has an electric reading that follows another. */
export function measureElectricDistanceKm(
  vehicle: StartReadings,
  entries: readonly OdometerEntry[],
  range: DateRange,
): number | null {
  const readings: OdometerReading[] = [];
  for (const { localDate, evOdometer } of entries) {
    if (evOdometer !== null) readings.push({ date: localDate, odometerKm: evOdometer });
  }
  const periodReadings = readings.filter(({ date }) => isDateInRange(date, range));
  const previousReading = readings.filter(({ date }) => date < range.startDate).at(-1);
  const knownStartKm = vehicle.startEvOdometer ?? previousReading?.odometerKm;
  const [firstReading, secondReading] = periodReadings;
  if (firstReading === undefined) return null;
  if (knownStartKm === undefined && secondReading === undefined) return null;
  return measurePeriodDistance(readings, knownStartKm ?? firstReading.odometerKm, range).distanceKm;
}

/** Returns km per day from the first to the last of `readings`, or null if either span is 0. */
export function calculateDrivingPace(readings: readonly OdometerReading[]): number | null {
  const firstReading = readings.at(0);
  const lastReading = readings.at(-1);
  if (firstReading === undefined || lastReading === undefined) return null;

  const dayCount = countDaysBetween(firstReading.date, lastReading.date);
  const distanceKm = lastReading.odometerKm - firstReading.odometerKm;
  return dayCount > 0 && compareDistances(distanceKm, 0) > 0 ? distanceKm / dayCount : null;
}
