import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/ui/empty-state';
import { StackScreen } from '../../components/ui/stack-screen';
import { useServices } from '../../platform/services';
import { FeedbackForm } from './feedback-form';

export function FeedbackScreen(): ReactElement {
  const { t } = useTranslation();
  const { apiUrl } = useServices();

  if (apiUrl !== null) return <FeedbackForm />;
  return (
    <StackScreen title={t('feedback.title')}>
      <EmptyState
        illustration="cloud"
        title={t('feedback.noServerTitle')}
        message={t('feedback.noServerMessage')}
      />
    </StackScreen>
  );
}
