import type { ConsumptionUnit, Settings } from '@tankwatt/contract';

export type UnitSettings = Pick<Settings, 'distanceUnit' | 'volumeUnit' | 'consumptionUnit'>;
type BaseUnits = Omit<UnitSettings, 'consumptionUnit'>;

export function getCustomaryConsumptionUnit({
  distanceUnit,
  volumeUnit,
}: BaseUnits): ConsumptionUnit {
  if (distanceUnit === 'km') return 'lPer100Km';
  return volumeUnit === 'galUS' ? 'mpgUS' : 'mpgUK';
}

/** Adds the matching consumption unit to `changes`, unless the user has chosen another one. */
export function completeUnitChanges(
  current: UnitSettings,
  changes: Partial<BaseUnits>,
): Partial<UnitSettings> {
  if (current.consumptionUnit !== getCustomaryConsumptionUnit(current)) return changes;
  return { ...changes, consumptionUnit: getCustomaryConsumptionUnit({ ...current, ...changes }) };
}
