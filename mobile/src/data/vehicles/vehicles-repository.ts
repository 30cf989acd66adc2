import type { Vehicle } from '@tankwatt/contract';

import type { Database } from '../../platform/database';
import type { DataContext } from '../data-context';
import { getDeviceState, updateDeviceState } from '../device-state/device-state-repository';
import { definePreparedQuery } from '../records/prepared-query';
import { getRecordColumns, isNotDeleted } from '../records/record-tables';
import { createRecord, type RecordFields } from '../records/write-record';
import { vehicles } from '../schema/vehicles';

export interface ListedVehicle extends Vehicle {
  /** The position in creation order, which gives the vehicle one colour on every device. */
  colorIndex: number;
}

export interface VehicleSelection {
  /** Includes archived vehicles. */
  vehicles: ListedVehicle[];
  activeVehicles: ListedVehicle[];
  /** The remembered vehicle if it is active, otherwise the first active one. */
  selectedVehicle: ListedVehicle | null;
}

const getVehiclesQuery = definePreparedQuery((database) =>
  database
    .select(getRecordColumns('vehicle'))
    .from(vehicles)
    .where(isNotDeleted(vehicles))
    .orderBy(vehicles.createdAt, vehicles.id)
    .prepare(),
);

/** Includes archived vehicles. */
export function listVehicles(database: Database): ListedVehicle[] {
  return getVehiclesQuery(database)
    .all()
    .map((vehicle, colorIndex) => ({ colorIndex, ...vehicle }));
}

export function getVehicleSelection(database: Database): VehicleSelection {
  const allVehicles = listVehicles(database);
  const activeVehicles = allVehicles.filter((vehicle) => !vehicle.archived);
  const { selectedVehicleId } = getDeviceState(database);
  const selectedVehicle =
    activeVehicles.find((vehicle) => vehicle.id === selectedVehicleId) ?? activeVehicles[0] ?? null;
  return { vehicles: allVehicles, activeVehicles, selectedVehicle };
}

export type NewVehicle = Omit<RecordFields<'vehicle'>, 'archived' | 'createdAt'>;

/** Selects the new vehicle and returns its id. */
export function createVehicle(context: DataContext, vehicle: NewVehicle): string {
  const createdAt = context.clock.now().toISOString();
  const id = createRecord(context, 'vehicle', { ...vehicle, archived: false, createdAt });
  updateDeviceState(context.database, { selectedVehicleId: id });
  return id;
}
