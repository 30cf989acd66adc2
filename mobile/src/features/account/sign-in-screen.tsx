import { zodResolver } from '@hookform/resolvers/zod';
import type { SignInRequest } from '@tankwatt/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { TextButton } from '../../components/ui/text-button';
import { useSyncClient } from '../../sync/sync-provider';
import { SPACING } from '../../theme/metrics';
import { AccountFormScreen } from './forms/account-form-screen';
import { EmailField } from './forms/email-field';
import { createEmailSchema, createPasswordSchema } from './forms/field-schemas';
import { PasswordField } from './forms/password-field';
import { useAccountRequest } from './forms/use-account-request';
import { MergeSheet } from './merge/merge-sheet';
import { useSignInFlow } from './merge/use-sign-in-flow';
import { SessionGuard } from './session-guard';

export function SignInScreen(): ReactElement {
  return (
    <SessionGuard>
      <SignInForm />
    </SessionGuard>
  );
}

function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { apiClient } = useSyncClient();
  const { continueSignIn, pendingSession, cancelSignIn } = useSignInFlow();
  const schema = z.object({ email: createEmailSchema(t), password: createPasswordSchema(t) });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { email, password: '' } });
  const request = useAccountRequest(async (credentials: SignInRequest) => {
    await continueSignIn(await apiClient.signIn(credentials));
  });
  const submit = form.handleSubmit(request.send);

  function openWithEmail(pathname: '/account/reset-password' | '/account/sign-up'): void {
    router.navigate({ pathname, params: { email: form.getValues('email') } });
  }

  return (
    <AccountFormScreen
      heading={t('account.signInTitle')}
      message={t('account.signInMessage')}
      submitLabel={t('account.signIn')}
      request={request}
      onSubmit={submit}
    >
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" onSubmitEditing={submit} />
      <View style={styles.links}>
        <TextButton
          label={t('account.reset.title')}
          onPress={() => openWithEmail('/account/reset-password')}
        />
        <TextButton label={t('account.signUp')} onPress={() => openWithEmail('/account/sign-up')} />
      </View>
      {pendingSession && <MergeSheet session={pendingSession} onCancel={cancelSignIn} />}
    </AccountFormScreen>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    marginTop: -SPACING.sm,
  },
});
