import type { Vehicle } from '@tankwatt/contract';

import type { IsoDate } from '../dates';
import { compareDistances } from '../units';

export const ODOMETER_CHAINS = ['odometer', 'evOdometer'] as const;
export type OdometerChain = (typeof ODOMETER_CHAINS)[number];

/** The vehicle field that holds the first reading of each chain. */
export const START_READING_FIELDS = {
  odometer: 'startOdometer',
  evOdometer: 'startEvOdometer',
} as const satisfies Record<OdometerChain, keyof Vehicle>;

export interface DatedReading {
  readingKm: number;
  date: IsoDate;
}

/** The readings of the entries before and after an instant, on one chain. */
export interface AdjacentReadings {
  previous: DatedReading | null;
  next: DatedReading | null;
}

/** The readings that limit an entry's reading on one chain. Null means that there is none. */
export interface OdometerBounds {
  startKm: number | null;
  previousKm: number | null;
  nextKm: number | null;
}

export type OdometerConflict = 'belowPrevious' | 'aboveNext' | 'belowStart';

export function getOdometerBounds(
  vehicle: Vehicle,
  chain: OdometerChain,
  { previous, next }: AdjacentReadings,
): OdometerBounds {
  return {
    startKm: vehicle[START_READING_FIELDS[chain]],
    previousKm: previous?.readingKm ?? null,
    nextKm: next?.readingKm ?? null,
  };
}

/** Reports `belowStart` last, so that lowering the start reading always resolves it. */
export function findOdometerConflict(
  readingKm: number | null,
  { startKm, previousKm, nextKm }: OdometerBounds,
): OdometerConflict | null {
  if (readingKm === null) return null;
  if (previousKm !== null && compareDistances(readingKm, previousKm) < 0) return 'belowPrevious';
  if (nextKm !== null && compareDistances(readingKm, nextKm) > 0) return 'aboveNext';
  if (startKm !== null && compareDistances(readingKm, startKm) < 0) return 'belowStart';
  return null;
}
