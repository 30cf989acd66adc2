import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification, Notifier } from './notifier';

const CHANNEL_ID = 'reminders';

export function createExpoNotifier(): Notifier {
  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    schedule: scheduleNotification,
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    permission: {
      get: () => Notifications.getPermissionsAsync(),
      request: () => Notifications.requestPermissionsAsync(),
    },
    listPendingIds,
    registerChannel,
    subscribeToTaps,
  };
}

async function scheduleNotification(notification: LocalNotification): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: notification.id,
    content: { title: notification.title, body: notification.body, sound: true },
    trigger: createTrigger(notification.deliveryTime),
  });
}

function createTrigger(deliveryTime: Date | null): Notifications.NotificationTriggerInput {
  if (deliveryTime === null) return { channelId: CHANNEL_ID };
  return {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: deliveryTime,
    channelId: CHANNEL_ID,
  };
}

async function listPendingIds(): Promise<string[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map((request) => request.identifier);
}

async function registerChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function subscribeToTaps(listener: (id: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    listener(response.notification.request.identifier);
    Notifications.clearLastNotificationResponse();
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
