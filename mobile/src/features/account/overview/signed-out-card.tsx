import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui/button';
import { EmptyState } from '../../../components/ui/empty-state';
import { SPACING } from '../../../theme/metrics';

export function SignedOutCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="cloud"
      title={t('account.introTitle')}
      message={t('account.introMessage')}
    >
      <View style={styles.buttons}>
        <Button label={t('account.signUp')} onPress={() => router.navigate('/account/sign-up')} />
        <Button
          variant="secondary"
          label={t('account.signIn')}
          onPress={() => router.navigate('/account/sign-in')}
        />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACING.md } });
