import { QueryClient } from '@tanstack/react-query';
import { SECOND_MS } from '@wayfellow/core/dates';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false, staleTime: 30 * SECOND_MS, gcTime: Infinity },
      // A write that cannot be queued must fail at once and say that it needs a connection.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
