import { QueriesObserver } from '@tanstack/query-core';
import { toLocalDate } from '@/lib/format';
import { combineSubscriptions } from '@/lib/listeners';
import {
  createJourneyListQuery,
  createJourneyQuery,
  evictErasedJourneys,
  JOURNEY_LIST_KEY,
  listUnfinishedJourneyIds,
} from '@/queries/journeys';
import { subscribeToQueryData, type QueryDefinition } from '@/queries/queryContext';
import { createWeightHistoryQuery } from '@/queries/weightHistory';
import type { ClientServices, Unsubscribe } from '@/services/clientServices';
import type { Account } from './account';
import { IDLE_DELAY_MS, isCopyOutdated } from './idlePrefetch';

/** A copy that holds weights is always checked, so that an erasure on another phone reaches this one. */
function skipRecentEmptyCopy<Data>(
  query: QueryDefinition<Data>,
  countItems: (data: Data) => number,
): QueryDefinition<Data> {
  return {
    ...query,
    refetchOnMount: ({ state: { data, dataUpdatedAt } }) =>
      data === undefined || countItems(data) > 0 || isCopyOutdated(dataUpdatedAt),
  };
}

/** Keeps fresh what weigh-in reminders and offline weigh-ins need, once the open app is idle. */
export function startWeightPrefetch(
  { clock, foreground }: ClientServices,
  account: Account,
): Unsubscribe {
  const observer = new QueriesObserver(account.queryClient, []);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeObserver: Unsubscribe | undefined;

  function updateObservedQueries(): void {
    const journeyIds = listUnfinishedJourneyIds(account, toLocalDate(clock.now())) ?? [];
    const queries = [
      skipRecentEmptyCopy(createJourneyListQuery(account), (journeys) => journeys.length),
      skipRecentEmptyCopy(createWeightHistoryQuery(account), ({ weighIns }) => weighIns.length),
      ...journeyIds.map((seasonId) => createJourneyQuery(account, seasonId)),
    ] as QueryDefinition<unknown>[];
    observer.setQueries(queries);
    evictErasedJourneys(account);
  }

  function stopObserving(): void {
    clearTimeout(timer);
    unsubscribeObserver?.();
  }

  function restartObserving(): void {
    stopObserving();
    if (!foreground.isActive()) return;
    // An observer fetches only while it has a subscriber.
    timer = setTimeout(() => {
      unsubscribeObserver = observer.subscribe(() => undefined);
    }, IDLE_DELAY_MS);
  }

  updateObservedQueries();
  restartObserving();
  return combineSubscriptions([
    subscribeToQueryData(account.queryClient, JOURNEY_LIST_KEY, updateObservedQueries),
    foreground.subscribe(restartObserving),
    stopObserving,
  ]);
}
