import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/ui/banner';
import { Button } from '../../components/ui/button';
import { returnToDashboard } from '../../components/ui/navigation';
import { StackScreen } from '../../components/ui/stack-screen';
import { useShowToast } from '../../components/ui/toast-provider';
import { useRestoreBackupMutation, type PickedBackup } from '../../data/backup/backup-hooks';
import { useServices } from '../../platform/services';
import { BackupContents } from './backup-contents';
import { RestoreChanges } from './restore-changes';

interface RestorePreviewScreenProps extends PickedBackup {
  onClose: () => void;
}

export function RestorePreviewScreen({
  backup,
  preview,
  onClose,
}: RestorePreviewScreenProps): ReactElement {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const showToast = useShowToast();
  const { mutate, isPending, isError } = useRestoreBackupMutation(backup);
  const hasChanges =
    preview.changesSettings || Object.values(preview.actionCounts).some((count) => count > 0);

  function finishRestore(): void {
    systemUi.playHaptic('success');
    showToast({ message: t('backup.restored') });
    returnToDashboard();
  }

  const footer = hasChanges ? (
    <>
      {isError && <Banner colorRole="error" icon={CircleAlert} title={t('backup.restoreFailed')} />}
      <Button
        label={isPending ? t('backup.restoring') : t('backup.restore')}
        isBusy={isPending}
        onPress={() => mutate(undefined, { onSuccess: finishRestore })}
      />
    </>
  ) : (
    <Button label={t('common.done')} onPress={onClose} />
  );

  return (
    <StackScreen title={t('backup.previewTitle')} backIcon="close" onBack={onClose} footer={footer}>
      <BackupContents backup={backup} />
      {hasChanges && preview.currencyMismatch && (
        <Banner
          colorRole="warning"
          icon={TriangleAlert}
          title={t('backup.currencyTitle', preview.currencyMismatch)}
          message={t('backup.currencyMessage', preview.currencyMismatch)}
        />
      )}
      {hasChanges ? (
        <RestoreChanges preview={preview} />
      ) : (
        <Banner colorRole="accent" icon={CircleCheck} title={t('backup.upToDate')} />
      )}
    </StackScreen>
  );
}
