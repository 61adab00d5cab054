import { useQueries, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Journey } from '@wayfellow/core/contracts/weight';
import { useEffect } from 'react';
import { useWeighInReminder } from '@/features/notices/useWeighInReminder';
import type { ReminderJourney } from '@/features/notices/weighInReminders';
import { useAccount } from '@/lib/appContext';
import { useLocalDate } from '@/lib/datedQuery';
import {
  getJourneyQueryOptions,
  JOURNEY_KEY_PREFIX,
  JOURNEY_LIST_KEY,
  updateCachedJourney,
  useJourneyList,
} from './queries';
import { replaceByDate } from './queuedWeighIns';

/** Undefined until every journey has loaded. */
function toReminderJourneys(queries: UseQueryResult<Journey>[]): ReminderJourney[] | undefined {
  const journeys = queries.flatMap((query) => query.data ?? []);
  if (journeys.length < queries.length) return undefined;
  return journeys.map(({ seasonId, startDate, endDate, weighIns }) => ({
    seasonId,
    startDate,
    endDate,
    lastWeighInDate: weighIns.at(-1)?.date ?? null,
  }));
}

/** Keeps unfinished journeys cached for offline use, and the cache and the reminder up to date. */
export function useWeightEffects(): void {
  const { api, queue, socket } = useAccount();
  const queryClient = useQueryClient();
  const today = useLocalDate();
  const summaries = useJourneyList().data;
  const reminderJourneys = useQueries({
    queries: (summaries ?? [])
      .filter(({ endDate }) => endDate >= today)
      .map(({ seasonId }) => getJourneyQueryOptions(api, seasonId)),
    combine: toReminderJourneys,
  });
  useWeighInReminder(summaries && reminderJourneys);

  // A journey erased on another phone must not stay in this phone's cache.
  useEffect(() => {
    if (!summaries) return;
    queryClient.removeQueries({
      queryKey: JOURNEY_KEY_PREFIX,
      type: 'inactive',
      predicate: ({ queryKey }) => !summaries.some(({ seasonId }) => queryKey.includes(seasonId)),
    });
  }, [queryClient, summaries]);

  useEffect(
    () =>
      queue.subscribeToSent('weighIn', (weighIn, { seasonId, date }) =>
        updateCachedJourney(queryClient, seasonId, ({ weighIns }) => ({
          weighIns: replaceByDate(weighIns, date, weighIn),
        })),
      ),
    [queue, queryClient],
  );

  // Cancelling a season erases the goals set for it.
  useEffect(
    () =>
      socket.subscribe('group.changed', () =>
        queryClient.invalidateQueries({ queryKey: JOURNEY_LIST_KEY }),
      ),
    [socket, queryClient],
  );
}
