import type { Message } from '@wayfellow/core/contracts/feed';
import { MESSAGE_EVENT_TYPES } from '@wayfellow/core/messageEvents';
import { isTransient } from '@/api/requestError';
import type { SocketClient } from '@/api/socketClient';
import type { WriteQueue } from '../queue/writeQueue';
import { readSavedFeeds } from './feedCache';
import { EMPTY_FEED, INITIAL_CURSOR } from './feedState';
import { createGroupFeed, type FeedDependencies, type GroupFeed } from './groupFeed';

/** Keeps one account's feeds equal to the server's. */
export interface FeedSync {
  getFeed(groupId: string): GroupFeed;
  /** For after a block or an unblock, which changes what is visible and no `changedAt`. */
  reloadAll(): Promise<void>;
  hideMember(userId: string): Promise<void>;
  /** Syncs each feed whose latest sync failed. */
  retryFailed(): Promise<void>;
  /** Erases the feed of every group that is not in `groupIds`. */
  retainGroups(groupIds: readonly string[]): Promise<void>;
}

/** Restores the stored feeds without using the network, then follows the socket and the queue. */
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

  async function applyEvent(message: Message): Promise<void> {
    const feed = getFeed(message.groupId);
    await feed.applyMessage(message);
    // A restored copy may lack the messages before this one.
    if (feed.store.getState().cursor === null) await feed.sync(message.changedAt);
  }

  async function updateAll(update: (feed: GroupFeed) => unknown): Promise<void> {
    await Promise.all([...feedByGroupId.values()].map(update));
  }

  function reloadAll(): Promise<void> {
    return updateAll((feed) => feed.reload());
  }

  for (const type of MESSAGE_EVENT_TYPES) socket.subscribe(type, applyEvent);
  socket.subscribe('joined', ({ groupId }) => getFeed(groupId).catchUp());
  socket.subscribe('feed.changed', ({ groupId }) => getFeed(groupId).sync());
  socket.subscribe('blocks.changed', reloadAll);
  socket.subscribe('heartbeat', ({ rooms }) => {
    for (const { groupId, changedAt } of rooms)
      void getFeed(groupId).catchUp(changedAt ?? INITIAL_CURSOR);
  });
  queue.subscribeToSent('message', applyMessage);
  queue.subscribeToSent('reaction', applyMessage);

  return {
    getFeed,
    reloadAll,
    hideMember: (userId) => updateAll((feed) => feed.hideMember(userId)),
    retryFailed: () => updateAll((feed) => isTransient(feed.store.getState().error) && feed.sync()),
    async retainGroups(groupIds) {
      const formerFeeds = [...feedByGroupId].filter(([groupId]) => !groupIds.includes(groupId));
      for (const [groupId] of formerFeeds) feedByGroupId.delete(groupId);
      await Promise.all(formerFeeds.map(([, feed]) => feed.erase()));
    },
  };
}
