import type { IsoDate } from '../../domain/dates';
import type { ReminderTrigger } from '../../domain/reminders/status';
import { compareDistances } from '../../domain/units';
import type { Localization } from '../../i18n/localization';

export interface ReminderTextContext extends Pick<Localization, 't' | 'formatter'> {
  today: IsoDate;
}

/** `14 May`, with the year when it is not the current one. */
export function formatDueDate(date: IsoDate, { formatter, today }: ReminderTextContext): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatter.formatDate(date, isCurrentYear ? 'dayMonth' : 'medium');
}

/** `in 8 days`, `in 380 km`, `Due now`, `3 days late` or `120 km over`. */
export function formatRemainder(
  trigger: ReminderTrigger,
  { t, formatter }: ReminderTextContext,
): string {
  if (isAtDueValue(trigger)) return t('maintenance.row.dueNow');
  const isOverdue = trigger.urgency === 'overdue';
  if (trigger.kind === 'date') {
    const count = Math.abs(trigger.remainingDays);
    return t(isOverdue ? 'maintenance.row.daysLate' : 'maintenance.row.inDays', { count });
  }
  const distance = formatter.formatDistance(Math.abs(trigger.remainingKm));
  return t(isOverdue ? 'maintenance.row.distanceOver' : 'maintenance.row.inDistance', { distance });
}

/** `Oil change in 380 km` */
export function formatDueHeadline(
  title: string,
  trigger: ReminderTrigger,
  { t, formatter }: ReminderTextContext,
): string {
  if (trigger.urgency === 'overdue') return t('maintenance.card.overdue', { title });
  if (isAtDueValue(trigger)) return t('maintenance.card.dueNow', { title });
  if (trigger.kind === 'date') {
    return t('maintenance.card.inDays', { title, count: trigger.remainingDays });
  }
  const distance = formatter.formatDistance(trigger.remainingKm);
  return t('maintenance.card.inDistance', { title, distance });
}

/** `Due 25 March`, `Around 27 March at your pace` or `Due at 25,000 km`. */
export function formatDueDetail(trigger: ReminderTrigger, context: ReminderTextContext): string {
  const { t, formatter } = context;
  if (trigger.kind === 'date') {
    return t('maintenance.card.dueOn', { date: formatDueDate(trigger.date, context) });
  }
  if (trigger.date !== null && !isAtDueValue(trigger)) {
    return t('maintenance.card.aroundDate', { date: formatDueDate(trigger.date, context) });
  }
  return t('maintenance.card.dueAt', { odometer: formatter.formatDistance(trigger.dueOdometerKm) });
}

/** `Due 14 May, in 53 days` or `Due at 25,000 km, in 4,000 km`. */
export function formatUpcomingDetail(
  trigger: ReminderTrigger,
  context: ReminderTextContext,
): string {
  const { t, formatter } = context;
  if (trigger.kind === 'date') {
    const date = formatDueDate(trigger.date, context);
    return t('maintenance.card.dueOnInDays', { date, count: trigger.remainingDays });
  }
  return t('maintenance.card.dueAtInDistance', {
    odometer: formatter.formatDistance(trigger.dueOdometerKm),
    distance: formatter.formatDistance(trigger.remainingKm),
  });
}

function isAtDueValue(trigger: ReminderTrigger): boolean {
  return trigger.kind === 'date'
    ? trigger.remainingDays === 0
    : compareDistances(trigger.remainingKm, 0) === 0;
}
