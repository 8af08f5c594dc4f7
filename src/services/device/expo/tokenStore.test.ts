import * as SecureStore from 'expo-secure-store';

import { createTokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async () => 'secret'),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

let tokenStore;

beforeEach(() => {
  const values = new Map();
  tokenStore = createTokenStore(
    {
      getItem: async (key) => values.get(key) ?? null,
      setItem: async (key, value) => values.set(key, value),
      multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    },
    'session-token',
  );
});

test('a token is stored so that it is readable while the phone is locked', async () => {
  await tokenStore.writeToken('secret');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session-token', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  expect(await tokenStore.readToken()).toBe('secret');
});

test('a token left by an earlier installation is ignored', async () => {
  expect(await tokenStore.readToken()).toBeNull();
});

test('a failed read rejects', async () => {
  await tokenStore.writeToken('secret');
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Keychain unavailable'));
  await expect(tokenStore.readToken()).rejects.toThrow('Keychain unavailable');
});

test('deleting removes the token from the keychain', async () => {
  await tokenStore.deleteToken();
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session-token', expect.anything());
});
