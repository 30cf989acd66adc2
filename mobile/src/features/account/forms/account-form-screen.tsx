import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui/button';
import { FormScreen } from '../../../components/ui/form-screen';
import { Text } from '../../../components/ui/text';
import { SPACING } from '../../../theme/metrics';
import { RequestErrorBanner } from './request-error-banner';
import type { RequestState } from './use-account-request';

interface AccountFormScreenProps {
  heading: string;
  message: string;
  submitLabel: string;
  isDestructive?: boolean;
  request: RequestState;
  onSubmit: () => void;
  children: ReactNode;
}

export function AccountFormScreen({
  heading,
  message,
  submitLabel,
  isDestructive = false,
  request,
  onSubmit,
  children,
}: AccountFormScreenProps): ReactElement {
  const { t } = useTranslation();

  // The error is pinned with the button, where neither scrolling nor the keyboard hides it.
  const footer = (
    <>
      <RequestErrorBanner error={request.error} />
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={submitLabel}
        isBusy={request.isPending}
        onPress={onSubmit}
      />
    </>
  );

  return (
    <FormScreen title={t('account.title')} backIcon="back" footer={footer}>
      <View style={styles.introduction}>
        <Text role="heading" variant="headline">
          {heading}
        </Text>
        <Text isSecondary>{message}</Text>
      </View>
      {children}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ introduction: { gap: SPACING.sm } });
