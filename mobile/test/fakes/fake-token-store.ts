import type { TokenStore } from '../../src/platform/token-store/token-store';

export function createFakeTokenStore(initialToken: string | null = null): TokenStore {
  let storedToken = initialToken;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => {
      storedToken = token;
    },
    deleteToken: async () => {
      storedToken = null;
    },
  };
}
