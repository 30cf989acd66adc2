import type { PlannedNotification } from '../domain/reminders/notification-plan';
import type { Localization } from '../i18n/localization';

export type NotificationLocalization = Pick<Localization, 't' | 'formatter'>;

export function formatNotificationBody(
  { candidate, dueValue }: PlannedNotification,
  { t, formatter }: NotificationLocalization,
): string {
  const vehicle = candidate.vehicleName;
  if (dueValue.kind === 'date') {
    const date = formatter.formatDate(dueValue.date, 'long');
    return t('maintenance.notification.dateBody', { vehicle, date });
  }
  return t('maintenance.notification.odometerBody', {
    vehicle,
    dueOdometer: formatter.formatDistance(dueValue.odometerKm),
    odometer: formatter.formatDistance(candidate.odometerKm),
  });
}
