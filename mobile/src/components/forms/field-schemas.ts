import { RECORD_LIMITS, type DistanceUnit } from '@tankwatt/contract';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import {
  DISTANCE_INPUT,
  getAmountInput,
  parseNumberInput,
  type NumberInputFormat,
} from '../../domain/text/number-input';
import { toDisplayDistance, toStoredDistance } from '../../domain/units';

/** Reads typed text as a number, and blank text as null. */
type NumberSchema = z.ZodType<number | null, string>;

interface ZeroRule {
  allowsZero?: boolean;
}

interface NumberRules extends ZeroRule {
  format: NumberInputFormat;
  maximum: number;
}

export function createTextSchema(t: TFunction, maximumLength: number): z.ZodString {
  return z.string().trim().max(maximumLength, t('validation.tooLong', { maximumLength }));
}

export function createRequiredTextSchema(t: TFunction, maximumLength: number): z.ZodString {
  return createTextSchema(t, maximumLength).min(1, t('validation.required'));
}

export function createNumberSchema(
  t: TFunction,
  { format, maximum, allowsZero = false }: NumberRules,
): NumberSchema {
  return z
    .string()
    .trim()
    .refine(
      (text) => text === '' || parseNumberInput(text, format) !== null,
      t('validation.notANumber'),
    )
    .transform((text) => parseNumberInput(text, format))
    .refine((value) => allowsZero || value !== 0, t('validation.notPositive'))
    .refine((value) => value === null || value <= maximum, t('validation.tooLarge'));
}

export function createAmountSchema(
  t: TFunction,
  currency: string,
  zeroRule: ZeroRule = {},
): NumberSchema {
  const format = getAmountInput(currency);
  return createNumberSchema(t, { format, maximum: RECORD_LIMITS.amount, ...zeroRule });
}

/** Reads a distance typed in `unit` as kilometres. */
export function createDistanceSchema(
  t: TFunction,
  unit: DistanceUnit,
  zeroRule: ZeroRule = {},
): NumberSchema {
  const maximum = toDisplayDistance(RECORD_LIMITS.odometerKm, unit);
  return createNumberSchema(t, { format: DISTANCE_INPUT, maximum, ...zeroRule }).transform(
    (distance) => (distance === null ? null : toStoredDistance(distance, unit)),
  );
}

export function createOdometerSchema(t: TFunction, unit: DistanceUnit): NumberSchema {
  return createDistanceSchema(t, unit, { allowsZero: true });
}

export function requireValue(t: TFunction, schema: NumberSchema): z.ZodType<number, string> {
  return schema.pipe(z.number(t('validation.required')));
}
