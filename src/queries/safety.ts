import type { RouteInput, RouteResponse } from '@wayfellow/core/contracts/route';
import { safetyRoutes, type Block, type OwnerAction } from '@wayfellow/core/contracts/safety';
import { invalidateAfterRemoval, invalidateGroup } from './groupWrites';
import { evictMemberFromOverview } from './overview';
import { evictPinnedMessages } from './pinnedMessage';
import { cacheProfilePhoto } from './profilePhotos';
import type { QueryContext, QueryDefinition } from './queryContext';
import { getGroupKey } from './queryKeys';

export type ReviewInbox = RouteResponse<typeof safetyRoutes.getReviewInbox>;

export function createBlocksQuery({ api }: QueryContext): QueryDefinition<Block[]> {
  return {
    queryKey: ['blocks'],
    queryFn: async () => (await api.call(safetyRoutes.listBlocks)).blocks,
  };
}

export function createReviewInboxQuery(
  { api }: QueryContext,
  id: string,
): QueryDefinition<ReviewInbox> {
  return {
    queryKey: getGroupKey(id, 'reports'),
    queryFn: () => api.call(safetyRoutes.getReviewInbox, { params: { id } }),
  };
}

/** A block changes messages, reactions, unread counts and cheers in every group. */
export async function setBlocked(
  context: QueryContext & {
    feeds: { reloadAll(): Promise<void>; hideMember(userId: string): Promise<void> };
  },
  userId: string,
  isBlocked: boolean,
): Promise<void> {
  const { api, queryClient, feeds } = context;
  await api.call(isBlocked ? safetyRoutes.blockUser : safetyRoutes.unblockUser, {
    params: { userId },
  });
  if (isBlocked) {
    evictPinnedMessages(context, ({ authorId }) => authorId === userId);
    evictMemberFromOverview(context, userId);
    cacheProfilePhoto(context, userId, null);
    await feeds.hideMember(userId);
  }
  await Promise.all([feeds.reloadAll(), queryClient.invalidateQueries()]);
}

export function createReport(
  { api }: QueryContext,
  body: RouteInput<typeof safetyRoutes.createReport>['body'],
): Promise<void> {
  return api.call(safetyRoutes.createReport, { body });
}

export async function reviewCase(
  context: QueryContext,
  { groupId, caseId }: { groupId: string; caseId: string },
  action: OwnerAction,
): Promise<void> {
  try {
    await context.api.call(safetyRoutes.reviewCase, { params: { id: caseId }, body: { action } });
  } finally {
    // A rejection means that a moderator decided first, so the inbox is outdated either way.
    if (action === 'remove') await invalidateAfterRemoval(context, groupId);
    else await invalidateGroup(context, groupId);
  }
}
