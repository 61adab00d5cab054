import { QueriesObserver } from '@tanstack/query-core';
import { SECOND_MS } from '@wayfellow/core/dates';
import { createStore } from 'zustand/vanilla';
import { toLocalDate } from '@/lib/format';
import { combineSubscriptions } from '@/lib/listeners';
import { createFeedSummariesQuery } from '@/queries/feedSummaries';
import { createGroupsQuery, getCachedGroups, subscribeToGroups } from '@/queries/groups';
import {
  createJourneyListQuery,
  createJourneyQuery,
  evictErasedJourneys,
  JOURNEY_LIST_KEY,
  listUnfinishedJourneyIds,
} from '@/queries/journeys';
import { createCheersQuery, invalidateMotivation } from '@/queries/motivation';
import { createProfilePhotosQuery } from '@/queries/profilePhotos';
import { subscribeToQueryData, type QueryDefinition } from '@/queries/queryContext';
import { createLeaderboardQuery, LEADERBOARD_PERIODS } from '@/queries/scores';
import { createWeightHistoryQuery } from '@/queries/weightHistory';
import type { ClientServices, Unsubscribe } from '@/services/clientServices';
import type { Account } from './account';
import { findSelectedGroup } from './localStores';

const DATE_CHECK_INTERVAL_MS = 15 * SECOND_MS;

/** Keeps fresh the queries that notifications and offline use need, whatever screen is open. */
export function startPrefetching(
  { clock, foreground }: ClientServices,
  account: Account,
): Unsubscribe {
  const { queryClient, selectedGroup } = account;
  const today = createStore(() => toLocalDate(clock.now()));
  const observer = new QueriesObserver(queryClient, []);

  function updateObservedQueries(): void {
    const journeyIds = listUnfinishedJourneyIds(account, today.getState()) ?? [];
    observer.setQueries([
      createGroupsQuery(account),
      createFeedSummariesQuery(account),
      createCheersQuery(account),
      createProfilePhotosQuery(account),
      createJourneyListQuery(account),
      createWeightHistoryQuery(account),
      ...journeyIds.map((seasonId) => createJourneyQuery(account, seasonId)),
    ] as QueryDefinition<unknown>[]);
    evictErasedJourneys(account);
  }

  function prefetchLeaderboards(): void {
    const group = findSelectedGroup(getCachedGroups(account), selectedGroup.getState());
    if (!group) return;
    for (const period of LEADERBOARD_PERIODS) {
      void queryClient.prefetchQuery(
        createLeaderboardQuery(account, group.id, period, today.getState()),
      );
    }
  }

  function updateDate(): void {
    today.setState(toLocalDate(clock.now()));
  }

  updateObservedQueries();
  const dateTimer = setInterval(updateDate, DATE_CHECK_INTERVAL_MS);
  return combineSubscriptions([
    // An observer fetches only while it has a subscriber.
    observer.subscribe(() => undefined),
    subscribeToQueryData(queryClient, JOURNEY_LIST_KEY, updateObservedQueries),
    subscribeToGroups(account, prefetchLeaderboards),
    selectedGroup.subscribe(prefetchLeaderboards),
    today.subscribe(prefetchLeaderboards),
    today.subscribe(() => invalidateMotivation(account)),
    today.subscribe(() => foreground.isActive() && account.healthSync.sync()),
    foreground.subscribe(updateDate),
    () => clearInterval(dateTimer),
  ]);
}
