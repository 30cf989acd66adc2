import type { FuelType, Vehicle } from '@tankwatt/contract';
import { v5 as deriveUuid } from 'uuid';

import { BUILT_IN_FUEL_TYPE_IDS } from '../../src/domain/built-in-fuel-types';
import { SEED_SYNC_FIELDS } from '../seed-settings';

/** How one energy source of a vehicle is used. Quantities are in litres or kWh. */
export interface EnergyUsage {
  kmPerDay: number;
  quantityPer100Km: number;
  /** The driver refills once this much has been used. */
  refillQuantity: number;
}

export interface DemoProfile {
  vehicle: Vehicle;
  fuel?: EnergyUsage;
  charge?: EnergyUsage;
}

export function getDemoId(name: string): string {
  return deriveUuid(`tankwatt://demo/${name}`, deriveUuid.URL);
}

export const DEMO_VEHICLE_IDS = {
  reev: getDemoId('reev'),
  gas: getDemoId('gas'),
  electric: getDemoId('electric'),
};

function buildChargingType(name: string, defaultUnitPrice: number | null): FuelType {
  const id = getDemoId(name);
  return { id, name, energy: 'electric', defaultUnitPrice, builtIn: false, ...SEED_SYNC_FIELDS };
}

export const HOME_PRICE_PER_KWH = 0.28;
export const HOME_CHARGING = buildChargingType('Home charging', HOME_PRICE_PER_KWH);
export const FAST_CHARGER = buildChargingType('Fast charger', null);
export const DEMO_FUEL_TYPES = [HOME_CHARGING, FAST_CHARGER];

export const DEMO_PROFILES: DemoProfile[] = [
  {
    vehicle: {
      id: DEMO_VEHICLE_IDS.reev,
      name: 'Deepal S07',
      kind: 'reev',
      defaultFuelTypeId: HOME_CHARGING.id,
      startOdometer: 1240,
      startEvOdometer: 810,
      archived: false,
      createdAt: '2025-01-01T00:00:00.000Z',
      ...SEED_SYNC_FIELDS,
    },
    fuel: { kmPerDay: 27, quantityPer100Km: 7.1, refillQuantity: 22 },
    charge: { kmPerDay: 44, quantityPer100Km: 17, refillQuantity: 20 },
  },
  {
    vehicle: {
      id: DEMO_VEHICLE_IDS.gas,
      name: 'Corolla',
      kind: 'gas',
      defaultFuelTypeId: BUILT_IN_FUEL_TYPE_IDS.petrol95,
      startOdometer: 68_450,
      startEvOdometer: null,
      archived: false,
      createdAt: '2025-01-02T00:00:00.000Z',
      ...SEED_SYNC_FIELDS,
    },
    fuel: { kmPerDay: 58, quantityPer100Km: 6.3, refillQuantity: 31 },
  },
  {
    vehicle: {
      id: DEMO_VEHICLE_IDS.electric,
      name: 'Kona Electric',
      kind: 'electric',
      defaultFuelTypeId: HOME_CHARGING.id,
      startOdometer: 12_300,
      startEvOdometer: null,
      archived: false,
      createdAt: '2025-01-03T00:00:00.000Z',
      ...SEED_SYNC_FIELDS,
    },
    charge: { kmPerDay: 46, quantityPer100Km: 15.4, refillQuantity: 32 },
  },
];
