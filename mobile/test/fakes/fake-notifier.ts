import type {
  LocalNotification,
  NotificationPermission,
  Notifier,
} from '../../src/platform/notifier/notifier';

export interface FakeNotifier extends Notifier {
  /** The names of the calls that change the system state, in order. */
  calls: string[];
  /** The notifications that the user has seen, in order. */
  delivered: LocalNotification[];
  getPending: () => LocalNotification[];
  /** Delivers the pending notifications that are due at `time`, as the system would. */
  deliverPending: (time: Date) => void;
  setPermission: (permission: NotificationPermission) => void;
  /** A tap before the first subscription is reported as the tap that launched the app. */
  tapNotification: (id: string) => void;
}

export const GRANTED_PERMISSION: NotificationPermission = { granted: true, canAskAgain: true };
export const DENIED_PERMISSION: NotificationPermission = { granted: false, canAskAgain: false };

interface FakeNotifierOptions {
  permission?: NotificationPermission;
  /** The user's answer to the permission prompt. */
  permissionAfterRequest?: NotificationPermission;
}

export function createFakeNotifier({
  permission = GRANTED_PERMISSION,
  permissionAfterRequest = permission,
}: FakeNotifierOptions = {}): FakeNotifier {
  const calls: string[] = [];
  const delivered: LocalNotification[] = [];
  const pendingById = new Map<string, LocalNotification>();
  let currentPermission = permission;
  let tapListener: ((id: string) => void) | null = null;
  let launchTapId: string | null = null;

  return {
    schedule: async (notification) => {
      calls.push('schedule');
      if (notification.deliveryTime === null) delivered.push(notification);
      else pendingById.set(notification.id, notification);
    },
    cancel: async (id) => {
      calls.push('cancel');
      pendingById.delete(id);
    },
    permission: {
      get: async () => currentPermission,
      request: async () => {
        calls.push('permission.request');
        currentPermission = permissionAfterRequest;
        return currentPermission;
      },
    },
    listPendingIds: async () => [...pendingById.keys()],
    registerChannel: async () => {
      calls.push('registerChannel');
    },
    subscribeToTaps: (listener) => {
      if (launchTapId !== null) listener(launchTapId);
      launchTapId = null;
      tapListener = listener;
      return () => {
        tapListener = null;
      };
    },

    calls,
    delivered,
    getPending: () => [...pendingById.values()],
    deliverPending: (time) => {
      for (const notification of pendingById.values()) {
        if (notification.deliveryTime !== null && notification.deliveryTime > time) continue;
        pendingById.delete(notification.id);
        delivered.push(notification);
      }
    },
    setPermission: (newPermission) => {
      currentPermission = newPermission;
    },
    tapNotification: (id) => {
      if (tapListener === null) launchTapId = id;
      else tapListener(id);
    },
  };
}
