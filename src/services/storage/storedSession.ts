import { z } from 'zod';

import type { KeyValueStorage } from '@/services/device/storage';

import { readValue } from './storedFormat';

export const SESSION_KEY = 'session';

export const storedSessionSchema = z.object({
  userId: z.string().nullable(),
  /** Each stays until its wipe has finished, so that a kill cannot leave data behind. */
  pendingWipes: z.array(z.object({ userId: z.string(), keepsUnsentWork: z.boolean() })),
});

export async function readSignedInUserId(storage: KeyValueStorage): Promise<string | null> {
  return (await readValue(storage, SESSION_KEY, storedSessionSchema))?.userId ?? null;
}
