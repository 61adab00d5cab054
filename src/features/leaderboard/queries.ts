import {
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  scoreRoutes,
  type BoardPeriod,
  type LeaderboardRow,
} from '@wayfellow/core/contracts/scores';
import { getWeekStart, type IsoDate } from '@wayfellow/core/dates';
import { useEffect } from 'react';
import type { Api } from '@/client/api';
import { useSelectedGroup } from '@/features/groups/queries';
import { useAccount } from '@/lib/appContext';
import { createDatedQueryOptions, useLocalDate } from '@/lib/datedQuery';
import { getScoresKey } from '@/lib/queryKeys';

export const BOARD_PERIODS: readonly BoardPeriod[] = ['today', 'week', 'season'];

function createBoardOptions(
  api: Api,
  groupId: string,
  period: BoardPeriod,
  localDate: IsoDate,
): UseQueryOptions<LeaderboardRow[]> {
  const queryKey = getScoresKey(groupId, 'leaderboard', period);
  const firstDate = period === 'week' ? getWeekStart(localDate) : localDate;

  async function fetchRows(): Promise<LeaderboardRow[]> {
    const input = { params: { id: groupId }, query: { period } };
    return (await api.call(scoreRoutes.getLeaderboard, input)).rows;
  }

  return period === 'season'
    ? { queryKey, queryFn: fetchRows }
    : createDatedQueryOptions(queryKey, firstDate, fetchRows);
}

export function useLeaderboard(
  groupId: string,
  period: BoardPeriod,
): UseQueryResult<LeaderboardRow[]> {
  const { api } = useAccount();
  return useQuery(createBoardOptions(api, groupId, period, useLocalDate()));
}

/** Caches the selected group's boards, so that they open without a signal before any visit. */
export function useLeaderboardPrefetch(): void {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const groupId = useSelectedGroup()?.id;
  const localDate = useLocalDate();

  useEffect(() => {
    if (!groupId) return;
    for (const period of BOARD_PERIODS)
      void queryClient.prefetchQuery(createBoardOptions(api, groupId, period, localDate));
  }, [api, groupId, localDate, queryClient]);
}
