import type { Entry, EntryKind, FuelType, Vehicle } from '@tankwatt/contract';

import {
  ENERGY_BY_ENTRY_KIND,
  ENTRY_KIND_BY_ENERGY,
  ENTRY_KINDS_BY_VEHICLE_KIND,
} from '../vehicle-kinds';
import type { EntryInput, EntryInputContext } from './entry-input';
import type { OdometerChain } from './odometer-order';

/**
 * Sync can leave an entry on a vehicle whose kind another device changed. The form then treats the
 * vehicle as a REEV, so that saving neither turns kWh into litres nor drops an electric reading.
 */
export function fitVehicleToEntry<FormVehicle extends Vehicle>(
  vehicle: FormVehicle,
  savedEntry: Entry | null,
): FormVehicle {
  if (savedEntry?.vehicleId !== vehicle.id) return vehicle;
  const isKindAllowed = ENTRY_KINDS_BY_VEHICLE_KIND[vehicle.kind].includes(savedEntry.kind);
  return isKindAllowed && savedEntry.evOdometer === null ? vehicle : { ...vehicle, kind: 'reev' };
}

export function selectVehicle(input: EntryInput, context: EntryInputContext): Vehicle {
  return context.vehicles.find(({ id }) => id === input.vehicleId) ?? context.defaultVehicle;
}

/** Only a REEV has a choice, which starts at the kind of its default fuel type. */
export function selectKind(input: EntryInput, context: EntryInputContext): EntryKind {
  const vehicle = selectVehicle(input, context);
  if (vehicle.kind !== 'reev') return ENTRY_KINDS_BY_VEHICLE_KIND[vehicle.kind][0];

  const defaultFuelType = context.fuelTypes.find(({ id }) => id === vehicle.defaultFuelTypeId);
  return input.kind ?? ENTRY_KIND_BY_ENERGY[defaultFuelType?.energy ?? 'liquid'];
}

/** Returns the odometers that the form shows, the one for the entry's kind first. */
export function listChains(vehicle: Vehicle, kind: EntryKind): OdometerChain[] {
  if (vehicle.kind !== 'reev') return ['odometer'];
  return kind === 'fuel' ? ['odometer', 'evOdometer'] : ['evOdometer', 'odometer'];
}

/** A REEV with a null `startEvOdometer` may have no electric odometer to read. */
export function getFocusedChain(vehicle: Vehicle, kind: EntryKind): OdometerChain {
  const hasEvOdometer = vehicle.kind === 'reev' && vehicle.startEvOdometer !== null;
  return kind === 'charge' && hasEvOdometer ? 'evOdometer' : 'odometer';
}

/** An entry keeps its own type, even if that was deleted or another device changed its energy. */
function getOwnFuelTypeId(kind: EntryKind, savedEntry: Entry | null): string | null {
  return savedEntry?.kind === kind ? savedEntry.fuelTypeId : null;
}

/** Returns the selectable fuel types: the vehicle's default, then the most recently used. */
export function listFuelTypeOptions(
  vehicle: Vehicle,
  kind: EntryKind,
  { fuelTypes, savedEntry }: EntryInputContext,
): FuelType[] {
  const ownTypeId = getOwnFuelTypeId(kind, savedEntry);
  const options = fuelTypes.filter(
    ({ id, energy, deleted }) =>
      id === ownTypeId || (energy === ENERGY_BY_ENTRY_KIND[kind] && !deleted),
  );
  return [
    ...options.filter(({ id }) => id === vehicle.defaultFuelTypeId),
    ...options.filter(({ id }) => id !== vehicle.defaultFuelTypeId),
  ];
}

/** Returns null when there is no type to choose from. */
export function selectFuelTypeId(input: EntryInput, context: EntryInputContext): string | null {
  const kind = selectKind(input, context);
  const ownTypeId = getOwnFuelTypeId(kind, context.savedEntry);
  // Sync can deliver an entry before its fuel type, which is then not among the options.
  if (ownTypeId !== null && input.fuelTypeId === ownTypeId) return ownTypeId;

  const options = listFuelTypeOptions(selectVehicle(input, context), kind, context);
  return (options.find(({ id }) => id === input.fuelTypeId) ?? options[0])?.id ?? null;
}

/** Also returns null while sync has not delivered the selected type. */
export function selectFuelType(input: EntryInput, context: EntryInputContext): FuelType | null {
  const fuelTypeId = selectFuelTypeId(input, context);
  return context.fuelTypes.find(({ id }) => id === fuelTypeId) ?? null;
}
