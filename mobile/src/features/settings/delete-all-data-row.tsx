import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ui/confirm-sheet';
import { ListRow } from '../../components/ui/list-row';
import { returnToDashboard } from '../../components/ui/navigation';
import { RowGroup } from '../../components/ui/row-group';
import { Text } from '../../components/ui/text';
import { useShowSaveError } from '../../components/ui/use-show-save-error';
import { useEraseDatabaseMutation } from '../../data/device-state/device-state-hooks';
import { useServices } from '../../platform/services';
import { useAccountState } from '../../sync/use-account-state';
import { useSignOut } from '../../sync/use-sign-out';
import { useTheme } from '../../theme/theme-provider';

export function DeleteAllDataRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fileAccess } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const { hasCloudCopy, unsyncedChangeCount } = useAccountState();
  const signOut = useSignOut();
  const { mutateAsync: eraseDatabase } = useEraseDatabaseMutation();
  const showSaveError = useShowSaveError();

  const deleteMutation = useMutation({
    networkMode: 'always',
    mutationFn: async () => {
      await signOut();
      await fileAccess.clearCachedFiles();
      await eraseDatabase();
    },
    // The Dashboard of an erased database redirects to onboarding.
    onSuccess: returnToDashboard,
    onError: showSaveError,
    onSettled: () => setIsConfirming(false),
  });

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<Trash size={22} color={colors.error.text} />}
          title={t('settings.deleteAll')}
          titleColor={colors.error.text}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('settings.deleteAllTitle')}
        message={t('settings.deleteAllMessage')}
        confirmLabel={t('settings.deleteAllConfirm')}
        isBusy={deleteMutation.isPending}
        onConfirm={deleteMutation.mutate}
        onClose={() => setIsConfirming(false)}
      >
        {hasCloudCopy && <Text isSecondary>{t('settings.cloudCopyRemains')}</Text>}
        {hasCloudCopy && unsyncedChangeCount > 0 && (
          <Text variant="bodyLargeStrong" color={colors.error.text}>
            {t('settings.unsyncedChangesLost', { count: unsyncedChangeCount })}
          </Text>
        )}
      </ConfirmSheet>
    </>
  );
}
