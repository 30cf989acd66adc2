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
import { createCodeSchema } from './forms/field-schemas';
import { ResendCodeButton } from './forms/resend-code-button';
import { useAccountRequest } from './forms/use-account-request';
import { MergeSheet } from './merge/merge-sheet';
import { useSignInFlow } from './merge/use-sign-in-flow';
import { SessionGuard } from './session-guard';

export function VerifyEmailScreen(): ReactElement {
  return (
    <SessionGuard>
      <VerifyEmailForm />
    </SessionGuard>
  );
}

function VerifyEmailForm(): ReactElement {
  const { t } = useTranslation();
  const { email, challengeId } = useLocalSearchParams<{ email: string; challengeId: string }>();
  const { apiClient } = useSyncClient();
  const { continueSignIn, pendingSession, cancelSignIn } = useSignInFlow();
  const schema = z.object({ code: createCodeSchema(t) });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { code: '' } });
  const request = useAccountRequest(
    async (values: z.infer<typeof schema>) => {
      await continueSignIn(await apiClient.verifyEmail({ ...values, challengeId }));
    },
    (error) => {
      if (isRefusedCodeError(error)) form.reset();
    },
  );
  const submit = form.handleSubmit(request.send);

  return (
    <AccountFormScreen
      heading={t('account.code.title')}
      message={t('account.code.message', { email })}
      submitLabel={t('common.continue')}
      request={request}
      onSubmit={submit}
    >
      <CodeField control={form.control} name="code" onComplete={submit} />
      <ResendCodeButton challengeId={challengeId} />
      {pendingSession && <MergeSheet session={pendingSession} onCancel={cancelSignIn} />}
    </AccountFormScreen>
  );
}
