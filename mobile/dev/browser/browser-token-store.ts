import type { TokenStore } from '../../src/platform/token-store/token-store';

export function createBrowserTokenStore(storageKey: string): TokenStore {
  return {
    getToken: async () => localStorage.getItem(storageKey),
    setToken: async (token) => localStorage.setItem(storageKey, token),
    deleteToken: async () => localStorage.removeItem(storageKey),
  };
}
