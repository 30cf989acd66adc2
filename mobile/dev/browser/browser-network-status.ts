import type { NetworkStatus } from '../../src/platform/network-status/network-status';

export const browserNetworkStatus: NetworkStatus = {
  subscribe: (listener) => {
    const subscription = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: subscription.signal });
    window.addEventListener('offline', () => listener(false), { signal: subscription.signal });
    listener(navigator.onLine);
    return () => subscription.abort();
  },
};
