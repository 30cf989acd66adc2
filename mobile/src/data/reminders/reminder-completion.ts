import type { Reminder } from '@tankwatt/contract';

import {
  getNextDueValues,
  getSuccessorId,
  type LoggedService,
} from '../../domain/reminders/successor';
import type { DataContext } from '../data-context';
import { findRecord, getRecord } from '../records/record-store';
import { updateRecord, writeRecords } from '../records/write-record';

/**
 * Marks the reminder done, and creates its successor if it repeats. When the reminder is already
 * done, the successor is counted again from `service`.
 */
export function completeReminder(
  context: DataContext,
  reminderId: string,
  service: LoggedService | null = null,
): void {
  const reminder = getRecord(context.database, 'reminder', reminderId);
  if (reminder.state === 'done') {
    rescheduleSuccessor(context, reminderId, null, service);
    return;
  }
  updateRecord(context, 'reminder', reminderId, { state: 'done' });
  createSuccessor(context, reminder, service);
}

/** Reverts `completeReminder`. */
export function undoReminderCompletion(context: DataContext, reminderId: string): void {
  updateRecord(context, 'reminder', reminderId, { state: 'scheduled' });
  const successor = findSuccessor(context, reminderId);
  if (successor?.state === 'scheduled') {
    updateRecord(context, 'reminder', successor.id, { deleted: true });
  }
}

/** Counts the successor from `service`, unless the user has changed its due values or closed it. */
export function rescheduleSuccessor(
  context: DataContext,
  reminderId: string,
  previousService: LoggedService | null,
  service: LoggedService | null,
): void {
  const reminder = findRecord(context.database, 'reminder', reminderId);
  const successor = findSuccessor(context, reminderId);
  if (reminder === null || successor?.state !== 'scheduled' || successor.deleted) return;

  const previousDueValues = getNextDueValues(reminder, previousService);
  const dueValues = getNextDueValues(reminder, service);
  const isUnedited =
    successor.dueDate === previousDueValues?.dueDate &&
    successor.dueOdometer === previousDueValues.dueOdometer;
  if (isUnedited && dueValues !== null) updateRecord(context, 'reminder', successor.id, dueValues);
}

function createSuccessor(
  context: DataContext,
  reminder: Reminder,
  service: LoggedService | null,
): void {
  const dueValues = getNextDueValues(reminder, service);
  // A stored successor came from another device, or is the tombstone of an undone completion.
  const storedSuccessor = findSuccessor(context, reminder.id);
  if (dueValues === null || storedSuccessor?.deleted === false) return;

  writeRecords(context, 'reminder', [
    {
      ...reminder,
      ...dueValues,
      id: getSuccessorId(reminder.id),
      state: 'scheduled',
    },
  ]);
}

function findSuccessor({ database }: DataContext, reminderId: string): Reminder | null {
  return findRecord(database, 'reminder', getSuccessorId(reminderId));
}
