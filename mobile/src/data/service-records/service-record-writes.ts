import { getRecord } from '../records/record-store';
import type { DataContext } from '../data-context';
import { createRecord, updateRecord, type RecordFields } from '../records/write-record';
import { completeReminder, rescheduleSuccessor } from '../reminders/reminder-completion';

export type ServiceRecordFields = RecordFields<'serviceRecord'>;

/** Marks the linked reminder done. Returns the id of the new record. */
export function createServiceRecord(context: DataContext, fields: ServiceRecordFields): string {
  if (fields.reminderId !== null) completeReminder(context, fields.reminderId, fields);
  return createRecord(context, 'serviceRecord', fields);
}

/** Marks a newly linked reminder done. A corrected date or reading moves the linked successor. */
export function updateServiceRecord(
  context: DataContext,
  id: string,
  changes: Partial<ServiceRecordFields>,
): void {
  const previousRecord = getRecord(context.database, 'serviceRecord', id);
  // Restores a record that another device deleted while the form was open.
  updateRecord(context, 'serviceRecord', id, { ...changes, deleted: false });

  const record = { ...previousRecord, ...changes };
  if (record.reminderId === null) return;
  if (record.reminderId === previousRecord.reminderId) {
    rescheduleSuccessor(context, record.reminderId, previousRecord, record);
  } else {
    completeReminder(context, record.reminderId, record);
  }
}
