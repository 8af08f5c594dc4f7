import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage, TokenStore } from '../storage';

const TOKEN_KEY = 'session-token';
const OWNERSHIP_KEY = 'device:has-token';
/** The default accessibility throws while an iPhone is locked. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * The iOS keychain outlives an uninstall and `storage` does not, so a token counts only while
 * `storage` records that this installation wrote it.
 */
export function createTokenStore(storage: KeyValueStorage): TokenStore {
  return {
    async readToken() {
      if ((await storage.getItem(OWNERSHIP_KEY)) === null) return null;
      return SecureStore.getItemAsync(TOKEN_KEY, OPTIONS);
    },

    async writeToken(token) {
      await SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS);
      await storage.setItem(OWNERSHIP_KEY, 'true');
    },

    async deleteToken() {
      await storage.multiRemove([OWNERSHIP_KEY]);
      await SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS);
    },
  };
}
