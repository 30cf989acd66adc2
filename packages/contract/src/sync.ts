import { z } from 'zod';

import { RECORD_SCHEMAS, timestampSchema, type RecordByType, type RecordType } from './records';

export const SYNC_LIMITS = {
  /** Applies to `changes` of both the request and the response. */
  pageSize: 1000,
  clockToleranceMs: 5 * 60 * 1000,
  tombstoneLifetimeDays: 90,
} as const;

export type Change = {
  [Type in RecordType]: { type: Type; record: RecordByType[Type] };
}[RecordType];

export const changeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('setting'), record: RECORD_SCHEMAS.setting }),
  z.object({ type: z.literal('fuelType'), record: RECORD_SCHEMAS.fuelType }),
  z.object({ type: z.literal('vehicle'), record: RECORD_SCHEMAS.vehicle }),
  z.object({ type: z.literal('entry'), record: RECORD_SCHEMAS.entry }),
  z.object({ type: z.literal('serviceRecord'), record: RECORD_SCHEMAS.serviceRecord }),
  z.object({ type: z.literal('reminder'), record: RECORD_SCHEMAS.reminder }),
]);

/** Requires only what a rejection must name, so that one invalid record does not fail its page. */
const pushedChangeSchema = z.object({
  type: z.string(),
  record: z.looseObject({ id: z.string() }),
});

export const syncRequestSchema = z.object({
  /** The opaque cursor of the previous response. Null pulls from the start. */
  cursor: z.string().nullable(),
  // The length is checked first, so that an oversized page is refused without parsing its items.
  changes: z.array(z.unknown()).max(SYNC_LIMITS.pageSize).pipe(z.array(pushedChangeSchema)),
});

export const REJECTION_CODES = ['invalidRecord', 'unknownRecordType'] as const;

const rejectionSchema = z.object({
  type: z.string(),
  id: z.string(),
  code: z.enum(REJECTION_CODES),
  message: z.string(),
});

export const syncResponseSchema = z.object({
  /**
   * The records after the request's cursor, and the stored copy of each pushed record that
   * differs from it because the push lost or was clamped. A clamped copy is older than the pushed
   * one, so a device stores these without comparing `updatedAt`.
   */
  changes: z.array(changeSchema),
  /** Every pushed record that is not listed here is acknowledged, also when `reset` is set. */
  rejections: z.array(rejectionSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  serverTime: timestampSchema,
  /**
   * Set when the request's cursor was discarded and this is the first page of a pull from the
   * start. It can interrupt an earlier full pull, which it then replaces.
   * - `cursorExpired`: tombstones after the cursor were purged. After the last page the device
   *   removes the synced, unedited rows that the pull neither delivered nor acknowledged.
   * - `epochChanged`: the server lost data. The device uploads every row and removes none.
   */
  reset: z.enum(['cursorExpired', 'epochChanged']).nullable(),
});

export type SyncRequest = z.infer<typeof syncRequestSchema>;
export type SyncResponse = z.infer<typeof syncResponseSchema>;
export type Rejection = z.infer<typeof rejectionSchema>;
export type RejectionCode = Rejection['code'];
