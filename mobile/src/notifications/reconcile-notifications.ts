import {
  deleteNotificationMarker,
  listNotificationMarkers,
  saveNotificationMarker,
  type NotificationMarker,
} from '../data/reminders/notification-markers-repository';
import { listOpenRemindersByVehicle } from '../data/reminders/reminders-repository';
import { attachReadings } from '../data/reminders/vehicle-readings';
import { planNotifications } from '../domain/reminders/notification-plan';
import { getLatestReading } from '../domain/reminders/vehicle-progress';
import type { Clock } from '../platform/clock';
import type { Database } from '../platform/database';
import type { Notifier } from '../platform/notifier/notifier';
import { formatNotificationBody, type NotificationLocalization } from './notification-text';

export interface ReconcileContext extends NotificationLocalization {
  database: Database;
  clock: Clock;
  notifier: Notifier;
}

export interface ReconcileOptions {
  /** Registers the channel and repeats unchanged requests, because Android can lose alarms. */
  reschedulesAll: boolean;
}

/**
 * Makes the system's notifications match the reminders in the database. Calls must not overlap.
 * A `Notifier` call that fails is repeated by the next run.
 */
export async function reconcileNotifications(
  context: ReconcileContext,
  { reschedulesAll }: ReconcileOptions = { reschedulesAll: false },
): Promise<void> {
  const { database, clock, notifier, t } = context;
  if (reschedulesAll) await notifier.registerChannel(t('common.reminders'));
  const permission = await notifier.permission.get();
  const pendingIds = new Set(await notifier.listPendingIds());
  const now = clock.now();

  const deliveredMarkers = new Map<string, NotificationMarker>();
  const undeliveredMarkers = new Map<string, NotificationMarker>();
  for (const marker of listNotificationMarkers(database)) {
    const markers = isDelivered(marker, pendingIds, now) ? deliveredMarkers : undeliveredMarkers;
    markers.set(marker.reminderId, marker);
  }

  const plannedMarkers = permission.granted ? planMarkers(context, deliveredMarkers, now) : [];
  const plannedIds = new Set(plannedMarkers.map((marker) => marker.reminderId));
  const obsoleteIds = [...new Set([...pendingIds, ...undeliveredMarkers.keys()])].filter(
    (id) => !plannedIds.has(id) && !deliveredMarkers.has(id),
  );
  const changedMarkers = plannedMarkers.filter(
    (marker) =>
      reschedulesAll ||
      !pendingIds.has(marker.reminderId) ||
      !isSameNotification(marker, undeliveredMarkers.get(marker.reminderId)),
  );

  await waitUntilAllSettled(obsoleteIds.map((id) => cancelNotification(context, id)));
  await waitUntilAllSettled(
    changedMarkers.map((marker) => scheduleNotification(context, marker, pendingIds)),
  );
}

function isDelivered(marker: NotificationMarker, pendingIds: Set<string>, now: Date): boolean {
  if (marker.deliveryTime === null) return true;
  // Android can keep a request pending after its delivery time.
  return marker.deliveryTime <= now && !pendingIds.has(marker.reminderId);
}

function isSameNotification(
  marker: NotificationMarker,
  storedMarker: NotificationMarker | undefined,
): boolean {
  return (
    marker.title === storedMarker?.title &&
    marker.body === storedMarker.body &&
    marker.deliveryTime?.getTime() === storedMarker.deliveryTime?.getTime()
  );
}

function planMarkers(
  context: ReconcileContext,
  deliveredMarkers: Map<string, NotificationMarker>,
  now: Date,
): NotificationMarker[] {
  const groups = listOpenRemindersByVehicle(context.database, null);
  const candidates = attachReadings(context.database, groups).flatMap((group) =>
    group.openReminders.map((reminder) => ({
      reminder,
      vehicleName: group.vehicle.name,
      odometerKm: getLatestReading(group).odometerKm,
      notifiedThresholdKey: deliveredMarkers.get(reminder.id)?.thresholdKey ?? null,
    })),
  );

  return planNotifications(candidates, now).map((notification) => ({
    reminderId: notification.candidate.reminder.id,
    thresholdKey: notification.thresholdKey,
    deliveryTime: notification.deliveryTime,
    title: notification.candidate.reminder.title,
    body: formatNotificationBody(notification, context),
  }));
}

async function cancelNotification(
  { database, notifier }: ReconcileContext,
  id: string,
): Promise<void> {
  deleteNotificationMarker(database, id);
  await notifier.cancel(id);
}

async function scheduleNotification(
  context: ReconcileContext,
  marker: NotificationMarker,
  pendingIds: Set<string>,
): Promise<void> {
  const { reminderId: id, title, body, deliveryTime } = marker;
  // On Android, an immediate notification does not replace a pending request with the same id.
  if (deliveryTime === null && pendingIds.has(id)) await cancelNotification(context, id);
  await context.notifier.schedule({ id, title, body, deliveryTime });
  saveNotificationMarker(context.database, marker);
}

/** Unlike `Promise.all`, rejects only after every operation has settled. */
async function waitUntilAllSettled(operations: Promise<void>[]): Promise<void> {
  await Promise.allSettled(operations);
  await Promise.all(operations);
}
