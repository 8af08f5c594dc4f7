import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '@/services/device/storage';

/** Raise it when a persisted response changes shape; the cache is then fetched anew. */
const CACHE_VERSION = '1';

/** The `meta` of a query whose latest data stays readable offline, across restarts. */
export const PERSISTED_QUERY_META = { isPersisted: true };

interface QueryCache {
  queryClient: QueryClient;
  close(): void;
}

function isInfiniteData(value: unknown): value is InfiniteData<unknown> {
  return typeof value === 'object' && value !== null && 'pages' in value && 'pageParams' in value;
}

/** Keeps the first page of a paged list, so that the value stays small, and drops errors. */
function serializeCache(cache: PersistedClient): string {
  const queries = cache.clientState.queries.map(({ state, ...query }) => {
    const data = isInfiniteData(state.data)
      ? { pages: state.data.pages.slice(0, 1), pageParams: state.data.pageParams.slice(0, 1) }
      : state.data;
    return {
      ...query,
      state: { ...state, data, status: 'success', error: null, fetchFailureReason: null },
    };
  });
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

/** Requests always go out, so that being offline shows as an error rather than as a pause. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Holds the lists that the server owns. */
export async function openQueryCache(storage: KeyValueStorage): Promise<QueryCache> {
  const queryClient = createQueryClient();
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
    persister: createAsyncStoragePersister({
      key: 'queryCache',
      serialize: serializeCache,
      storage: {
        getItem: storage.getItem,
        setItem: storage.setItem,
        removeItem: (key) => storage.multiRemove([key]),
      },
    }),
  });
  // An unreadable cache is fetched again; it must not keep the diary from opening.
  await restoration.catch(() => undefined);
  return {
    queryClient,
    close: () => {
      unsubscribe();
      queryClient.clear();
    },
  };
}
