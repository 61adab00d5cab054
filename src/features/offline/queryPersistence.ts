import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { CACHE_VERSION, MAX_QUERY_CACHE_LENGTH, takeWithinJsonLength } from '@/client/cacheLimits';
import type { KeyValueStorage } from '@/client/services';

type StoredQuery = PersistedClient['clientState']['queries'][number];

/** A restored query is stale, and has `isFetched` false until a reply or an error arrives. */
function resetFetchState(query: StoredQuery): StoredQuery {
  return {
    ...query,
    state: {
      ...query.state,
      status: 'success',
      fetchStatus: 'idle',
      isInvalidated: true,
      dataUpdateCount: 0,
      error: null,
      errorUpdateCount: 0,
      fetchFailureCount: 0,
      fetchFailureReason: null,
    },
  };
}

/** Leaves out the least recently updated queries when the cache is over its bound. */
function serializeCache(client: PersistedClient): string {
  const newestFirst = client.clientState.queries
    .map(resetFetchState)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const queries = takeWithinJsonLength(newestFirst, MAX_QUERY_CACHE_LENGTH);
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export function createPersistOptions(
  accountStorage: KeyValueStorage,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage: accountStorage,
      key: 'queryCache',
      serialize: serializeCache,
    }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    // The default leaves out a query whose refetch failed, which is when its data is needed most.
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  };
}
