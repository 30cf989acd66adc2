import type { Vehicle } from '@tankwatt/contract';
import { sql } from 'drizzle-orm';

import type { IsoDate } from '../../domain/dates';
import { estimateOdometerReadings, type OdometerReading } from '../../domain/odometer';
import type { Database } from '../../platform/database';
import { ENTRY_SORT_KEYS } from '../records/entry-conditions';
import { entries } from '../schema/entries';
import { LAST_DATE, ODOMETER_COLUMNS, selectPeriodRowIds } from './entry-selections';

export interface CurrentOdometer {
  odometerKm: number;
  /** Null when the reading is the start odometer. */
  date: IsoDate | null;
}

/**
 * Returns each vehicle's readings from `startDate` on, oldest first, or only its latest reading if
 * that is earlier.
 */
export function listRecentReadingsByVehicle(
  database: Database,
  vehicles: readonly Vehicle[],
  startDate: IsoDate,
): Map<string, OdometerReading[]> {
  const recentEntries = database
    .select({ ...ODOMETER_COLUMNS, vehicleId: entries.vehicleId })
    .from(entries)
    .where(sql`rowid in (${selectPeriodRowIds(vehicles, { startDate, endDate: LAST_DATE })})`)
    .orderBy(...ENTRY_SORT_KEYS)
    .all();

  function listReadings(vehicle: Vehicle): OdometerReading[] {
    const vehicleEntries = recentEntries.filter((entry) => entry.vehicleId === vehicle.id);
    const readings = estimateOdometerReadings(vehicle, vehicleEntries);
    return readings.filter((reading) => reading.date >= startDate || reading === readings.at(-1));
  }
  return new Map(vehicles.map((vehicle) => [vehicle.id, listReadings(vehicle)]));
}

export function listRecentReadings(
  database: Database,
  vehicle: Vehicle,
  startDate: IsoDate,
): OdometerReading[] {
  return listRecentReadingsByVehicle(database, [vehicle], startDate).get(vehicle.id) ?? [];
}

/** Returns the latest reading of the entries, which for a REEV can be an estimate. */
export function getCurrentOdometer(database: Database, vehicle: Vehicle): CurrentOdometer {
  const latestReading = listRecentReadings(database, vehicle, LAST_DATE).at(-1);
  return latestReading ?? { odometerKm: vehicle.startOdometer, date: null };
}
