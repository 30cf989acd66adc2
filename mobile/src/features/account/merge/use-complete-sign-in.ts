import type { Session } from '@tankwatt/contract';
import { router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { returnToDashboard } from '../../../components/ui/navigation';
import { useShowToast } from '../../../components/ui/toast-provider';
import { usePublishDataChange } from '../../../data/data-changes';
import { useCompleteOnboardingMutation } from '../../../data/settings/settings-hooks';
import { isSignedIn } from '../../../data/sync/sync-state-repository';
import { useServices } from '../../../platform/services';
import { startSession } from '../../../sync/session/sign-in';
import { useSync, useSyncClient } from '../../../sync/sync-provider';

type CompleteSignIn = (session: Session, storeSession?: typeof startSession) => Promise<void>;

/** Returns a function that stores the session, starts the first sync and leaves the flow. */
export function useCompleteSignIn(): CompleteSignIn {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const client = useSyncClient();
  const { requestSync } = useSync();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const publishDataChange = usePublishDataChange();
  const completeOnboardingMutation = useCompleteOnboardingMutation();

  return async (session, storeSession = startSession) => {
    // Settings written after `storeSession` would be newer than the account's and replace them.
    await completeOnboardingMutation.mutateAsync();
    await storeSession(client, session);
    if (!isSignedIn(client.database)) return;

    void requestSync();
    const isOpenedFromAccount = navigation
      .getState()
      ?.routes.some(({ name }) => name === 'account/index');
    // The Dashboard would look empty during the first download. The queue handles a failure.
    if (!isOpenedFromAccount) await client.engine.runSync().catch(() => undefined);
    await publishDataChange('sync');

    systemUi.playHaptic('success');
    showToast({ message: t('account.signedInToast', { email: session.account.email }) });
    if (!navigation.isFocused()) return;
    if (isOpenedFromAccount) router.dismissTo('/account');
    else returnToDashboard();
  };
}
