import { RECORD_LIMITS, type Settings } from '@tankwatt/contract';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import {
  createAmountSchema,
  createOdometerSchema,
  createRequiredTextSchema,
  createTextSchema,
} from '../../../components/forms/field-schemas';
import type { ServiceRecordFields } from '../../../data/service-records/service-record-writes';
import type { IsoDate } from '../../../domain/dates';

export type ServiceFormValues = Record<Exclude<keyof ServiceRecordFields, 'reminderId'>, string> &
  Pick<ServiceRecordFields, 'reminderId'>;

export function createServiceFormSchema(
  t: TFunction,
  { distanceUnit, currency }: Pick<Settings, 'distanceUnit' | 'currency'>,
  maximumDate: IsoDate,
): z.ZodType<ServiceRecordFields, ServiceFormValues> {
  return z.object({
    vehicleId: z.string(),
    title: createRequiredTextSchema(t, RECORD_LIMITS.titleLength),
    date: z.iso
      .date(t('validation.required'))
      .refine((date) => date <= maximumDate, t('maintenance.service.futureDate')),
    odometer: createOdometerSchema(t, distanceUnit),
    cost: createAmountSchema(t, currency, { allowsZero: true }),
    note: createTextSchema(t, RECORD_LIMITS.noteLength),
    reminderId: z.string().nullable(),
  });
}
