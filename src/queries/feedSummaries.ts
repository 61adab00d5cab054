import type { QueryKey } from '@tanstack/query-core';
import { feedRoutes, type FeedSummary } from '@wayfellow/core/contracts/feed';
import type { RouteInput } from '@wayfellow/core/contracts/route';
import { fetchHomePart } from '@/api/fetchHomePart';
import { subscribeToGroups } from './groups';
import type { QueryContext, QueryDefinition } from './queryContext';
import { refreshQueries } from './refreshQueries';

export const FEED_SUMMARIES_KEY: QueryKey = ['feedSummaries'];

export function createFeedSummariesQuery({
  api,
  refreshScheduler,
}: QueryContext): QueryDefinition<FeedSummary[]> {
  return {
    queryKey: FEED_SUMMARIES_KEY,
    queryFn: () => fetchHomePart(api, 'feeds'),
    refetchOnMount: refreshScheduler.shouldRefetchOnMount,
  };
}

export async function saveFeedPreferences(
  { api, queryClient }: QueryContext,
  groupId: string,
  changes: RouteInput<typeof feedRoutes.updateFeedPreferences>['body'],
): Promise<void> {
  await api.call(feedRoutes.updateFeedPreferences, { params: { id: groupId }, body: changes });
  queryClient.setQueryData<FeedSummary[]>(FEED_SUMMARIES_KEY, (summaries) =>
    summaries?.map((summary) =>
      summary.groupId === groupId ? { ...summary, ...changes } : summary,
    ),
  );
}

export function getCachedFeedSummaries({ queryClient }: QueryContext): FeedSummary[] {
  return queryClient.getQueryData(FEED_SUMMARIES_KEY) ?? [];
}

export function registerFeedSummaryInvalidation(context: QueryContext): void {
  const { socket, queryClient, refreshScheduler } = context;
  const refreshSummaries = (): void => refreshScheduler.schedule(FEED_SUMMARIES_KEY);
  subscribeToGroups(context, refreshSummaries);
  // Covers the messages sent before the room's events started.
  socket.subscribe('joined', refreshSummaries);
  socket.subscribe('feedPreferences.changed', () =>
    refreshQueries(queryClient, FEED_SUMMARIES_KEY),
  );
}
