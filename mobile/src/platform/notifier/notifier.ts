export interface LocalNotification {
  /** The id of the reminder. Scheduling a pending id again replaces its request. */
  id: string;
  title: string;
  body: string;
  /** Null delivers immediately. Must not be in the past, because Android drops such a request. */
  deliveryTime: Date | null;
}

export interface NotificationPermission {
  granted: boolean;
  /** False when only the system settings can grant the permission. */
  canAskAgain: boolean;
}

export interface Notifier {
  schedule: (notification: LocalNotification) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  permission: {
    get: () => Promise<NotificationPermission>;
    /** Android shows its prompt only after `registerChannel`. */
    request: () => Promise<NotificationPermission>;
  };
  /** Returns the ids of the notifications that are scheduled and not yet delivered. */
  listPendingIds: () => Promise<string[]>;
  /** Creates or renames the Android channel. The system settings show `name`. */
  registerChannel: (name: string) => Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps: (listener: (id: string) => void) => () => void;
}
