import {
  formatDueDate,
  type ReminderTextContext,
} from '../../../components/reminders/reminder-text';
import { toIsoDate } from '../../../domain/dates';
import { hasBeenNotified } from '../../../domain/reminders/notification-plan';
import {
  getNoticeOdometerKm,
  getNoticeTime,
  hasReachedNoticeOdometer,
  hasReachedNoticeTime,
  type ReminderSchedule,
} from '../../../domain/reminders/thresholds';

interface NotificationState {
  now: Date;
  odometerKm: number;
  notifiedThresholdKey: string | null;
  isPermissionDenied: boolean;
}

/** Returns the sentence that says when `schedule` notifies, or null if it has no due value. */
export function formatNotificationSummary(
  schedule: ReminderSchedule,
  { now, odometerKm, notifiedThresholdKey, isPermissionDenied }: NotificationState,
  context: ReminderTextContext,
): string | null {
  const { t, formatter } = context;
  if (hasBeenNotified(schedule, notifiedThresholdKey)) {
    return t('maintenance.reminder.alreadyNotified');
  }
  if (hasReachedNoticeTime(schedule, now) || hasReachedNoticeOdometer(schedule, odometerKm)) {
    return t(`maintenance.reminder.${isPermissionDenied ? 'notifiesOnceAllowed' : 'notifiesNow'}`);
  }

  const noticeTime = getNoticeTime(schedule);
  const noticeOdometerKm = getNoticeOdometerKm(schedule);
  const odometer = noticeOdometerKm === null ? null : formatter.formatDistance(noticeOdometerKm);
  if (noticeTime === null) {
    return odometer && t('maintenance.reminder.notifiesAtOdometer', { odometer });
  }

  const date = formatDueDate(toIsoDate(noticeTime), context);
  const time = formatter.formatTime(noticeTime);
  return odometer === null
    ? t('maintenance.reminder.notifiesOnDate', { date, time })
    : t('maintenance.reminder.notifiesOnEither', { date, time, odometer });
}
