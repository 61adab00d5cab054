import type { FeedSummary } from '@wayfellow/core/contracts/feed';
import { createFeedSummariesQuery, getCachedFeedSummaries } from '@/queries/feedSummaries';
import type { Account } from '../account';
import { getLaterInstant, isLoadedBackTo } from './feedState';

export interface UnreadState {
  /** Empty until a marker is known. */
  readUpTo: string;
  count: number;
  /** Undefined also while the feed is not loaded that far back. */
  firstMessageId: string | undefined;
}

function findSummary(account: Account, groupId: string): FeedSummary | undefined {
  return getCachedFeedSummaries(account).find((summary) => summary.groupId === groupId);
}

/** Whether the feed is a restored copy that lacks an unread message. */
export function isFeedBehindSummary(account: Account, groupId: string): boolean {
  const { cursor, messages } = account.feeds.getFeed(groupId).store.getState();
  const latestUnreadAt = findSummary(account, groupId)?.latestUnreadAt ?? '';
  return cursor === null && latestUnreadAt > (messages.at(-1)?.createdAt ?? '');
}

/** Counts the phone's own feed where that reaches back to the marker, and adds to the server's count otherwise. */
export function getUnreadState(account: Account, groupId: string): UnreadState {
  const feed = account.feeds.getFeed(groupId).store.getState();
  const summary = findSummary(account, groupId);
  const readUpTo = getLaterInstant(
    summary?.readUpTo ?? '',
    account.readMarkers.getState()[groupId] ?? '',
  );
  const messages = feed.messages.filter(
    ({ kind, createdAt, authorId, hidden, erased }) =>
      kind !== 'highlight' &&
      readUpTo !== '' &&
      createdAt > readUpTo &&
      authorId !== account.userId &&
      !hidden &&
      !erased,
  );
  const isCurrent = feed.updatedAt !== null && !isFeedBehindSummary(account, groupId);
  if (!summary || (isCurrent && isLoadedBackTo(feed, readUpTo))) {
    return { readUpTo, count: messages.length, firstMessageId: messages[0]?.id };
  }
  const laterMessages = messages.filter(
    ({ createdAt }) => createdAt > (summary.latestUnreadAt ?? ''),
  );
  return { readUpTo, count: summary.unreadCount + laterMessages.length, firstMessageId: undefined };
}

export function isFirstUnreadMissing({ count, firstMessageId }: UnreadState): boolean {
  return count > 0 && firstMessageId === undefined;
}

/**
 * Brings the feed and the read marker up to date, and loads every unread message. Resolves as soon
 * as the first of them is known, and never rejects.
 */
export async function loadUnreadMessages(account: Account, groupId: string): Promise<UnreadState> {
  const feed = account.feeds.getFeed(groupId);
  const refresh = Promise.all([
    feed.sync(),
    account.queryClient.prefetchQuery(createFeedSummariesQuery(account)),
  ]);
  const cachedState = getUnreadState(account, groupId);
  // Without a cursor, the sync replaces the cached messages.
  if (cachedState.firstMessageId && feed.store.getState().cursor) return cachedState;
  await refresh;
  const { readUpTo, count } = getUnreadState(account, groupId);
  if (count > 0) await feed.loadBackTo(readUpTo).catch(() => undefined);
  return getUnreadState(account, groupId);
}
