import { findMentions } from '@wayfellow/core/messageText';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { getUnreadState } from '@/client/feed/unreadState';
import { useAccount, useUser } from '@/hooks/appContext';
import { useMemberNames } from '@/hooks/queries';
import { combineSubscriptions } from '@/lib/listeners';
import { FEED_SUMMARIES_KEY } from '@/queries/feedSummaries';
import { subscribeToQueryData } from '@/queries/queryContext';
import { isFeedWrite, type FeedWrite } from './feedRows';

export function useFeedWrites(isIncluded: (groupId: string) => boolean): FeedWrite[] {
  return useStore(
    useAccount().queue.store,
    useShallow(({ writes }) =>
      writes.filter(isFeedWrite).filter((write) => isIncluded(write.payload.groupId)),
    ),
  );
}

export function useUnreadCount(groupId: string): number {
  const account = useAccount();
  const subscribe = useCallback(
    (listener: () => void) =>
      combineSubscriptions([
        account.feeds.getFeed(groupId).store.subscribe(listener),
        account.readMarkers.subscribe(listener),
        subscribeToQueryData(account.queryClient, FEED_SUMMARIES_KEY, listener),
      ]),
    [account, groupId],
  );
  return useSyncExternalStore(subscribe, () => getUnreadState(account, groupId).count);
}

/** Whether a loaded unread message mentions the viewer. */
export function useHasUnreadMention(groupId: string): boolean {
  const account = useAccount();
  const { displayName } = useUser();
  const names = [displayName, ...useMemberNames(groupId)];
  const messages = useStore(account.feeds.getFeed(groupId).store, (feed) => feed.messages);
  if (useUnreadCount(groupId) === 0) return false;
  const { readUpTo } = getUnreadState(account, groupId);
  return messages.some(
    ({ createdAt, body }) =>
      createdAt > readUpTo && findMentions(body, names).some(({ name }) => name === displayName),
  );
}
