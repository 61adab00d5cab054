import type { Query, QueryClient, QueryKey } from '@tanstack/query-core';
import { SECOND_MS } from '@wayfellow/core/dates';
import { refreshMatchingQueries } from './refreshQueries';

/** Events of one cause, such as joining 20 rooms, arrive within this time. */
const COALESCE_DELAY_MS = 200;
/** The pause that each request of a throttled refresh adds, so the rate is the same on any screen. */
const INTERVAL_PER_REQUEST_MS = 3 * SECOND_MS;
const SLOW_INTERVAL_PER_REQUEST_MS = 20 * SECOND_MS;

/** The `meta` of a query that one member's sync barely changes. */
export const SLOW_CHANGING_META = { isSlowChanging: true };

/** Marks queries as stale at once, and refetches those on screen in batches. */
export interface RefreshScheduler {
  schedule(queryKey: QueryKey): void;
  /** For other members' activity, which can go on without a pause. */
  scheduleThrottled(queryKey: QueryKey): void;
  /** A `refetchOnMount` option that leaves a query from `schedule` to its batch. */
  shouldRefetchOnMount(query: { queryHash: string }): boolean;
  /** Starts no refetch for `durationMs`, and then for the usual delay. It replaces an earlier pause. */
  pause(durationMs: number): void;
  stop(): void;
}

interface RefreshQueue {
  intervalPerRequestMs: number;
  queries: Set<Query>;
  timer?: ReturnType<typeof setTimeout>;
}

function createQueue(intervalPerRequestMs: number): RefreshQueue {
  return { intervalPerRequestMs, queries: new Set() };
}

export function createRefreshScheduler(queryClient: QueryClient): RefreshScheduler {
  const queryCache = queryClient.getQueryCache();
  const promptQueue = createQueue(0);
  const throttledQueue = createQueue(INTERVAL_PER_REQUEST_MS);
  const slowQueue = createQueue(SLOW_INTERVAL_PER_REQUEST_MS);
  const queues = [promptQueue, throttledQueue, slowQueue];
  let pauseTimer: ReturnType<typeof setTimeout> | undefined;

  function flushQueue(queue: RefreshQueue): void {
    queue.timer = undefined;
    if (queue.queries.size === 0) return;
    if (pauseTimer !== undefined) return startTimer(queue, 0);
    const requestCount = [...queue.queries].filter((query) => query.isActive()).length;
    // Prompt queries go along, since they may share the request.
    const queries = new Set([...queue.queries, ...promptQueue.queries]);
    queue.queries.clear();
    promptQueue.queries.clear();
    void refreshMatchingQueries(queryClient, (query) => queries.has(query));
    startTimer(queue, requestCount * queue.intervalPerRequestMs);
  }

  function startTimer(queue: RefreshQueue, delayMs: number): void {
    queue.timer ??= setTimeout(flushQueue, Math.max(delayMs, COALESCE_DELAY_MS), queue);
  }

  function enqueueQueries(queryKey: QueryKey, selectQueue: (query: Query) => RefreshQueue): void {
    for (const query of queryCache.findAll({ queryKey })) {
      const queue = selectQueue(query);
      query.invalidate();
      queue.queries.add(query);
      startTimer(queue, 0);
    }
  }

  // A request that starts after an event covers that event.
  const unsubscribe = queryCache.subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'fetch') return;
    for (const queue of queues) queue.queries.delete(event.query);
  });

  return {
    schedule: (queryKey) => enqueueQueries(queryKey, () => promptQueue),
    scheduleThrottled: (queryKey) =>
      enqueueQueries(queryKey, ({ meta }) => (meta?.isSlowChanging ? slowQueue : throttledQueue)),
    shouldRefetchOnMount: ({ queryHash }) =>
      ![...promptQueue.queries].some((query) => query.queryHash === queryHash),
    pause(durationMs) {
      clearTimeout(pauseTimer);
      pauseTimer = setTimeout(() => (pauseTimer = undefined), durationMs + COALESCE_DELAY_MS);
    },
    stop() {
      unsubscribe();
      clearTimeout(pauseTimer);
      for (const queue of queues) clearTimeout(queue.timer);
    },
  };
}
