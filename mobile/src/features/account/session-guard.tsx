import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { isSignedIn } from '../../data/sync/sync-state-repository';
import { useSync } from '../../sync/sync-provider';

interface SessionGuardProps {
  requiresSession?: boolean;
  children: ReactElement;
}

/**
 * Redirects to Account when the build has no server or the session does not fit the screen. It
 * decides once, because the screen itself changes the session and then navigates.
 */
export function SessionGuard({
  requiresSession = false,
  children,
}: SessionGuardProps): ReactElement {
  const { client } = useSync();
  const [isAllowed] = useState(
    () => client !== null && isSignedIn(client.database) === requiresSession,
  );

  return isAllowed ? children : <Redirect href="/account" />;
}
