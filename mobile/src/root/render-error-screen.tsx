import { usePathname, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../components/ui/error-state';
import { navigateBack } from '../components/ui/navigation';
import { TextButton } from '../components/ui/text-button';
import { CenteredScreen } from './centered-screen';
import { useErrorReport } from './use-error-report';

/** Replaces the one screen that threw. On the Dashboard the tab bar is the way out. */
export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const isDashboard = usePathname() === '/';
  useErrorReport(error);

  return (
    <CenteredScreen>
      <ErrorState title={t('shell.renderFailedTitle')} onRetry={retry} />
      {!isDashboard && <TextButton label={t('common.back')} onPress={navigateBack} />}
    </CenteredScreen>
  );
}
