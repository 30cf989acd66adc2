import type { ServiceRecord } from '@tankwatt/contract';

import type { IsoDate } from '../../../domain/dates';
import { getCalendarDates, type ReminderStatus } from '../../../domain/reminders/status';
import { getDueDate } from '../../../domain/reminders/thresholds';

export const MARK_KINDS = ['service', 'reminder', 'estimate'] as const;
export type MarkKind = (typeof MARK_KINDS)[number];

export interface CalendarMark {
  date: IsoDate;
  kind: MarkKind;
}

export function listCalendarMarks(
  serviceRecords: readonly ServiceRecord[],
  statuses: readonly ReminderStatus[],
): CalendarMark[] {
  const serviceMarks = serviceRecords.map(({ date }): CalendarMark => ({ date, kind: 'service' }));
  const reminderMarks = statuses.flatMap((status) =>
    getCalendarDates(status).map((date): CalendarMark => ({
      date,
      kind: date === getDueDate(status.reminder) ? 'reminder' : 'estimate',
    })),
  );
  return [...serviceMarks, ...reminderMarks];
}
