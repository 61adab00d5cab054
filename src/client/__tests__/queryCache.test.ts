import type { QueryClient } from '@tanstack/query-core';
import { expect, test } from 'vitest';
import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { MAX_QUERY_CACHE_LENGTH } from '../cacheLimits';
import { openQueryCache } from '../queryCache';

async function saveAndRestore(
  fillCache: (queryClient: QueryClient) => unknown,
  editText = (text: string) => text,
) {
  const storage = createMemoryStorage();
  const cache = await openQueryCache(storage);
  await fillCache(cache.queryClient);
  await cache.save();
  await storage.setItem('queryCache', editText((await storage.getItem('queryCache'))!));
  return (await openQueryCache(storage)).queryClient;
}

test('a query whose refetch failed is restored with its data, as stale', async () => {
  const restoredClient = await saveAndRestore((queryClient) => {
    queryClient.setQueryData(['groups'], ['Lunch Walkers']);
    const queryFn = () => Promise.reject(new Error('Unreachable'));
    return queryClient.prefetchQuery({ queryKey: ['groups'], queryFn, staleTime: 0 });
  });

  expect(restoredClient.getQueryState(['groups'])).toMatchObject({
    data: ['Lunch Walkers'],
    error: null,
    isInvalidated: true,
  });
});

test('the least recently updated query is left out of an oversized cache', async () => {
  const data = 'x'.repeat(MAX_QUERY_CACHE_LENGTH * 0.4);

  const restoredClient = await saveAndRestore((queryClient) => {
    for (const updatedAt of [2, 1, 3]) queryClient.setQueryData([updatedAt], data, { updatedAt });
  });

  const restoredQueries = restoredClient.getQueryCache().getAll();

  expect(restoredQueries.map((query) => query.queryKey)).toEqual([[3], [2]]);
});

test('a weight history that was cached as a list keeps its entries', async () => {
  const weighIns = [{ date: '2026-03-04', kg: 81.4, otherKg: [] }];

  const restoredClient = await saveAndRestore((queryClient) =>
    queryClient.setQueryData(['weightHistory'], weighIns),
  );

  expect(restoredClient.getQueryData(['weightHistory'])).toMatchObject({
    weighIns,
    earlierChecksum: null,
  });
});

test('a season that was cached without a name and a prize gets null for both', async () => {
  const queryKey = ['group', 'group-1', 'seasons'];
  const namedSeason = { id: 'season-2', name: 'Spring Cup', prize: 'Cake' };

  const restoredClient = await saveAndRestore((queryClient) =>
    queryClient.setQueryData(queryKey, [namedSeason, { id: 'season-1' }]),
  );

  expect(restoredClient.getQueryData(queryKey)).toEqual([
    namedSeason,
    { id: 'season-1', name: null, prize: null },
  ]);
});

test('a cache of another version is discarded', async () => {
  const restoredClient = await saveAndRestore(
    (queryClient) => queryClient.setQueryData(['groups'], ['Lunch Walkers']),
    (text) => JSON.stringify({ ...JSON.parse(text), buster: 'earlier' }),
  );

  expect(restoredClient.getQueryData(['groups'])).toBeUndefined();
});
