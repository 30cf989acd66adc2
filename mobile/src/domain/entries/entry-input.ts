import type { Entry, EntryKind, FuelType, Settings, Vehicle } from '@tankwatt/contract';

import { toRecordedDateTime } from '../dates';
import type { OdometerChain } from './odometer-order';

/** What the user typed and chose. Null is an untouched field, which follows its default. */
export interface EntryInput {
  vehicleId: string;
  kind: EntryKind | null;
  fuelTypeId: string | null;
  dateTime: string;
  odometer: string;
  evOdometer: string;
  quantity: string | null;
  unitPrice: string | null;
  totalCost: string | null;
  isFree: boolean;
  full: boolean;
  missedPrevious: boolean;
  note: string;
  /** The chains whose start reading the user agreed to lower to this entry's. */
  loweredChains: OdometerChain[];
}

/** The records and settings that an `EntryInput` refers to. */
export interface EntryInputContext {
  /** Null for a new entry. */
  savedEntry: Entry | null;
  defaultVehicle: Vehicle;
  vehicles: readonly Vehicle[];
  /** Most recently used first, deleted ones included. */
  fuelTypes: readonly FuelType[];
  settings: Pick<Settings, 'currency' | 'distanceUnit' | 'volumeUnit'>;
  /** The unit in which the form shows the saved readings. A sync can change `settings` later. */
  initialDistanceUnit: Settings['distanceUnit'];
}

export function isFreeCharge(entry: Pick<Entry, 'kind' | 'totalCost'>): boolean {
  return entry.kind === 'charge' && entry.totalCost === 0;
}

export function createNewEntryInput(vehicleId: string, now: Date): EntryInput {
  return {
    vehicleId,
    kind: null,
    fuelTypeId: null,
    dateTime: toRecordedDateTime(now),
    odometer: '',
    evOdometer: '',
    quantity: null,
    unitPrice: null,
    totalCost: null,
    isFree: false,
    full: true,
    missedPrevious: false,
    note: '',
    loweredChains: [],
  };
}

export function createSavedEntryInput(
  entry: Entry,
  formatReading: (readingKm: number) => string,
): EntryInput {
  return {
    ...createNewEntryInput(entry.vehicleId, new Date(entry.dateTime)),
    kind: entry.kind,
    fuelTypeId: entry.fuelTypeId,
    dateTime: entry.dateTime,
    odometer: entry.odometer === null ? '' : formatReading(entry.odometer),
    evOdometer: entry.evOdometer === null ? '' : formatReading(entry.evOdometer),
    isFree: isFreeCharge(entry),
    full: entry.full,
    missedPrevious: entry.missedPrevious,
    note: entry.note,
  };
}
