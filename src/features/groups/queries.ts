import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  groupRoutes,
  type Group,
  type GroupTargets,
  type Member,
} from '@wayfellow/core/contracts/groups';
import { useAccount } from '@/lib/appContext';
import { createDatedQueryOptions, useLocalDate } from '@/lib/datedQuery';
import { getGroupKey, GROUP_LIST_KEY } from '@/lib/queryKeys';
import { useSelectedGroupStore } from '@/store/selectedGroupStore';

export function useGroups(): UseQueryResult<Group[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: GROUP_LIST_KEY,
    queryFn: async () => (await api.call(groupRoutes.listGroups)).groups,
  });
}

export function useGroup(groupId: string): Group | undefined {
  return useGroups().data?.find((group) => group.id === groupId);
}

/** The group picked in the switcher, otherwise the first; undefined without a group. */
export function useSelectedGroup(): Group | undefined {
  const groups = useGroups().data;
  const selectedGroupId = useSelectedGroupStore((state) => state.groupId);
  return groups?.find((group) => group.id === selectedGroupId) ?? groups?.[0];
}

export function useMembers(groupId: string): UseQueryResult<Member[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: getGroupKey(groupId, 'members'),
    queryFn: async () =>
      (await api.call(groupRoutes.listMembers, { params: { id: groupId } })).members,
  });
}

export function useTargets(groupId: string): UseQueryResult<GroupTargets> {
  const { api } = useAccount();
  return useQuery(
    createDatedQueryOptions(getGroupKey(groupId, 'targets'), useLocalDate(), () =>
      api.call(groupRoutes.getTargets, { params: { id: groupId } }),
    ),
  );
}
