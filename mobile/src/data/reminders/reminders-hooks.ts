import type { Reminder } from '@tankwatt/contract';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { ReminderStatus } from '../../domain/reminders/status';
import { useToday } from '../../platform/use-today';
import { useLocalMutation } from '../local-mutation';
import { useLocalQuery, useRefreshLocalQueries } from '../local-query';
import { findRecord } from '../records/record-store';
import { createRecord, updateRecord, type RecordFields } from '../records/write-record';
import { findNotificationMarker, type NotificationMarker } from './notification-markers-repository';
import { completeReminder, undoReminderCompletion } from './reminder-completion';
import { countDueReminders, listReminderStatuses } from './reminders-repository';
import { findLatestOdometerKm } from './vehicle-readings';

type ReminderFields = RecordFields<'reminder'>;

const NOTIFICATION_MARKER_QUERY_NAME = 'notificationMarker';

/** A null `vehicleId` selects every vehicle. */
export function useReminderStatusesQuery(
  vehicleId: string | null,
): UseQueryResult<ReminderStatus[]> {
  const today = useToday();
  return useLocalQuery(['reminders', 'statuses', vehicleId, today], (database) =>
    listReminderStatuses(database, vehicleId, today),
  );
}

export function useDueReminderCountQuery(): UseQueryResult<number> {
  const today = useToday();
  return useLocalQuery(['reminders', 'dueCount', today], (database) =>
    countDueReminders(database, today),
  );
}

/** The result is null when `id` is null or unknown. */
export function useReminderQuery(id: string | null): UseQueryResult<Reminder | null> {
  return useLocalQuery(['reminders', 'record', id], (database) =>
    id === null ? null : findRecord(database, 'reminder', id),
  );
}

export function useNotificationMarkerQuery(
  reminderId: string | null,
): UseQueryResult<NotificationMarker | null> {
  return useLocalQuery([NOTIFICATION_MARKER_QUERY_NAME, reminderId], (database) =>
    reminderId === null ? null : findNotificationMarker(database, reminderId),
  );
}

export function useRefreshNotificationMarkers(): () => Promise<void> {
  return useRefreshLocalQueries(NOTIFICATION_MARKER_QUERY_NAME);
}

export function useLatestOdometerQuery(vehicleId: string): UseQueryResult<number | null> {
  return useLocalQuery(['reminders', 'latestOdometer', vehicleId], (database) =>
    findLatestOdometerKm(database, vehicleId),
  );
}

export function useCreateReminderMutation(): UseMutationResult<string, Error, ReminderFields> {
  return useLocalMutation((context, fields) => createRecord(context, 'reminder', fields));
}

export function useUpdateReminderMutation(): UseMutationResult<
  void,
  Error,
  { id: string; changes: Partial<ReminderFields> }
> {
  return useLocalMutation((context, { id, changes }) =>
    updateRecord(context, 'reminder', id, changes),
  );
}

export function useCompleteReminderMutation(): UseMutationResult<void, Error, string> {
  return useLocalMutation((context, id) => completeReminder(context, id));
}

export function useUndoReminderCompletionMutation(): UseMutationResult<void, Error, string> {
  return useLocalMutation(undoReminderCompletion);
}
