import type { QueryKey } from '@tanstack/query-core';
import {
  seasonRoutes,
  type NewSeason,
  type Season,
  type Standings,
} from '@wayfellow/core/contracts/seasons';
import { teamRoutes, type NewTeam, type StepAverage } from '@wayfellow/core/contracts/teams';
import { findLastFinalStart } from '@wayfellow/core/seasons';
import { getCachedGroups } from './groups';
import { invalidateGroup } from './groupWrites';
import type { QueryContext, QueryDefinition } from './queryContext';
import { getGroupKey, getScoresKey } from './queryKeys';

/** A final season never changes, so the cached ones are not downloaded again. */
async function fetchSeasons(context: QueryContext, id: string): Promise<Season[]> {
  const cachedSeasons = getCachedSeasons(context, id);
  const startsAfter = findLastFinalStart(cachedSeasons);
  const { seasons } = await context.api.call(seasonRoutes.listSeasons, {
    params: { id },
    query: { startsAfter },
  });
  if (!startsAfter) return seasons;
  return [...seasons, ...cachedSeasons.filter(({ startDate }) => startDate <= startsAfter)];
}

/** Latest start first. A cached `status` can be outdated, so screens derive it from the dates. */
export function createSeasonsQuery(context: QueryContext, id: string): QueryDefinition<Season[]> {
  return { queryKey: getGroupKey(id, 'seasons'), queryFn: () => fetchSeasons(context, id) };
}

export function getStandingsKey(groupId: string, seasonId: string): QueryKey {
  return getScoresKey(groupId, 'standings', seasonId);
}

export function createStandingsQuery(
  { api }: QueryContext,
  groupId: string,
  id: string,
): QueryDefinition<Standings> {
  return {
    queryKey: getStandingsKey(groupId, id),
    queryFn: () => api.call(seasonRoutes.getStandings, { params: { id } }),
  };
}

export function getCachedSeasons(context: QueryContext, groupId: string): Season[] {
  return context.queryClient.getQueryData(createSeasonsQuery(context, groupId).queryKey) ?? [];
}

/** Asks the server only without a `knownGroupId` from the link and without the season in the cache. */
export function createSeasonGroupIdQuery(
  context: QueryContext,
  id: string,
  knownGroupId?: string,
): QueryDefinition<string> {
  return {
    queryKey: ['seasonGroupId', id],
    queryFn: async () =>
      (await context.api.call(seasonRoutes.getStandings, { params: { id } })).season.groupId,
    initialData: () =>
      knownGroupId ??
      getCachedGroups(context)?.find((group) =>
        getCachedSeasons(context, group.id).some((season) => season.id === id),
      )?.id,
    staleTime: Infinity,
  };
}

export async function createSeason(
  context: QueryContext,
  groupId: string,
  body: NewSeason,
): Promise<Season> {
  const season = await context.api.call(seasonRoutes.createSeason, {
    params: { id: groupId },
    body,
  });
  await invalidateGroup(context, groupId);
  return season;
}

export async function cancelSeason(context: QueryContext, { id, groupId }: Season): Promise<void> {
  await context.api.call(seasonRoutes.cancelSeason, { params: { id } });
  const { queryKey } = createSeasonsQuery(context, groupId);
  await context.queryClient.invalidateQueries({ queryKey });
}

export async function changeSeasonLength(
  context: QueryContext,
  { id, groupId }: Season,
  weeks: number,
): Promise<void> {
  await context.api.call(seasonRoutes.updateSeason, { params: { id }, body: { weeks } });
  await invalidateGroup(context, groupId);
}

export function createStepAveragesQuery(
  { api }: QueryContext,
  id: string,
): QueryDefinition<StepAverage[]> {
  return {
    queryKey: getGroupKey(id, 'stepAverages'),
    queryFn: async () => (await api.call(teamRoutes.listStepAverages, { params: { id } })).members,
  };
}

export async function setTeams(
  context: QueryContext,
  { id, groupId }: Season,
  teams: NewTeam[] | null,
): Promise<void> {
  await context.api.call(teamRoutes.setTeams, { params: { id }, body: { teams } });
  await invalidateGroup(context, groupId);
}
