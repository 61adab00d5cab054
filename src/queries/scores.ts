import type { QueryClient } from '@tanstack/query-core';
import {
  scoreRoutes,
  type Challenges,
  type LeaderboardPeriod,
  type LeaderboardRow,
  type MemberActivity,
  type Progress,
  type Receipt,
} from '@wayfellow/core/contracts/scores';
import { getWeekStart, type IsoDate } from '@wayfellow/core/dates';
import {
  rollOverChallenges,
  rollOverLeaderboard,
  rollOverProgress,
} from '@wayfellow/core/rollOver';
import { getLocalDay, getLocalInstant } from '@/lib/format';
import {
  createDatedQueryOptions,
  findLatestState,
  getRollOverPollInterval,
  getStandInStaleTime,
} from './datedQuery';
import { findCachedTargets, getCachedGroups } from './groups';
import type { QueryContext, QueryDefinition } from './queryContext';
import { getScoresKey } from './queryKeys';

export const LEADERBOARD_PERIODS: readonly LeaderboardPeriod[] = ['today', 'week', 'season'];

function rollOverCachedChallenges(
  queryClient: QueryClient,
  challenges: Challenges,
  date: IsoDate,
): Challenges {
  const targets = findCachedTargets(queryClient, challenges.daily.groupId, date);
  return rollOverChallenges(challenges, getLocalDay(getLocalInstant(date, 12)), targets);
}

export function createChallengesQuery(
  { api, queryClient }: QueryContext,
  id: string,
  date: IsoDate,
): QueryDefinition<Challenges> {
  return {
    ...createDatedQueryOptions(queryClient, {
      baseKey: getScoresKey(id, 'challenges'),
      date,
      fetchData: () => api.call(scoreRoutes.getChallenges, { params: { id } }),
      rollOver: (challenges) => rollOverCachedChallenges(queryClient, challenges, date),
    }),
    refetchInterval: ({ state }) => getRollOverPollInterval(state.data, date),
  };
}

/** A day that began without a connection has an empty receipt until the first response. */
export function createReceiptQuery(
  { api, queryClient }: QueryContext,
  id: string,
  date: IsoDate,
): QueryDefinition<Receipt> {
  const challenges = findLatestState<Challenges>(queryClient, getScoresKey(id, 'challenges'), date);
  const cachedDay = challenges?.data;
  const isEmptyDay =
    cachedDay &&
    (cachedDay.date < date || (challenges.dataUpdateCount === 0 && cachedDay.steps === 0));
  const emptyDay = isEmptyDay ? rollOverCachedChallenges(queryClient, cachedDay, date) : undefined;
  return {
    queryKey: getScoresKey(id, 'receipt', date),
    queryFn: () => api.call(scoreRoutes.getReceipt, { params: { id, date } }),
    initialData: emptyDay && {
      ...emptyDay,
      sources: [],
      rejected: [],
      timeline: [],
      pendingCount: 0,
      estimatedDistanceM: 0,
    },
    initialDataUpdatedAt: challenges?.dataUpdatedAt,
    staleTime: getStandInStaleTime,
  };
}

export function createProgressQuery(
  { api, queryClient }: QueryContext,
  id: string,
  date: IsoDate,
): QueryDefinition<Progress> {
  return createDatedQueryOptions(queryClient, {
    baseKey: getScoresKey(id, 'progress'),
    date,
    fetchData: () => api.call(scoreRoutes.getProgress, { params: { id } }),
    rollOver: (progress) =>
      rollOverProgress(progress, date, findCachedTargets(queryClient, id, date)),
  });
}

export function createMemberActivityQuery(
  { api }: QueryContext,
  id: string,
  userId: string,
): QueryDefinition<MemberActivity> {
  return {
    queryKey: getScoresKey(id, 'activity', userId),
    queryFn: () => api.call(scoreRoutes.getMemberActivity, { params: { id, userId } }),
  };
}

export function createLeaderboardQuery(
  { api, queryClient }: QueryContext,
  id: string,
  period: LeaderboardPeriod,
  localDate: IsoDate,
): QueryDefinition<LeaderboardRow[]> {
  const queryKey = getScoresKey(id, 'leaderboard', period);
  const firstDate = period === 'week' ? getWeekStart(localDate) : localDate;
  async function fetchRows(): Promise<LeaderboardRow[]> {
    return (await api.call(scoreRoutes.getLeaderboard, { params: { id }, query: { period } })).rows;
  }
  return period === 'season'
    ? { queryKey, queryFn: fetchRows }
    : createDatedQueryOptions(queryClient, {
        baseKey: queryKey,
        date: firstDate,
        fetchData: fetchRows,
        rollOver: rollOverLeaderboard,
      });
}

export function registerScoreInvalidation(context: QueryContext): void {
  const { socket, verdicts, refreshScheduler } = context;
  socket.subscribe('leaderboard.changed', ({ groupId }) =>
    refreshScheduler.scheduleThrottled(getScoresKey(groupId)),
  );
  verdicts.subscribe(() => {
    for (const { id } of getCachedGroups(context) ?? [])
      refreshScheduler.schedule(getScoresKey(id));
  });
}
