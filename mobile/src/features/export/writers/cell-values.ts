import type { EntryKind, Settings } from '@tankwatt/contract';

import { roundHalfUp } from '../../../domain/money';
import {
  getQuantityUnit,
  toDisplayDistance,
  toDisplayQuantity,
  toDisplayUnitPrice,
} from '../../../domain/units';

/** Removes the binary error of a unit conversion and keeps enough digits to convert back. */
const CELL_DECIMALS = 6;

export function toDistanceCell(
  distanceKm: number | null,
  { distanceUnit }: Settings,
): number | null {
  if (distanceKm === null) return null;
  return roundHalfUp(toDisplayDistance(distanceKm, distanceUnit), CELL_DECIMALS);
}

export function toQuantityCell(
  { quantity, kind }: { quantity: number | null; kind: EntryKind },
  { volumeUnit }: Settings,
): number | null {
  if (quantity === null) return null;
  return roundHalfUp(toDisplayQuantity(quantity, getQuantityUnit(kind, volumeUnit)), CELL_DECIMALS);
}

export function toUnitPriceCell(
  { unitPrice, kind }: { unitPrice: number | null; kind: EntryKind },
  { volumeUnit }: Settings,
): number | null {
  if (unitPrice === null) return null;
  return roundHalfUp(
    toDisplayUnitPrice(unitPrice, getQuantityUnit(kind, volumeUnit)),
    CELL_DECIMALS,
  );
}
