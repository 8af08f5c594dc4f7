import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createDescendingComparator,
  insertSorted,
  removeSorted,
  sortDescending,
} from '@/lib/sortedArray';
import type { KeyValueStorage } from '@/services/device/storage';

import { createSerialQueue } from './serialQueue';
import { decodeValue, writeValue } from './storedFormat';

/** Two characters of a random UUID give 256 buckets: a save rewrites 1/256 of the records. */
const BUCKET_PREFIX_LENGTH = 2;

/** Records in memory and in storage. Memory changes only after storage has. */
export interface Collection<Item> {
  /** The records in descending order of their sort key. */
  store: Pick<StoreApi<readonly Item[]>, 'getState' | 'getInitialState' | 'subscribe'>;
  getRecord(id: string): Item | undefined;
  /**
   * Replaces each record of `ids` with the result of `getNextRecord`, which sees the latest
   * version; `undefined` means no record. Updates run one at a time.
   */
  update(
    ids: Iterable<string>,
    getNextRecord: (current: Item | undefined, id: string) => Item | undefined,
  ): Promise<void>;
}

interface CollectionOptions<Item> {
  storage: KeyValueStorage;
  name: string;
  schema: z.ZodType<Item>;
  getSortKey: (record: Item) => string;
}

function groupByBucket(name: string, ids: Iterable<string>): Map<string, string[]> {
  const idsByBucketKey = new Map<string, string[]>();
  for (const id of new Set(ids)) {
    const bucketKey = getBucketKey(name, id);
    const bucketIds = idsByBucketKey.get(bucketKey) ?? [];
    bucketIds.push(id);
    idsByBucketKey.set(bucketKey, bucketIds);
  }
  return idsByBucketKey;
}

function getBucketKey(name: string, id: string): string {
  return `${name}/${id.slice(0, BUCKET_PREFIX_LENGTH)}`;
}

/** Rejects when any bucket is unreadable, since a later write would replace that bucket. */
export async function openCollection<Item extends { id: string }>({
  storage,
  name,
  schema,
  getSortKey,
}: CollectionOptions<Item>): Promise<Collection<Item>> {
  // Compiled once, it validates thousands of records several times faster on an interpreter.
  const bucketSchema = z.compile(z.array(schema));
  const bucketKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(`${name}/`));
  const buckets = new Map<string, readonly Item[]>();
  for (const [key, text] of await storage.multiGet(bucketKeys)) {
    if (text === null) {
      throw new Error(`Storage key ${key} is listed but has no readable value`);
    }
    buckets.set(key, decodeValue(key, text, bucketSchema));
  }

  const compareRecords = createDescendingComparator(getSortKey);
  const store = createStore<readonly Item[]>(() =>
    sortDescending([...buckets.values()].flat(), getSortKey),
  );
  const enqueue = createSerialQueue();

  function getRecord(id: string): Item | undefined {
    return buckets.get(getBucketKey(name, id))?.find((record) => record.id === id);
  }

  const update: Collection<Item>['update'] = (ids, getNextRecord) =>
    enqueue(async () => {
      let sortedRecords: Item[] | undefined;
      try {
        for (const [bucketKey, bucketIds] of groupByBucket(name, ids)) {
          const changes = bucketIds
            .map((id) => {
              const current = getRecord(id);
              return { current, next: getNextRecord(current, id) };
            })
            .filter(({ current, next }) => current !== next);
          if (changes.length === 0) {
            continue;
          }
          const replacedRecords = changes.flatMap(({ current }) => current ?? []);
          const addedRecords = changes.flatMap(({ next }) => next ?? []);
          const bucket = (buckets.get(bucketKey) ?? [])
            .filter((record) => !replacedRecords.includes(record))
            .concat(addedRecords);
          await writeValue(storage, bucketKey, bucket.length > 0 ? bucket : undefined);
          buckets.set(bucketKey, bucket);
          sortedRecords ??= store.getState().slice();
          removeSorted(sortedRecords, replacedRecords, compareRecords);
          insertSorted(sortedRecords, addedRecords, compareRecords);
        }
      } finally {
        // Buckets that were written before a failure are published too.
        if (sortedRecords) {
          store.setState(sortedRecords, true);
        }
      }
    });

  return { store, getRecord, update };
}
