import { QueryClient, QueryObserver } from '@tanstack/query-core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { refreshQueries } from '../refreshQueries';

const queryKey = ['leaderboard'];

function startFirstLoad(queryFn: () => Promise<string>) {
  const queryClient = new QueryClient();
  const observer = new QueryObserver(queryClient, { queryKey, queryFn, retry: false });
  onTestFinished(observer.subscribe(() => undefined));
  return queryClient;
}

test('a request in flight is followed by another', async () => {
  const queryClient = startFirstLoad(vi.fn().mockResolvedValueOnce('old').mockResolvedValue('new'));

  await refreshQueries(queryClient, queryKey);

  expect(queryClient.getQueryData(queryKey)).toBe('new');
});

test('a first load that fails in flight is not repeated', async () => {
  const queryFn = vi.fn().mockRejectedValue(new Error('timeout'));
  const queryClient = startFirstLoad(queryFn);

  await refreshQueries(queryClient, queryKey);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('a later refresh repeats a failed first load', async () => {
  const queryFn = vi.fn().mockRejectedValueOnce(new Error('timeout')).mockResolvedValue('new');
  const queryClient = startFirstLoad(queryFn);
  await refreshQueries(queryClient, queryKey);

  await refreshQueries(queryClient, queryKey);

  expect(queryClient.getQueryData(queryKey)).toBe('new');
});
