import { AUTH_LIMITS, codeSchema, emailSchema } from '@tankwatt/contract';
import type { TFunction } from 'i18next';
import { z, type ZodString } from 'zod';

export function createEmailSchema(t: TFunction): ZodString {
  return z
    .string()
    .trim()
    .refine((email) => emailSchema.safeParse(email).success, t('account.fields.invalidEmail'));
}

export function createPasswordSchema(t: TFunction): ZodString {
  const maximumLength = AUTH_LIMITS.maximumPasswordLength;
  return z
    .string()
    .min(1, t('validation.required'))
    .max(maximumLength, t('validation.tooLong', { maximumLength }));
}

export function createNewPasswordSchema(t: TFunction): ZodString {
  const count = AUTH_LIMITS.minimumPasswordLength;
  return createPasswordSchema(t).min(count, t('account.fields.passwordLength', { count }));
}

export function createCodeSchema(t: TFunction): ZodString {
  return z
    .string()
    .refine((code) => codeSchema.safeParse(code).success, t('account.fields.incompleteCode'));
}
