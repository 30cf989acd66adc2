import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/ui/empty-state';

export function NoServerCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="cloud"
      title={t('account.status.noServer')}
      message={t('account.noServerMessage')}
    />
  );
}
