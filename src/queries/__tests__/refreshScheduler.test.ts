import { QueryObserver } from '@tanstack/query-core';
import { SECOND_MS } from '@wayfellow/core/dates';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createQueryClient } from '../createQueryClient';
import { createRefreshScheduler } from '../refreshScheduler';

const queryKey = ['scores'];

async function observeQuery() {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const queryClient = createQueryClient();
  const queryFn = vi.fn().mockResolvedValue('rows');
  const observer = new QueryObserver(queryClient, { queryKey, queryFn });
  const unsubscribe = observer.subscribe(() => undefined);
  await vi.advanceTimersByTimeAsync(0);
  queryFn.mockClear();
  return { scheduler: createRefreshScheduler(queryClient), observer, queryFn, unsubscribe };
}

test('events that arrive together cause one request', async () => {
  const { scheduler, queryFn } = await observeQuery();

  scheduler.scheduleThrottled(queryKey);
  await vi.advanceTimersByTimeAsync(50);
  scheduler.schedule(queryKey);
  await vi.advanceTimersByTimeAsync(10 * SECOND_MS);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('an event during the throttle interval is fetched at its end', async () => {
  const { scheduler, queryFn } = await observeQuery();
  scheduler.scheduleThrottled(queryKey);
  await vi.advanceTimersByTimeAsync(SECOND_MS);

  scheduler.scheduleThrottled(queryKey);

  await vi.advanceTimersByTimeAsync(SECOND_MS);
  expect(queryFn).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(2 * SECOND_MS);
  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('an unthrottled event does not wait for the interval', async () => {
  const { scheduler, queryFn } = await observeQuery();
  scheduler.scheduleThrottled(queryKey);
  await vi.advanceTimersByTimeAsync(SECOND_MS);

  scheduler.schedule(queryKey);
  await vi.advanceTimersByTimeAsync(SECOND_MS);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('an unobserved query is fetched only when it is observed again', async () => {
  const { scheduler, observer, queryFn, unsubscribe } = await observeQuery();
  unsubscribe();

  scheduler.schedule(queryKey);
  await vi.advanceTimersByTimeAsync(SECOND_MS);

  expect(queryFn).not.toHaveBeenCalled();
  observer.subscribe(() => undefined);
  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('a pause delays the request until it ends', async () => {
  const { scheduler, queryFn } = await observeQuery();

  scheduler.pause(2 * SECOND_MS);
  scheduler.schedule(queryKey);

  await vi.advanceTimersByTimeAsync(2 * SECOND_MS);
  expect(queryFn).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(SECOND_MS);
  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('an observer that mounts during a pause waits for the batch', async () => {
  const { scheduler, observer, queryFn, unsubscribe } = await observeQuery();
  unsubscribe();
  observer.setOptions({ queryKey, queryFn, refetchOnMount: scheduler.shouldRefetchOnMount });
  scheduler.pause(2 * SECOND_MS);
  scheduler.schedule(queryKey);

  observer.subscribe(() => undefined);

  await vi.advanceTimersByTimeAsync(SECOND_MS);
  expect(queryFn).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(2 * SECOND_MS);
  expect(queryFn).toHaveBeenCalledTimes(1);
});
