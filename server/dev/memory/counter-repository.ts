import { addMilliseconds } from '../../src/clock';
import type { Counter, CounterRepository } from '../../src/modules/rate-limit/repository';
import { deleteRows, updateRow } from './tables';

export function createMemoryCounterRepository(): CounterRepository {
  const countersByKey = new Map<string, Counter>();
  return {
    async incrementCounter(key, now, windowMs) {
      const previous = countersByKey.get(key);
      const counter =
        previous === undefined || previous.expiresAt <= now
          ? { count: 1, expiresAt: addMilliseconds(now, windowMs) }
          : { ...previous, count: previous.count + 1 };
      countersByKey.set(key, counter);
      return counter;
    },

    async decrementCounter(key) {
      const count = countersByKey.get(key)?.count ?? 0;
      if (count > 0) updateRow(countersByKey, key, { count: count - 1 });
    },

    async deleteExpiredCounters(now) {
      deleteRows(countersByKey, (counter) => counter.expiresAt <= now);
    },
  };
}
