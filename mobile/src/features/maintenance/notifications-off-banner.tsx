import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/ui/banner';
import { useReminderStatusesQuery } from '../../data/reminders/reminders-hooks';
import {
  useNotificationPermissionQuery,
  useRequestNotificationPermissionMutation,
} from '../../notifications/permission-hooks';
import { useServices } from '../../platform/services';

export function NotificationsOffBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { systemUi, crashReporter } = useServices();
  const permission = useNotificationPermissionQuery().data;
  const requestMutation = useRequestNotificationPermissionMutation();
  const hasReminders = Boolean(useReminderStatusesQuery(null).data?.length);

  if (permission === undefined || permission.granted) return null;
  // Saving the first reminder shows the system prompt.
  if (permission.canAskAgain && !hasReminders) return null;

  // iOS lists an app's notification settings only after the app has shown the prompt.
  const action = permission.canAskAgain
    ? { label: t('maintenance.notification.turnOn'), onPress: () => requestMutation.mutate() }
    : {
        label: t('maintenance.notification.openSettings'),
        onPress: () => systemUi.openSettings().catch(crashReporter.reportError),
      };
  return (
    <Banner
      colorRole="warning"
      icon={BellOff}
      title={t('maintenance.notification.off')}
      action={action}
    />
  );
}
