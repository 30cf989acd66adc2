import type { SyncResponse } from '@tankwatt/contract';

import { ApiError } from '../../http/api-error';
import type { SyncState } from './types';

/**
 * `sequence` is the last one that the device received. `purgeSequence` is the account's at that
 * time: a full pull passes through lower sequences, and without it would expire its own cursors.
 */
export type Cursor = SyncState;

const CURSOR_PATTERN = /^([0-9a-f-]{36})\.(\d{1,15})\.(\d{1,15})$/;

export function formatCursor({ epoch, sequence, purgeSequence }: Cursor): string {
  return `${epoch}.${sequence}.${purgeSequence}`;
}

export function parseCursor(text: string): Cursor {
  const [, epoch, sequence, purgeSequence] = CURSOR_PATTERN.exec(text) ?? [];
  if (epoch === undefined) {
    throw new ApiError('invalidRequest', 'cursor must be null or the cursor of a sync response');
  }
  return { epoch, sequence: Number(sequence), purgeSequence: Number(purgeSequence) };
}

/** True when the device has seen writes that the server no longer has, as after a restore. */
export function isCursorAhead(cursor: Cursor | null, state: SyncState): boolean {
  return cursor?.epoch === state.epoch && cursor.sequence > state.sequence;
}

export function getResetReason(cursor: Cursor | null, state: SyncState): SyncResponse['reset'] {
  if (cursor === null) return null;
  if (cursor.epoch !== state.epoch) return 'epochChanged';
  const hasMissedTombstone = Math.max(cursor.sequence, cursor.purgeSequence) < state.purgeSequence;
  return hasMissedTombstone ? 'cursorExpired' : null;
}
