/** The envelope around every stored value. */
import type { z } from 'zod';

import { StorageWriteError } from '@/lib/errors';
import type { KeyValueStorage } from '@/services/device/storage';

/** Raising it needs a migration in `decodeValue`, tested against the stored fixture. */
const FORMAT_VERSION = 1;

/** Throws for a value that this release cannot read, so that it is never written back as empty. */
export function decodeValue<Value>(key: string, text: string, schema: z.ZodType<Value>): Value {
  const { version, data } = JSON.parse(text) as { version: unknown; data: unknown };
  if (version !== FORMAT_VERSION) {
    throw new Error(
      `Storage key ${key} has version ${String(version)}; expected ${FORMAT_VERSION}`,
    );
  }
  return schema.parse(data);
}

export async function readValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  const text = await storage.getItem(key);
  return text === null ? undefined : decodeValue(key, text, schema);
}

/** `undefined` removes the key. */
export async function writeValue(
  storage: KeyValueStorage,
  key: string,
  data: unknown,
): Promise<void> {
  try {
    await (data === undefined
      ? storage.multiRemove([key])
      : storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data })));
  } catch (cause) {
    throw new StorageWriteError(`Writing storage key ${key} failed`, { cause });
  }
}
