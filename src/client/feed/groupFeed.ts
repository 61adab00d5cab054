import type { Clock } from '@wayfellow/core/clock';
import {
  feedRoutes,
  MAX_FEED_PAGE_SIZE,
  type Message,
  type MessagePage,
  type MessagePageQuery,
} from '@wayfellow/core/contracts/feed';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from '@/api/api';
import { createSerialRunner } from '@/lib/serialRunner';
import type { KeyValueStorage } from '@/services/clientServices';
import { removeSavedFeed, saveFeed } from './feedCache';
import {
  advanceCursor,
  applyChanges,
  getLaterInstant,
  INITIAL_CURSOR,
  isLoadedBackTo,
  mergeMessages,
  omitMember,
  type Feed,
} from './feedState';

export interface FeedDependencies {
  api: Api;
  storage: KeyValueStorage;
  clock: Clock;
}

export interface GroupFeed {
  store: StoreApi<Feed>;
  /** Applies an event or a write's response. It does not move the cursor: earlier ones may be lost. */
  applyMessage(message: Message): Promise<void>;
  /**
   * Fetches every change after the cursor, unless the cursor has reached a heartbeat's
   * `latestChangedAt`. A failure is stored in the feed's `error`.
   */
  sync(latestChangedAt?: string): Promise<void>;
  /**
   * Like `sync`, once that has been called. Until then it fetches only a watched copy that
   * `latestChangedAt` shows to be outdated, so that a launch costs no request for each group.
   */
  catchUp(latestChangedAt?: string): Promise<void>;
  /** Makes `catchUp` keep the restored copy current. */
  watchCopy(): void;
  /** Replaces the feed with the server's newest page, now or on the next successful sync. */
  reload(): Promise<void>;
  loadOlder(): Promise<void>;
  /** Loads older pages until the feed reaches back to `createdAt`, or to `MAX_UNREAD_COUNT` messages. */
  loadBackTo(createdAt: string): Promise<void>;
  /** Removes a blocked member's messages and reactions without a request. */
  hideMember(userId: string): Promise<void>;
  deleteMessage(messageId: string): Promise<void>;
  /** Deletes the stored copy, and stores nothing afterwards. */
  erase(): Promise<void>;
}

export function createGroupFeed(
  { api, storage, clock }: FeedDependencies,
  groupId: string,
  initialFeed: Feed,
): GroupFeed {
  const store = createStore(() => initialFeed);
  // One request at a time, so that no page is older than a cursor that has already passed it.
  const runSerially = createSerialRunner();
  let isErased = false;
  let hasSyncStarted = false;
  let isCopyWatched = false;

  async function updateFeed(changes: Partial<Feed>): Promise<void> {
    store.setState(changes);
    if (!isErased) await saveFeed(storage, groupId, store.getState());
  }

  function fetchPage(query: Partial<MessagePageQuery>): Promise<MessagePage> {
    return api.call(feedRoutes.listMessages, { params: { id: groupId }, query });
  }

  async function fetchNewestPage(): Promise<string> {
    const outdatedMessages = new Set(store.getState().messages);
    const page = await fetchPage({});
    const receivedDuringFetch = store
      .getState()
      .messages.filter((message) => !outdatedMessages.has(message));
    const newest = { messages: mergeMessages([], page.messages), hasOlder: page.hasMore };
    store.setState({ ...newest, messages: applyChanges(newest, receivedDuringFetch) });
    return advanceCursor(INITIAL_CURSOR, page.messages);
  }

  async function fetchChanges(since: string): Promise<string> {
    const page = await fetchPage({ since, limit: MAX_FEED_PAGE_SIZE });
    const cursor = advanceCursor(since, page.messages);
    store.setState((feed) => ({ messages: applyChanges(feed, page.messages), cursor }));
    if (!page.hasMore) return cursor;
    // A page that held only skipped items gives no cursor to continue from.
    return cursor > since ? fetchChanges(cursor) : fetchNewestPage();
  }

  async function syncFeed(latestChangedAt?: string): Promise<void> {
    hasSyncStarted = true;
    const { cursor } = store.getState();
    if (cursor && latestChangedAt && cursor >= latestChangedAt) {
      return store.setState({ updatedAt: clock.now(), error: null });
    }
    try {
      const fetchedCursor = await (cursor ? fetchChanges(cursor) : fetchNewestPage());
      // The response also covers `latestChangedAt` when that change was a blocked member's.
      const coveredCursor = getLaterInstant(fetchedCursor, latestChangedAt ?? INITIAL_CURSOR);
      await updateFeed({ cursor: coveredCursor, updatedAt: clock.now(), error: null });
    } catch (error) {
      store.setState({ error });
    }
  }

  function sync(latestChangedAt?: string): Promise<void> {
    return runSerially(() => syncFeed(latestChangedAt));
  }

  async function fetchOlderPage(limit?: number): Promise<void> {
    const { messages, hasOlder } = store.getState();
    if (!hasOlder) return;
    const page = await fetchPage({ before: messages[0]?.createdAt, limit });
    store.setState((feed) => ({
      messages: mergeMessages(feed.messages, page.messages),
      hasOlder: page.hasMore && page.messages.length > 0,
    }));
  }

  async function applyMessage(message: Message): Promise<void> {
    const feed = store.getState();
    const messages = applyChanges(feed, [message]);
    if (messages !== feed.messages) await updateFeed({ messages });
  }

  return {
    store,
    applyMessage,
    deleteMessage: async (id) =>
      applyMessage(await api.call(feedRoutes.deleteMessage, { params: { id } })),
    sync,
    async catchUp(latestChangedAt) {
      const { messages } = store.getState();
      const isOutdatedCopy =
        isCopyWatched && (latestChangedAt ?? '') > advanceCursor(INITIAL_CURSOR, messages);
      if (hasSyncStarted || isOutdatedCopy) await sync(latestChangedAt);
    },
    watchCopy() {
      isCopyWatched = true;
    },
    reload: () =>
      runSerially(() => {
        store.setState({ cursor: null });
        return syncFeed();
      }),
    loadOlder: () => runSerially(() => fetchOlderPage()),
    loadBackTo: (createdAt) =>
      runSerially(async () => {
        while (!isLoadedBackTo(store.getState(), createdAt))
          await fetchOlderPage(MAX_FEED_PAGE_SIZE);
      }),
    hideMember: (userId) => updateFeed({ messages: omitMember(store.getState().messages, userId) }),
    erase() {
      isErased = true;
      return removeSavedFeed(storage, groupId);
    },
  };
}
