import { onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useDataChangeListener } from '../data/data-changes';
import { useDataContext } from '../data/data-provider';
import { listPendingChanges } from '../data/sync/push-repository';
import { isSignedIn } from '../data/sync/sync-state-repository';
import { useServices } from '../platform/services';
import { useForegroundListener } from '../platform/use-foreground-listener';

const WRITE_DEBOUNCE_MS = 1500;

/** Requests a sync at launch, on reconnect, on foreground and after a write. */
export function useSyncTriggers(requestSync: () => Promise<void>): void {
  const { networkStatus } = useServices();
  const { database } = useDataContext();
  const debounceTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  // The first call reports the state at launch.
  const handleNetworkStatus = useEffectEvent((isOnline: boolean) => {
    onlineManager.setOnline(isOnline);
    if (isOnline) void requestSync();
  });
  useEffect(
    () => networkStatus.subscribe((isOnline) => handleNetworkStatus(isOnline)),
    [networkStatus],
  );

  useForegroundListener(() => void requestSync());

  useDataChangeListener((source) => {
    if (source !== 'user' || !isSignedIn(database)) return;
    clearTimeout(debounceTimer.current);
    debounceTimer.current = setTimeout(() => {
      if (listPendingChanges(database, 1).length > 0) void requestSync();
    }, WRITE_DEBOUNCE_MS);
  });
  useEffect(() => () => clearTimeout(debounceTimer.current), []);
}
