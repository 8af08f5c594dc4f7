import type { KeyValueStorage } from '@/services/device/storage';

import { createSerialQueue } from './serialQueue';

/** Outbox collections: at sign-out, their unsent records stay for the next sign-in. */
export const RECORDS_PREFIX = 'records/';
export const DRAFTS_KEY = 'drafts';

/** One account's keys, invisible to every other account. */
interface AccountStorage extends KeyValueStorage {
  /** Waits for started writes and refuses later ones, so that a late reply cannot undo a wipe. */
  close(): Promise<void>;
}

/** The accounts that have any key on this phone. */
export async function listAccountIds(storage: KeyValueStorage): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return [...new Set(keys.flatMap((key) => /^accounts\/([^/]+)\//.exec(key)?.[1] ?? []))];
}

export function createAccountStorage(storage: KeyValueStorage, userId: string): AccountStorage {
  const prefix = `accounts/${userId}/`;
  const addPrefix = (key: string): string => prefix + key;
  const removePrefix = (key: string): string => key.slice(prefix.length);
  const enqueue = createSerialQueue();
  let isClosed = false;

  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    return isClosed ? Promise.reject(new Error('The account storage is closed')) : enqueue(write);
  }

  return {
    getAllKeys: async () =>
      (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).map(removePrefix),
    getItem: (key) => storage.getItem(addPrefix(key)),
    multiGet: async (keys) =>
      (await storage.multiGet(keys.map(addPrefix))).map(
        ([key, value]) => [removePrefix(key), value] as const,
      ),
    setItem: (key, value) => enqueueWrite(() => storage.setItem(addPrefix(key), value)),
    multiRemove: (keys) => enqueueWrite(() => storage.multiRemove(keys.map(addPrefix))),
    close: () => {
      isClosed = true;
      return enqueue(() => Promise.resolve());
    },
  };
}
