import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/ui/banner';
import { Button } from '../../../components/ui/button';
import { EmptyState } from '../../../components/ui/empty-state';
import { TextButton } from '../../../components/ui/text-button';
import { useShowSaveError } from '../../../components/ui/use-show-save-error';
import type { SyncOverview } from '../../../data/sync/sync-hooks';
import { useSignOut } from '../../../sync/use-sign-out';
import { SPACING } from '../../../theme/metrics';

export function ExpiredSessionCard({ overview }: { overview: SyncOverview }): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const showSaveError = useShowSaveError();
  const { ownerEmail: email, pendingCount } = overview;

  return (
    <EmptyState
      illustration="cloud"
      title={t('account.status.expired')}
      message={t('account.expiredMessage', { email })}
    >
      {pendingCount > 0 && (
        <Banner
          colorRole="warning"
          icon={CloudUpload}
          title={t('account.status.pending', { count: pendingCount })}
        />
      )}
      <View style={styles.buttons}>
        <Button
          label={t('account.signIn')}
          onPress={() => router.navigate({ pathname: '/account/sign-in', params: { email } })}
        />
        <TextButton
          label={t('account.staySignedOut')}
          onPress={() => signOut().catch(showSaveError)}
        />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACING.sm } });
