import type { Clock } from '../../src/platform/clock';
import type {
  LocalNotification,
  NotificationPermission,
  Notifier,
} from '../../src/platform/notifier/notifier';
import { showNotificationBanner } from './notification-banner';

// setTimeout overflows after 24.8 days, so the pending notifications are polled.
const POLL_INTERVAL_MS = 1000;

/** Shows notifications on the page. `?notifications=denied` in the address denies the permission. */
export function createPreviewNotifier(clock: Clock): Notifier {
  const isDenied = new URLSearchParams(window.location.search).get('notifications') === 'denied';
  const permission: NotificationPermission = { granted: !isDenied, canAskAgain: false };
  const pendingById = new Map<string, LocalNotification>();
  const tapListeners = new Set<(id: string) => void>();

  function deliverDueNotifications(): void {
    for (const notification of pendingById.values()) {
      if (notification.deliveryTime !== null && notification.deliveryTime > clock.now()) continue;
      pendingById.delete(notification.id);
      showNotificationBanner(notification, () =>
        tapListeners.forEach((listener) => listener(notification.id)),
      );
    }
  }

  setInterval(deliverDueNotifications, POLL_INTERVAL_MS);

  return {
    schedule: async (notification) => {
      pendingById.set(notification.id, notification);
      deliverDueNotifications();
    },
    cancel: async (id) => {
      pendingById.delete(id);
    },
    permission: { get: async () => permission, request: async () => permission },
    listPendingIds: async () => [...pendingById.keys()],
    registerChannel: async () => {},
    subscribeToTaps: (listener) => {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
