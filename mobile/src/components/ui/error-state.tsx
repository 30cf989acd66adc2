import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { EmptyState } from './empty-state';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => unknown;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="error"
      title={title ?? t('common.loadFailedTitle')}
      message={message ?? t('common.loadFailedMessage')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
