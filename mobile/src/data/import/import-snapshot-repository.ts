import type { Entry, FuelType, ServiceRecord } from '@tankwatt/contract';
import { and, between, eq } from 'drizzle-orm';

import type { DateRange } from '../../domain/dates';
import type { OdometerBounds, OdometerChain } from '../../domain/entries/odometer-order';
import type { Database } from '../../platform/database';
import { hasVehicleEntries } from '../entries/entry-existence-repository';
import { getAdjacentReadings } from '../entries/odometer-order-repository';
import { listFuelTypes } from '../fuel-types/fuel-types-repository';
import { getInstantBounds } from '../records/entry-conditions';
import { isNotDeleted } from '../records/record-tables';
import { entries } from '../schema/entries';
import { serviceRecords } from '../schema/service-records';
import { listVehicles, type ListedVehicle } from '../vehicles/vehicles-repository';

/** The fields by which an import recognizes a record that is already stored. */
export type EntryIdentity = Pick<
  Entry,
  'kind' | 'dateTime' | 'odometer' | 'evOdometer' | 'totalCost'
>;
export type ServiceIdentity = Pick<ServiceRecord, 'date' | 'title' | 'cost'>;

/** What a vehicle holds in the period of an import. */
export interface VehicleSnapshot {
  vehicle: ListedVehicle;
  /** In any period. */
  hasEntries: boolean;
  entries: EntryIdentity[];
  serviceRecords: ServiceIdentity[];
  /** The readings just before and just after `entries`. */
  outerReadings: Record<OdometerChain, Omit<OdometerBounds, 'startKm'>>;
}

export interface ImportSnapshot {
  vehicles: VehicleSnapshot[];
  fuelTypes: FuelType[];
}

function listEntries(database: Database, vehicleId: string, period: DateRange): EntryIdentity[] {
  const { kind, dateTime, odometer, evOdometer, totalCost } = entries;
  const { startMs, endMs } = getInstantBounds(period);
  return database
    .select({ kind, dateTime, odometer, evOdometer, totalCost })
    .from(entries)
    .where(
      and(
        isNotDeleted(entries),
        eq(entries.vehicleId, vehicleId),
        between(entries.instantMs, startMs, endMs),
      ),
    )
    .all();
}

function listServices(database: Database, vehicleId: string, period: DateRange): ServiceIdentity[] {
  const { date, title, cost } = serviceRecords;
  return database
    .select({ date, title, cost })
    .from(serviceRecords)
    .where(
      and(
        isNotDeleted(serviceRecords),
        eq(serviceRecords.vehicleId, vehicleId),
        between(date, period.startDate, period.endDate),
      ),
    )
    .all();
}

function getOuterReadings(
  database: Database,
  vehicleId: string,
  period: DateRange,
  chain: OdometerChain,
): Omit<OdometerBounds, 'startKm'> {
  const { startMs, endMs } = getInstantBounds(period);
  const [atStart, atEnd] = [startMs, endMs].map((instantMs) => {
    const dateTime = new Date(instantMs).toISOString();
    return getAdjacentReadings(database, chain, { vehicleId, dateTime, entryId: null });
  });
  return {
    previousKm: atStart?.previous?.readingKm ?? null,
    nextKm: atEnd?.next?.readingKm ?? null,
  };
}

/** Reads the stored records that an import of `period` can duplicate or conflict with. */
export function getImportSnapshot(database: Database, period: DateRange): ImportSnapshot {
  return {
    vehicles: listVehicles(database).map((vehicle) => ({
      vehicle,
      hasEntries: hasVehicleEntries(database, vehicle.id),
      entries: listEntries(database, vehicle.id, period),
      serviceRecords: listServices(database, vehicle.id, period),
      outerReadings: {
        odometer: getOuterReadings(database, vehicle.id, period, 'odometer'),
        evOdometer: getOuterReadings(database, vehicle.id, period, 'evOdometer'),
      },
    })),
    fuelTypes: listFuelTypes(database).filter((fuelType) => !fuelType.deleted),
  };
}
