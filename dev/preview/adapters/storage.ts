import { clear, createStore, del, delMany, get, getMany, keys, set } from 'idb-keyval';

import type { KeyValueStorage, TokenStore } from '@/services/device/storage';

const valueDatabase = createStore('shoalbook-values', 'values');
const secretDatabase = createStore('shoalbook-secrets', 'secrets');
export const photoDatabase = createStore('shoalbook-photos', 'photos');

export const storage: KeyValueStorage = {
  getAllKeys: () => keys<string>(valueDatabase),
  getItem: async (key) => (await get<string>(key, valueDatabase)) ?? null,
  async multiGet(requestedKeys) {
    const values = await getMany<string | undefined>([...requestedKeys], valueDatabase);
    return requestedKeys.map((key, index) => [key, values[index] ?? null] as const);
  },
  setItem: (key, value) => set(key, value, valueDatabase),
  multiRemove: (removedKeys) => delMany([...removedKeys], valueDatabase),
};

export function createTokenStore(tokenKey: string): TokenStore {
  return {
    readToken: async () => (await get<string>(tokenKey, secretDatabase)) ?? null,
    writeToken: (token) => set(tokenKey, token, secretDatabase),
    deleteToken: () => del(tokenKey, secretDatabase),
  };
}

export async function erasePhone(): Promise<void> {
  await Promise.all([valueDatabase, secretDatabase, photoDatabase].map((store) => clear(store)));
}
