import type { Clock } from '../../src/platform/clock';

export interface FakeClock extends Clock {
  setTime: (time: string | Date) => void;
}

export function createFakeClock(initialTime: string | Date = '2027-03-22T09:41:00Z'): FakeClock {
  let currentTime = new Date(initialTime);
  return {
    now: () => new Date(currentTime),
    setTime: (time) => {
      currentTime = new Date(time);
    },
  };
}
