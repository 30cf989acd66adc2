import type { DistanceUnit } from '@tankwatt/contract';

import { parseCode } from '../values/number-text';

const DISTANCE_UNITS: DistanceUnit[] = ['km', 'mi'];
const QUANTITY_UNITS = ['L', 'US gal', 'UK gal', 'kWh', 'kg'];
const FULL_FLAGS = ['no', 'yes', 'no'];

/** A code without a name of its own has the name of its hundred. */
const FUEL_NAMES: Record<number, string> = {
  100: 'Petrol',
  106: '91',
  110: '95',
  112: '98',
  200: 'Diesel',
  216: 'AdBlue',
  217: 'AdBlue',
  300: 'Ethanol',
  302: 'E10',
  305: 'E85',
  400: 'LPG',
  500: 'CNG',
  600: 'EV',
};

export function decodeDistanceUnits(cell?: string): DistanceUnit[] {
  return DISTANCE_UNITS.filter((_, code) => code === parseCode(cell));
}

export function decodeQuantityUnit(cell?: string): string | undefined {
  return QUANTITY_UNITS[parseCode(cell) ?? -1];
}

/** Returns an unknown code unchanged, so that its row is reported. */
export function decodeFullFlag(cell?: string): string | undefined {
  return FULL_FLAGS[parseCode(cell) ?? -1] ?? cell;
}

/** Returns undefined for 0 and -1, which stand for the fuel type of the tank. */
export function decodeFuelName(cell?: string): string | undefined {
  const code = parseCode(cell) ?? 0;
  return FUEL_NAMES[code] ?? FUEL_NAMES[code - (code % 100)];
}
