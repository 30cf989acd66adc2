import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { navigateBack } from './navigation';

/** Replaces the form of a record that no longer exists. */
export function MissingRecordState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="search"
      title={t('common.missingRecordTitle')}
      message={t('common.missingRecordMessage')}
    >
      <Button label={t('common.back')} onPress={navigateBack} />
    </EmptyState>
  );
}
