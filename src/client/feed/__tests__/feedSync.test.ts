import { FEED_PAGE_SIZE, feedRoutes } from '@wayfellow/core/contracts/feed';
import { safetyRoutes } from '@wayfellow/core/contracts/safety';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createFakeServer } from '../../../../test/fake/fakeServer';
import { createTestPhone, failRequest } from '../../../../test/support/testPhone';
import { createGroup } from '../../../../test/support/testGroups';
import { sendChat, sendReaction } from '../../../../test/support/testMessages';
import { createFeedSync } from '../feedSync';

/** Ana's socket joins no room, so she misses every event unless a test hands it to her. */
async function openFeed(messageCount = 0) {
  const server = createFakeServer();
  const [ana, ben] = [await createTestPhone(server, 'Ana'), await createTestPhone(server, 'Ben')];
  const { id: groupId } = await createGroup(ana, [ben]);
  const sendAsBen = (body: string) => sendChat(ben, groupId, body);
  const history = [];
  for (let index = 0; index < messageCount; index += 1) history.push(await sendAsBen(`${index}`));

  const account = await ana.launchApp();
  onTestFinished(account.stop);
  const restoreFeeds = () => createFeedSync({ ...account, clock: server.clock });
  const feedSync = account.feeds;
  account.socket.connect();
  const feed = feedSync.getFeed(groupId);
  await feed.sync();
  const getBodies = () => feed.store.getState().messages.map(({ body }) => body);
  const blockBen = () => ana.call(safetyRoutes.blockUser, { params: { userId: ben.id } });
  return {
    server,
    ana,
    ben,
    groupId,
    history,
    feedSync,
    feed,
    sendAsBen,
    blockBen,
    restoreFeeds,
    getBodies,
  };
}

test('an event does not move the cursor past an earlier lost one', async () => {
  const { server, ana, groupId, sendAsBen, getBodies } = await openFeed();
  await sendAsBen('Lost');
  const message = await sendAsBen('Received');
  server.emitter.sendToUser(ana.id, { type: 'message.new', data: message });

  const rooms = [{ groupId, changedAt: message.changedAt }];
  server.emitter.sendToUser(ana.id, { type: 'heartbeat', data: { rooms } });

  await expect.poll(getBodies).toEqual(['Lost', 'Received']);
});

test("a blocked member's change costs one request, not one per heartbeat", async () => {
  const { ana, feed, sendAsBen, blockBen } = await openFeed();
  await blockBen();
  const { changedAt } = await sendAsBen('Unseen');
  await feed.sync(changedAt);
  const interceptor = vi.fn(failRequest);
  ana.setInterceptor(interceptor);

  await feed.sync(changedAt);

  expect(interceptor).not.toHaveBeenCalled();
});

test('a late event does not bring back a deleted message', async () => {
  const { ben, feed, history } = await openFeed(1);
  await ben.call(feedRoutes.deleteMessage, { params: { id: history[0]!.id } });
  await feed.sync();

  await feed.applyMessage(history[0]!);

  expect(feed.store.getState().messages).toMatchObject([{ erased: true }]);
});

test('a change to unloaded history leaves no gap', async () => {
  const { ben, feed, history, getBodies } = await openFeed(FEED_PAGE_SIZE + 5);
  await sendReaction(ben, history[0]!.id, '👍');
  await feed.sync();

  await feed.loadOlder();

  expect(getBodies()).toEqual(history.map(({ body }) => body));
});

test('a reload keeps a message that arrived while it was in flight', async () => {
  const { ana, feed, sendAsBen, getBodies } = await openFeed();
  ana.setInterceptor(async (config, send) => {
    const response = await send(config);
    await feed.applyMessage(await sendAsBen('Meanwhile'));
    return response;
  });

  await feed.reload();

  expect(getBodies()).toEqual(['Meanwhile']);
});

test('a reload that fails after a block is completed by the next sync', async () => {
  const { ana, feedSync, feed, blockBen, getBodies } = await openFeed(1);
  ana.setInterceptor((config, send) => (config.method === 'get' ? failRequest() : send(config)));
  await blockBen();
  await feedSync.reloadAll();
  ana.setInterceptor(undefined);

  await feed.sync();

  expect(getBodies()).toEqual([]);
});

test('only the newest page is stored', async () => {
  const { groupId, feed, history, restoreFeeds } = await openFeed(FEED_PAGE_SIZE + 5);
  await feed.loadOlder();
  await feed.sync();

  const restoredFeed = (await restoreFeeds()).getFeed(groupId).store.getState();

  expect(restoredFeed).toMatchObject({ messages: history.slice(5), hasOlder: true });
});

test("a former group's stored feed is erased", async () => {
  const { groupId, feedSync, restoreFeeds } = await openFeed(1);

  await feedSync.retainGroups([]);

  expect((await restoreFeeds()).getFeed(groupId).store.getState().messages).toEqual([]);
});
