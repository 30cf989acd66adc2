import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui/banner';
import { translateError } from '../../../sync/api/translate-error';
import { useSync } from '../../../sync/sync-provider';
import type { SyncStatus } from '../../../sync/use-sync-status';

export function SyncProblemBanner({ status }: { status: SyncStatus }): ReactElement | null {
  const { t } = useTranslation();
  const { error } = useSync();

  switch (status) {
    case 'offline':
      return <Banner colorRole="neutral" icon={WifiOff} title={t('account.offlineMessage')} />;
    case 'retrying':
      return <Banner colorRole="warning" icon={CircleAlert} title={translateError(t, error)} />;
    case 'refused':
      return <Banner colorRole="error" icon={CircleAlert} title={translateError(t, error)} />;
    default:
      return null;
  }
}
