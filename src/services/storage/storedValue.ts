import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/device/storage';

import { createSerialQueue } from './serialQueue';
import { readValue, writeValue } from './storedFormat';

/** One value, in memory and in storage. Memory changes only after storage has. */
export interface StoredValue<Value> {
  store: StoreApi<Value>;
  /** Call once, before `update`. */
  load(): Promise<void>;
  update(getNextValue: (current: Value) => Value): Promise<void>;
}

interface StoredValueOptions<Value> {
  storage: KeyValueStorage;
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export function createStoredValue<Value>({
  storage,
  key,
  schema,
  defaultValue,
}: StoredValueOptions<Value>): StoredValue<Value> {
  const store = createStore<Value>(() => defaultValue);
  const enqueue = createSerialQueue();
  return {
    store,
    load: () =>
      enqueue(async () => {
        store.setState((await readValue(storage, key, schema)) ?? defaultValue, true);
      }),
    update: (getNextValue) =>
      enqueue(async () => {
        const nextValue = getNextValue(store.getState());
        if (nextValue !== store.getState()) {
          await writeValue(storage, key, nextValue);
          store.setState(nextValue, true);
        }
      }),
  };
}

export async function openStoredValue<Value>(
  options: StoredValueOptions<Value>,
): Promise<StoredValue<Value>> {
  const storedValue = createStoredValue(options);
  await storedValue.load();
  return storedValue;
}
