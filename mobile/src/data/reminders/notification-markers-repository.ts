import { eq } from 'drizzle-orm';

import type { Database } from '../../platform/database';
import { definePreparedQuery } from '../records/prepared-query';
import { notificationMarkers } from '../schema/notification-markers';

export type NotificationMarker = typeof notificationMarkers.$inferSelect;

const getMarkersQuery = definePreparedQuery((database) =>
  database.select().from(notificationMarkers).prepare(),
);

export function listNotificationMarkers(database: Database): NotificationMarker[] {
  return getMarkersQuery(database).all();
}

export function findNotificationMarker(
  database: Database,
  reminderId: string,
): NotificationMarker | null {
  const [marker] = database
    .select()
    .from(notificationMarkers)
    .where(eq(notificationMarkers.reminderId, reminderId))
    .all();
  return marker ?? null;
}

export function saveNotificationMarker(database: Database, marker: NotificationMarker): void {
  database
    .insert(notificationMarkers)
    .values(marker)
    .onConflictDoUpdate({ target: notificationMarkers.reminderId, set: marker })
    .run();
}

export function deleteNotificationMarker(database: Database, reminderId: string): void {
  database.delete(notificationMarkers).where(eq(notificationMarkers.reminderId, reminderId)).run();
}
