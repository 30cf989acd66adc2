import { ENTRY_KINDS, type Vehicle } from '@tankwatt/contract';
import { sql } from 'drizzle-orm';

import type { DateRange } from '../../domain/dates';
import { DISTANCE_TOLERANCE_KM } from '../../domain/units';
import { getInstantBounds } from '../records/entry-conditions';
import { entries } from '../schema/entries';

const { instantMs, localDate, odometer, evOdometer } = entries;
const { kind, quantity, totalCost, full, missedPrevious } = entries;

export const ODOMETER_COLUMNS = { instantMs, localDate, odometer, evOdometer };
export const PERIOD_COLUMNS = { ...ODOMETER_COLUMNS, kind, quantity, totalCost };
export const CONSUMPTION_COLUMNS = { kind, odometer, evOdometer, quantity, full, missedPrevious };

/** Returns the placeholder values of `PERIOD_ROW_IDS` and `OPEN_INTERVAL_ROW_IDS`. */
export function getPeriodParameters(
  vehicles: readonly Vehicle[],
  range: DateRange,
): { vehicleIds: string; startMs: number; endMs: number } {
  return { vehicleIds: JSON.stringify(vehicles.map(({ id }) => id)), ...getInstantBounds(range) };
}

const startMs = sql.placeholder('startMs');
const endMs = sql.placeholder('endMs');
const eachVehicle = sql`json_each(${sql.placeholder('vehicleIds')}) as vehicle`;
const vehicleEntries = sql`entries where deleted = 0 and vehicle_id = vehicle.value`;
const mainEntries = sql`${vehicleEntries} and odometer is not null`;
const electricEntries = sql`${vehicleEntries} and ev_odometer is not null`;
const lastMainMs = sql`(select max(instant_ms) from ${mainEntries} and instant_ms < ${startMs})`;

/**
 * The entries of a range and four readings outside it: the last main and the last electric reading
 * before it, the electric reading that the odometer estimate counts from, and the main reading that
 * caps the estimate. They give the same distances as the whole history.
 */
export const PERIOD_ROW_IDS = sql`
  select entries.rowid from ${eachVehicle} cross join ${vehicleEntries}
    and instant_ms between ${startMs} and ${endMs}
  union all
  select entries.rowid from ${eachVehicle} cross join ${vehicleEntries} and instant_ms in (
    ${lastMainMs},
    (select max(instant_ms) from ${electricEntries} and instant_ms < ${startMs}),
    (select min(instant_ms) from ${electricEntries}
      and instant_ms >= coalesce(${lastMainMs}, ${Number.MIN_SAFE_INTEGER})),
    (select min(instant_ms) from ${mainEntries} and instant_ms > ${endMs})
  )`;

const fullEntriesOfKind = sql`entries as other where deleted = 0 and is_full = 1
  and vehicle_id = vehicle.value and kind = entry_kind.value`;

/** For each vehicle and kind, the full-to-full interval that is open when a range starts. */
export const OPEN_INTERVAL_ROW_IDS = sql`
  select entries.rowid from ${eachVehicle}
  cross join json_each(${JSON.stringify(ENTRY_KINDS)}) as entry_kind
  cross join ${vehicleEntries} and kind = entry_kind.value
    and instant_ms >= (select max(instant_ms) from ${fullEntriesOfKind} and instant_ms < ${startMs})
    and instant_ms < (select min(instant_ms) from ${fullEntriesOfKind} and instant_ms >= ${startMs})`;

const otherFullEntries = sql`entries as other where deleted = 0 and is_full = 1
  and vehicle_id = entries.vehicle_id and kind = entries.kind`;
const isTopUp = sql`abs(coalesce(odometer - entries.odometer, ev_odometer - entries.ev_odometer))
  <= ${DISTANCE_TOLERANCE_KM}`;

/**
 * For each id in the JSON placeholder `fullEntryIds`, the entries of its vehicle and kind from the
 * previous full entry to the next one at another odometer, so that top-ups are included. Of the
 * intervals in the selection, only those that end at one of the ids are complete.
 */
export const INTERVAL_ROW_IDS = sql`
  select member.rowid from entries cross join entries as member
  where entries.id in (select value from json_each(${sql.placeholder('fullEntryIds')}))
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
