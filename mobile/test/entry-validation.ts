import type { Entry, FuelType, Settings, Vehicle } from '@tankwatt/contract';

import { BUILT_IN_FUEL_TYPES } from '../src/domain/built-in-fuel-types';
import {
  createNewEntryInput,
  createSavedEntryInput,
  type EntryInput,
} from '../src/domain/entries/entry-input';
import { validateEntry, type EntryValidation } from '../src/domain/entries/entry-validation';
import type { OdometerChain } from '../src/domain/entries/odometer-order';
import { DISTANCE_INPUT, formatNumberInput } from '../src/domain/text/number-input';
import { toDisplayDistance } from '../src/domain/units';
import { buildVehicle } from './builders';

interface ValidationOptions {
  vehicle?: Vehicle;
  fuelTypes?: readonly FuelType[];
  savedEntry?: Entry;
  settings?: Partial<Settings>;
  previousReadingsKm?: Partial<Record<OdometerChain, number>>;
}

/** Validates a form that was opened at 2027-03-22T09:41Z and then changed by `changes`. */
export function validateEntryChanges(
  changes: Partial<EntryInput>,
  options: ValidationOptions = {},
): EntryValidation {
  const { vehicle = buildVehicle(), fuelTypes = BUILT_IN_FUEL_TYPES, savedEntry = null } = options;
  const now = new Date('2027-03-22T09:41:00Z');
  const settings = {
    currency: 'EUR',
    distanceUnit: 'km',
    volumeUnit: 'L',
    ...options.settings,
  } as const;
  const initialInput =
    savedEntry === null
      ? createNewEntryInput(vehicle.id, now)
      : createSavedEntryInput(savedEntry, (readingKm) =>
          formatNumberInput(
            toDisplayDistance(readingKm, settings.distanceUnit),
            DISTANCE_INPUT,
            'en',
          ),
        );

  return validateEntry(
    { ...initialInput, ...changes },
    {
      savedEntry,
      defaultVehicle: vehicle,
      vehicles: [vehicle],
      fuelTypes,
      settings,
      initialDistanceUnit: settings.distanceUnit,
      now,
      getAdjacentReadings: (chain) => {
        const readingKm = options.previousReadingsKm?.[chain];
        const previous = readingKm === undefined ? null : { readingKm, date: '2027-03-10' };
        return { previous, next: null };
      },
    },
  );
}
