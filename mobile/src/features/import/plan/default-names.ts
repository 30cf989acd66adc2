import { RECORD_LIMITS, type EnergyKind } from '@tankwatt/contract';
import type { TFunction } from 'i18next';

/** The names for a vehicle, a service record and a fuel type that a file leaves unnamed. */
export type DefaultNames = Record<'vehicle' | 'service' | EnergyKind, string>;

export function getDefaultNames(t: TFunction): DefaultNames {
  return {
    vehicle: t('import.defaultName.vehicle').slice(0, RECORD_LIMITS.vehicleNameLength),
    service: t('common.service').slice(0, RECORD_LIMITS.titleLength),
    liquid: t('entries.kind.fuel').slice(0, RECORD_LIMITS.fuelTypeNameLength),
    electric: 'EV',
  };
}
