import type { NetworkStatus } from '../../src/platform/network-status/network-status';

export interface FakeNetworkStatus extends NetworkStatus {
  setOnline: (isOnline: boolean) => void;
}

export function createFakeNetworkStatus(isInitiallyOnline = true): FakeNetworkStatus {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = isInitiallyOnline;

  return {
    subscribe: (listener) => {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => void listeners.delete(listener);
    },
    setOnline: (isOnline) => {
      isCurrentlyOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
