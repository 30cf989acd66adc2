import type { Clock } from '../src/clock';

export interface TestClock extends Clock {
  advance(durationMs: number): void;
  reset(): void;
}

const START_TIME_MS = Date.parse('2027-03-22T12:00:00.000Z');

export function createTestClock(): TestClock {
  let timeMs = START_TIME_MS;
  return {
    now: () => new Date(timeMs),
    advance(durationMs) {
      timeMs += durationMs;
    },
    reset() {
      timeMs = START_TIME_MS;
    },
  };
}
