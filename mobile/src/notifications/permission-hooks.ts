import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { NotificationPermission } from '../platform/notifier/notifier';
import { useServices } from '../platform/services';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

export function useNotificationPermissionQuery(): UseQueryResult<NotificationPermission> {
  const { notifier } = useServices();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifier.permission.get(),
    networkMode: 'always',
    retry: false,
  });
}

/** Shows the system prompt, unless the permission is granted or permanently denied. */
export function useRequestNotificationPermissionMutation(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { notifier, crashReporter } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    networkMode: 'always',
    mutationFn: async () => {
      const { granted, canAskAgain } = await notifier.permission.get();
      if (granted || !canAskAgain) return;
      await notifier.registerChannel(t('common.reminders'));
      await notifier.permission.request();
    },
    onError: (error) => crashReporter.reportError(error),
    onSettled: () => queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY }),
  });
}
