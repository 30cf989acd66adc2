import { z } from 'zod';

import { passwordSchema } from './auth';
import { RECORD_TYPES } from './records';
import { settingsSchema } from './settings';

export const accountSummarySchema = z.object({
  /** Tombstones are not counted. */
  recordCounts: z.record(z.enum(RECORD_TYPES), z.int()),
  /** Null until a device has pushed the currency setting. */
  currency: settingsSchema.shape.currency.nullable(),
});

export const deleteAccountRequestSchema = z.object({ password: passwordSchema });

export type AccountSummary = z.infer<typeof accountSummarySchema>;
export type DeleteAccountRequest = z.infer<typeof deleteAccountRequestSchema>;
