import type { QueryClient, QueryKey, QueryState } from '@tanstack/query-core';
import { SECOND_MS, type IsoDate } from '@wayfellow/core/dates';
import { STALE_TIME_MS } from './createQueryClient';
import type { QueryDefinition } from './queryContext';

const ROLLOVER_POLL_INTERVAL_MS = 15 * SECOND_MS;

interface DatedQuery<Data> {
  baseKey: QueryKey;
  date: IsoDate;
  fetchData(): Promise<Data>;
  /** Turns the data of an earlier date into a stand-in for `date`. */
  rollOver(earlierData: Data): Data;
}

/** The state of the latest query under `baseKey` that has data for `date` or an earlier one. */
export function findLatestState<Data>(
  queryClient: QueryClient,
  baseKey: QueryKey,
  date: IsoDate,
): QueryState<Data> | undefined {
  const latestDate = queryClient
    .getQueriesData({ queryKey: baseKey })
    .flatMap(([queryKey, data]) => (data === undefined ? [] : [String(queryKey.at(-1))]))
    .filter((cachedDate) => cachedDate <= date)
    .sort()
    .at(-1);
  return queryClient.getQueryState<Data>([...baseKey, latestDate]);
}

/** Initial data is only a stand-in, so it is never fresh. */
export function getStandInStaleTime({ state }: { state: { dataUpdateCount: number } }): number {
  return state.dataUpdateCount === 0 ? 0 : STALE_TIME_MS;
}

/** A phone whose clock runs fast reaches midnight before the server does, and polls until then. */
export function getRollOverPollInterval(
  data: { date: IsoDate } | undefined,
  date: IsoDate,
): number | false {
  return data !== undefined && data.date < date && ROLLOVER_POLL_INTERVAL_MS;
}

function evictOtherDates(queryClient: QueryClient, baseKey: QueryKey, date: IsoDate): void {
  queryClient.removeQueries({
    queryKey: baseKey,
    type: 'inactive',
    predicate: ({ queryKey }) => queryKey.at(-1) !== date,
  });
}

/**
 * Stores `data` from another route's response, unless the query's own is newer. The copy is stale,
 * because it may predate an event that the query has already handled.
 */
export function storeDatedCopy(
  queryClient: QueryClient,
  baseKey: QueryKey,
  data: { date: IsoDate },
  requestedAt: number,
): void {
  const queryKey = [...baseKey, data.date];
  if ((queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0) > requestedAt) return;
  queryClient.setQueryData(queryKey, data, { updatedAt: requestedAt });
  void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  evictOtherDates(queryClient, baseKey, data.date);
}

/**
 * Options for data that is valid for one `date` only, which is part of the key. Until the first
 * response, the query holds an earlier date's data, rolled over. A response evicts the other dates.
 */
export function createDatedQueryOptions<Data>(
  queryClient: QueryClient,
  { baseKey, date, fetchData, rollOver }: DatedQuery<Data>,
): QueryDefinition<Data> {
  const findEarlierState = (): QueryState<Data> | undefined =>
    findLatestState<Data>(queryClient, baseKey, date);
  return {
    queryKey: [...baseKey, date],
    async queryFn() {
      const data = await fetchData();
      evictOtherDates(queryClient, baseKey, date);
      return data;
    },
    initialData() {
      const earlierData = findEarlierState()?.data;
      return earlierData === undefined ? undefined : rollOver(earlierData);
    },
    initialDataUpdatedAt: () => findEarlierState()?.dataUpdatedAt,
    staleTime: getStandInStaleTime,
  };
}
