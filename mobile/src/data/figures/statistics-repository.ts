import type { EntryKind, Vehicle } from '@tankwatt/contract';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';

import type { DateRange } from '../../domain/dates';
import {
  calculateVehicleFigures,
  type MonthlyPeriod,
  type VehicleFigures,
} from '../../domain/vehicle-figures';
import type { Database } from '../../platform/database';
import { isRecordedInRange } from '../records/entry-conditions';
import { isNotDeleted } from '../records/record-tables';
import { entries } from '../schema/entries';
import { fuelTypes } from '../schema/fuel-types';
import { sumServiceCostsByVehicle } from '../service-records/service-records-repository';
import type { ListedVehicle } from '../vehicles/vehicles-repository';
import { listConsumptionIntervals } from './consumption-repository';
import { listPeriodEntries } from './period-repository';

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
  const periodEntries = listPeriodEntries(database, [vehicle], period.range);
  const intervals = listConsumptionIntervals(database, [vehicle], period.range);
  return calculateVehicleFigures(vehicle, periodEntries, intervals, period);
}

/** Runs four statements for any number of `vehicles`. */
export function getStatistics(
  database: Database,
  vehicles: readonly ListedVehicle[],
  period: MonthlyPeriod,
): Statistics {
  const periodEntries = listPeriodEntries(database, vehicles, period.range);
  const intervals = listConsumptionIntervals(database, vehicles, period.range);
  const serviceCosts = sumServiceCostsByVehicle(database, period.range);
  return {
    period,
    vehicles: vehicles.map((vehicle) => ({
      ...calculateVehicleFigures(
        vehicle,
        periodEntries.filter((entry) => entry.vehicleId === vehicle.id),
        intervals.filter((interval) => interval.endEntry.vehicleId === vehicle.id),
        period,
      ),
      vehicle,
      serviceCost: serviceCosts.get(vehicle.id) ?? 0,
    })),
    fuelTypes: listFuelTypeSpending(database, vehicles, period.range),
  };
}

function listFuelTypeSpending(
  database: Database,
  vehicles: readonly Vehicle[],
  range: DateRange,
): FuelTypeSpending[] {
  const vehicleIds = vehicles.map((vehicle) => vehicle.id);
  const totalCost = sql<number>`total(${entries.totalCost})`;
  const quantity = sql<number | null>`sum(${entries.quantity})`;
  return database
    .select({
      fuelTypeId: entries.fuelTypeId,
      name: fuelTypes.name,
      kind: entries.kind,
      totalCost,
      quantity,
      averageUnitPrice: sql<number | null>`
        ${totalCost} filter (where ${entries.quantity} is not null) / ${quantity}`,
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
