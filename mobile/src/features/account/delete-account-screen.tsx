import { zodResolver } from '@hookform/resolvers/zod';
import type { DeleteAccountRequest } from '@tankwatt/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useShowToast } from '../../components/ui/toast-provider';
import { useRefreshSyncQueries } from '../../data/sync/sync-hooks';
import { isWrongPasswordError } from '../../sync/api/api-error';
import { deleteAccount } from '../../sync/session/sign-out';
import { useSyncClient } from '../../sync/sync-provider';
import { AccountFormScreen } from './forms/account-form-screen';
import { createPasswordSchema } from './forms/field-schemas';
import { PasswordField } from './forms/password-field';
import { useAccountRequest } from './forms/use-account-request';
import { SessionGuard } from './session-guard';

export function DeleteAccountScreen(): ReactElement {
  return (
    <SessionGuard requiresSession>
      <DeleteAccountForm />
    </SessionGuard>
  );
}

function DeleteAccountForm(): ReactElement {
  const { t } = useTranslation();
  const client = useSyncClient();
  const refreshSyncQueries = useRefreshSyncQueries();
  const showToast = useShowToast();
  const schema = z.object({ password: createPasswordSchema(t) });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { password: '' } });
  const request = useAccountRequest(
    async ({ password }: DeleteAccountRequest) => {
      // A 401 changes the session too.
      await deleteAccount(client, password).finally(refreshSyncQueries);
      showToast({ message: t('account.delete.toast') });
      router.dismissTo('/account');
    },
    (error) => {
      if (isWrongPasswordError(error)) {
        form.setError('password', { message: t('account.delete.wrongPassword') });
      }
    },
  );
  const submit = form.handleSubmit(request.send);

  return (
    <AccountFormScreen
      heading={t('account.delete.title')}
      message={t('account.delete.message')}
      submitLabel={t('account.delete.action')}
      isDestructive
      request={isWrongPasswordError(request.error) ? { ...request, error: null } : request}
      onSubmit={submit}
    >
      <PasswordField control={form.control} name="password" returnKeyType="done" />
    </AccountFormScreen>
  );
}
