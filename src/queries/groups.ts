import type { QueryClient } from '@tanstack/query-core';
import {
  groupRoutes,
  type Group,
  type GroupTargets,
  type Member,
} from '@wayfellow/core/contracts/groups';
import type { IsoDate } from '@wayfellow/core/dates';
import { rollOverTargets } from '@wayfellow/core/rollOver';
import { fetchHomePart } from '@/api/fetchHomePart';
import type { Unsubscribe } from '@/services/clientServices';
import { createDatedQueryOptions, findLatestState } from './datedQuery';
import { subscribeToQueryData, type QueryContext, type QueryDefinition } from './queryContext';
import { getGroupKey, GROUP_LIST_KEY } from './queryKeys';
import { refreshQueries } from './refreshQueries';

export function createGroupsQuery({ api }: QueryContext): QueryDefinition<Group[]> {
  return {
    queryKey: GROUP_LIST_KEY,
    queryFn: () => fetchHomePart(api, 'groups'),
  };
}

export function createMembersQuery({ api }: QueryContext, id: string): QueryDefinition<Member[]> {
  return {
    queryKey: getGroupKey(id, 'members'),
    queryFn: async () => (await api.call(groupRoutes.listMembers, { params: { id } })).members,
  };
}

export function createTargetsQuery(
  { api, queryClient }: QueryContext,
  id: string,
  date: IsoDate,
): QueryDefinition<GroupTargets> {
  return createDatedQueryOptions(queryClient, {
    baseKey: getGroupKey(id, 'targets'),
    date,
    fetchData: () => api.call(groupRoutes.getTargets, { params: { id } }),
    rollOver: (targets) => rollOverTargets(targets, date),
  });
}

export function getCachedGroups({ queryClient }: QueryContext): Group[] | undefined {
  return queryClient.getQueryData(GROUP_LIST_KEY);
}

/** Calls `listener` with the cached list, if there is one, and then whenever the list changes. */
export function subscribeToGroups(
  context: QueryContext,
  listener: (groups: Group[]) => void,
): Unsubscribe {
  let previousGroups: Group[] | undefined;
  function emitIfChanged(): void {
    const groups = getCachedGroups(context);
    if (!groups || groups === previousGroups) return;
    previousGroups = groups;
    listener(groups);
  }
  emitIfChanged();
  return subscribeToQueryData(context.queryClient, GROUP_LIST_KEY, emitIfChanged);
}

export function registerGroupInvalidation(context: QueryContext): void {
  const { socket, queryClient, refreshScheduler } = context;
  const refreshList = (): Promise<void> => refreshQueries(queryClient, GROUP_LIST_KEY);
  const refreshGroup = ({ groupId }: { groupId: string }): Promise<void> =>
    refreshQueries(queryClient, getGroupKey(groupId));

  socket.subscribe('group.changed', refreshList);
  socket.subscribe('group.changed', refreshGroup);
  // Covers what changed between a screen's first fetch and the start of the room's events.
  socket.subscribe('joined', ({ groupId }) => refreshScheduler.schedule(getGroupKey(groupId)));
  socket.subscribe('membership.ended', refreshList);
  // A rejected join means that the membership ended while the socket was closed.
  socket.subscribe('error', refreshList);

  // Once a membership has ended, nothing of that group stays in the cache.
  subscribeToGroups(context, (groups) =>
    queryClient.removeQueries({
      predicate: ({ queryKey: [scope, groupId] }) =>
        scope === 'group' && !groups.some(({ id }) => id === groupId),
    }),
  );
}

export function findCachedTargets(
  queryClient: QueryClient,
  id: string,
  date: IsoDate,
): GroupTargets | undefined {
  const targets = findLatestState<GroupTargets>(
    queryClient,
    getGroupKey(id, 'targets'),
    date,
  )?.data;
  return targets && rollOverTargets(targets, date);
}
