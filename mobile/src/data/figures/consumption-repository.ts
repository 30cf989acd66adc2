import type { Entry, Vehicle } from '@tankwatt/contract';
import { inArray, sql, type SQL } from 'drizzle-orm';

import {
  findConsumptionIntervals,
  type Consumption,
  type ConsumptionEntry,
  type ConsumptionInterval,
} from '../../domain/consumption';
import { isDateInRange, type DateRange, type IsoDate } from '../../domain/dates';
import { DISTANCE_TOLERANCE_KM } from '../../domain/units';
import type { Database } from '../../platform/database';
import { ENTRY_SORT_KEYS, isRecordedInRange } from '../records/entry-conditions';
import { hasIdIn } from '../records/record-tables';
import { entries } from '../schema/entries';
import { vehicles } from '../schema/vehicles';

type IntervalEntry = ConsumptionEntry & { id: string; vehicleId: string; localDate: IsoDate };

/** Returns the consumption of each of `listedEntries` that ends a full-to-full interval, by id. */
export function getEntryConsumptions(
  database: Database,
  listedEntries: readonly Pick<Entry, 'id' | 'full'>[],
): Map<string, Consumption> {
  const fullEntryIds = new Set(
    listedEntries.filter((entry) => entry.full).map((entry) => entry.id),
  );
  if (fullEntryIds.size === 0) return new Map();

  const storedVehicles = database
    .select({ id: vehicles.id, kind: vehicles.kind })
    .from(vehicles)
    .all();
  return new Map(
    findIntervalsAround(database, storedVehicles, hasIdIn(entries, [...fullEntryIds]))
      .filter(({ endEntry }) => fullEntryIds.has(endEntry.id))
      .map(({ endEntry, quantityPer100Km, isOverall }) => [
        endEntry.id,
        { quantityPer100Km, isOverall },
      ]),
  );
}

/** Returns the full-to-full intervals that end in `range`. */
export function listConsumptionIntervals(
  database: Database,
  selectedVehicles: readonly Vehicle[],
  range: DateRange,
): ConsumptionInterval<IntervalEntry>[] {
  const vehicleIds = selectedVehicles.map((vehicle) => vehicle.id);
  const condition = sql`${inArray(entries.vehicleId, vehicleIds)} and ${isRecordedInRange(range)}`;
  return findIntervalsAround(database, selectedVehicles, condition).filter(({ endEntry }) =>
    isDateInRange(endEntry.localDate, range),
  );
}

/** Only the intervals whose end entry matches `condition` are complete; the caller drops the rest. */
function findIntervalsAround(
  database: Database,
  selectedVehicles: readonly Pick<Vehicle, 'id' | 'kind'>[],
  condition: SQL,
): ConsumptionInterval<IntervalEntry>[] {
  const { id, vehicleId, localDate, kind, odometer, evOdometer, quantity, full, missedPrevious } =
    entries;
  const rows = database
    .select({
      id,
      vehicleId,
      localDate,
      kind,
      odometer,
      evOdometer,
      quantity,
      full,
      missedPrevious,
    })
    .from(entries)
    .where(sql`rowid in (${selectIntervalRowIds(condition)})`)
    .orderBy(...ENTRY_SORT_KEYS)
    .all();
  return selectedVehicles.flatMap((vehicle) =>
    findConsumptionIntervals(
      rows.filter((row) => row.vehicleId === vehicle.id),
      vehicle.kind,
    ),
  );
}

/**
 * For each full entry that matches `condition`, selects the entries of its vehicle and kind from
 * the previous full entry to the next one at another odometer, so that top-ups are included.
 */
function selectIntervalRowIds(condition: SQL): SQL {
  const otherFullEntries = sql.raw(`entries as other
    where other.deleted = 0 and other.is_full = 1
      and other.vehicle_id = entries.vehicle_id and other.kind = entries.kind`);
  return sql`
    with span as materialized (
      select vehicle_id, kind,
        coalesce(
          (select max(instant_ms) from ${otherFullEntries} and instant_ms < entries.instant_ms),
          instant_ms
        ) as start_ms,
        coalesce(
          (select min(instant_ms) from ${otherFullEntries} and instant_ms > entries.instant_ms
            and abs(coalesce(odometer - entries.odometer, ev_odometer - entries.ev_odometer))
              <= ${DISTANCE_TOLERANCE_KM} is not true),
          (select max(instant_ms) from ${otherFullEntries})
        ) as end_ms
      from entries
      where deleted = 0 and is_full = 1 and ${condition}
    )
    select member.rowid from span cross join entries as member
    where member.deleted = 0 and member.vehicle_id = span.vehicle_id and member.kind = span.kind
      and member.instant_ms between start_ms and end_ms`;
}
