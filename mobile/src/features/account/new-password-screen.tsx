import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { isRefusedCodeError } from '../../sync/api/api-error';
import { useSyncClient } from '../../sync/sync-provider';
import { AccountFormScreen } from './forms/account-form-screen';
import { CodeField } from './forms/code-field';
import { createCodeSchema, createNewPasswordSchema } from './forms/field-schemas';
import { PasswordField } from './forms/password-field';
import { ResendCodeButton } from './forms/resend-code-button';
import { useAccountRequest } from './forms/use-account-request';
import { MergeSheet } from './merge/merge-sheet';
import { useSignInFlow } from './merge/use-sign-in-flow';
import { SessionGuard } from './session-guard';

export function NewPasswordScreen(): ReactElement {
  return (
    <SessionGuard>
      <NewPasswordForm />
    </SessionGuard>
  );
}

function NewPasswordForm(): ReactElement {
  const { t } = useTranslation();
  const { email, challengeId } = useLocalSearchParams<{ email: string; challengeId: string }>();
  const { apiClient } = useSyncClient();
  const { continueSignIn, pendingSession, cancelSignIn } = useSignInFlow();
  const schema = z.object({ code: createCodeSchema(t), password: createNewPasswordSchema(t) });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '', password: '' },
  });
  const request = useAccountRequest(
    async (values: z.infer<typeof schema>) => {
      await continueSignIn(await apiClient.confirmReset({ ...values, challengeId }));
    },
    (error) => {
      if (isRefusedCodeError(error)) form.reset({ ...form.getValues(), code: '' });
    },
  );
  const submit = form.handleSubmit(request.send);

  return (
    <AccountFormScreen
      heading={t('account.code.title')}
      message={t('account.code.resetMessage', { email })}
      submitLabel={t('account.reset.confirm')}
      request={request}
      onSubmit={submit}
    >
      <CodeField control={form.control} name="code" onComplete={() => form.setFocus('password')} />
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.fields.newPassword')}
        isNew
        onSubmitEditing={submit}
      />
      <ResendCodeButton challengeId={challengeId} />
      {pendingSession && <MergeSheet session={pendingSession} onCancel={cancelSignIn} />}
    </AccountFormScreen>
  );
}
