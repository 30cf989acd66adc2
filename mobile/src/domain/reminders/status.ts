import { RECORD_LIMITS, type Reminder } from '@tankwatt/contract';

import { addDaysToDate, countDaysBetween, type IsoDate } from '../dates';
import { compareDistances } from '../units';
import { getDueDate, getDueOdometerKm, hasReachedNoticeOdometer } from './thresholds';
import type { VehicleProgress } from './vehicle-progress';

/** In descending urgency. `due` is inside the notice, and `overdue` is past the due value. */
const URGENCIES = ['overdue', 'due', 'upcoming'] as const;
export type ReminderUrgency = (typeof URGENCIES)[number];

interface DateTrigger {
  kind: 'date';
  urgency: ReminderUrgency;
  date: IsoDate;
  remainingDays: number;
}

interface OdometerTrigger {
  kind: 'odometer';
  urgency: ReminderUrgency;
  /** An estimate. Null without a pace, and once the due odometer has been passed. */
  date: IsoDate | null;
  dueOdometerKm: number;
  remainingKm: number;
}

export type ReminderTrigger = DateTrigger | OdometerTrigger;

export interface OpenReminder {
  reminder: Reminder;
  vehicleName: string;
}

export interface ReminderStatus extends OpenReminder {
  urgency: ReminderUrgency;
  /** The trigger that comes first. Null for a record without a due value for its mode. */
  nextTrigger: ReminderTrigger | null;
}

export function getReminderStatus(
  { reminder, vehicleName }: OpenReminder,
  progress: VehicleProgress,
  today: IsoDate,
): ReminderStatus {
  const [nextTrigger = null] = [
    getDateTrigger(reminder, today),
    getOdometerTrigger(reminder, progress, today),
  ].sort(compareTriggers);
  return { reminder, vehicleName, nextTrigger, urgency: nextTrigger?.urgency ?? 'upcoming' };
}

/** Sorts the most urgent status first. */
export function compareReminderStatuses(first: ReminderStatus, second: ReminderStatus): number {
  return compareTriggers(first.nextTrigger, second.nextTrigger);
}

/** Returns the due date, and the estimated date when the odometer comes first. */
export function getCalendarDates({ reminder, nextTrigger }: ReminderStatus): IsoDate[] {
  const dates = new Set([nextTrigger?.date ?? null, getDueDate(reminder)]);
  return [...dates].filter((date) => date !== null);
}

function getDateTrigger(reminder: Reminder, today: IsoDate): DateTrigger | null {
  const date = getDueDate(reminder);
  if (date === null) return null;
  const remainingDays = countDaysBetween(today, date);
  const urgency = getUrgency({
    isOverdue: remainingDays < 0,
    isInsideNotice: remainingDays <= reminder.noticeDays,
  });
  return { kind: 'date', urgency, date, remainingDays };
}

function getOdometerTrigger(
  reminder: Reminder,
  progress: VehicleProgress,
  today: IsoDate,
): OdometerTrigger | null {
  const dueOdometerKm = getDueOdometerKm(reminder);
  if (dueOdometerKm === null) return null;
  const remainingKm = dueOdometerKm - progress.odometerKm;
  const isOverdue = compareDistances(progress.odometerKm, dueOdometerKm) > 0;
  const urgency = getUrgency({
    isOverdue,
    isInsideNotice: hasReachedNoticeOdometer(reminder, progress.odometerKm),
  });
  const date = isOverdue ? null : estimateDate(remainingKm, progress, today);
  return { kind: 'odometer', urgency, date, dueOdometerKm, remainingKm };
}

function getUrgency(state: { isOverdue: boolean; isInsideNotice: boolean }): ReminderUrgency {
  if (state.isOverdue) return 'overdue';
  return state.isInsideNotice ? 'due' : 'upcoming';
}

/** Never returns a past date, because only a reading can show that the distance was driven. */
function estimateDate(
  remainingKm: number,
  { readingDate, kmPerDay }: VehicleProgress,
  today: IsoDate,
): IsoDate | null {
  if (kmPerDay === null || kmPerDay <= 0) return null;
  const dayCount = Math.round(remainingKm / kmPerDay);
  if (dayCount > RECORD_LIMITS.intervalDays) return null;
  const estimatedDate = addDaysToDate(readingDate, dayCount);
  return estimatedDate < today ? today : estimatedDate;
}

/** Orders by urgency, then date, then remaining distance. Null sorts last. */
function compareTriggers(first: ReminderTrigger | null, second: ReminderTrigger | null): number {
  if (first === null || second === null) return Number(first === null) - Number(second === null);
  return (
    URGENCIES.indexOf(first.urgency) - URGENCIES.indexOf(second.urgency) ||
    compareDates(first.date, second.date) ||
    getRemainingKm(first) - getRemainingKm(second)
  );
}

function compareDates(first: IsoDate | null, second: IsoDate | null): number {
  if (first === second) return 0;
  if (first === null) return 1;
  return second === null || first < second ? -1 : 1;
}

function getRemainingKm(trigger: ReminderTrigger): number {
  return trigger.kind === 'odometer' ? trigger.remainingKm : 0;
}
