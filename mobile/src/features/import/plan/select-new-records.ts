import type { VehicleSnapshot } from '../../../data/import/import-snapshot-repository';
import { visitItems, type ChunkedWork } from '../../../domain/chunked-work';
import type { ImportedVehicle } from '../parser/import-types';
import { createRowError, type RowError } from '../parser/row-error';
import { createDuplicateMatcher, createRepeatDetector } from './duplicates';
import { findConflictingEntries } from './odometer-chains';

/** Records of a file with the vehicle that receives them. A null target is a new vehicle. */
export interface Assignment extends ImportedVehicle {
  target: VehicleSnapshot | null;
}

export interface Selection extends Assignment {
  rowErrors: RowError[];
  /** Counts repeated rows whether or not they are skipped. */
  repeatCount: number;
}

/** Leaves out what the target already holds, and reports the odometer conflicts of the rest. */
export function* selectNewRecords(
  assignment: Assignment,
  { currency, skipsRepeats }: { currency: string; skipsRepeats: boolean },
): ChunkedWork<Selection> {
  const { matchEntry, matchServiceRecord } = createDuplicateMatcher(assignment.target, currency);
  const detectRepeat = createRepeatDetector();
  const entries: Selection['entries'] = [];
  const serviceRecords: Selection['serviceRecords'] = [];
  const rowErrors: RowError[] = [];
  let repeatCount = 0;

  yield* visitItems(assignment.entries, (entry) => {
    const isRepeat = detectRepeat(entry);
    if (matchEntry(entry)) {
      rowErrors.push(createRowError(entry.rowNumber, 'alreadyStored'));
      return;
    }
    if (isRepeat) repeatCount += 1;
    if (isRepeat && skipsRepeats) rowErrors.push(createRowError(entry.rowNumber, 'repeatedRow'));
    else entries.push(entry);
  });

  for (const record of assignment.serviceRecords) {
    if (!matchServiceRecord(record)) serviceRecords.push(record);
    else rowErrors.push(createRowError(record.rowNumber, 'alreadyStored'));
  }

  const conflictingEntries = findConflictingEntries(entries, assignment.target);
  for (const { rowNumber } of entries.filter((entry) => conflictingEntries.has(entry))) {
    rowErrors.push(createRowError(rowNumber, 'odometerOutOfOrder'));
  }
  return { ...assignment, entries, serviceRecords, rowErrors, repeatCount };
}
