import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  seasonRoutes,
  type NewSeason,
  type Season,
  type Standings,
} from '@wayfellow/core/contracts/seasons';
import { useTranslation } from 'react-i18next';
import type { Api } from '@/client/api';
import { useAccount } from '@/lib/appContext';
import { formatDate } from '@/lib/format';
import { getGroupKey, getScoresKey } from '@/lib/queryKeys';
import { showToast } from '@/store/toastStore';

export function getSeasonsQueryOptions(api: Api, groupId: string): UseQueryOptions<Season[]> {
  return {
    queryKey: getGroupKey(groupId, 'seasons'),
    queryFn: async () =>
      (await api.call(seasonRoutes.listSeasons, { params: { id: groupId } })).seasons,
  };
}

/** Latest start first. A cached `status` can be outdated, so screens derive it from the dates. */
export function useSeasons(groupId: string): UseQueryResult<Season[]> {
  return useQuery(getSeasonsQueryOptions(useAccount().api, groupId));
}

export function getStandingsKey(groupId: string, seasonId: string): QueryKey {
  return getScoresKey(groupId, 'standings', seasonId);
}

export function useStandings(groupId: string, seasonId: string): UseQueryResult<Standings> {
  const { api } = useAccount();
  return useQuery({
    queryKey: getStandingsKey(groupId, seasonId),
    queryFn: () => api.call(seasonRoutes.getStandings, { params: { id: seasonId } }),
  });
}

/** Asks the server only when the link to the season carried no `knownGroupId`. */
export function useSeasonGroupId(seasonId: string, knownGroupId?: string): UseQueryResult<string> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['seasonGroupId', seasonId],
    queryFn: async () =>
      (await api.call(seasonRoutes.getStandings, { params: { id: seasonId } })).season.groupId,
    initialData: knownGroupId,
    staleTime: Infinity,
  });
}

export function useCreateSeason(groupId: string): UseMutationResult<Season, Error, NewSeason> {
  const { t } = useTranslation('seasons');
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.call(seasonRoutes.createSeason, { params: { id: groupId }, body }),
    async onSuccess({ type, startDate }) {
      showToast(
        t('create.done', { type: t(`types.${type}`), date: formatDate(startDate, 'short') }),
      );
      await queryClient.invalidateQueries({ queryKey: getGroupKey(groupId) });
    },
  });
}
