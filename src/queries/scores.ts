import {
  scoreRoutes,
  type Challenges,
  type LeaderboardPeriod,
  type LeaderboardRow,
  type Progress,
  type Receipt,
} from '@wayfellow/core/contracts/scores';
import { getWeekStart, SECOND_MS, type IsoDate } from '@wayfellow/core/dates';
import { createDatedQueryOptions } from './datedQuery';
import { getCachedGroups } from './groups';
import type { QueryContext, QueryDefinition } from './queryContext';
import { getScoresKey } from './queryKeys';
import { refreshQueries } from './refreshQueries';

export const LEADERBOARD_PERIODS: readonly LeaderboardPeriod[] = ['today', 'week', 'season'];

const ROLLOVER_POLL_INTERVAL_MS = 15 * SECOND_MS;

export function createChallengesQuery(
  { api }: QueryContext,
  id: string,
  localDate: IsoDate,
): QueryDefinition<Challenges> {
  return {
    ...createDatedQueryOptions(getScoresKey(id, 'challenges'), localDate, () =>
      api.call(scoreRoutes.getChallenges, { params: { id } }),
    ),
    // A phone whose clock runs fast reaches midnight before the server does.
    refetchInterval: ({ state }) =>
      state.data !== undefined && state.data.date < localDate && ROLLOVER_POLL_INTERVAL_MS,
  };
}

export function createReceiptQuery(
  { api }: QueryContext,
  id: string,
  date: IsoDate,
): QueryDefinition<Receipt> {
  return {
    queryKey: getScoresKey(id, 'receipt', date),
    queryFn: () => api.call(scoreRoutes.getReceipt, { params: { id, date } }),
  };
}

export function createProgressQuery(
  { api }: QueryContext,
  id: string,
  localDate: IsoDate,
): QueryDefinition<Progress> {
  return createDatedQueryOptions(getScoresKey(id, 'progress'), localDate, () =>
    api.call(scoreRoutes.getProgress, { params: { id } }),
  );
}

export function createLeaderboardQuery(
  { api }: QueryContext,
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
    : createDatedQueryOptions(queryKey, firstDate, fetchRows);
}

export function registerScoreInvalidation(context: QueryContext): void {
  const { socket, verdicts, queryClient } = context;
  socket.subscribe('leaderboard.changed', ({ groupId }) =>
    refreshQueries(queryClient, getScoresKey(groupId)),
  );
  verdicts.subscribe(() => {
    for (const { id } of getCachedGroups(context) ?? [])
      void refreshQueries(queryClient, getScoresKey(id));
  });
}
