import { sql, type SQL } from 'drizzle-orm';

import type { DateRange } from '../../domain/dates';
import { entries } from '../schema/entries';

const DAY_MS = 86_400_000;

/** The sort keys of entries, oldest first: instant, odometer, id. */
export const ENTRY_SORT_KEYS = [
  entries.instantMs,
  sql<number>`coalesce(${entries.odometer}, ${entries.evOdometer}, 0)`,
  entries.id,
] as const;

/** Returns instants that enclose every local date of `range` at any UTC offset. */
export function getInstantBounds(range: DateRange): { startMs: number; endMs: number } {
  return {
    startMs: Date.parse(range.startDate) - DAY_MS,
    endMs: Date.parse(range.endDate) + 2 * DAY_MS,
  };
}

/** Matches by recorded local date. The instant bounds let SQLite use an index. */
export function isRecordedInRange(range: DateRange): SQL {
  const { startMs, endMs } = getInstantBounds(range);
  return sql`(${entries.instantMs} between ${startMs} and ${endMs}
    and ${entries.localDate} between ${range.startDate} and ${range.endDate})`;
}
