import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui/banner';
import { translateError } from '../../../sync/api/translate-error';
import { useIsOnline } from '../../../sync/use-is-online';

/** Explains why a request failed, or would fail. */
export function RequestErrorBanner({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <Banner
        colorRole="warning"
        icon={WifiOff}
        title={t('account.status.offline')}
        message={t('account.offlineFormMessage')}
      />
    );
  }
  return error && <Banner colorRole="error" icon={CircleAlert} title={translateError(t, error)} />;
}
