import type { Vehicle } from '@tankwatt/contract';
import { sql, type SQL } from 'drizzle-orm';

import type { DateRange } from '../../domain/dates';
import {
  calculatePeriodFigures,
  type PeriodEntry,
  type PeriodFigures,
} from '../../domain/period-figures';
import type { Database } from '../../platform/database';
import { ENTRY_SORT_KEYS, getInstantBounds } from '../records/entry-conditions';
import { entries } from '../schema/entries';

export function getPeriodFigures(
  database: Database,
  vehicle: Vehicle,
  range: DateRange,
): PeriodFigures {
  return calculatePeriodFigures(vehicle, listPeriodEntries(database, [vehicle], range), range);
}

/**
 * Returns the entries of `range` and the few outside it that its readings depend on, oldest first.
 * The figures of `range` are the same from this list as from the whole history.
 */
export function listPeriodEntries(
  database: Database,
  vehicles: readonly Vehicle[],
  range: DateRange,
): (PeriodEntry & { vehicleId: string })[] {
  const { vehicleId, instantMs, localDate, kind, odometer, evOdometer, quantity, totalCost } =
    entries;
  return database
    .select({ vehicleId, instantMs, localDate, kind, odometer, evOdometer, quantity, totalCost })
    .from(entries)
    .where(sql`rowid in (${selectPeriodRowIds(vehicles, range)})`)
    .orderBy(...ENTRY_SORT_KEYS)
    .all();
}

/**
 * Adds four readings to the range: the last main and the last electric reading before it, the
 * electric reading that the odometer estimate counts from, and the main reading that caps it.
 */
function selectPeriodRowIds(vehicles: readonly Vehicle[], range: DateRange): SQL {
  const { startMs, endMs } = getInstantBounds(range);
  return sql`
    with
      live as not materialized (select rowid as row_id, * from entries where deleted = 0),
      main as not materialized (select * from live where odometer is not null),
      electric as not materialized (select * from live where ev_odometer is not null),
      vehicle as (
        select
          value as id,
          (select max(instant_ms) from main
            where vehicle_id = value and instant_ms < ${startMs}) as last_main_ms
        from json_each(${JSON.stringify(vehicles.map((vehicle) => vehicle.id))})
      )
    select row_id from vehicle cross join live
    where live.vehicle_id = vehicle.id and live.instant_ms between ${startMs} and ${endMs}
    union all
    select row_id from vehicle cross join live
    where live.vehicle_id = vehicle.id and live.instant_ms in (
      last_main_ms,
      (select max(instant_ms) from electric
        where vehicle_id = vehicle.id and instant_ms < ${startMs}),
      (select min(instant_ms) from electric
        where vehicle_id = vehicle.id
          and instant_ms >= coalesce(last_main_ms, ${Number.MIN_SAFE_INTEGER})),
      (select min(instant_ms) from main
        where vehicle_id = vehicle.id and instant_ms > ${endMs})
    )`;
}
