import { millisecondsInWeek } from 'date-fns/constants';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { speciesSchema, type Species } from '@/lib/species';
import type { ApiClient } from '@/services/api/client';
import { fetchSpecies } from '@/services/api/species';
import type { KeyValueStorage } from '@/services/device/storage';
import { createStoredValue } from '@/services/storage/storedValue';

const MAX_AGE_MS = millisecondsInWeek;

const cacheSchema = z.compile(z.object({ fetchedAt: z.number(), species: z.array(speciesSchema) }));

export interface SpeciesCatalog {
  store: StoreApi<{ fetchedAt: number; species: Species[] }>;
  load(): Promise<void>;
  refreshIfOld(client: ApiClient): Promise<void>;
}

/** The species table. It is public data, so all accounts on the phone share it. */
export function createSpeciesCatalog(storage: KeyValueStorage): SpeciesCatalog {
  const cache = createStoredValue({
    storage,
    key: 'species',
    schema: cacheSchema,
    defaultValue: { fetchedAt: 0, species: [] },
  });
  return {
    store: cache.store,
    // An unreadable cache is downloaded again; it must not keep the diary from opening.
    load: () => cache.load().catch(() => undefined),
    refreshIfOld: async (client) => {
      const { fetchedAt, species } = cache.store.getState();
      if (species.length === 0 || Date.now() - fetchedAt > MAX_AGE_MS) {
        const nextCache = cacheSchema.parse({
          fetchedAt: Date.now(),
          species: await fetchSpecies(client),
        });
        await cache.update(() => nextCache);
      }
    },
  };
}
