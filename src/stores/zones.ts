import { millisecondsInDay } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Zone } from '@/lib/zone';
import type { ApiClient } from '@/services/api/client';
import { fetchZoneChanges } from '@/services/api/zones';
import type { KeyValueStorage } from '@/services/device/storage';
import { createSerialQueue } from '@/services/storage/serialQueue';
import { createZoneLookup, type ZoneLookup } from '@/services/zones/zoneLookup';
import { readZoneCache, writeZoneUpdate, type ZoneCache } from '@/services/zones/zoneStorage';

const MAX_AGE_MS = millisecondsInDay;

export interface ZonesState {
  /** A new array whenever a zone or its geometry has changed. */
  zones: readonly Zone[];
  /** `false` before the first download, and from a failed read until the next download. */
  isDownloaded: boolean;
  isRefreshing: boolean;
}

/** Lookups never reject: a failed read finds nothing and clears `isDownloaded`. */
export interface Zones extends ZoneLookup {
  store: StoreApi<ZonesState>;
  load(): Promise<void>;
  /** Downloads what has changed, whatever the cache's age. */
  refresh(client: ApiClient): Promise<void>;
  refreshIfOld(client: ApiClient): Promise<void>;
  /** When the cache becomes old, in epoch milliseconds. */
  getExpiryTime(): number;
}

/** The zone cache. It is public data, so all accounts on the phone share it. */
export function createZones(storage: KeyValueStorage): Zones {
  const store = createStore<ZonesState>(() => ({
    zones: [],
    isDownloaded: false,
    isRefreshing: false,
  }));
  const enqueue = createSerialQueue();
  let cache: ZoneCache | null = null;
  let lookup = createZoneLookup(storage, []);

  function publishCache(nextCache: ZoneCache): void {
    if (nextCache.boxes !== cache?.boxes) {
      lookup = createZoneLookup(storage, nextCache.boxes);
    }
    cache = nextCache;
    store.setState({ zones: cache.zones, isDownloaded: true });
  }

  function recoverFromFailedRead<Result>(read: Promise<Result>, fallback: Result): Promise<Result> {
    return read.catch(() => {
      store.setState({ isDownloaded: false });
      return fallback;
    });
  }

  function getUsableManifest(): ZoneCache['manifest'] | undefined {
    return store.getState().isDownloaded ? cache?.manifest : undefined;
  }

  async function downloadChanges(client: ApiClient): Promise<void> {
    store.setState({ isRefreshing: true });
    try {
      const cursor = getUsableManifest()?.cursor ?? null;
      const changes = await fetchZoneChanges(client, cursor);
      // After a database restore, the server answers with every zone and an earlier cursor.
      const isComplete = cursor === null || Number(changes.cursor) < Number(cursor);
      publishCache(await writeZoneUpdate(storage, { cache, changes, isComplete }));
    } finally {
      store.setState({ isRefreshing: false });
    }
  }

  function getExpiryTime(): number {
    const fetchedAt = getUsableManifest()?.fetchedAt;
    // A time in the future means that the clock was set back, so the age is unknown.
    return fetchedAt === undefined || fetchedAt > Date.now() ? 0 : fetchedAt + MAX_AGE_MS;
  }

  return {
    store,
    getExpiryTime,
    load: async () => {
      const storedCache = await recoverFromFailedRead(readZoneCache(storage), null);
      if (storedCache) {
        publishCache(storedCache);
      }
    },
    refresh: (client) => enqueue(() => downloadChanges(client)),
    refreshIfOld: (client) =>
      enqueue(async () => {
        if (Date.now() >= getExpiryTime()) {
          await downloadChanges(client);
        }
      }),
    findZonesAt: (coordinates) => recoverFromFailedRead(lookup.findZonesAt(coordinates), []),
    loadShapesInView: (bounds) => recoverFromFailedRead(lookup.loadShapesInView(bounds), []),
    loadShape: (zoneId) => recoverFromFailedRead(lookup.loadShape(zoneId), undefined),
  };
}
