import { getMaximumQuantity, RECORD_LIMITS, type Entry, type Vehicle } from '@tankwatt/contract';

import { compareDistances } from '../units';
import { AMOUNT_FIELDS } from './entry-amounts';
import { createEntryDraft, type EntryDraft } from './entry-draft';
import type { EntryInput, EntryInputContext } from './entry-input';
import { listChains, selectFuelTypeId } from './entry-selection';
import {
  findOdometerConflict,
  getOdometerBounds,
  START_READING_FIELDS,
  type AdjacentReadings,
  type OdometerChain,
} from './odometer-order';

export type EntryErrorCode =
  | 'required'
  | 'notANumber'
  | 'notPositive'
  | 'tooLarge'
  | 'tooLong'
  | 'quantityTooLarge'
  | 'priceOrTotalRequired'
  | 'readingRequired'
  | 'odometerOutOfOrder'
  | 'evOdometerAboveTotal'
  | 'fuelTypeRequired'
  | 'futureDate';

export type EntryErrors = Partial<Record<keyof EntryInput, EntryErrorCode>>;

export interface ValidEntry {
  fields: Omit<Entry, 'id' | 'updatedAt' | 'deleted'>;
  /** The start readings of the vehicle that the user agreed to lower. */
  startReadings: Partial<Pick<Vehicle, 'startOdometer' | 'startEvOdometer'>>;
}

export type EntryValidation =
  { validEntry: ValidEntry; errors?: undefined } | { validEntry?: undefined; errors: EntryErrors };

interface ValidationContext extends EntryInputContext {
  now: Date;
  getAdjacentReadings: (chain: OdometerChain) => AdjacentReadings;
}

function validateAmounts(draft: EntryDraft, savedEntry: Entry | null): EntryErrors {
  const { kind, isFree, storedAmounts } = draft;
  const { quantity, unitPrice, totalCost } = storedAmounts;
  const errors: EntryErrors = {};

  for (const field of isFree ? (['quantity'] as const) : AMOUNT_FIELDS) {
    const amount = storedAmounts[field];
    // An imported fill-up without a cost can be edited without inventing one.
    const isImportedZero = savedEntry?.kind === 'fuel' && savedEntry[field] === 0;
    if (amount === 0 && !isImportedZero) errors[field] = 'notPositive';
    if (amount !== null && amount > RECORD_LIMITS.amount) errors[field] = 'tooLarge';
  }
  if (quantity !== null && quantity > getMaximumQuantity(kind)) {
    errors.quantity = 'quantityTooLarge';
  }
  if (Object.keys(errors).length > 0) return errors;

  if (isFree) return quantity === null ? { quantity: 'required' } : {};
  if (totalCost !== null) return {};
  return quantity !== null && unitPrice === null
    ? { unitPrice: 'priceOrTotalRequired' }
    : { totalCost: 'required' };
}

function validateReadings(
  input: EntryInput,
  { vehicle, kind, readingsKm }: EntryDraft,
  context: ValidationContext,
): { errors: EntryErrors; startReadings: ValidEntry['startReadings'] } {
  const errors: EntryErrors = {};
  const startReadings: ValidEntry['startReadings'] = {};

  if (input.odometer.trim() === '') {
    if (vehicle.kind !== 'reev' || kind === 'fuel') errors.odometer = 'required';
    else if (input.evOdometer.trim() === '') errors.evOdometer = 'readingRequired';
  }

  const { odometer, evOdometer } = readingsKm;
  if (odometer !== null && evOdometer !== null && compareDistances(evOdometer, odometer) > 0) {
    errors.evOdometer = 'evOdometerAboveTotal';
  }

  for (const chain of listChains(vehicle, kind)) {
    const readingKm = readingsKm[chain];
    if (readingKm === null) {
      if (input[chain].trim() !== '') errors[chain] = 'notANumber';
      continue;
    }
    const bounds = getOdometerBounds(vehicle, chain, context.getAdjacentReadings(chain));
    const conflict = findOdometerConflict(readingKm, bounds);
    if (readingKm > RECORD_LIMITS.odometerKm) {
      errors[chain] = 'tooLarge';
    } else if (conflict === 'belowStart' && input.loweredChains.includes(chain)) {
      startReadings[START_READING_FIELDS[chain]] = readingKm;
    } else if (conflict !== null) {
      errors[chain] = 'odometerOutOfOrder';
    }
  }
  return { errors, startReadings };
}

/** A valid entry holds exactly the amounts that the form shows; nothing is calculated again. */
export function validateEntry(input: EntryInput, context: ValidationContext): EntryValidation {
  const draft = createEntryDraft(input, context);
  const { vehicle, kind, readingsKm } = draft;
  const { quantity, unitPrice, totalCost } = draft.storedAmounts;
  const { dateTime, full, missedPrevious } = input;
  const fuelTypeId = selectFuelTypeId(input, context);
  const note = input.note.trim();

  const { errors: readingErrors, startReadings } = validateReadings(input, draft, context);
  const errors = { ...readingErrors, ...validateAmounts(draft, context.savedEntry) };
  if (fuelTypeId === null) errors.fuelTypeId = 'fuelTypeRequired';
  if (note.length > RECORD_LIMITS.noteLength) errors.note = 'tooLong';
  // A saved date is exempt, because the device that recorded it may have a faster clock.
  if (dateTime !== context.savedEntry?.dateTime && new Date(dateTime) > context.now) {
    errors.dateTime = 'futureDate';
  }
  if (Object.keys(errors).length > 0 || fuelTypeId === null || totalCost === null)
    return { errors };

  const fields = {
    vehicleId: vehicle.id,
    kind,
    dateTime,
    ...readingsKm,
    fuelTypeId,
    quantity,
    unitPrice,
    totalCost,
    full,
    missedPrevious,
    note,
  };
  return { validEntry: { fields, startReadings } };
}
