import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DirectionalIcon } from '../../../components/ui/directional-icon';
import { ListRow } from '../../../components/ui/list-row';
import { RowGroup } from '../../../components/ui/row-group';
import { useShowToast } from '../../../components/ui/toast-provider';
import { useShowSaveError } from '../../../components/ui/use-show-save-error';
import { useSignOut } from '../../../sync/use-sign-out';
import { useTheme } from '../../../theme/theme-provider';

export function SessionActions(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const signOut = useSignOut();
  const showToast = useShowToast();
  const showSaveError = useShowSaveError();

  function handleSignOut(): void {
    signOut().then(() => showToast({ message: t('account.signedOutToast') }), showSaveError);
  }

  return (
    <RowGroup>
      <ListRow
        leading={<DirectionalIcon icon={LogOut} size={22} color={colors.textPrimary} />}
        title={t('account.signOut')}
        onPress={handleSignOut}
      />
      <ListRow
        leading={<Trash size={22} color={colors.error.text} />}
        title={t('account.delete.action')}
        titleColor={colors.error.text}
        hasChevron
        onPress={() => router.navigate('/account/delete')}
      />
    </RowGroup>
  );
}
