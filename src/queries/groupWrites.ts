import {
  groupRoutes,
  type Group,
  type InvitePreview,
  type TargetsInput,
} from '@wayfellow/core/contracts/groups';
import type { RouteInput } from '@wayfellow/core/contracts/route';
import { uploadPhoto } from '@/api/uploadPhoto';
import type { ClientServices } from '@/services/clientServices';
import type { Photo } from '@/services/photos';
import { getCachedGroups } from './groups';
import type { QueryContext } from './queryContext';
import { getGroupKey, GROUP_LIST_KEY, OVERVIEW_KEY } from './queryKeys';

type NewGroup = RouteInput<typeof groupRoutes.createGroup>['body'];
type GroupChanges = RouteInput<typeof groupRoutes.updateGroup>['body'];

// Each write updates the cache from its response, without waiting for a socket event.
function updateGroupList(
  { queryClient }: QueryContext,
  update: (groups: Group[]) => Group[],
): void {
  queryClient.setQueryData<Group[]>(GROUP_LIST_KEY, (groups = []) => update(groups));
  // Also cancels a fetch that began before the change and would overwrite it.
  void queryClient.invalidateQueries({ queryKey: GROUP_LIST_KEY });
  void queryClient.invalidateQueries({ queryKey: OVERVIEW_KEY });
}

function cacheGroup(context: QueryContext, group: Group): Group {
  updateGroupList(context, (groups) =>
    groups.some(({ id }) => id === group.id)
      ? groups.map((cachedGroup) => (cachedGroup.id === group.id ? group : cachedGroup))
      : [...groups, group],
  );
  return group;
}

function evictGroup(context: QueryContext, groupId: string): void {
  updateGroupList(context, (groups) => groups.filter(({ id }) => id !== groupId));
}

export function invalidateGroup({ queryClient }: QueryContext, groupId: string): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: OVERVIEW_KEY });
  return queryClient.invalidateQueries({ queryKey: getGroupKey(groupId) });
}

export async function createGroup(context: QueryContext, body: NewGroup): Promise<Group> {
  const group = cacheGroup(context, await context.api.call(groupRoutes.createGroup, { body }));
  // A repeat can correct targets that are cached from the first attempt.
  void invalidateGroup(context, group.id);
  return group;
}

export async function joinGroup(context: QueryContext, code: string): Promise<Group> {
  return cacheGroup(context, await context.api.call(groupRoutes.joinGroup, { body: { code } }));
}

/** Not a query, because a wrong `code` counts against a limit and must not be refetched. */
export function previewInvite({ api }: QueryContext, code: string): Promise<InvitePreview> {
  return api.call(groupRoutes.previewInvite, { body: { code } });
}

export async function extendInvite(context: QueryContext, id: string): Promise<void> {
  cacheGroup(context, await context.api.call(groupRoutes.extendInvite, { params: { id } }));
}

export async function updateGroup(
  context: QueryContext,
  id: string,
  body: GroupChanges,
): Promise<void> {
  cacheGroup(context, await context.api.call(groupRoutes.updateGroup, { params: { id }, body }));
}

export async function setGroupPhoto(
  context: QueryContext,
  { createId, photoFiles }: ClientServices,
  groupId: string,
  { fileName }: Photo,
): Promise<void> {
  const imageId = createId();
  await uploadPhoto(context.api, photoFiles, { groupId, imageId, fileName });
  await updateGroup(context, groupId, { imageId });
}

export async function updateTargets(
  context: QueryContext,
  id: string,
  body: TargetsInput,
): Promise<void> {
  await context.api.call(groupRoutes.updateTargets, { params: { id }, body });
  await invalidateGroup(context, id);
}

export async function regenerateInvite(context: QueryContext, id: string): Promise<void> {
  const replaces =
    getCachedGroups(context)?.find((group) => group.id === id)?.inviteCode ?? undefined;
  cacheGroup(
    context,
    await context.api.call(groupRoutes.regenerateInvite, { params: { id }, query: { replaces } }),
  );
}

export async function transferOwnership(
  context: QueryContext,
  id: string,
  userId: string,
): Promise<void> {
  const input = { params: { id }, body: { userId } };
  cacheGroup(context, await context.api.call(groupRoutes.transferOwnership, input));
  await invalidateGroup(context, id);
}

/** A removal also replaces the invite, which comes with the group list. */
export async function invalidateAfterRemoval(context: QueryContext, id: string): Promise<void> {
  await Promise.all([
    context.queryClient.invalidateQueries({ queryKey: GROUP_LIST_KEY }),
    invalidateGroup(context, id),
  ]);
}

export async function removeMember(
  context: QueryContext,
  id: string,
  userId: string,
): Promise<void> {
  await context.api.call(groupRoutes.removeMember, { params: { id, userId } });
  await invalidateAfterRemoval(context, id);
}

export async function leaveGroup(context: QueryContext, id: string): Promise<void> {
  await context.api.call(groupRoutes.removeMember, { params: { id, userId: context.userId } });
  evictGroup(context, id);
}

export async function deleteGroup(context: QueryContext, id: string): Promise<void> {
  await context.api.call(groupRoutes.deleteGroup, { params: { id } });
  evictGroup(context, id);
}
