import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/button';
import { EmptyState } from '../../../components/ui/empty-state';

export function NoServerCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="cloud"
      title={t('account.status.noServer')}
      message={t('account.noServerMessage')}
    >
      <Button label={t('backup.title')} onPress={() => router.navigate('/backup')} />
    </EmptyState>
  );
}
