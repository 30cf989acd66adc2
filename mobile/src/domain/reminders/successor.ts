import { RECORD_LIMITS, type Reminder, type ServiceRecord } from '@tankwatt/contract';
import { v5 as createNameBasedUuid } from 'uuid';

import { addDaysToDate, type IsoDate } from '../dates';
import { getDueDate, getDueOdometerKm } from './thresholds';

/** Must never change, because every installed version has to derive the same ids. */
const SUCCESSOR_ID_NAMESPACE = '6f1d3c0e-8a52-4b7e-9d41-2c5e7b90a3f6';

export type LoggedService = Pick<ServiceRecord, 'date' | 'odometer'>;
export type DueValues = Pick<Reminder, 'mode' | 'dueDate' | 'dueOdometer'>;

/** Deterministic, so that completing a reminder on two devices yields one successor. */
export function getSuccessorId(reminderId: string): string {
  return createNameBasedUuid(reminderId, SUCCESSOR_ID_NAMESPACE);
}

/**
 * Counts each repeat interval from `service`, or else from the due value. A trigger without an
 * interval is dropped. Returns null when the reminder does not repeat.
 */
export function getNextDueValues(
  reminder: Reminder,
  service: LoggedService | null,
): DueValues | null {
  const dueDate = getNextDueDate(reminder, service);
  const dueOdometer = getNextDueOdometerKm(reminder, service);
  if (dueDate === null && dueOdometer === null) return null;
  if (dueDate === null) return { mode: 'odometer', dueDate, dueOdometer };
  return { mode: dueOdometer === null ? 'date' : 'both', dueDate, dueOdometer };
}

function getNextDueDate(reminder: Reminder, service: LoggedService | null): IsoDate | null {
  const dueDate = getDueDate(reminder);
  if (dueDate === null || reminder.repeatDays === null) return null;
  return addDaysToDate(service?.date ?? dueDate, reminder.repeatDays);
}

function getNextDueOdometerKm(reminder: Reminder, service: LoggedService | null): number | null {
  const dueOdometerKm = getDueOdometerKm(reminder);
  if (dueOdometerKm === null || reminder.repeatDistance === null) return null;
  const baseKm = service?.odometer ?? dueOdometerKm;
  return Math.min(baseKm + reminder.repeatDistance, RECORD_LIMITS.odometerKm);
}
