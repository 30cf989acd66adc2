import { and, eq, gt, lte, sql } from 'drizzle-orm';

import { addMilliseconds } from '../../clock';
import type { Database } from '../../database/database';
import { rateLimitCounters as counters } from '../../database/schema';

export interface Counter {
  count: number;
  expiresAt: Date;
}

export interface CounterRepository {
  /** Atomic. An absent or expired counter restarts at 1 and expires after `windowMs`. */
  incrementCounter(key: string, now: Date, windowMs: number): Promise<Counter>;
  /** Stops at 0. */
  decrementCounter(key: string): Promise<void>;
  deleteExpiredCounters(now: Date): Promise<void>;
}

export function createCounterRepository(database: Database): CounterRepository {
  return {
    async incrementCounter(key, now, windowMs) {
      const isExpired = lte(counters.expiresAt, now);
      const [counter] = await database
        .insert(counters)
        .values({ key, count: 1, expiresAt: addMilliseconds(now, windowMs) })
        .onConflictDoUpdate({
          target: counters.key,
          set: {
            count: sql`case when ${isExpired} then 1 else ${counters.count} + 1 end`,
            expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${counters.expiresAt} end`,
          },
        })
        .returning({ count: counters.count, expiresAt: counters.expiresAt });
      if (counter === undefined) throw new Error(`The upsert of counter ${key} returned no row`);
      return counter;
    },

    async decrementCounter(key) {
      await database
        .update(counters)
        .set({ count: sql`${counters.count} - 1` })
        .where(and(eq(counters.key, key), gt(counters.count, 0)));
    },

    async deleteExpiredCounters(now) {
      await database.delete(counters).where(lte(counters.expiresAt, now));
    },
  };
}
