import {
  partialMatchKey,
  type QueryClient,
  type QueryKey,
  type QueryObserverOptions,
} from '@tanstack/query-core';
import type { Api } from '@/api/api';
import type { SocketClient } from '@/api/socketClient';
import type { VerdictTracker } from '@/api/verdictTracker';
import type { Unsubscribe } from '@/services/clientServices';
import type { RefreshScheduler } from './refreshScheduler';

/** The part of an open account that its reads and writes need. */
export interface QueryContext {
  userId: string;
  api: Api;
  queryClient: QueryClient;
  refreshScheduler: RefreshScheduler;
  socket: SocketClient;
  verdicts: VerdictTracker;
}

export type QueryDefinition<Data> = QueryObserverOptions<Data>;

/** Calls `listener` whenever a query under `queryKey` receives data. It fetches nothing itself. */
export function subscribeToQueryData(
  queryClient: QueryClient,
  queryKey: QueryKey,
  listener: () => void,
): Unsubscribe {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    if (partialMatchKey(event.query.queryKey, queryKey)) listener();
  });
}
