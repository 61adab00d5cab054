import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { RouteResponse } from '@wayfellow/core/contracts/route';
import { safetyRoutes, type Block, type OwnerAction } from '@wayfellow/core/contracts/safety';
import { useFeedSync } from '@/features/feed/FeedSyncProvider';
import { useAccount } from '@/lib/appContext';
import { getGroupKey } from '@/lib/queryKeys';

type ReviewInbox = RouteResponse<typeof safetyRoutes.getReviewInbox>;

export function useBlocks(): UseQueryResult<Block[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['blocks'],
    queryFn: async () => (await api.call(safetyRoutes.listBlocks)).blocks,
  });
}

export function useSetBlocked(): (userId: string, isBlocked: boolean) => Promise<void> {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const feedSync = useFeedSync();
  return async (userId, isBlocked) => {
    await api.call(isBlocked ? safetyRoutes.blockUser : safetyRoutes.unblockUser, {
      params: { userId },
    });
    // A block changes messages, reactions, unread counts and cheers in every group.
    await Promise.all([feedSync.reloadAll(), queryClient.invalidateQueries()]);
  };
}

export function useReviewInbox(groupId: string, isOwner = true): UseQueryResult<ReviewInbox> {
  const { api } = useAccount();
  return useQuery({
    queryKey: getGroupKey(groupId, 'reports'),
    queryFn: () => api.call(safetyRoutes.getReviewInbox, { params: { id: groupId } }),
    enabled: isOwner,
  });
}

export function useReviewCase(
  groupId: string,
  caseId: string,
): (action: OwnerAction) => Promise<void> {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return async (action) => {
    try {
      await api.call(safetyRoutes.reviewCase, { params: { id: caseId }, body: { action } });
    } finally {
      // A refusal means that a moderator decided first, so the inbox is outdated either way.
      await queryClient.invalidateQueries({ queryKey: getGroupKey(groupId) });
    }
  };
}
