import type { ConsumptionUnit, DistanceUnit, EntryKind, VolumeUnit } from '@tankwatt/contract';

const KM_PER_MILE = 1.609344;
const LITRES_PER_US_GALLON = 3.785411784;
export const LITRES_PER_UK_GALLON = 4.54609;
export const DISTANCE_TOLERANCE_KM = 0.001;

export type QuantityUnit = VolumeUnit | 'kWh';
export type DisplayConsumptionUnit = ConsumptionUnit | 'kwhPer100Km' | 'kmPerKwh' | 'miPerKwh';

const KM_PER_UNIT: Record<DistanceUnit, number> = { km: 1, mi: KM_PER_MILE };
const STORED_QUANTITY_PER_UNIT: Record<QuantityUnit, number> = {
  L: 1,
  galUS: LITRES_PER_US_GALLON,
  kWh: 1,
};
const ELECTRIC_CONSUMPTION_UNITS: Record<ConsumptionUnit, DisplayConsumptionUnit> = {
  lPer100Km: 'kwhPer100Km',
  kmPerL: 'kmPerKwh',
  mpgUS: 'miPerKwh',
  mpgUK: 'miPerKwh',
};

export function toStoredDistance(distance: number, unit: DistanceUnit): number {
  return distance * KM_PER_UNIT[unit];
}

export function toDisplayDistance(distanceKm: number, unit: DistanceUnit): number {
  return distanceKm / KM_PER_UNIT[unit];
}

/** Returns -1, 0 or 1. Distances within 1 m are equal, which absorbs unit conversion error. */
export function compareDistances(firstKm: number, secondKm: number): number {
  const differenceKm = firstKm - secondKm;
  return Math.abs(differenceKm) <= DISTANCE_TOLERANCE_KM ? 0 : Math.sign(differenceKm);
}

export function toDisplayCostPer100(costPer100Km: number, unit: DistanceUnit): number {
  return costPer100Km * KM_PER_UNIT[unit];
}

export function getQuantityUnit(kind: EntryKind, volumeUnit: VolumeUnit): QuantityUnit {
  return kind === 'charge' ? 'kWh' : volumeUnit;
}

export function toStoredQuantity(quantity: number, unit: QuantityUnit): number {
  return quantity * STORED_QUANTITY_PER_UNIT[unit];
}

export function toDisplayQuantity(storedQuantity: number, unit: QuantityUnit): number {
  return storedQuantity / STORED_QUANTITY_PER_UNIT[unit];
}

export function toStoredUnitPrice(unitPrice: number, unit: QuantityUnit): number {
  return unitPrice / STORED_QUANTITY_PER_UNIT[unit];
}

export function toDisplayUnitPrice(storedUnitPrice: number, unit: QuantityUnit): number {
  return storedUnitPrice * STORED_QUANTITY_PER_UNIT[unit];
}

export function getConsumptionUnit(
  kind: EntryKind,
  consumptionUnit: ConsumptionUnit,
): DisplayConsumptionUnit {
  return kind === 'charge' ? ELECTRIC_CONSUMPTION_UNITS[consumptionUnit] : consumptionUnit;
}

/** `quantityPer100Km` is in litres or kWh, and must be positive. */
export function toDisplayConsumption(
  quantityPer100Km: number,
  unit: DisplayConsumptionUnit,
): number {
  const kmPerQuantity = 100 / quantityPer100Km;
  const milesPerQuantity = kmPerQuantity / KM_PER_MILE;
  switch (unit) {
    case 'lPer100Km':
    case 'kwhPer100Km':
      return quantityPer100Km;
    case 'kmPerL':
    case 'kmPerKwh':
      return kmPerQuantity;
    case 'miPerKwh':
      return milesPerQuantity;
    case 'mpgUS':
      return milesPerQuantity * LITRES_PER_US_GALLON;
    case 'mpgUK':
      return milesPerQuantity * LITRES_PER_UK_GALLON;
  }
}
