import type { EnergyKind, EntryKind, VehicleKind } from '@tankwatt/contract';

export const ENTRY_KINDS_BY_VEHICLE_KIND: Record<
  VehicleKind,
  readonly [EntryKind, ...EntryKind[]]
> = {
  gas: ['fuel'],
  electric: ['charge'],
  reev: ['fuel', 'charge'],
};

export const ENERGY_BY_ENTRY_KIND: Record<EntryKind, EnergyKind> = {
  fuel: 'liquid',
  charge: 'electric',
};

export const ENTRY_KIND_BY_ENERGY: Record<EnergyKind, EntryKind> = {
  liquid: 'fuel',
  electric: 'charge',
};

export function canUseEnergy(vehicleKind: VehicleKind, energy: EnergyKind): boolean {
  return ENTRY_KINDS_BY_VEHICLE_KIND[vehicleKind].includes(ENTRY_KIND_BY_ENERGY[energy]);
}
