import type { Vehicle } from '@tankwatt/contract';
import { sql } from 'drizzle-orm';

import { LAST_DATE, type IsoDate } from '../../domain/dates';
import { estimateOdometerReadings, type OdometerReading } from '../../domain/figures/odometer';
import type { Database } from '../../platform/database';
import { ENTRY_SORT_KEYS } from '../records/entry-conditions';
import { definePreparedQuery } from '../records/prepared-query';
import { entries } from '../schema/entries';
import { getPeriodParameters, ODOMETER_COLUMNS, PERIOD_ROW_IDS } from './entry-selections';

const getOdometerEntriesQuery = definePreparedQuery((database) =>
  database
    .select({ ...ODOMETER_COLUMNS, vehicleId: entries.vehicleId })
    .from(entries)
    .where(sql`rowid in (${PERIOD_ROW_IDS})`)
    .orderBy(...ENTRY_SORT_KEYS)
    .prepare(),
);

/**
 * Returns each vehicle's readings from `startDate` on, oldest first, or only its latest reading if
 * that is earlier.
 */
export function listRecentReadingsByVehicle(
  database: Database,
  vehicles: readonly Vehicle[],
  startDate: IsoDate,
): Map<string, OdometerReading[]> {
  const recentEntries = getOdometerEntriesQuery(database).all(
    getPeriodParameters(vehicles, { startDate, endDate: LAST_DATE }),
  );

  function listReadings(vehicle: Vehicle): OdometerReading[] {
    const vehicleEntries = recentEntries.filter((entry) => entry.vehicleId === vehicle.id);
    const readings = estimateOdometerReadings(vehicle, vehicleEntries);
    return readings.filter((reading) => reading.date >= startDate || reading === readings.at(-1));
  }
  return new Map(vehicles.map((vehicle) => [vehicle.id, listReadings(vehicle)]));
}
