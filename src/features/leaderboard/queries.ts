import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  scoreRoutes,
  type BoardPeriod,
  type LeaderboardRow,
} from '@wayfellow/core/contracts/scores';
import { getWeekStart } from '@wayfellow/core/dates';
import { useAccount } from '@/lib/appContext';
import { createDatedQueryOptions, useLocalDate } from '@/lib/datedQuery';
import { getScoresKey } from '@/lib/queryKeys';

export function useLeaderboard(
  groupId: string,
  period: BoardPeriod,
): UseQueryResult<LeaderboardRow[]> {
  const { api } = useAccount();
  const localDate = useLocalDate();
  const queryKey = getScoresKey(groupId, 'leaderboard', period);
  const firstDate = period === 'week' ? getWeekStart(localDate) : localDate;

  async function fetchRows(): Promise<LeaderboardRow[]> {
    const input = { params: { id: groupId }, query: { period } };
    return (await api.call(scoreRoutes.getLeaderboard, input)).rows;
  }

  return useQuery(
    period === 'season'
      ? { queryKey, queryFn: fetchRows }
      : createDatedQueryOptions(queryKey, firstDate, fetchRows),
  );
}
