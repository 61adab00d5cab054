import { QueryClient } from '@tanstack/query-core';
import { SECOND_MS } from '@wayfellow/core/dates';

export const STALE_TIME_MS = 30 * SECOND_MS;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: false,
        staleTime: STALE_TIME_MS,
        // A collected query would also leave the stored cache, which has its own bound.
        gcTime: Infinity,
        // Fails at once while offline instead of pausing, so that no spinner waits for a signal.
        networkMode: 'always',
        // The account refetches on these events itself, from the injected services.
        refetchOnWindowFocus: false,
        refetchOnReconnect: false,
      },
      // A write that cannot be queued must fail at once and say that it needs a connection.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
