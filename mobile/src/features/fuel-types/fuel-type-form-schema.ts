import {
  ENERGY_KINDS,
  RECORD_LIMITS,
  type EnergyKind,
  type FuelType,
  type Settings,
} from '@tankwatt/contract';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import { createNumberSchema, createRequiredTextSchema } from '../../components/forms/field-schemas';
import type { FuelTypeFields } from '../../data/fuel-types/fuel-types-hooks';
import { getUnitPriceInput } from '../../domain/text/number-input';
import { getQuantityUnit, toStoredUnitPrice } from '../../domain/units';
import { ENTRY_KIND_BY_ENERGY } from '../../domain/vehicle-kinds';

interface FuelTypeFormValues {
  name: string;
  energy: EnergyKind;
  defaultUnitPrice: string;
}

/** Two devices can create the same name, so the edited type may always keep its own. */
export function listUnavailableNames(fuelTypes: readonly FuelType[], ownName?: string): string[] {
  return fuelTypes
    .filter((fuelType) => !fuelType.deleted)
    .map((fuelType) => fuelType.name.toLowerCase())
    .filter((name) => name !== ownName?.toLowerCase());
}

export function createFuelTypeFormSchema(
  t: TFunction,
  { currency, volumeUnit }: Settings,
  unavailableNames: readonly string[],
): z.ZodType<FuelTypeFields, FuelTypeFormValues> {
  return z
    .object({
      name: createRequiredTextSchema(t, RECORD_LIMITS.fuelTypeNameLength).refine(
        (name) => !unavailableNames.includes(name.toLowerCase()),
        t('fuelTypes.duplicateName'),
      ),
      energy: z.enum(ENERGY_KINDS),
      defaultUnitPrice: createNumberSchema(t, {
        format: getUnitPriceInput(currency),
        maximum: RECORD_LIMITS.amount,
      }),
    })
    .transform(({ name, energy, defaultUnitPrice }) => {
      const unit = getQuantityUnit(ENTRY_KIND_BY_ENERGY[energy], volumeUnit);
      return {
        name,
        energy,
        defaultUnitPrice:
          defaultUnitPrice === null ? null : toStoredUnitPrice(defaultUnitPrice, unit),
      };
    });
}
