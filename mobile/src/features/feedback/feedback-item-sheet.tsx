import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/ui/banner';
import { Button } from '../../components/ui/button';
import { Card } from '../../components/ui/card';
import { Sheet } from '../../components/ui/sheet';
import { Text } from '../../components/ui/text';
import { TextButton } from '../../components/ui/text-button';
import { useShowToast } from '../../components/ui/toast-provider';
import { useShowSaveError } from '../../components/ui/use-show-save-error';
import {
  useDeleteFeedbackMutation,
  useRestoreFeedbackMutation,
  useRetryFeedbackMutation,
} from '../../data/feedback/feedback-hooks';
import type { FeedbackItem } from '../../data/feedback/feedback-repository';
import { translateRefusal } from './translate-refusal';

interface FeedbackItemSheetProps {
  item: FeedbackItem;
  isOpen: boolean;
  onClose: () => void;
}

export function FeedbackItemSheet({ item, isOpen, onClose }: FeedbackItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const showSaveError = useShowSaveError();
  const retryMutation = useRetryFeedbackMutation();
  const deleteMutation = useDeleteFeedbackMutation();
  const restoreMutation = useRestoreFeedbackMutation();

  function retryItem(): void {
    onClose();
    retryMutation.mutate(item.id, { onError: showSaveError });
  }

  async function deleteItem(): Promise<void> {
    onClose();
    try {
      await deleteMutation.mutateAsync(item.id);
      showToast({
        message: t('feedback.deleted'),
        onUndo: () => restoreMutation.mutateAsync(item),
      });
    } catch (error) {
      showSaveError(error);
    }
  }

  return (
    <Sheet isOpen={isOpen} title={t(`feedback.states.${item.state}`)} onClose={onClose}>
      {item.state === 'queued' && <Text isSecondary>{t('feedback.queuedMessage')}</Text>}
      {item.error && (
        <Banner
          colorRole="error"
          icon={TriangleAlert}
          title={translateRefusal(t, item.error)}
          message={item.error.message}
        />
      )}
      <Card>
        <Text selectable>{item.text}</Text>
        {item.contact !== null && (
          <Text variant="bodySmall" isSecondary>
            {item.contact}
          </Text>
        )}
      </Card>
      {item.state === 'failed' && <Button label={t('common.retry')} onPress={retryItem} />}
      {item.state !== 'sent' && (
        <TextButton label={t('common.delete')} isDestructive onPress={deleteItem} />
      )}
    </Sheet>
  );
}
