import type { QueryKey } from '@tanstack/query-core';
import {
  weightRoutes,
  type GoalInput,
  type Journey,
  type JourneySummary,
} from '@wayfellow/core/contracts/weight';
import type { IsoDate } from '@wayfellow/core/dates';
import type { QueryContext, QueryDefinition } from './queryContext';
import { refreshQueries } from './refreshQueries';
import { getStandingsKey } from './seasons';

// These keys are outside the group's, because a journey outlives its group.
export const JOURNEY_LIST_KEY: QueryKey = ['journeys'];
export const JOURNEY_KEY_PREFIX: QueryKey = ['journey'];
export const WEIGHT_HISTORY_KEY: QueryKey = ['weightHistory'];

export function getJourneyKey(seasonId: string): QueryKey {
  return [...JOURNEY_KEY_PREFIX, seasonId];
}

export function createJourneyQuery({ api }: QueryContext, id: string): QueryDefinition<Journey> {
  return {
    queryKey: getJourneyKey(id),
    queryFn: () => api.call(weightRoutes.getJourney, { params: { id } }),
  };
}

/** The journeys in which the viewer has a goal. */
export function createJourneyListQuery({ api }: QueryContext): QueryDefinition<JourneySummary[]> {
  return {
    queryKey: JOURNEY_LIST_KEY,
    queryFn: async () => (await api.call(weightRoutes.listJourneys)).journeys,
  };
}

/** Undefined until the list has loaded. */
export function listUnfinishedJourneyIds(
  { queryClient }: QueryContext,
  today: IsoDate,
): string[] | undefined {
  return queryClient
    .getQueryData<JourneySummary[]>(JOURNEY_LIST_KEY)
    ?.filter(({ endDate }) => endDate >= today)
    .map(({ seasonId }) => seasonId);
}

/** Applies a change that the server has confirmed, then refetches what it outdates. */
export function updateCachedJourney(
  { queryClient }: QueryContext,
  seasonId: string,
  getChanges: (journey: Journey) => Partial<Journey>,
): void {
  const queryKey = getJourneyKey(seasonId);
  const journey = queryClient.setQueryData<Journey>(
    queryKey,
    (cachedJourney) => cachedJourney && { ...cachedJourney, ...getChanges(cachedJourney) },
  );
  void queryClient.invalidateQueries({ queryKey });
  void queryClient.invalidateQueries({ queryKey: JOURNEY_LIST_KEY });
  if (journey?.group) {
    void queryClient.invalidateQueries({ queryKey: getStandingsKey(journey.group.id, seasonId) });
  }
}

export async function setGoal(context: QueryContext, id: string, body: GoalInput): Promise<void> {
  const goal = await context.api.call(weightRoutes.setGoal, { params: { id }, body });
  updateCachedJourney(context, id, () => ({ goal }));
}

export async function setRanking(
  context: QueryContext,
  id: string,
  isRanked: boolean,
): Promise<void> {
  const goal = await context.api.call(weightRoutes.setRanking, {
    params: { id },
    body: { isRanked },
  });
  updateCachedJourney(context, id, () => ({ goal }));
}

export async function leaveJourney(
  context: QueryContext,
  id: string,
  { keepWeighIns }: { keepWeighIns: boolean },
): Promise<void> {
  const query = { keepWeighIns: String(keepWeighIns) };
  await context.api.call(weightRoutes.leaveJourney, { params: { id }, query });
  updateCachedJourney(context, id, () => ({ goal: null, weighIns: [] }));
  // A reset, so that erased entries leave the phone even if the refetch fails.
  void context.queryClient.resetQueries({ queryKey: WEIGHT_HISTORY_KEY });
}

/** Removes the journeys that the list no longer has, such as one erased on another phone. */
export function evictErasedJourneys({ queryClient }: QueryContext): void {
  const summaries = queryClient.getQueryData<JourneySummary[]>(JOURNEY_LIST_KEY);
  if (!summaries) return;
  queryClient.removeQueries({
    queryKey: JOURNEY_KEY_PREFIX,
    type: 'inactive',
    predicate: ({ queryKey }) => !summaries.some(({ seasonId }) => queryKey.includes(seasonId)),
  });
}

export function registerJourneyInvalidation({ socket, queryClient }: QueryContext): void {
  // Cancelling a season erases the goals set for it.
  for (const type of ['group.changed', 'membership.ended'] as const) {
    socket.subscribe(type, () => refreshQueries(queryClient, JOURNEY_LIST_KEY));
    socket.subscribe(type, () => refreshQueries(queryClient, JOURNEY_KEY_PREFIX));
  }
}
