import type { QueryKey } from '@tanstack/query-core';
import { feedRoutes, type FeedSummary } from '@wayfellow/core/contracts/feed';
import { subscribeToGroups } from './groups';
import type { QueryContext, QueryDefinition } from './queryContext';

export const FEED_SUMMARIES_KEY: QueryKey = ['feedSummaries'];

export function createFeedSummariesQuery({ api }: QueryContext): QueryDefinition<FeedSummary[]> {
  return {
    queryKey: FEED_SUMMARIES_KEY,
    queryFn: async () => (await api.call(feedRoutes.listFeedSummaries)).feeds,
  };
}

export async function saveFeedPreferences(
  { api, queryClient }: QueryContext,
  groupId: string,
  changes: { muted: boolean } | { readUpTo: string },
): Promise<void> {
  await api.call(feedRoutes.updateFeedPreferences, { params: { id: groupId }, body: changes });
  queryClient.setQueryData<FeedSummary[]>(FEED_SUMMARIES_KEY, (summaries) =>
    summaries?.map((summary) =>
      summary.groupId === groupId ? { ...summary, ...changes } : summary,
    ),
  );
}

export function registerFeedSummaryInvalidation(context: QueryContext): void {
  subscribeToGroups(
    context,
    () => void context.queryClient.invalidateQueries({ queryKey: FEED_SUMMARIES_KEY }),
  );
}
