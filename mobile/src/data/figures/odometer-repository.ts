import type { Vehicle } from '@tankwatt/contract';
import { sql } from 'drizzle-orm';

import { type IsoDate } from '../../domain/dates';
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

/** Returns the readings from `startDate` on, oldest first, or only the latest if it is earlier. */
export function listRecentReadings(
  database: Database,
  vehicle: Vehicle,
  startDate: IsoDate,
): OdometerReading[] {
  const recentEntries = database
    .select(ODOMETER_COLUMNS)
    .from(entries)
    .where(sql`rowid in (${selectPeriodRowIds([vehicle], { startDate, endDate: LAST_DATE })})`)
    .orderBy(...ENTRY_SORT_KEYS)
    .all();
  const readings = estimateOdometerReadings(vehicle, recentEntries);
  return readings.filter((reading) => reading.date >= startDate || reading === readings.at(-1));
}

/** Returns the latest reading of the entries, which for a REEV can be an estimate. */
export function getCurrentOdometer(database: Database, vehicle: Vehicle): CurrentOdometer {
  const latestReading = listRecentReadings(database, vehicle, LAST_DATE).at(-1);
  return latestReading ?? { odometerKm: vehicle.startOdometer, date: null };
}
