import type { Message } from '@wayfellow/core/contracts/feed';
import { MESSAGE_EVENT_TYPES } from '@wayfellow/core/contracts/socket';
import type { WriteQueue } from '../queue/writeQueue';
import type { Unsubscribe } from '../services';
import type { SocketClient } from '../socket/socketClient';
import { readSavedFeeds } from './feedCache';
import { EMPTY_FEED, INITIAL_CURSOR } from './feedState';
import { createGroupFeed, type FeedDependencies, type GroupFeed } from './groupFeed';

/** Keeps one account's feeds equal to the server's. */
export interface FeedSync {
  getFeed(groupId: string): GroupFeed;
  /** Follows the socket and the write queue until the returned function is called. */
  start(): Unsubscribe;
  /** For after a block or an unblock, which changes what is visible and no `changedAt`. */
  reloadAll(): Promise<void>;
  /** Erases the feed of every group that is not in `groupIds`. */
  retainGroups(groupIds: readonly string[]): Promise<void>;
}

/** Resolves once the stored feeds are restored; it does not use the network. */
export async function createFeedSync(
  dependencies: FeedDependencies & { socket: SocketClient; queue: WriteQueue },
): Promise<FeedSync> {
  const { socket, queue, storage } = dependencies;
  const feedByGroupId = new Map<string, GroupFeed>();
  for (const [groupId, savedFeed] of Object.entries(await readSavedFeeds(storage))) {
    feedByGroupId.set(groupId, createGroupFeed(dependencies, groupId, savedFeed));
  }

  function getFeed(groupId: string): GroupFeed {
    const feed = feedByGroupId.get(groupId) ?? createGroupFeed(dependencies, groupId, EMPTY_FEED);
    feedByGroupId.set(groupId, feed);
    return feed;
  }

  function applyMessage(message: Message): Promise<void> {
    return getFeed(message.groupId).applyMessage(message);
  }

  async function reloadAll(): Promise<void> {
    await Promise.all([...feedByGroupId.values()].map((feed) => feed.reload()));
  }

  return {
    getFeed,
    reloadAll,
    start() {
      const subscriptions = [
        ...MESSAGE_EVENT_TYPES.map((type) => socket.subscribe(type, applyMessage)),
        socket.subscribe('joined', ({ groupId }) => getFeed(groupId).sync()),
        socket.subscribe('feed.changed', ({ groupId }) => getFeed(groupId).sync()),
        socket.subscribe('blocks.changed', reloadAll),
        socket.subscribe('heartbeat', ({ rooms }) => {
          for (const { groupId, changedAt } of rooms) {
            void getFeed(groupId).sync(changedAt ?? INITIAL_CURSOR);
          }
        }),
        queue.subscribeToSent('message', applyMessage),
        queue.subscribeToSent('reaction', applyMessage),
      ];
      return () => {
        for (const unsubscribe of subscriptions) unsubscribe();
      };
    },
    async retainGroups(groupIds) {
      const formerFeeds = [...feedByGroupId].filter(([groupId]) => !groupIds.includes(groupId));
      for (const [groupId] of formerFeeds) feedByGroupId.delete(groupId);
      await Promise.all(formerFeeds.map(([, feed]) => feed.erase()));
    },
  };
}
