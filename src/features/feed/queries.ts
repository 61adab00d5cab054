import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { feedRoutes, type FeedSummary, type Message } from '@wayfellow/core/contracts/feed';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Api } from '@/client/api';
import { getLaterInstant } from '@/client/feed/feedState';
import { useAccount } from '@/lib/appContext';
import { isFeedWrite, type FeedWrite } from './feedRows';
import { useFeedSync } from './FeedSyncProvider';
import { useReadMarkerStore } from './readMarkerStore';

export const FEED_SUMMARIES_KEY = ['feedSummaries'];

export function useFeedSummaries(): UseQueryResult<FeedSummary[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: FEED_SUMMARIES_KEY,
    queryFn: async () => (await api.call(feedRoutes.listFeedSummaries)).feeds,
  });
}

export function useFeedSummary(groupId: string): FeedSummary | undefined {
  return useFeedSummaries().data?.find((summary) => summary.groupId === groupId);
}

export async function saveFeedPreferences(
  api: Api,
  queryClient: QueryClient,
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

/** Derived from the phone's own feed, so it is right offline and costs no request per message. */
export function useUnreadMessages(groupId: string): Message[] {
  const { userId } = useAccount();
  const serverMarker = useFeedSummary(groupId)?.readUpTo ?? '';
  const localMarker = useReadMarkerStore((markers) => markers[groupId] ?? '');
  const messages = useStore(useFeedSync().getFeed(groupId).store, (feed) => feed.messages);
  const readUpTo = getLaterInstant(serverMarker, localMarker);
  if (!readUpTo) return [];
  return messages.filter(
    ({ createdAt, authorId, hidden, erased }) =>
      createdAt > readUpTo && authorId !== userId && !hidden && !erased,
  );
}

export function useFeedWrites(isIncluded: (groupId: string) => boolean): FeedWrite[] {
  return useStore(
    useAccount().queue.store,
    useShallow(({ writes }) =>
      writes.filter(isFeedWrite).filter((write) => isIncluded(write.payload.groupId)),
    ),
  );
}
