import type { EnergyKind, FuelType } from '@tankwatt/contract';

/** Fixed, so that every device seeds the same records. Id order is display order. */
export const BUILT_IN_FUEL_TYPE_IDS = {
  petrol91: '00000000-0000-4000-8000-000000000001',
  petrol95: '00000000-0000-4000-8000-000000000002',
  e20: '00000000-0000-4000-8000-000000000003',
  e85: '00000000-0000-4000-8000-000000000004',
  diesel: '00000000-0000-4000-8000-000000000005',
  dieselB7: '00000000-0000-4000-8000-000000000006',
  ev: '00000000-0000-4000-8000-000000000007',
} as const;

/** The `updatedAt` of an unedited built-in fuel type; it loses every conflict. */
export const EPOCH_TIMESTAMP = '1970-01-01T00:00:00.000Z';

function defineFuelType(id: string, name: string, energy: EnergyKind): FuelType {
  return {
    id,
    name,
    energy,
    defaultUnitPrice: null,
    builtIn: true,
    updatedAt: EPOCH_TIMESTAMP,
    deleted: false,
  };
}

export const BUILT_IN_FUEL_TYPES: readonly FuelType[] = [
  defineFuelType(BUILT_IN_FUEL_TYPE_IDS.petrol91, '91', 'liquid'),
  defineFuelType(BUILT_IN_FUEL_TYPE_IDS.petrol95, '95', 'liquid'),
  defineFuelType(BUILT_IN_FUEL_TYPE_IDS.e20, 'E20', 'liquid'),
  defineFuelType(BUILT_IN_FUEL_TYPE_IDS.e85, 'E85', 'liquid'),
  defineFuelType(BUILT_IN_FUEL_TYPE_IDS.diesel, 'Diesel', 'liquid'),
  defineFuelType(BUILT_IN_FUEL_TYPE_IDS.dieselB7, 'Diesel B7', 'liquid'),
  defineFuelType(BUILT_IN_FUEL_TYPE_IDS.ev, 'EV', 'electric'),
];
