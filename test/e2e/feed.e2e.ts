import { expect } from '@playwright/test';
import { feedRoutes } from '@wayfellow/core/contracts/feed';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { DAY_MS } from '@wayfellow/core/dates';
import { test, type OpenApp } from '../support/browserTest';
import { checkScreen } from '../support/checkScreen';
import {
  composePhotoPost,
  createChatGroup,
  getComposer,
  getSentMessage,
} from '../support/feedPage';
import { sendChat, sendReaction } from '../support/testMessages';
import type { TestServer } from '../support/testServer';
import { createUser } from '../support/testUsers';

const OPENER = "Who's up for a walk today?";

async function openFeedForBothMembers(server: TestServer, openApp: OpenApp) {
  const { ana, ben, group, path } = await createChatGroup(server);
  const anaPage = await openApp({ user: ana, path });
  const benPage = await openApp({ user: ben, path });
  await expect(anaPage.getByText('Start the conversation')).toBeVisible();
  await expect(benPage.getByText('Start the conversation')).toBeVisible();
  return { ana, group, anaPage, benPage };
}

test('a suggested opener reaches another member in real time', async ({ server, openApp }) => {
  const { anaPage, benPage } = await openFeedForBothMembers(server, openApp);

  await anaPage.getByRole('button', { name: OPENER }).click();
  await checkScreen(anaPage, 'feed-empty');
  await anaPage.getByRole('button', { name: 'Send' }).click();

  await expect(getSentMessage(benPage, OPENER)).toBeVisible();
});

test('a reaction from the long-press menu reaches the author in real time', async ({
  server,
  openApp,
}) => {
  const { ana, group, anaPage, benPage } = await openFeedForBothMembers(server, openApp);
  await sendChat(ana, group.id, OPENER);

  await getSentMessage(benPage, OPENER).hover();
  await benPage.mouse.down();
  await expect(benPage.getByRole('button', { name: 'Report' })).toBeVisible();
  await benPage.mouse.up();
  await checkScreen(benPage, 'feed-menu');
  await benPage.getByRole('checkbox', { name: 'React with 👍' }).click();

  await anaPage.getByRole('button', { name: 'Reactions: 👍 1' }).click();
  await expect(anaPage.getByRole('dialog')).toContainText('Ben');
  await checkScreen(anaPage, 'feed-reactions');
  await anaPage.getByRole('button', { name: 'Close' }).click();
  await expect(anaPage.getByRole('dialog')).toBeHidden();
});

test('a deleted message disappears for another member in real time', async ({
  server,
  openApp,
}) => {
  const { ana, group, anaPage, benPage } = await openFeedForBothMembers(server, openApp);
  await sendChat(ana, group.id, OPENER);
  await expect(getSentMessage(benPage, OPENER)).toBeVisible();

  await getSentMessage(anaPage, OPENER).click();
  await anaPage.getByRole('button', { name: 'Delete' }).click();
  await anaPage
    .getByRole('dialog', { name: 'Delete this message?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(benPage.getByText('Start the conversation')).toBeVisible();
});

test('a photo post appears in the feed and opens full screen', async ({ server, openApp }) => {
  const { ana, ben, group, path } = await createChatGroup(server);
  const maxi = await createUser(server, 'Maximiliana Featherstonehaugh');
  await maxi.call(groupRoutes.joinGroup, { body: { code: group.inviteCode! } });
  await sendChat(ben, group.id, 'Lunch loop tomorrow?');
  await sendChat(ben, group.id, 'That last hill was shit');
  await server.setTime(server.clock.now() + DAY_MS);
  const { id } = await sendChat(
    maxi,
    group.id,
    'The river path is dry again, so we could go the long way round.',
  );
  await Promise.all([sendReaction(ana, id, '❤️'), sendReaction(ben, id, '👍')]);
  await sendChat(ana, group.id, 'Count me in');
  const page = await openApp({ user: ana, path });

  await composePhotoPost(page, 'Worth the climb');
  await checkScreen(page, 'feed-new-post');
  await page.getByRole('button', { name: 'Post', exact: true }).click();

  await expect(getSentMessage(page, 'Worth the climb')).toBeInViewport();
  await checkScreen(page, 'feed', { height: 1100 });
  await page.getByRole('button', { name: 'Photo by Ana' }).click();
  await expect(page.getByRole('dialog').getByRole('img')).toHaveJSProperty('naturalWidth', 900);
  await checkScreen(page, 'feed-photo');
});

async function scrollToOldestMessage(server: TestServer, openApp: OpenApp) {
  const { ana, ben, group, path } = await createChatGroup(server);
  for (let index = 1; index < 110; index += 1) await sendChat(ben, group.id, `Lap ${index}`);
  const { createdAt: readUpTo } = await sendChat(ben, group.id, 'Lap 110');
  await ana.call(feedRoutes.updateFeedPreferences, { params: group, body: { readUpTo } });
  const page = await openApp({ user: ana, path });
  await expect(getSentMessage(page, 'Lap 110')).toBeInViewport();

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -900);
    await expect(getSentMessage(page, 'Lap 1')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  return { ben, group, page };
}

test('history loads on scrolling up', async ({ server, openApp }) => {
  const { page } = await scrollToOldestMessage(server, openApp);

  await expect(getSentMessage(page, 'Lap 1')).toBeInViewport();
});

test('a new message keeps the scroll position until its button is pressed', async ({
  server,
  openApp,
}) => {
  const { ben, group, page } = await scrollToOldestMessage(server, openApp);

  await sendChat(ben, group.id, 'Anyone there?');

  const jumpButton = page.getByRole('button', { name: '1 new message' });
  await expect(jumpButton).toBeVisible();
  await expect(getSentMessage(page, 'Lap 1')).toBeInViewport();
  expect(await page.getByRole('log').getByRole('button').count()).toBeLessThan(60);
  await checkScreen(page, 'feed-new-messages');
  await jumpButton.click();
  await expect(getSentMessage(page, 'Anyone there?')).toBeInViewport();
});

test("a group's unread count rises live and clears once its feed is read", async ({
  server,
  openApp,
}) => {
  const { ana, ben, group } = await createChatGroup(server);
  await sendChat(ben, group.id, 'Morning!');
  const page = await openApp({ user: ana });
  await expect(page.getByLabel('1 unread message')).toBeVisible();

  await sendChat(ben, group.id, 'Shall we?');
  await expect(page.getByLabel('2 unread messages')).toBeVisible();
  await checkScreen(page, 'groups-unread');
  await page.getByLabel('2 unread messages').click();
  await expect(getSentMessage(page, 'Shall we?')).toBeVisible();
  await expect
    .poll(() => ana.call(feedRoutes.listFeedSummaries))
    .toMatchObject({ feeds: [{ unreadCount: 0 }] });
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByLabel(/unread message/)).toBeHidden();
});

test('a draft survives a restart', async ({ server, openApp }) => {
  const { ana, path } = await createChatGroup(server);
  const page = await openApp({ user: ana, path });
  await getComposer(page).fill('Half a thought');

  await page.reload();

  await expect(getComposer(page)).toHaveValue('Half a thought');
});

test('a group can be muted in its settings', async ({ server, openApp }) => {
  const { ben, path } = await createChatGroup(server);
  const page = await openApp({ user: ben, path: `${path}/settings` });

  await page.getByRole('switch', { name: 'Mute this group' }).click();

  await expect
    .poll(() => ben.call(feedRoutes.listFeedSummaries))
    .toMatchObject({ feeds: [{ muted: true }] });
  await expect(page.getByRole('switch', { name: 'Mute this group' })).toBeChecked();
});
