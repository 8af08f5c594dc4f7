import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage, TokenStore } from '../storage';

/** The default accessibility throws while an iPhone is locked. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * The iOS keychain outlives an uninstall and `storage` does not, so a token counts only while
 * `storage` records that this installation wrote it.
 */
export function createTokenStore(storage: KeyValueStorage, tokenKey: string): TokenStore {
  const ownershipKey = `device:has-${tokenKey}`;
  return {
    async readToken() {
      if ((await storage.getItem(ownershipKey)) === null) return null;
      return SecureStore.getItemAsync(tokenKey, OPTIONS);
    },

    async writeToken(token) {
      await SecureStore.setItemAsync(tokenKey, token, OPTIONS);
      await storage.setItem(ownershipKey, 'true');
    },

    async deleteToken() {
      await storage.multiRemove([ownershipKey]);
      await SecureStore.deleteItemAsync(tokenKey, OPTIONS);
    },
  };
}
