import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '../platform/services';
import { useNotificationReconciliation } from './use-notification-reconciliation';

/** Keeps notifications scheduled and opens a tapped one. Mount it after the root navigator. */
export function ReminderNotifications(): null {
  const { notifier } = useServices();
  useNotificationReconciliation();

  useEffect(
    () => notifier.subscribeToTaps((reminderId) => router.navigate(`/reminders/${reminderId}`)),
    [notifier],
  );

  return null;
}
