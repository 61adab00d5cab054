import type { GroupOverview, Overview } from '@wayfellow/core/contracts/home';
import type { IsoDate } from '@wayfellow/core/dates';
import { rollOverGoalStatus } from '@wayfellow/core/goals/goalStatus';
import { rollOverGroupOverview } from '@wayfellow/core/rollOver';
import { fetchHomePart } from '@/api/fetchHomePart';
import { getLocalDay, getLocalInstant } from '@/lib/format';
import { systemClock } from '@/services/systemClock';
import { createDatedQueryOptions, getRollOverPollInterval, storeDatedCopy } from './datedQuery';
import { findCachedTargets } from './groups';
import type { QueryContext, QueryDefinition } from './queryContext';
import { getScoresKey, OVERVIEW_KEY } from './queryKeys';

export function createOverviewQuery(
  { api, queryClient, refreshScheduler }: QueryContext,
  date: IsoDate,
): QueryDefinition<Overview> {
  async function fetchOverview(): Promise<Overview> {
    const requestedAt = systemClock.now();
    const overview = await fetchHomePart(api, 'overview');
    // Offline, the Challenges tab then shows the same figures as Home.
    for (const { groupId, challenges } of overview.groups)
      storeDatedCopy(queryClient, getScoresKey(groupId, 'challenges'), challenges, requestedAt);
    return overview;
  }

  function rollOverGroup(group: GroupOverview): GroupOverview {
    const targets = findCachedTargets(queryClient, group.groupId, date);
    return rollOverGroupOverview(group, getLocalDay(getLocalInstant(date, 12)), targets);
  }

  return {
    ...createDatedQueryOptions(queryClient, {
      baseKey: OVERVIEW_KEY,
      date,
      fetchData: fetchOverview,
      rollOver: (overview) => ({
        ...overview,
        date,
        goal: rollOverGoalStatus(overview.goal, date),
        groups: overview.groups.map(rollOverGroup),
      }),
    }),
    refetchOnMount: refreshScheduler.shouldRefetchOnMount,
    refetchInterval: ({ state }) => getRollOverPollInterval(state.data, date),
  };
}

/** Applies a change that must not wait for a response. The data keeps its age, and becomes stale. */
function updateCachedOverview(
  { queryClient }: QueryContext,
  update: (group: GroupOverview) => GroupOverview,
): void {
  for (const { queryKey, state } of queryClient
    .getQueryCache()
    .findAll({ queryKey: OVERVIEW_KEY })) {
    queryClient.setQueryData<Overview>(
      queryKey,
      (overview) => overview && { ...overview, groups: overview.groups.map(update) },
      { updatedAt: state.dataUpdatedAt },
    );
  }
  void queryClient.invalidateQueries({ queryKey: OVERVIEW_KEY, refetchType: 'none' });
}

export function evictMemberFromOverview(context: QueryContext, userId: string): void {
  updateCachedOverview(context, (group) => ({
    ...group,
    friends: group.friends.filter((friend) => friend.userId !== userId),
    latestMessage: group.latestMessage?.authorId === userId ? null : group.latestMessage,
  }));
}

export function registerOverviewInvalidation(context: QueryContext): void {
  const { socket, verdicts, refreshScheduler } = context;
  const refreshOverview = (): void => refreshScheduler.schedule(OVERVIEW_KEY);

  socket.subscribe('leaderboard.changed', () => refreshScheduler.scheduleThrottled(OVERVIEW_KEY));
  for (const type of ['joined', 'group.changed', 'feed.changed', 'blocks.changed'] as const)
    socket.subscribe(type, refreshOverview);
  verdicts.subscribe(refreshOverview);
  for (const type of ['message.hidden', 'message.changed'] as const) {
    socket.subscribe(type, ({ id }) => {
      updateCachedOverview(context, (group) =>
        group.latestMessage?.id === id ? { ...group, latestMessage: null } : group,
      );
      refreshOverview();
    });
  }
}
