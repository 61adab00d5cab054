import type { QueryKey } from '@tanstack/query-core';
import { cheerRoutes, type Cheers, type ReceivedCheer } from '@wayfellow/core/contracts/cheers';
import {
  motivationRoutes,
  type MostImproved,
  type PersonalRecords,
  type Recap,
  type TrailState,
} from '@wayfellow/core/contracts/motivation';
import type { IsoDate } from '@wayfellow/core/dates';
import type { Badge } from '@wayfellow/core/motivation/badges';
import type { TrailKey } from '@wayfellow/core/motivation/trailCatalog';
import { fetchHomePart } from '@/api/fetchHomePart';
import type { Unsubscribe } from '@/services/clientServices';
import type { QueryContext, QueryDefinition } from './queryContext';
import { getScoresKey } from './queryKeys';
import { refreshQueries } from './refreshQueries';
import { SLOW_CHANGING_META } from './refreshScheduler';

/** Part of every query key in this file. */
const MOTIVATION_KEY_PART = 'motivation';
const CHEERS_KEY: QueryKey = [MOTIVATION_KEY_PART, 'cheers'];
const BADGES_KEY: QueryKey = [MOTIVATION_KEY_PART, 'badges'];

const RECORDS_KEY: QueryKey = [MOTIVATION_KEY_PART, 'records'];

function getTrailKey(groupId: string): QueryKey {
  return getScoresKey(groupId, MOTIVATION_KEY_PART, 'trail');
}

export function createTrailQuery({ api }: QueryContext, id: string): QueryDefinition<TrailState> {
  return {
    queryKey: getTrailKey(id),
    meta: SLOW_CHANGING_META,
    queryFn: () => api.call(motivationRoutes.getTrail, { params: { id } }),
  };
}

export function createMostImprovedQuery(
  { api }: QueryContext,
  id: string,
): QueryDefinition<MostImproved> {
  return {
    queryKey: getScoresKey(id, MOTIVATION_KEY_PART, 'mostImproved'),
    meta: SLOW_CHANGING_META,
    queryFn: () => api.call(motivationRoutes.getMostImproved, { params: { id } }),
  };
}

/** Without `week`, the latest recap. */
export function createRecapQuery(
  { api }: QueryContext,
  id: string,
  week?: IsoDate,
): QueryDefinition<Recap | null> {
  const input = { params: { id }, query: { week } };
  return {
    queryKey: getScoresKey(id, MOTIVATION_KEY_PART, 'recap', week ?? 'latest'),
    meta: SLOW_CHANGING_META,
    queryFn: async () => (await api.call(motivationRoutes.getRecap, input)).recap,
  };
}

export function createCheersQuery({
  api,
  refreshScheduler,
}: QueryContext): QueryDefinition<Cheers> {
  return {
    queryKey: CHEERS_KEY,
    queryFn: () => fetchHomePart(api, 'cheers'),
    refetchOnMount: refreshScheduler.shouldRefetchOnMount,
  };
}

export function createBadgesQuery({ api }: QueryContext): QueryDefinition<Badge[]> {
  return {
    queryKey: BADGES_KEY,
    queryFn: async () => (await api.call(motivationRoutes.listBadges)).badges,
  };
}

export function createRecordsQuery({ api }: QueryContext): QueryDefinition<PersonalRecords> {
  return { queryKey: RECORDS_KEY, queryFn: () => api.call(motivationRoutes.getRecords) };
}

export async function startTrail(
  { api, queryClient }: QueryContext,
  id: string,
  trailKey: TrailKey,
): Promise<void> {
  const state = await api.call(motivationRoutes.startTrail, { params: { id }, body: { trailKey } });
  queryClient.setQueryData(getTrailKey(id), state);
}

export async function sendCheer(
  { api, queryClient }: QueryContext,
  id: string,
  userId: string,
): Promise<void> {
  await api.call(cheerRoutes.sendCheer, { params: { id, userId } });
  await queryClient.invalidateQueries({ queryKey: CHEERS_KEY });
}

export async function dismissCheers(
  { api, queryClient }: QueryContext,
  upTo: string,
): Promise<void> {
  await api.call(cheerRoutes.dismissCheers, { body: { upTo } });
  await queryClient.invalidateQueries({ queryKey: CHEERS_KEY });
}

/** Refetches the cheers on each `cheer.received`, and passes the new one to `listener`. */
export function subscribeToCheers(
  context: QueryContext,
  listener: (cheer: ReceivedCheer) => void,
): Unsubscribe {
  const { socket, queryClient } = context;
  return socket.subscribe('cheer.received', async ({ groupId }) => {
    await queryClient.cancelQueries({ queryKey: CHEERS_KEY });
    const { received } = await queryClient.fetchQuery({
      ...createCheersQuery(context),
      staleTime: 0,
    });
    const cheer = received.find((candidate) => candidate.groupId === groupId);
    if (cheer) listener(cheer);
  });
}

/** For a new date, which allows new cheers, finishes a day and can end a week. */
export function invalidateMotivation({ queryClient }: QueryContext): Promise<void> {
  return queryClient.invalidateQueries(
    { predicate: ({ queryKey }) => queryKey.includes(MOTIVATION_KEY_PART) },
    { cancelRefetch: false },
  );
}

/** Covers the cheers and badges, which are under no group's key. */
export function registerMotivationInvalidation(context: QueryContext): void {
  const { socket, verdicts, queryClient, refreshScheduler } = context;
  // A waypoint is announced on any screen, from the cached trail.
  socket.subscribe('message.new', ({ groupId, highlight }) => {
    if (highlight?.type === 'waypoint')
      void queryClient.prefetchQuery(createTrailQuery(context, groupId));
  });
  verdicts.subscribe(() => refreshQueries(queryClient, BADGES_KEY));
  verdicts.subscribe(() => refreshQueries(queryClient, RECORDS_KEY));
  socket.subscribe('joined', () => refreshScheduler.schedule([MOTIVATION_KEY_PART]));
  for (const type of ['group.changed', 'blocks.changed'] as const) {
    socket.subscribe(type, () => refreshQueries(queryClient, [MOTIVATION_KEY_PART]));
  }
}
