import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/ui/banner';
import { InvalidBackupError } from '../../data/backup/read-backup';

export function InvalidFileBanner({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation();
  const reason = error instanceof InvalidBackupError ? error.reason : 'unreadable';
  const importAction = { label: t('backup.openImport'), onPress: () => router.replace('/import') };

  return (
    <Banner
      colorRole="error"
      icon={CircleAlert}
      title={t('backup.restoreFailed')}
      message={t(`backup.error.${reason}`)}
      action={reason === 'notBackup' ? importAction : undefined}
    />
  );
}
