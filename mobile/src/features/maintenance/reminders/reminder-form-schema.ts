import { RECORD_LIMITS, type DistanceUnit, type Reminder } from '@tankwatt/contract';
import type { TFunction } from 'i18next';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import {
  createDistanceSchema,
  createNumberSchema,
  createRequiredTextSchema,
  requireValue,
} from '../../../components/forms/field-schemas';
import type { RecordFields } from '../../../data/records/write-record';
import { DEFAULT_NOTICE_DAYS, getDefaultNoticeKm } from '../../../domain/reminders/thresholds';
import { INTEGER_INPUT } from '../../../domain/text/number-input';

export type ReminderFormOutput = Omit<RecordFields<'reminder'>, 'state'>;
export type ReminderFormValues = Record<Exclude<keyof ReminderFormOutput, 'mode'>, string> &
  Pick<Reminder, 'mode'>;
export type ReminderFormSchema = z.ZodType<ReminderFormOutput, ReminderFormValues>;
export type ReminderFormControl = Control<ReminderFormValues, unknown, ReminderFormOutput>;

/** The fields that the mode hides never block a save. */
export function createReminderFormSchema(t: TFunction, unit: DistanceUnit): ReminderFormSchema {
  const dayCountRules = { format: INTEGER_INPUT, maximum: RECORD_LIMITS.intervalDays };
  const hiddenField = z.string().transform(() => null);

  const commonFields = {
    vehicleId: z.string(),
    title: createRequiredTextSchema(t, RECORD_LIMITS.titleLength),
  };
  const dateFields = {
    dueDate: z.iso.date(t('validation.required')),
    repeatDays: createNumberSchema(t, dayCountRules),
    noticeDays: requireValue(t, createNumberSchema(t, { ...dayCountRules, allowsZero: true })),
  };
  const odometerFields = {
    dueOdometer: requireValue(t, createDistanceSchema(t, unit)),
    repeatDistance: createDistanceSchema(t, unit),
    noticeDistance: requireValue(t, createDistanceSchema(t, unit, { allowsZero: true })),
  };

  return z.discriminatedUnion('mode', [
    z.object({ mode: z.literal('both'), ...commonFields, ...dateFields, ...odometerFields }),
    z.object({
      mode: z.literal('date'),
      ...commonFields,
      ...dateFields,
      dueOdometer: hiddenField,
      repeatDistance: hiddenField,
      noticeDistance: odometerFields.noticeDistance.catch(getDefaultNoticeKm(unit)),
    }),
    z.object({
      mode: z.literal('odometer'),
      ...commonFields,
      ...odometerFields,
      dueDate: hiddenField,
      repeatDays: hiddenField,
      noticeDays: dateFields.noticeDays.catch(DEFAULT_NOTICE_DAYS),
    }),
  ]);
}
