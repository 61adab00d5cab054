import { useQueryClient } from '@tanstack/react-query';
import { groupRoutes, type Group, type TargetsInput } from '@wayfellow/core/contracts/groups';
import type { RouteInput } from '@wayfellow/core/contracts/route';
import { uploadPhoto } from '@/client/uploadPhoto';
import { useAccount, useServices } from '@/lib/appContext';
import { getGroupKey, GROUP_LIST_KEY } from '@/lib/queryKeys';
import type { Photo } from '@/services/photos';
import { selectGroup } from '@/store/selectedGroupStore';

type NewGroup = RouteInput<typeof groupRoutes.createGroup>['body'];
type GroupChanges = RouteInput<typeof groupRoutes.updateGroup>['body'];

/** Each action calls the server, then updates the cache without waiting for a socket event. */
interface GroupActions {
  createGroup(newGroup: NewGroup): Promise<Group>;
  joinGroup(code: string): Promise<Group>;
  updateGroup(groupId: string, changes: GroupChanges): Promise<void>;
  setPhoto(groupId: string, photo: Photo): Promise<void>;
  updateTargets(groupId: string, targets: TargetsInput): Promise<void>;
  regenerateInvite(groupId: string): Promise<void>;
  transferOwnership(groupId: string, userId: string): Promise<void>;
  removeMember(groupId: string, userId: string): Promise<void>;
  leaveGroup(groupId: string): Promise<void>;
  deleteGroup(groupId: string): Promise<void>;
}

export function useGroupActions(): GroupActions {
  const { api, healthSync, userId: viewerId } = useAccount();
  const { createId, photoFiles } = useServices();
  const queryClient = useQueryClient();

  function updateGroupList(update: (groups: Group[]) => Group[]): void {
    queryClient.setQueryData<Group[]>(GROUP_LIST_KEY, (groups = []) => update(groups));
    // Also cancels a fetch that began before the change and would overwrite it.
    void queryClient.invalidateQueries({ queryKey: GROUP_LIST_KEY });
  }

  function cacheGroup(group: Group): void {
    updateGroupList((groups) =>
      groups.some(({ id }) => id === group.id)
        ? groups.map((cachedGroup) => (cachedGroup.id === group.id ? group : cachedGroup))
        : [...groups, group],
    );
  }

  function evictGroup(groupId: string): void {
    updateGroupList((groups) => groups.filter(({ id }) => id !== groupId));
  }

  function refetchGroupData(groupId: string): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: getGroupKey(groupId) });
  }

  function activateGroup(group: Group): Group {
    cacheGroup(group);
    selectGroup(group.id);
    void healthSync.sync();
    return group;
  }

  async function updateGroup(id: string, body: GroupChanges): Promise<void> {
    cacheGroup(await api.call(groupRoutes.updateGroup, { params: { id }, body }));
  }

  return {
    updateGroup,
    async createGroup(body) {
      return activateGroup(await api.call(groupRoutes.createGroup, { body }));
    },
    async joinGroup(code) {
      return activateGroup(await api.call(groupRoutes.joinGroup, { body: { code } }));
    },
    async setPhoto(groupId, { fileName }) {
      const imageId = createId();
      await uploadPhoto(api, photoFiles, { groupId, imageId, fileName });
      await updateGroup(groupId, { imageId });
    },
    async updateTargets(id, body) {
      await api.call(groupRoutes.updateTargets, { params: { id }, body });
      await refetchGroupData(id);
    },
    async regenerateInvite(id) {
      cacheGroup(await api.call(groupRoutes.regenerateInvite, { params: { id } }));
    },
    async transferOwnership(id, userId) {
      const input = { params: { id }, body: { userId } };
      cacheGroup(await api.call(groupRoutes.transferOwnership, input));
      await refetchGroupData(id);
    },
    async removeMember(id, userId) {
      await api.call(groupRoutes.removeMember, { params: { id, userId } });
      void queryClient.invalidateQueries({ queryKey: GROUP_LIST_KEY });
      await refetchGroupData(id);
    },
    async leaveGroup(id) {
      await api.call(groupRoutes.removeMember, { params: { id, userId: viewerId } });
      evictGroup(id);
    },
    async deleteGroup(id) {
      await api.call(groupRoutes.deleteGroup, { params: { id } });
      evictGroup(id);
    },
  };
}
