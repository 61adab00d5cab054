import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { scoreRoutes, type Progress } from '@wayfellow/core/contracts/scores';
import { useAccount } from '@/lib/appContext';
import { createDatedQueryOptions, useLocalDate } from '@/lib/datedQuery';
import { getScoresKey } from '@/lib/queryKeys';

export function useProgress(groupId: string): UseQueryResult<Progress> {
  const { api } = useAccount();
  return useQuery(
    createDatedQueryOptions(getScoresKey(groupId, 'progress'), useLocalDate(), () =>
      api.call(scoreRoutes.getProgress, { params: { id: groupId } }),
    ),
  );
}
