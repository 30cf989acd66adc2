import { FEEDBACK_LIMITS } from '@tankwatt/contract';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import { createRequiredTextSchema, createTextSchema } from '../../components/forms/field-schemas';
import type { FeedbackFields } from '../../data/feedback/feedback-repository';

export interface FeedbackFormValues {
  text: string;
  contact: string;
}

export function createFeedbackFormSchema(
  t: TFunction,
): z.ZodType<FeedbackFields, FeedbackFormValues> {
  return z.object({
    text: createRequiredTextSchema(t, FEEDBACK_LIMITS.textLength),
    contact: createTextSchema(t, FEEDBACK_LIMITS.contactLength).transform((contact) =>
      contact === '' ? null : contact,
    ),
  });
}
