/** A value of any size, split over keys that each stay under 1 MB. */
import { range } from 'd3-array';
import { z } from 'zod';

import type { KeyValueStorage } from '@/services/device/storage';
import { readValue, writeValue } from '@/services/storage/storedFormat';

/** A UTF-16 code unit takes at most 3 bytes of UTF-8. */
const CHUNK_LENGTH = 300_000;

export const chunkReferenceSchema = z.object({ key: z.string(), chunkCount: z.number() });

export type ChunkReference = z.infer<typeof chunkReferenceSchema>;

export function listChunkKeys({ key, chunkCount }: ChunkReference): string[] {
  return range(chunkCount).map((index) => `${key}/${index}`);
}

/** Not atomic: `key` must be one that no stored reference points to. */
export async function writeChunkedValue(
  storage: KeyValueStorage,
  key: string,
  data: unknown,
): Promise<ChunkReference> {
  const text = JSON.stringify(data);
  const reference = { key, chunkCount: Math.ceil(text.length / CHUNK_LENGTH) };
  for (const [index, chunkKey] of listChunkKeys(reference).entries()) {
    const chunk = text.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH);
    await writeValue(storage, chunkKey, chunk);
  }
  return reference;
}

export async function readChunkedValue<Value>(
  storage: KeyValueStorage,
  reference: ChunkReference,
  schema: z.ZodType<Value>,
): Promise<Value> {
  const chunks = await Promise.all(
    listChunkKeys(reference).map((key) => readValue(storage, key, z.string())),
  );
  if (chunks.includes(undefined)) {
    throw new Error(`A chunk of storage key ${reference.key} is missing`);
  }
  return schema.parse(JSON.parse(chunks.join('')));
}
