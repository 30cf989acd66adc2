import type { DistanceUnit, Reminder } from '@tankwatt/contract';
import { setHours } from 'date-fns/setHours';

import { addDaysToDate, parseIsoDate, type IsoDate } from '../dates';
import { compareDistances, toStoredDistance } from '../units';

export const DEFAULT_NOTICE_DAYS = 3;
const DEFAULT_NOTICE_DISTANCE = 500;
const NOTIFICATION_HOUR = 9;

export type ReminderSchedule = Pick<
  Reminder,
  'mode' | 'dueDate' | 'dueOdometer' | 'noticeDays' | 'noticeDistance'
>;

/** 500 km or 500 mi, so that the notice odometer is a round number in the displayed unit. */
export function getDefaultNoticeKm(unit: DistanceUnit): number {
  return toStoredDistance(DEFAULT_NOTICE_DISTANCE, unit);
}

/** Returns null when the mode does not use a date. */
export function getDueDate(schedule: ReminderSchedule): IsoDate | null {
  return schedule.mode === 'odometer' ? null : schedule.dueDate;
}

/** Returns null when the mode does not use the odometer. */
export function getDueOdometerKm(schedule: ReminderSchedule): number | null {
  return schedule.mode === 'date' ? null : schedule.dueOdometer;
}

export function getNoticeDate(schedule: ReminderSchedule): IsoDate | null {
  const dueDate = getDueDate(schedule);
  return dueDate === null ? null : addDaysToDate(dueDate, -schedule.noticeDays);
}

/** Returns 09:00 on the notice date in the device's time zone. */
export function getNoticeTime(schedule: ReminderSchedule): Date | null {
  const noticeDate = getNoticeDate(schedule);
  return noticeDate === null ? null : setHours(parseIsoDate(noticeDate), NOTIFICATION_HOUR);
}

export function getNoticeOdometerKm(schedule: ReminderSchedule): number | null {
  const dueOdometerKm = getDueOdometerKm(schedule);
  return dueOdometerKm === null ? null : dueOdometerKm - schedule.noticeDistance;
}

export function hasReachedNoticeTime(schedule: ReminderSchedule, now: Date): boolean {
  const noticeTime = getNoticeTime(schedule);
  return noticeTime !== null && now >= noticeTime;
}

export function hasReachedNoticeOdometer(schedule: ReminderSchedule, odometerKm: number): boolean {
  const noticeOdometerKm = getNoticeOdometerKm(schedule);
  return noticeOdometerKm !== null && compareDistances(odometerKm, noticeOdometerKm) >= 0;
}
