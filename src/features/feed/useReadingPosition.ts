import { useEffect, useState } from 'react';
import { getUnreadState, loadUnreadMessages } from '@/client/feed/unreadState';
import { useAccount } from '@/hooks/appContext';
import { getBackoffDelayMs } from '@/lib/backoff';

export interface ReadingPosition {
  /** Where the list opens and shows its "New" marker. */
  firstUnreadId: string | undefined;
  /** False until the first unread message is known, and while the member cannot see the list. */
  canMarkAsRead: boolean;
}

/** Finds the first unread message each time the feed becomes visible. */
export function useReadingPosition(groupId: string, isVisible: boolean): ReadingPosition {
  const account = useAccount();
  const [firstUnreadId, setFirstUnreadId] = useState(
    () => getUnreadState(account, groupId).firstMessageId,
  );
  const [isLocated, setIsLocated] = useState(false);

  useEffect(() => {
    if (!isVisible) return undefined;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let isCancelled = false;

    async function locateFirstUnread(attemptNumber: number): Promise<void> {
      const { count, firstMessageId } = await loadUnreadMessages(account, groupId);
      if (isCancelled) return;
      if (firstMessageId) setFirstUnreadId(firstMessageId);
      if (firstMessageId || count === 0) setIsLocated(true);
      else
        retryTimer = setTimeout(
          locateFirstUnread,
          getBackoffDelayMs(attemptNumber),
          attemptNumber + 1,
        );
    }

    void locateFirstUnread(1);
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
      setIsLocated(false);
    };
  }, [account, groupId, isVisible]);

  return { firstUnreadId, canMarkAsRead: isVisible && isLocated };
}
