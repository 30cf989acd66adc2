import { SYNC_LIMITS, type Change } from '@tankwatt/contract';
import { isDeepStrictEqual } from 'node:util';

import type { RecordVersion } from './types';

interface MergeResult {
  /** The versions to store. */
  writes: RecordVersion[];
  /** The winning versions that differ from what the device pushed. */
  corrections: RecordVersion[];
}

export function getRecordKey({ type, record }: Change): string {
  return `${type}/${record.id}`;
}

/** Returns `stored` itself when the push loses. */
function resolveConflict(
  pushed: Change,
  stored: RecordVersion | undefined,
  now: Date,
): RecordVersion {
  const pushedAt = pushed.record.updatedAt;
  if (stored !== undefined && pushedAt <= stored.record.updatedAt) return stored;
  // A retry of a clamped push still looks newer, and would overwrite every edit made since.
  if (stored?.clampedFrom === pushedAt) return stored;

  if (Date.parse(pushedAt) <= now.getTime() + SYNC_LIMITS.clockToleranceMs) {
    return { ...pushed, clampedFrom: stored?.clampedFrom ?? null };
  }
  const earliestMs = stored === undefined ? 0 : Date.parse(stored.record.updatedAt) + 1;
  const updatedAt = new Date(Math.max(now.getTime(), earliestMs)).toISOString();
  const record = { ...pushed.record, updatedAt };
  return { type: pushed.type, record, clampedFrom: pushedAt } as RecordVersion;
}

/** Applies `pushedChanges` in order, so a page may hold several versions of one record. */
export function mergeChanges(
  pushedChanges: readonly Change[],
  storedVersions: readonly RecordVersion[],
  now: Date,
): MergeResult {
  const storedByKey = new Map(storedVersions.map((stored) => [getRecordKey(stored), stored]));
  const writesByKey = new Map<string, RecordVersion>();
  const correctionsByKey = new Map<string, RecordVersion>();

  for (const pushed of pushedChanges) {
    const key = getRecordKey(pushed);
    const current = writesByKey.get(key) ?? storedByKey.get(key);
    const winner = resolveConflict(pushed, current, now);
    if (winner !== current) writesByKey.set(key, winner);
    if (isDeepStrictEqual(winner.record, pushed.record)) correctionsByKey.delete(key);
    else correctionsByKey.set(key, winner);
  }
  return { writes: [...writesByKey.values()], corrections: [...correctionsByKey.values()] };
}
