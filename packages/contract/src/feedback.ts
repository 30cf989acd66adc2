import { z } from 'zod';

import { timestampSchema } from './records';

export const FEEDBACK_LIMITS = { textLength: 1000, contactLength: 254 } as const;

export const feedbackRequestSchema = z.object({
  /** The idempotency key: the server stores and forwards each id once. */
  id: z.guid(),
  text: z.string().trim().min(1).max(FEEDBACK_LIMITS.textLength),
  contact: z.string().trim().max(FEEDBACK_LIMITS.contactLength).nullable(),
  createdAt: timestampSchema,
});

export type FeedbackRequest = z.infer<typeof feedbackRequestSchema>;
