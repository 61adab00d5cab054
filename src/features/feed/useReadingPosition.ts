import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import {
  getUnreadState,
  isFirstUnreadMissing,
  loadUnreadMessages,
} from '@/client/feed/unreadState';
import { useAccount } from '@/hooks/appContext';
import { getBackoffDelayMs } from '@/lib/backoff';

export interface ReadingPosition {
  /** Where the list opens and shows its "New" marker. */
  firstUnreadId: string | undefined;
  /** False until the first unread message is known, and while the member cannot see the list. */
  canMarkAsRead: boolean;
}

/** Finds the first unread message when the feed becomes visible, and when a reload has dropped it. */
export function useReadingPosition(groupId: string, isVisible: boolean): ReadingPosition {
  const account = useAccount();
  const [firstUnreadId, setFirstUnreadId] = useState(
    () => getUnreadState(account, groupId).firstMessageId,
  );
  const [isLocated, setIsLocated] = useState(false);
  const isMissing = useStore(account.feeds.getFeed(groupId).store, () =>
    isFirstUnreadMissing(getUnreadState(account, groupId)),
  );

  useEffect(() => {
    if (!isVisible) return undefined;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let isCancelled = false;

    async function locateFirstUnread(attemptNumber: number): Promise<void> {
      const unread = await loadUnreadMessages(account, groupId);
      if (isCancelled) return;
      if (isFirstUnreadMissing(unread)) {
        const delayMs = getBackoffDelayMs(attemptNumber);
        retryTimer = setTimeout(locateFirstUnread, delayMs, attemptNumber + 1);
        return;
      }
      if (unread.firstMessageId) setFirstUnreadId(unread.firstMessageId);
      setIsLocated(true);
    }

    void locateFirstUnread(1);
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
      setIsLocated(false);
    };
  }, [account, groupId, isVisible, isMissing]);

  if (isMissing) return { firstUnreadId: undefined, canMarkAsRead: false };
  return { firstUnreadId, canMarkAsRead: isVisible && isLocated };
}
