import { zodResolver } from '@hookform/resolvers/zod';
import type { ResetRequest } from '@tankwatt/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSyncClient } from '../../sync/sync-provider';
import { AccountFormScreen } from './forms/account-form-screen';
import { EmailField } from './forms/email-field';
import { createEmailSchema } from './forms/field-schemas';
import { useAccountRequest } from './forms/use-account-request';
import { SessionGuard } from './session-guard';

export function ResetPasswordScreen(): ReactElement {
  return (
    <SessionGuard>
      <ResetPasswordForm />
    </SessionGuard>
  );
}

function ResetPasswordForm(): ReactElement {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { apiClient } = useSyncClient();
  const schema = z.object({ email: createEmailSchema(t) });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { email } });
  const request = useAccountRequest(async (values: ResetRequest) => {
    const challenge = await apiClient.requestReset(values);
    router.navigate({ pathname: '/account/new-password', params: { ...challenge, ...values } });
  });
  const submit = form.handleSubmit(request.send);

  return (
    <AccountFormScreen
      heading={t('account.reset.title')}
      message={t('account.reset.message')}
      submitLabel={t('account.reset.sendCode')}
      request={request}
      onSubmit={submit}
    >
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submit}
      />
    </AccountFormScreen>
  );
}
