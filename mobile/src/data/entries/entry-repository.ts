import type { Entry } from '@tankwatt/contract';
import { and, desc, eq } from 'drizzle-orm';

import { pickChangedFields } from '../../domain/changed-fields';
import type { ValidEntry } from '../../domain/entries/entry-validation';
import type { Consumption } from '../../domain/figures/consumption';
import type { Database } from '../../platform/database';
import type { DataContext } from '../data-context';
import { getEntryConsumptions } from '../figures/consumption-repository';
import { findRecord } from '../records/record-store';
import { isNotDeleted } from '../records/record-tables';
import { createRecord, updateRecord } from '../records/write-record';
import { entries } from '../schema/entries';

/** How many of a fuel type's latest entries are searched for a price. An older price is stale. */
const LAST_PRICE_ENTRY_COUNT = 30;

export interface EntrySubmission extends ValidEntry {
  /** The entry as it was when the form opened, or null for a new one. */
  savedEntry: Entry | null;
}

export function findEntry(database: Database, id: string): Entry | null {
  const entry = findRecord(database, 'entry', id);
  return entry === null || entry.deleted ? null : entry;
}

/** Writes only the changed fields, so an edit that was synchronized meanwhile is kept. */
function writeEntry(context: DataContext, { savedEntry, fields }: EntrySubmission): string {
  if (savedEntry === null) return createRecord(context, 'entry', fields);

  const changes = pickChangedFields(fields, savedEntry);
  if (Object.keys(changes).length > 0) {
    // Restores an entry that another device deleted while the form was open.
    updateRecord(context, 'entry', savedEntry.id, { ...changes, deleted: false });
  }
  return savedEntry.id;
}

/** Returns the consumption of the full-to-full interval that the entry ends, if any. */
export function saveEntry(context: DataContext, submission: EntrySubmission): Consumption | null {
  const id = writeEntry(context, submission);
  if (Object.keys(submission.startReadings).length > 0) {
    updateRecord(context, 'vehicle', submission.fields.vehicleId, submission.startReadings);
  }
  return getEntryConsumptions(context.database, [{ ...submission.fields, id }]).get(id) ?? null;
}

export function setEntryDeleted(context: DataContext, id: string, deleted: boolean): void {
  updateRecord(context, 'entry', id, { deleted });
}

/** Skips free charges and entries without a price. */
export function findLastUnitPrice(database: Database, fuelTypeId: string): number | null {
  const latestEntries = database
    .select({ unitPrice: entries.unitPrice })
    .from(entries)
    .where(and(isNotDeleted(entries), eq(entries.fuelTypeId, fuelTypeId)))
    .orderBy(desc(entries.instantMs))
    .limit(LAST_PRICE_ENTRY_COUNT)
    .all();
  return latestEntries.find(({ unitPrice }) => (unitPrice ?? 0) > 0)?.unitPrice ?? null;
}
