import { expect, type Page } from '@playwright/test';
import { feedRoutes } from '@wayfellow/core/contracts/feed';
import { safetyRoutes } from '@wayfellow/core/contracts/safety';
import { test, type OpenApp } from '../support/browserTest';
import { checkScreen } from '../support/checkScreen';
import { createChatGroup, getSentMessage, typeAndSend } from '../support/feedPage';
import { createGroup } from '../support/testGroups';
import { sendChat } from '../support/testMessages';
import type { TestServer } from '../support/testServer';
import { createUser, type TestUser } from '../support/testUsers';

const UNREAD_COUNT = 300;

async function sendNumberedChats(author: TestUser, groupId: string, prefix: string, count: number) {
  for (let number = 1; number <= count; number += 1)
    await sendChat(author, groupId, `${prefix} ${number}`);
}

/** Ana's own 30 messages, then 300 unread. Three authors keep each within MESSAGES_PER_MINUTE. */
async function createBacklog(server: TestServer) {
  const [ana, ...authors] = await Promise.all(
    ['Ana', 'Ben', 'Cleo', 'Dev'].map((name) => createUser(server, name)),
  );
  const group = await createGroup(ana, authors);
  await sendNumberedChats(ana, group.id, 'Earlier', 30);
  for (let number = 1; number <= UNREAD_COUNT; number += 1)
    await sendChat(authors[number % authors.length], group.id, `Lap ${number}`);
  return { ana, authors, path: `/group/${group.id}` };
}

async function openBacklogFromGroups(server: TestServer, openApp: OpenApp) {
  const { ana, authors } = await createBacklog(server);
  const page = await openApp({ user: ana });
  await page.getByLabel('300 unread messages').click();
  await expect(getSentMessage(page, 'Lap 1')).toBeInViewport();
  return { ana, authors, page };
}

function getUnreadMarker(page: Page) {
  return page.getByRole('log').getByRole('heading', { name: /New$/ });
}

function getJumpButton(page: Page) {
  return page.getByRole('button', { name: /\d+ new messages/ });
}

async function fetchUnreadCount(user: TestUser) {
  return (await user.call(feedRoutes.listFeedSummaries)).feeds[0].unreadCount;
}

test('a group shows the exact count of 300 unread messages', async ({ server, openApp }) => {
  const { ana } = await createBacklog(server);

  const page = await openApp({ user: ana });

  await expect(page.getByLabel('300 unread messages')).toHaveText('300');
  await checkScreen(page, 'groups-backlog');
});

test('the feed opens with the marker of the first unread message in view', async ({
  server,
  openApp,
}) => {
  const { page } = await openBacklogFromGroups(server, openApp);

  await expect(getUnreadMarker(page)).toBeInViewport({ ratio: 1 });
  await checkScreen(page, 'feed-backlog');
});

test('a link to the feed also opens at the first unread message', async ({ server, openApp }) => {
  const { ana, path } = await createBacklog(server);

  const page = await openApp({ user: ana, path });

  await expect(getSentMessage(page, 'Lap 1')).toBeInViewport();
  await expect(getUnreadMarker(page)).toBeInViewport({ ratio: 1 });
});

test('only messages that were on screen are marked as read', async ({ server, openApp }) => {
  const { ana, page } = await openBacklogFromGroups(server, openApp);

  await expect.poll(() => fetchUnreadCount(ana)).toBeLessThan(UNREAD_COUNT);

  const readCount = UNREAD_COUNT - (await fetchUnreadCount(ana));
  await expect(getSentMessage(page, `Lap ${readCount}`)).toBeInViewport();
});

test("the jump button shows the server's unread count", async ({ server, openApp }) => {
  const { ana, page } = await openBacklogFromGroups(server, openApp);

  await expect.poll(() => fetchUnreadCount(ana)).toBeLessThan(UNREAD_COUNT);

  await expect(getJumpButton(page)).toContainText(`${await fetchUnreadCount(ana)} new messages`);
});

test('the jump button leads to the newest message and clears the count', async ({
  server,
  openApp,
}) => {
  const { ana, page } = await openBacklogFromGroups(server, openApp);

  await getJumpButton(page).click();

  await expect(getSentMessage(page, 'Lap 300')).toBeInViewport({ ratio: 1 });
  await expect.poll(() => fetchUnreadCount(ana)).toBe(0);
});

test('a return from Leaderboard opens at what arrived meanwhile', async ({ server, openApp }) => {
  const { ana, ben, group, path } = await createChatGroup(server);
  await sendNumberedChats(ben, group.id, 'Earlier', 3);
  const page = await openApp({ user: ana, path });
  await expect.poll(() => fetchUnreadCount(ana)).toBe(0);
  await page.getByRole('tab', { name: 'Leaderboard' }).click();
  await sendNumberedChats(ben, group.id, 'Lap', 40);

  await page.getByRole('tab', { name: 'Feed' }).click();

  await expect(getSentMessage(page, 'Lap 1')).toBeInViewport();
  await expect(getUnreadMarker(page)).toBeInViewport({ ratio: 1 });
  await checkScreen(page, 'feed-after-leaderboard');
});

test('a return from another screen continues at the first unread message', async ({
  server,
  openApp,
}) => {
  const { ana, page } = await openBacklogFromGroups(server, openApp);
  await expect.poll(() => fetchUnreadCount(ana)).toBeLessThan(UNREAD_COUNT);
  const unreadCount = await fetchUnreadCount(ana);
  await page.getByRole('button', { name: 'Group settings' }).click();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect.poll(() => fetchUnreadCount(ana)).toBeLessThan(unreadCount);
  await expect(getSentMessage(page, `Lap ${UNREAD_COUNT - unreadCount + 1}`)).toBeInViewport();
});

test('a block, which reloads the feed, leaves the rest of a backlog unread', async ({
  server,
  openApp,
}) => {
  const { ana, authors, page } = await openBacklogFromGroups(server, openApp);

  await ana.call(safetyRoutes.blockUser, { params: { userId: authors[0].id } });

  await expect(getSentMessage(page, 'Lap 3')).toBeHidden();
  await checkScreen(page, 'feed-after-block');
  await expect(getJumpButton(page)).toContainText(/1[89]\d new messages/);
});

test('messages that a reconnect brings to an open feed stay unread', async ({
  server,
  openApp,
}) => {
  const { ana, ben, group, path } = await createChatGroup(server);
  await sendNumberedChats(ana, group.id, 'Earlier', 30);
  await sendChat(ben, group.id, 'Morning!');
  const page = await openApp({ user: ana, path });
  await expect.poll(() => fetchUnreadCount(ana)).toBe(0);
  await page.context().setOffline(true);
  await expect(page.getByText('Last updated').filter({ visible: true })).toBeVisible();
  await sendNumberedChats(ben, group.id, 'Lap', 60);

  await page.context().setOffline(false);

  await expect(getJumpButton(page)).toBeVisible();
  await checkScreen(page, 'feed-after-reconnect');
  await expect(getJumpButton(page)).toContainText(/[456]\d new messages/);
});

test('a message is marked as read while requests get no response', async ({ server, openApp }) => {
  const { ana, ben, group, path } = await createChatGroup(server);
  const page = await openApp({ user: ana, path });
  await expect(page.getByText('Start the conversation')).toBeVisible();
  await page.getByRole('tab', { name: 'Leaderboard' }).click();
  await sendChat(ben, group.id, 'Morning!');
  await page.route(/\/messages/, () => {});

  await page.getByRole('tab', { name: 'Feed' }).click();

  await expect.poll(() => fetchUnreadCount(ana), { timeout: 10_000 }).toBe(0);
});

test('a pending message does not scroll the feed past unread ones', async ({ server, openApp }) => {
  const { ana, ben, group, path } = await createChatGroup(server);
  const page = await openApp({ user: ana, path });
  await page.route('**/messages', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await typeAndSend(page, 'On my way');
  await page.getByRole('button', { name: 'Back' }).click();
  await sendNumberedChats(ben, group.id, 'Lap', 40);

  await page.getByLabel('40 unread messages').click();

  await expect(getJumpButton(page)).toBeVisible();
  await expect(getSentMessage(page, 'Lap 1')).toBeInViewport();
});
