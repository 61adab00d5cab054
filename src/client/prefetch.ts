import { QueriesObserver } from '@tanstack/query-core';
import { SECOND_MS } from '@wayfellow/core/dates';
import { createStore } from 'zustand/vanilla';
import { toLocalDate } from '@/lib/format';
import { combineSubscriptions } from '@/lib/listeners';
import { createFeedSummariesQuery } from '@/queries/feedSummaries';
import { createGroupsQuery } from '@/queries/groups';
import { createCheersQuery, invalidateMotivation } from '@/queries/motivation';
import { createProfilePhotosQuery } from '@/queries/profilePhotos';
import type { QueryDefinition } from '@/queries/queryContext';
import type { ClientServices, Unsubscribe } from '@/services/clientServices';
import type { Account } from './account';

const DATE_CHECK_INTERVAL_MS = 15 * SECOND_MS;

/** Keeps fresh the queries that the socket and notifications need, whatever screen is open. */
export function startPrefetching(
  { clock, foreground }: ClientServices,
  account: Account,
): Unsubscribe {
  const today = createStore(() => toLocalDate(clock.now()));
  // Each is a part of `GET /home`. Any other query here would add a request to each launch.
  const observer = new QueriesObserver(account.queryClient, [
    createGroupsQuery(account),
    createFeedSummariesQuery(account),
    createCheersQuery(account),
    createProfilePhotosQuery(account),
  ] as QueryDefinition<unknown>[]);

  function updateDate(): void {
    today.setState(toLocalDate(clock.now()));
  }

  const dateTimer = setInterval(updateDate, DATE_CHECK_INTERVAL_MS);
  return combineSubscriptions([
    // An observer fetches only while it has a subscriber.
    observer.subscribe(() => undefined),
    today.subscribe(() => invalidateMotivation(account)),
    today.subscribe(() => foreground.isActive() && account.healthSync.sync()),
    foreground.subscribe(updateDate),
    () => clearInterval(dateTimer),
  ]);
}
