import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/ui/button';
import { EmptyState } from '../components/ui/empty-state';
import { returnToDashboard } from '../components/ui/navigation';
import { CenteredScreen } from './centered-screen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <CenteredScreen>
      <EmptyState
        illustration="search"
        title={t('shell.notFoundTitle')}
        message={t('shell.notFoundMessage')}
      >
        <Button label={t('shell.openDashboard')} onPress={returnToDashboard} />
      </EmptyState>
    </CenteredScreen>
  );
}
