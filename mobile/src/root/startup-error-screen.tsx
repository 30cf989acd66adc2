import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../components/ui/error-state';
import { getDefaultSettings } from '../i18n/default-settings';
import { useServices } from '../platform/services';
import { AppearanceProviders } from './appearance-providers';
import { CenteredScreen } from './centered-screen';
import { useErrorReport } from './use-error-report';

interface StartupErrorScreenProps {
  error: unknown;
  retry: () => unknown;
}

/** Follows the device's language and theme, because the stored settings cannot be read. */
export function StartupErrorScreen({ error, retry }: StartupErrorScreenProps): ReactElement {
  const { deviceLocale } = useServices();
  useErrorReport(error);

  return (
    <AppearanceProviders settings={getDefaultSettings(deviceLocale)}>
      <StartupErrorMessage onRetry={retry} />
    </AppearanceProviders>
  );
}

function StartupErrorMessage({ onRetry }: { onRetry: () => unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <CenteredScreen>
      <ErrorState
        title={t('shell.startupFailedTitle')}
        message={t('shell.startupFailedMessage')}
        onRetry={onRetry}
      />
    </CenteredScreen>
  );
}
