import { zodResolver } from '@hookform/resolvers/zod';
import type { SignUpRequest } from '@tankwatt/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSyncClient } from '../../sync/sync-provider';
import { AccountFormScreen } from './forms/account-form-screen';
import { EmailField } from './forms/email-field';
import { createEmailSchema, createNewPasswordSchema } from './forms/field-schemas';
import { PasswordField } from './forms/password-field';
import { useAccountRequest } from './forms/use-account-request';
import { SessionGuard } from './session-guard';

export function SignUpScreen(): ReactElement {
  return (
    <SessionGuard>
      <SignUpForm />
    </SessionGuard>
  );
}

function SignUpForm(): ReactElement {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { apiClient } = useSyncClient();
  const schema = z.object({ email: createEmailSchema(t), password: createNewPasswordSchema(t) });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { email, password: '' } });
  const request = useAccountRequest(async (credentials: SignUpRequest) => {
    const challenge = await apiClient.signUp(credentials);
    router.navigate({
      pathname: '/account/verify-email',
      params: { ...challenge, email: credentials.email },
    });
  });
  const submit = form.handleSubmit(request.send);

  return (
    <AccountFormScreen
      heading={t('account.signUpTitle')}
      message={t('account.signUpMessage')}
      submitLabel={t('account.signUp')}
      request={request}
      onSubmit={submit}
    >
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" isNew onSubmitEditing={submit} />
    </AccountFormScreen>
  );
}
