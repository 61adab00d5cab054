import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { cheerRoutes, type Cheers } from '@wayfellow/core/contracts/cheers';
import {
  motivationRoutes,
  type MostImproved,
  type Recap,
  type TrailState,
} from '@wayfellow/core/contracts/motivation';
import type { IsoDate } from '@wayfellow/core/dates';
import type { Badge } from '@wayfellow/core/motivation/badges';
import { useAccount } from '@/lib/appContext';
import { getScoresKey } from '@/lib/queryKeys';

/** Part of every query key of this feature. */
export const MOTIVATION_KEY_PART = 'motivation';
export const CHEERS_KEY: QueryKey = [MOTIVATION_KEY_PART, 'cheers'];
export const BADGES_KEY: QueryKey = [MOTIVATION_KEY_PART, 'badges'];

export function getTrailQueryKey(groupId: string): QueryKey {
  return getScoresKey(groupId, MOTIVATION_KEY_PART, 'trail');
}

export function useTrailState(groupId: string): UseQueryResult<TrailState> {
  const { api } = useAccount();
  return useQuery({
    queryKey: getTrailQueryKey(groupId),
    queryFn: () => api.call(motivationRoutes.getTrail, { params: { id: groupId } }),
  });
}

export function useMostImproved(groupId: string): UseQueryResult<MostImproved> {
  const { api } = useAccount();
  return useQuery({
    queryKey: getScoresKey(groupId, MOTIVATION_KEY_PART, 'mostImproved'),
    queryFn: () => api.call(motivationRoutes.getMostImproved, { params: { id: groupId } }),
  });
}

/** Without `week`, the latest recap. */
export function useRecap(groupId: string, week?: IsoDate): UseQueryResult<Recap | null> {
  const { api } = useAccount();
  const input = { params: { id: groupId }, query: { week } };
  return useQuery({
    queryKey: getScoresKey(groupId, MOTIVATION_KEY_PART, 'recap', week ?? 'latest'),
    queryFn: async () => (await api.call(motivationRoutes.getRecap, input)).recap,
  });
}

export function useCheers(): UseQueryResult<Cheers> {
  const { api } = useAccount();
  return useQuery({ queryKey: CHEERS_KEY, queryFn: () => api.call(cheerRoutes.getCheers) });
}

export function useBadges(): UseQueryResult<Badge[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: BADGES_KEY,
    queryFn: async () => (await api.call(motivationRoutes.listBadges)).badges,
  });
}
