import type { Message } from '@wayfellow/core/contracts/feed';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { getLaterInstant } from '@/client/feed/feedState';
import { useAccount } from '@/hooks/appContext';
import { useFeedSummary } from '@/hooks/queries';
import { isFeedWrite, type FeedWrite } from './feedRows';

/** Derived from the phone's own feed, so it is right offline and costs no request per message. */
export function useUnreadMessages(groupId: string): Message[] {
  const { userId, readMarkers, feeds } = useAccount();
  const serverMarker = useFeedSummary(groupId)?.readUpTo ?? '';
  const localMarker = useStore(readMarkers, (markers) => markers[groupId] ?? '');
  const messages = useStore(feeds.getFeed(groupId).store, (feed) => feed.messages);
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
