import { useEffect, useState } from 'react';

import { toIsoDate, type IsoDate } from '../domain/dates';
import { useServices } from './services';
import { useForegroundListener } from './use-foreground-listener';

// Polling also follows a change of the clock or time zone, which a timer set for midnight misses.
const POLL_INTERVAL_MS = 15_000;

/** Returns the device's date, and renders again when it changes. */
export function useToday(): IsoDate {
  const { clock } = useServices();
  const [today, setToday] = useState(() => toIsoDate(clock.now()));

  useForegroundListener(() => setToday(toIsoDate(clock.now())));
  useEffect(() => {
    const interval = setInterval(() => setToday(toIsoDate(clock.now())), POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clock]);

  return today;
}
