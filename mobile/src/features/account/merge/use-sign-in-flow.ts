import type { Session } from '@tankwatt/contract';
import { router } from 'expo-router';
import { useState } from 'react';

import { isSignedIn } from '../../../data/sync/sync-state-repository';
import { needsMergePrompt } from '../../../sync/session/sign-in';
import { revokeToken } from '../../../sync/session/sign-out';
import { useSyncClient } from '../../../sync/sync-provider';
import { useCompleteSignIn } from './use-complete-sign-in';

interface SignInFlow {
  /** Signs in with `session`, or first asks what to do with the local data. */
  continueSignIn: (session: Session) => Promise<void>;
  /** Held only in memory until the user chooses, so that nothing can upload before. */
  pendingSession: Session | null;
  cancelSignIn: () => void;
}

export function useSignInFlow(): SignInFlow {
  const { database, apiClient } = useSyncClient();
  const completeSignIn = useCompleteSignIn();
  const [pendingSession, setPendingSession] = useState<Session | null>(null);

  async function continueSignIn(session: Session): Promise<void> {
    if (needsMergePrompt(database, session)) setPendingSession(session);
    else await completeSignIn(session);
  }

  function cancelSignIn(): void {
    // The sheet can also be dismissed after a choice, while the first sync runs.
    if (pendingSession === null || isSignedIn(database)) return;
    revokeToken(apiClient, pendingSession.token);
    setPendingSession(null);
    // A code is single use, so a code screen has nothing left to offer.
    router.dismissTo({
      pathname: '/account/sign-in',
      params: { email: pendingSession.account.email },
    });
  }

  return { continueSignIn, pendingSession, cancelSignIn };
}
