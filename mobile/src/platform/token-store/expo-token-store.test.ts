import * as SecureStore from 'expo-secure-store';

import { expoTokenStore } from './expo-token-store';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

it('returns the stored token', async () => {
  await expoTokenStore.setToken('token-1');

  expect(await expoTokenStore.getToken()).toBe('token-1');
});

it('returns null after the token is deleted', async () => {
  await expoTokenStore.setToken('token-1');

  await expoTokenStore.deleteToken();

  expect(await expoTokenStore.getToken()).toBeNull();
});

it('keeps the token out of backups', async () => {
  await expoTokenStore.setToken('token-1');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'token-1', {
    keychainAccessible: 'thisDeviceOnly',
  });
});
