import type { IsoDate } from '../dates';
import type { OpenReminder } from './status';
import {
  getNoticeDate,
  getNoticeOdometerKm,
  getNoticeTime,
  hasReachedNoticeOdometer,
  type ReminderSchedule,
} from './thresholds';

/** iOS keeps 64 pending requests and discards the rest. */
const MAXIMUM_PENDING_COUNT = 60;

type DueValue = { kind: 'date'; date: IsoDate } | { kind: 'odometer'; odometerKm: number };

export interface NotificationCandidate extends OpenReminder {
  odometerKm: number;
  /** The threshold for which this device has already delivered a notification. */
  notifiedThresholdKey: string | null;
}

export interface PlannedNotification {
  candidate: NotificationCandidate;
  /** The due value whose notice triggers the notification. */
  dueValue: DueValue;
  thresholdKey: string;
  /** Null delivers immediately. */
  deliveryTime: Date | null;
}

/** Returns the notifications to deliver now, followed by the nearest future ones. */
export function planNotifications(
  candidates: readonly NotificationCandidate[],
  now: Date,
): PlannedNotification[] {
  const notifications = candidates
    .filter((candidate) => !hasBeenNotified(candidate.reminder, candidate.notifiedThresholdKey))
    .flatMap((candidate) => planNotification(candidate, now) ?? []);
  const immediateNotifications = notifications.filter(({ deliveryTime }) => deliveryTime === null);
  const futureNotifications = notifications
    .filter(({ deliveryTime }) => deliveryTime !== null)
    .sort((first, second) => Number(first.deliveryTime) - Number(second.deliveryTime));
  return [...immediateNotifications, ...futureNotifications.slice(0, MAXIMUM_PENDING_COUNT)];
}

/** Either threshold counts, so in `both` mode the first trigger cancels the other. */
export function hasBeenNotified(
  schedule: ReminderSchedule,
  notifiedThresholdKey: string | null,
): boolean {
  if (notifiedThresholdKey === null) return false;
  return (
    notifiedThresholdKey === getThresholdKey(schedule, 'date') ||
    notifiedThresholdKey === getThresholdKey(schedule, 'odometer')
  );
}

function planNotification(candidate: NotificationCandidate, now: Date): PlannedNotification | null {
  const { reminder, odometerKm } = candidate;
  if (reminder.dueOdometer !== null && hasReachedNoticeOdometer(reminder, odometerKm)) {
    return {
      candidate,
      dueValue: { kind: 'odometer', odometerKm: reminder.dueOdometer },
      thresholdKey: getThresholdKey(reminder, 'odometer'),
      deliveryTime: null,
    };
  }

  const noticeTime = getNoticeTime(reminder);
  if (reminder.dueDate === null || noticeTime === null) return null;
  return {
    candidate,
    dueValue: { kind: 'date', date: reminder.dueDate },
    thresholdKey: getThresholdKey(reminder, 'date'),
    deliveryTime: noticeTime > now ? noticeTime : null,
  };
}

/** Holds the notice date, not its instant, so that a time zone change is not a new threshold. */
function getThresholdKey(schedule: ReminderSchedule, kind: DueValue['kind']): string {
  const threshold =
    kind === 'date' ? getNoticeDate(schedule) : getNoticeOdometerKm(schedule)?.toFixed(3);
  return `${kind}:${threshold ?? 'none'}`;
}
