import type { KeyValueStorage, TokenStore } from '@/services/device/storage';

const MEGABYTE = 1024 * 1024;
/** Android writes a larger value, and then cannot read it. */
export const READ_LIMIT_BYTES = 2 * MEGABYTE;
/** `AsyncStorage_db_size_in_MB` in app.config.ts. */
export const CAPACITY_BYTES = 512 * MEGABYTE;

/** `true` fails every key, and a pattern fails the keys that match it. */
export type KeyFilter = boolean | RegExp;

export interface StorageStandIn extends KeyValueStorage {
  readonly values: Map<string, string>;
  failingReads: KeyFilter;
  failingWrites: KeyFilter;
  capacityBytes: number;
}

export interface TokenStoreStandIn extends TokenStore {
  token: string | null;
  /** `false` rejects every call, as a locked keychain does. */
  isAvailable: boolean;
}

function matchesKey(filter: KeyFilter, key: string): boolean {
  return typeof filter === 'boolean' ? filter : filter.test(key);
}

export function createStorageStandIn(): StorageStandIn {
  const values = new Map<string, string>();
  const sizes = new Map<string, number>();
  let usedBytes = 0;

  function readValue(key: string): string | null {
    if (matchesKey(storage.failingReads, key)) throw new Error(`Cannot read key ${key}`);
    if ((sizes.get(key) ?? 0) > READ_LIMIT_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: key ${key}`);
    }
    return values.get(key) ?? null;
  }

  function assertWritable(key: string): void {
    if (matchesKey(storage.failingWrites, key)) throw new Error(`Cannot write key ${key}`);
  }

  const storage: StorageStandIn = {
    values,
    failingReads: false,
    failingWrites: false,
    capacityBytes: CAPACITY_BYTES,
    async getAllKeys() {
      if (storage.failingReads === true) throw new Error('Cannot list keys');
      return [...values.keys()];
    },
    getItem: async (key) => readValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)] as const),
    async setItem(key, value) {
      assertWritable(key);
      const sizeBytes = Buffer.byteLength(value);
      const nextUsedBytes = usedBytes - (sizes.get(key) ?? 0) + sizeBytes;
      if (nextUsedBytes > storage.capacityBytes) {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      }
      usedBytes = nextUsedBytes;
      sizes.set(key, sizeBytes);
      values.set(key, value);
    },
    async multiRemove(keys) {
      keys.forEach(assertWritable);
      for (const key of keys) {
        usedBytes -= sizes.get(key) ?? 0;
        sizes.delete(key);
        values.delete(key);
      }
    },
  };
  return storage;
}

export function createTokenStoreStandIn(): TokenStoreStandIn {
  function assertAvailable(): void {
    if (!tokenStore.isAvailable) throw new Error('Secure storage is unavailable');
  }

  const tokenStore: TokenStoreStandIn = {
    token: null,
    isAvailable: true,
    async readToken() {
      assertAvailable();
      return tokenStore.token;
    },
    async writeToken(token) {
      assertAvailable();
      tokenStore.token = token;
    },
    async deleteToken() {
      assertAvailable();
      tokenStore.token = null;
    },
  };
  return tokenStore;
}
