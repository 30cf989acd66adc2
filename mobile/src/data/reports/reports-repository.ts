import type { Entry, EntryKind, ServiceRecord, Vehicle } from '@tankwatt/contract';
import { and, count, desc, eq, sql, type SQL } from 'drizzle-orm';

import type { DateRange } from '../../domain/dates';
import type { PeriodFigures } from '../../domain/figures/period-figures';
import { sumAmounts } from '../../domain/money';
import type { Database } from '../../platform/database';
import { getPeriodFigures } from '../figures/period-repository';
import { selectAmountSum } from '../records/amount-sum';
import { ENTRY_SORT_KEYS, isRecordedInRange } from '../records/entry-conditions';
import { getRecordColumns, isNotDeleted } from '../records/record-tables';
import { entries } from '../schema/entries';
import { fuelTypes } from '../schema/fuel-types';
import { listServiceRecordsInRange } from '../service-records/service-records-repository';

export interface ReportScope {
  vehicle: Vehicle;
  range: DateRange;
  includesService: boolean;
}

export interface ReportEntry extends Entry {
  fuelTypeName: string;
}

export interface FuelTypeTotal {
  fuelTypeId: string;
  fuelTypeName: string;
  kind: EntryKind;
  entryCount: number;
  /** Null when no entry has a quantity. */
  quantity: number | null;
  totalCost: number;
}

/** Amounts are exact sums of the recorded totals, not yet rounded to the currency. */
export interface ReportSummary {
  isEmpty: boolean;
  entryCount: number;
  /** The most expensive first. */
  fuelTypeTotals: FuelTypeTotal[];
  entryTotal: number;
  /** Empty unless the scope includes service. */
  serviceRecords: ServiceRecord[];
  serviceTotal: number;
  grandTotal: number;
}

/** Everything that a writer prints, in stored units. No writer calculates a total. */
export interface Report extends ReportScope, ReportSummary {
  /** The oldest first. */
  entries: ReportEntry[];
  /** Includes `evOdometer` only when an entry has that reading. */
  odometerFields: ('odometer' | 'evOdometer')[];
  figures: PeriodFigures;
}

// A sync page can deliver an entry before its fuel type.
const fuelTypeName = sql<string>`coalesce(${fuelTypes.name}, '')`;

function isInScope({ vehicle, range }: ReportScope): SQL | undefined {
  return and(eq(entries.vehicleId, vehicle.id), isNotDeleted(entries), isRecordedInRange(range));
}

function listFuelTypeTotals(database: Database, scope: ReportScope): FuelTypeTotal[] {
  const totalCost = selectAmountSum(entries.totalCost);
  return database
    .select({
      fuelTypeId: entries.fuelTypeId,
      fuelTypeName,
      kind: entries.kind,
      entryCount: count(),
      quantity: sql<number | null>`round(sum(${entries.quantity}), 9)`,
      totalCost,
    })
    .from(entries)
    .leftJoin(fuelTypes, eq(fuelTypes.id, entries.fuelTypeId))
    .where(isInScope(scope))
    .groupBy(entries.kind, entries.fuelTypeId)
    .orderBy(desc(totalCost), entries.fuelTypeId)
    .all();
}

function listReportEntries(database: Database, scope: ReportScope): ReportEntry[] {
  return database
    .select({ ...getRecordColumns('entry'), fuelTypeName })
    .from(entries)
    .leftJoin(fuelTypes, eq(fuelTypes.id, entries.fuelTypeId))
    .where(isInScope(scope))
    .orderBy(...ENTRY_SORT_KEYS)
    .all();
}

/** Includes the kind, because sync can give one fuel type both litres and kWh. */
export function getFuelTypeTotalKey({ fuelTypeId, kind }: FuelTypeTotal | ReportEntry): string {
  return `${kind}:${fuelTypeId}`;
}

export function getReportSummary(database: Database, scope: ReportScope): ReportSummary {
  const fuelTypeTotals = listFuelTypeTotals(database, scope);
  const serviceRecords = scope.includesService
    ? listServiceRecordsInRange(database, scope.vehicle.id, scope.range)
    : [];
  const entryTotal = sumAmounts(fuelTypeTotals.map((total) => total.totalCost));
  const serviceTotal = sumAmounts(serviceRecords.map((record) => record.cost ?? 0));
  return {
    isEmpty: fuelTypeTotals.length === 0 && serviceRecords.length === 0,
    entryCount: fuelTypeTotals.reduce((sum, total) => sum + total.entryCount, 0),
    fuelTypeTotals,
    entryTotal,
    serviceRecords,
    serviceTotal,
    grandTotal: sumAmounts([entryTotal, serviceTotal]),
  };
}

export function getReport(database: Database, scope: ReportScope): Report {
  const reportEntries = listReportEntries(database, scope);
  const hasEvOdometer = reportEntries.some((entry) => entry.evOdometer !== null);
  return {
    ...scope,
    ...getReportSummary(database, scope),
    entries: reportEntries,
    odometerFields: hasEvOdometer ? ['odometer', 'evOdometer'] : ['odometer'],
    figures: getPeriodFigures(database, scope.vehicle, scope.range),
  };
}
