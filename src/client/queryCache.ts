import { dehydrate, hydrate, type DehydratedState, type QueryClient } from '@tanstack/query-core';
import { SECOND_MS } from '@wayfellow/core/dates';
import { createQueryClient } from '@/queries/createQueryClient';
import type { KeyValueStorage } from '@/services/clientServices';
import { CACHE_VERSION, MAX_QUERY_CACHE_LENGTH, takeWithinJsonLength } from './cacheLimits';
import { migrateQueryData } from './cacheMigration';

const STORAGE_KEY = 'queryCache';

const SAVE_DELAY_MS = SECOND_MS / 2;

interface StoredCache {
  buster: string;
  clientState: DehydratedState;
}

type StoredQuery = DehydratedState['queries'][number];

/** A restored query is stale, and has `isFetched` false until a response or an error arrives. */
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

/** Omits the least recently updated queries when the cache is over its bound. */
function serializeCache(queryClient: QueryClient): string {
  // The default omits a query whose refetch failed, which is when its data is needed most.
  const newestFirst = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ state }) => state.data !== undefined,
  })
    .queries.map(resetFetchState)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  const queries = takeWithinJsonLength(newestFirst, MAX_QUERY_CACHE_LENGTH);
  return JSON.stringify({
    buster: CACHE_VERSION,
    clientState: { queries, mutations: [] },
  } satisfies StoredCache);
}

async function restoreCache(storage: KeyValueStorage, queryClient: QueryClient): Promise<void> {
  try {
    const cache = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? 'null') as StoredCache | null;
    if (cache?.buster !== CACHE_VERSION) return;
    for (const { queryKey, state } of cache.clientState.queries)
      state.data = migrateQueryData(queryKey, state.data);
    hydrate(queryClient, cache.clientState);
  } catch {
    console.warn(`Resetting the unreadable stored value "${STORAGE_KEY}"`);
    await storage.removeItem(STORAGE_KEY);
  }
}

interface PersistedQueryCache {
  queryClient: QueryClient;
  /** Saves at once, for work after which the system may end the process. Never rejects. */
  save(): Promise<void>;
  stop(): void;
}

/** Restores the account's cached responses, and saves them shortly after each change. */
export async function openQueryCache(storage: KeyValueStorage): Promise<PersistedQueryCache> {
  const queryClient = createQueryClient();
  await restoreCache(storage, queryClient);
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  async function save(): Promise<void> {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    // A failed write costs only the offline copy.
    await storage.setItem(STORAGE_KEY, serializeCache(queryClient)).catch(() => undefined);
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const hasDataChanged =
      event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
    if (hasDataChanged) saveTimer ??= setTimeout(save, SAVE_DELAY_MS);
  });
  return {
    queryClient,
    save,
    stop() {
      unsubscribe();
      clearTimeout(saveTimer);
    },
  };
}
