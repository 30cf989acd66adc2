import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useElapsedSeconds } from '../../../components/account/use-elapsed-seconds';
import { Text } from '../../../components/ui/text';
import { TextButton } from '../../../components/ui/text-button';
import { useShowToast } from '../../../components/ui/toast-provider';
import { useServices } from '../../../platform/services';
import { translateError } from '../../../sync/api/translate-error';
import { useSyncClient } from '../../../sync/sync-provider';
import { useAccountRequest } from './use-account-request';

const RESEND_DELAY_SECONDS = 45;

export function ResendCodeButton({ challengeId }: { challengeId: string }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { apiClient } = useSyncClient();
  const showToast = useShowToast();
  const [sentAt, setSentAt] = useState(() => clock.now());
  const remainingSeconds = RESEND_DELAY_SECONDS - useElapsedSeconds(sentAt, 1);

  const request = useAccountRequest(
    async () => {
      await apiClient.resendCode({ challengeId });
      setSentAt(clock.now());
      showToast({ message: t('account.code.resent') });
    },
    (error) => showToast({ message: translateError(t, error) }),
  );

  if (remainingSeconds > 0) {
    return (
      <Text variant="bodySmall" isSecondary isCentered isNumeric style={styles.countdown}>
        {t('account.code.resendCountdown', { count: remainingSeconds })}
      </Text>
    );
  }
  return (
    <TextButton
      label={t('account.code.resend')}
      isDisabled={request.isPending}
      onPress={request.send}
    />
  );
}

// As tall as the button that replaces it.
const styles = StyleSheet.create({ countdown: { paddingVertical: 14 } });
