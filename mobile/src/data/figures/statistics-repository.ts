import type { EntryKind, Vehicle } from '@tankwatt/contract';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';

import { LAST_DATE, type DateRange } from '../../domain/dates';
import type { ConsumptionEntry } from '../../domain/figures/consumption';
import type { MonthlyPeriod } from '../../domain/figures/monthly-period';
import type { PeriodEntry } from '../../domain/figures/period-figures';
import { calculateVehicleFigures, type VehicleFigures } from '../../domain/figures/vehicle-figures';
import type { Database } from '../../platform/database';
import { selectAmountSum } from '../records/amount-sum';
import { ENTRY_SORT_KEYS, isRecordedInRange } from '../records/entry-conditions';
import { definePreparedQuery } from '../records/prepared-query';
import { isNotDeleted } from '../records/record-tables';
import { entries } from '../schema/entries';
import { fuelTypes } from '../schema/fuel-types';
import { sumServiceCostsByVehicle } from '../service-records/service-records-repository';
import type { ListedVehicle } from '../vehicles/vehicles-repository';
import {
  CONSUMPTION_COLUMNS,
  getPeriodParameters,
  OPEN_INTERVAL_ROW_IDS,
  PERIOD_COLUMNS,
  PERIOD_ROW_IDS,
} from './entry-selections';

export interface FuelTypeSpending {
  fuelTypeId: string;
  /** Null until sync delivers the fuel type. */
  name: string | null;
  kind: EntryKind;
  totalCost: number;
  /** Null, like `averageUnitPrice`, when no entry has a quantity. */
  quantity: number | null;
  averageUnitPrice: number | null;
}

export interface VehicleStatistics extends VehicleFigures {
  vehicle: ListedVehicle;
  serviceCost: number;
}

export interface Statistics {
  period: MonthlyPeriod;
  vehicles: VehicleStatistics[];
  /** Highest spending first. */
  fuelTypes: FuelTypeSpending[];
}

export function getVehicleFigures(
  database: Database,
  vehicle: Vehicle,
  period: MonthlyPeriod,
): VehicleFigures {
  return calculateVehicleFigures(
    vehicle,
    listFigureEntries(database, [vehicle], period.range),
    period,
  );
}

/** Runs three statements for any number of `vehicles`. */
export function getStatistics(
  database: Database,
  vehicles: readonly ListedVehicle[],
  period: MonthlyPeriod,
): Statistics {
  const figureEntries = listFigureEntries(database, vehicles, period.range);
  const serviceCosts = sumServiceCostsByVehicle(database, period.range);
  return {
    period,
    vehicles: vehicles.map((vehicle) => {
      const vehicleEntries = figureEntries.filter((entry) => entry.vehicleId === vehicle.id);
      const serviceCost = serviceCosts.get(vehicle.id) ?? 0;
      return { ...calculateVehicleFigures(vehicle, vehicleEntries, period), vehicle, serviceCost };
    }),
    fuelTypes: listFuelTypeSpending(database, vehicles, period.range),
  };
}

const getFigureEntriesQuery = definePreparedQuery((database) =>
  database
    .select({ ...PERIOD_COLUMNS, ...CONSUMPTION_COLUMNS, vehicleId: entries.vehicleId })
    .from(entries)
    .where(sql`rowid in (${OPEN_INTERVAL_ROW_IDS} union all ${PERIOD_ROW_IDS})`)
    .orderBy(...ENTRY_SORT_KEYS)
    .prepare(),
);

/** Includes all later entries, which can be top-ups. The screens' ranges end this month. */
function listFigureEntries(
  database: Database,
  vehicles: readonly Vehicle[],
  range: DateRange,
): (PeriodEntry & ConsumptionEntry & { vehicleId: string })[] {
  return getFigureEntriesQuery(database).all(
    getPeriodParameters(vehicles, { ...range, endDate: LAST_DATE }),
  );
}

function listFuelTypeSpending(
  database: Database,
  vehicles: readonly Vehicle[],
  range: DateRange,
): FuelTypeSpending[] {
  const vehicleIds = vehicles.map((vehicle) => vehicle.id);
  const totalCost = selectAmountSum(entries.totalCost);
  const quantity = sql<number | null>`sum(${entries.quantity})`;
  return database
    .select({
      fuelTypeId: entries.fuelTypeId,
      name: fuelTypes.name,
      kind: entries.kind,
      totalCost,
      quantity,
      averageUnitPrice: sql<number | null>`
        total(${entries.totalCost}) filter (where ${entries.quantity} is not null) / ${quantity}`,
    })
    .from(entries)
    .leftJoin(fuelTypes, eq(fuelTypes.id, entries.fuelTypeId))
    .where(
      and(isNotDeleted(entries), inArray(entries.vehicleId, vehicleIds), isRecordedInRange(range)),
    )
    .groupBy(entries.fuelTypeId, entries.kind)
    .orderBy(desc(totalCost), entries.fuelTypeId)
    .all();
}
