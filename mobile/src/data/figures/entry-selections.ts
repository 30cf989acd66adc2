import { ENTRY_KINDS, type Vehicle } from '@tankwatt/contract';
import { sql, type SQL } from 'drizzle-orm';

import type { DateRange } from '../../domain/dates';
import { DISTANCE_TOLERANCE_KM } from '../../domain/units';
import { getInstantBounds } from '../records/entry-conditions';
import { hasIdIn } from '../records/record-tables';
import { entries } from '../schema/entries';

const {
  instantMs,
  localDate,
  kind,
  odometer,
  evOdometer,
  quantity,
  totalCost,
  full,
  missedPrevious,
} = entries;

/** The end of a range that includes every later entry. */
export const LAST_DATE = '9999-12-31';

export const ODOMETER_COLUMNS = { instantMs, localDate, odometer, evOdometer };
export const PERIOD_COLUMNS = { ...ODOMETER_COLUMNS, kind, quantity, totalCost };
export const CONSUMPTION_COLUMNS = { kind, odometer, evOdometer, quantity, full, missedPrevious };

/**
 * Selects the entries of `range` and four readings outside it: the last main and the last electric
 * reading before it, the electric reading that the odometer estimate counts from, and the main
 * reading that caps the estimate. They give the same distances as the whole history.
 */
export function selectPeriodRowIds(vehicles: readonly Vehicle[], range: DateRange): SQL {
  const { startMs, endMs } = getInstantBounds(range);
  const mainEntries = sql.raw(
    'entries where deleted = 0 and odometer is not null and vehicle_id = vehicle.value',
  );
  const electricEntries = sql.raw(
    'entries where deleted = 0 and ev_odometer is not null and vehicle_id = vehicle.value',
  );
  const lastMainMs = sql`(select max(instant_ms) from ${mainEntries} and instant_ms < ${startMs})`;
  const vehicleEntries = sql`${listVehicleIds(vehicles)} as vehicle
    cross join entries where deleted = 0 and vehicle_id = vehicle.value`;
  return sql`
    select entries.rowid from ${vehicleEntries} and instant_ms between ${startMs} and ${endMs}
    union all
    select entries.rowid from ${vehicleEntries} and instant_ms in (
      ${lastMainMs},
      (select max(instant_ms) from ${electricEntries} and instant_ms < ${startMs}),
      (select min(instant_ms) from ${electricEntries}
        and instant_ms >= coalesce(${lastMainMs}, ${Number.MIN_SAFE_INTEGER})),
      (select min(instant_ms) from ${mainEntries} and instant_ms > ${endMs})
    )`;
}

/**
 * For each of `fullEntryIds`, selects the entries of its vehicle and kind from
 * the previous full entry to the next one at another odometer, so that top-ups are included.
 * Of the intervals in the selection, only those that end at one of them are complete.
 */
export function selectIntervalRowIds(fullEntryIds: readonly string[]): SQL {
  const otherFullEntries = sql.raw(`entries as other where deleted = 0 and is_full = 1
    and vehicle_id = entries.vehicle_id and kind = entries.kind`);
  const isTopUp = sql`
    abs(coalesce(odometer - entries.odometer, ev_odometer - entries.ev_odometer))
      <= ${DISTANCE_TOLERANCE_KM}`;
  return sql`
    select member.rowid from entries cross join entries as member
    where ${hasIdIn(entries, fullEntryIds)}
      and member.deleted = 0 and member.vehicle_id = entries.vehicle_id
      and member.kind = entries.kind
      and member.instant_ms >= coalesce(
        (select max(instant_ms) from ${otherFullEntries} and instant_ms < entries.instant_ms),
        entries.instant_ms
      )
      and member.instant_ms <= coalesce(
        (select min(instant_ms) from ${otherFullEntries} and instant_ms > entries.instant_ms
          and (${isTopUp}) is not true),
        (select max(instant_ms) from ${otherFullEntries})
      )`;
}

/** For each vehicle and kind, selects the full-to-full interval that is open when `range` starts. */
export function selectOpenIntervalRowIds(vehicles: readonly Vehicle[], range: DateRange): SQL {
  const { startMs } = getInstantBounds(range);
  const fullEntries = sql.raw(`entries as other where deleted = 0 and is_full = 1
    and vehicle_id = vehicle.value and kind = entry_kind.value`);
  return sql`
    select entries.rowid from ${listVehicleIds(vehicles)} as vehicle
    cross join json_each(${JSON.stringify(ENTRY_KINDS)}) as entry_kind
    cross join entries
    where deleted = 0 and vehicle_id = vehicle.value and kind = entry_kind.value
      and instant_ms >= (select max(instant_ms) from ${fullEntries} and instant_ms < ${startMs})
      and instant_ms < (select min(instant_ms) from ${fullEntries} and instant_ms >= ${startMs})`;
}

function listVehicleIds(vehicles: readonly Vehicle[]): SQL {
  return sql`json_each(${JSON.stringify(vehicles.map((vehicle) => vehicle.id))})`;
}
