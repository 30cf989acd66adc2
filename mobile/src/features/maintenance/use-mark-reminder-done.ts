import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../components/ui/toast-provider';
import {
  useCompleteReminderMutation,
  useUndoReminderCompletionMutation,
} from '../../data/reminders/reminders-hooks';
import { useServices } from '../../platform/services';

/** Returns a function that completes a reminder, then offers Undo and a prefilled service record. */
export function useMarkReminderDone(): (reminderId: string) => Promise<void> {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const showToast = useShowToast();
  const completeMutation = useCompleteReminderMutation();
  const undoMutation = useUndoReminderCompletionMutation();

  return async (reminderId) => {
    await completeMutation.mutateAsync(reminderId);
    systemUi.playHaptic('success');
    showToast({
      message: t('maintenance.reminder.markedDone'),
      onUndo: () => undoMutation.mutateAsync(reminderId),
      action: {
        label: t('maintenance.logService'),
        onPress: () =>
          router.navigate({ pathname: '/service-records/new', params: { reminderId } }),
      },
    });
  };
}
