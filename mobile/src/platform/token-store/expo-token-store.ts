import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from './token-store';

const TOKEN_KEY = 'sessionToken';

/** Keeps the token out of iOS backups, so that a restored phone starts signed out. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const expoTokenStore: TokenStore = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
};
