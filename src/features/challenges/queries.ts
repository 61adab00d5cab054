import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { scoreRoutes, type Challenges, type Receipt } from '@wayfellow/core/contracts/scores';
import { SECOND_MS, type IsoDate } from '@wayfellow/core/dates';
import type { Api } from '@/client/api';
import { useAccount } from '@/lib/appContext';
import { createDatedQueryOptions, useLocalDate } from '@/lib/datedQuery';
import { getScoresKey } from '@/lib/queryKeys';

const ROLLOVER_POLL_INTERVAL_MS = 15 * SECOND_MS;

function getChallengesQueryOptions(
  api: Api,
  groupId: string,
  localDate: IsoDate,
): UseQueryOptions<Challenges> {
  return {
    ...createDatedQueryOptions(getScoresKey(groupId, 'challenges'), localDate, () =>
      api.call(scoreRoutes.getChallenges, { params: { id: groupId } }),
    ),
    // A phone whose clock runs fast reaches midnight before the server does.
    refetchInterval: ({ state }) =>
      state.data !== undefined && state.data.date < localDate && ROLLOVER_POLL_INTERVAL_MS,
  };
}

export function useChallenges(groupId: string): UseQueryResult<Challenges> {
  const { api } = useAccount();
  return useQuery(getChallengesQueryOptions(api, groupId, useLocalDate()));
}

export function useReceipt(groupId: string, date: IsoDate): UseQueryResult<Receipt> {
  const { api } = useAccount();
  return useQuery({
    queryKey: getScoresKey(groupId, 'receipt', date),
    queryFn: () => api.call(scoreRoutes.getReceipt, { params: { id: groupId, date } }),
  });
}
