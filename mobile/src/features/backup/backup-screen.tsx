import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/ui/banner';
import { Button } from '../../components/ui/button';
import { ProgressBar } from '../../components/ui/progress-bar';
import { StackScreen } from '../../components/ui/stack-screen';
import { usePickBackupMutation, useShareBackupMutation } from '../../data/backup/backup-hooks';
import { useDeviceState } from '../../data/device-state/device-state-hooks';
import { BackupOverview } from './backup-overview';
import { InvalidFileBanner } from './invalid-file-banner';
import { RestorePreviewScreen } from './restore-preview-screen';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const [progress, setProgress] = useState(0);
  const deviceState = useDeviceState();
  const shareMutation = useShareBackupMutation(setProgress);
  const pickMutation = usePickBackupMutation(setProgress);

  function shareBackup(): void {
    pickMutation.reset();
    setProgress(0);
    shareMutation.mutate();
  }

  function pickBackup(): void {
    shareMutation.reset();
    setProgress(0);
    pickMutation.mutate();
  }

  if (pickMutation.data)
    return <RestorePreviewScreen {...pickMutation.data} onClose={pickMutation.reset} />;

  const { isOnboarded } = deviceState;
  const progressLabel = shareMutation.isPending ? t('backup.creating') : t('backup.checking');
  const footer = (
    <>
      {(shareMutation.isPending || pickMutation.isPending) && (
        <ProgressBar accessibilityLabel={progressLabel} progress={progress} />
      )}
      {isOnboarded && (
        <Button
          label={shareMutation.isPending ? progressLabel : t('backup.create')}
          icon={Share}
          isBusy={shareMutation.isPending}
          isDisabled={pickMutation.isPending}
          onPress={shareBackup}
        />
      )}
      <Button
        label={pickMutation.isPending ? progressLabel : t('backup.chooseFile')}
        variant={isOnboarded ? 'secondary' : 'primary'}
        icon={FolderOpen}
        isBusy={pickMutation.isPending}
        isDisabled={shareMutation.isPending}
        onPress={pickBackup}
      />
    </>
  );

  return (
    <StackScreen title={t('backup.title')} footer={footer}>
      {shareMutation.isError && (
        <Banner
          colorRole="error"
          icon={CircleAlert}
          title={t('backup.createFailed')}
          action={{ label: t('common.retry'), onPress: shareBackup }}
        />
      )}
      {pickMutation.isError && <InvalidFileBanner error={pickMutation.error} />}
      <BackupOverview deviceState={deviceState} />
    </StackScreen>
  );
}
