import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { expect, test } from 'vitest';
import { MAX_QUERY_CACHE_LENGTH } from '@/client/cacheLimits';
import { createMemoryStorage } from '../../../../test/support/memoryStorage';
import { createQueryClient } from '../createQueryClient';
import { createPersistOptions } from '../queryPersistence';

async function saveAndRestore(queryClient: QueryClient, saveOptions = {}) {
  const options = createPersistOptions(createMemoryStorage());
  await persistQueryClientSave({ ...options, ...saveOptions, queryClient });
  const restoredClient = createQueryClient();
  await persistQueryClientRestore({ ...options, queryClient: restoredClient });
  return restoredClient;
}

test('a query whose refetch failed is restored with its data, as stale', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['groups'], ['Lunch Walkers']);
  const queryFn = () => Promise.reject(new Error('Unreachable'));
  await queryClient.prefetchQuery({ queryKey: ['groups'], queryFn, staleTime: 0 });

  const restoredState = (await saveAndRestore(queryClient)).getQueryState(['groups']);

  expect(restoredState).toMatchObject({
    data: ['Lunch Walkers'],
    error: null,
    isInvalidated: true,
  });
});

test('the least recently updated query is left out of an oversized cache', async () => {
  const queryClient = createQueryClient();
  const data = 'x'.repeat(MAX_QUERY_CACHE_LENGTH * 0.4);
  for (const updatedAt of [2, 1, 3]) queryClient.setQueryData([updatedAt], data, { updatedAt });

  const restoredQueries = (await saveAndRestore(queryClient)).getQueryCache().getAll();

  expect(restoredQueries.map((query) => query.queryKey)).toEqual([[3], [2]]);
});

test('a cache of another version is discarded', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['groups'], ['Lunch Walkers']);

  const restoredClient = await saveAndRestore(queryClient, { buster: 'earlier' });

  expect(restoredClient.getQueryData(['groups'])).toBeUndefined();
});
