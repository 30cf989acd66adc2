import type {
  EntryIdentity,
  ServiceIdentity,
} from '../../../data/import/import-snapshot-repository';
import { getRecordedDate } from '../../../domain/dates';
import { roundMoney } from '../../../domain/money';
import type { ImportedEntry } from '../parser/import-types';

/** Each function returns true if it finds an equal stored record, which then matches no other. */
interface DuplicateMatcher {
  matchEntry: (entry: EntryIdentity) => boolean;
  matchServiceRecord: (record: ServiceIdentity) => boolean;
}

/** A reading that was rounded, or exported in another unit, can fall in the adjacent kilometre. */
const READING_OFFSETS_KM = [0, -1, 1];

function createEntryKey(entry: EntryIdentity, currency: string, readingOffsetKm = 0): string {
  const readingKm = Math.round(entry.odometer ?? entry.evOdometer ?? 0) + readingOffsetKm;
  const totalCost = roundMoney(entry.totalCost, currency);
  return [entry.kind, getRecordedDate(entry.dateTime), readingKm, totalCost].join();
}

function createServiceKey({ date, cost, title }: ServiceIdentity): string {
  return [date, cost, title.toLowerCase()].join();
}

export function createDuplicateMatcher(
  stored: { entries: EntryIdentity[]; serviceRecords: ServiceIdentity[] } | null,
  currency: string,
): DuplicateMatcher {
  const storedKeys = [
    ...(stored?.entries ?? []).map((entry) => createEntryKey(entry, currency)),
    ...(stored?.serviceRecords ?? []).map(createServiceKey),
  ];
  const countsByKey = new Map<string, number>();
  for (const key of storedKeys) countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);

  function consumeKey(key: string): boolean {
    const count = countsByKey.get(key) ?? 0;
    if (count > 0) countsByKey.set(key, count - 1);
    return count > 0;
  }

  return {
    matchEntry: (entry) =>
      countsByKey.size > 0 &&
      READING_OFFSETS_KM.some((offsetKm) => consumeKey(createEntryKey(entry, currency, offsetKm))),
    matchServiceRecord: (record) => consumeKey(createServiceKey(record)),
  };
}

/**
 * Returns a function that is true for an entry equal to one that it was given before.
 * Entries without a reading are never repeats: two equal charges on one day are plausible.
 */
export function createRepeatDetector(): (entry: ImportedEntry) => boolean {
  const seenKeys = new Set<string>();
  return ({ dateTime, odometer, evOdometer, quantity, totalCost, fuelTypeName }) => {
    const key = [dateTime, odometer, evOdometer, quantity, totalCost, fuelTypeName].join();
    const isRepeat = seenKeys.has(key) && Boolean(odometer ?? evOdometer);
    seenKeys.add(key);
    return isRepeat;
  };
}
