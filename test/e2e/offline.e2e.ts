import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { test } from '../support/browserTest';
import { checkScreen } from '../support/checkScreen';
import {
  composePhotoPost,
  createChatGroup,
  getSentMessage,
  typeAndSend,
} from '../support/feedPage';
import { listBodies, listMessages, sendChat } from '../support/testMessages';

/** From the next page load, the phone has a signal but no server. Returns a function that ends this. */
async function blockServer(page: Page, serverUrl: string) {
  let isBlocked = true;
  await page.route(`${serverUrl}/**`, (route) => (isBlocked ? route.abort() : route.continue()));
  await page.routeWebSocket(/\/ws$/, (socket) =>
    isBlocked ? socket.close() : socket.connectToServer(),
  );
  return () => {
    isBlocked = false;
  };
}

function waitForCachedText(page: Page, userId: string, text: string) {
  const readCache = (key: string) => sessionStorage.getItem(key) ?? '';
  return expect
    .poll(() => page.evaluate(readCache, `account.${userId}.queryCache`))
    .toContain(text);
}

test('acceptance 10: a message sent offline is pending, then delivered', async ({
  server,
  openApp,
}) => {
  const { ana, ben, group, path } = await createChatGroup(server);
  await sendChat(ben, group.id, 'How is the ridge?');
  const page = await openApp({ user: ana, path });
  await expect(getSentMessage(page, 'How is the ridge?')).toBeVisible();

  await page.context().setOffline(true);
  await typeAndSend(page, 'No signal up here');
  await sendChat(ben, group.id, 'Hello?');

  await expect(page.getByText('Pending')).toBeVisible();
  await expect(page.getByText('Last updated').filter({ visible: true })).toBeVisible();
  expect(await listBodies(ben, group.id)).not.toContain('No signal up here');
  await checkScreen(page, 'feed-offline');

  await page.context().setOffline(false);

  await expect(getSentMessage(page, 'No signal up here')).toBeVisible();
  await expect(getSentMessage(page, 'Hello?')).toBeVisible();
  await expect(page.getByText('Pending')).toBeHidden();
  expect(await listBodies(ben, group.id)).toEqual([
    'No signal up here',
    'Hello?',
    'How is the ridge?',
  ]);
});

test('acceptance 10: pending messages survive a restart without the server', async ({
  server,
  openApp,
}) => {
  const { ana, ben, group, path } = await createChatGroup(server);
  await sendChat(ben, group.id, 'How is the ridge?');
  const page = await openApp({ user: ana, path });
  await expect(getSentMessage(page, 'How is the ridge?')).toBeVisible();
  await waitForCachedText(page, ana.id, group.name);
  await page.context().setOffline(true);
  await typeAndSend(page, 'No signal up here');
  await composePhotoPost(page, 'But look');
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(page.getByText('Pending')).toHaveCount(2);

  const unblockServer = await blockServer(page, server.url);
  // The browser must be online to load the app, which on a phone is installed.
  await page.context().setOffline(false);
  await page.reload();

  await expect(getSentMessage(page, 'How is the ridge?')).toBeVisible();
  await expect(page.getByText('Last updated').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('Pending')).toHaveCount(2);
  await checkScreen(page, 'feed-unreachable');

  unblockServer();

  await expect(getSentMessage(page, 'But look')).toBeVisible({ timeout: 45_000 });
  expect((await listMessages(ben, group.id)).messages).toMatchObject([
    { body: 'But look', imageUrl: expect.any(String) },
    { body: 'No signal up here' },
    { body: 'How is the ridge?' },
  ]);
});

test('a message queued before a removal keeps its text on the Groups tab', async ({
  server,
  openApp,
}) => {
  const { ana, ben, group, path } = await createChatGroup(server);
  const page = await openApp({ user: ben, path });
  await expect(page.getByText('Start the conversation')).toBeVisible();
  await page.context().setOffline(true);
  await typeAndSend(page, 'See you at the gate');

  await ana.request('DELETE', `/groups/${group.id}/members/${ben.id}`);
  await page.context().setOffline(false);
  await expect(page.getByText("You're no longer in this group")).toBeVisible();
  await page.goto('/');

  await expect(page.getByRole('alert')).toContainText('See you at the gate');
  await checkScreen(page, 'groups-orphaned-write');
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText('See you at the gate')).toBeHidden();
});

test('a rejected message shows its reason and can be retried', async ({ server, openApp }) => {
  const { ana, ben, group, path } = await createChatGroup(server);
  await sendChat(ben, group.id, `https://example.com/${'ridge'.repeat(15)}`);
  const page = await openApp({ user: ana, path });
  // The server rejects the first attempt, whose body is replaced on the way.
  const postData = { id: randomUUID(), kind: 'chat', body: 'a\0' };
  await page.route('**/messages', (route) =>
    route.continue(route.request().method() === 'POST' ? { postData } : {}),
  );

  await typeAndSend(page, 'Meet at the gate');

  await expect(page.getByRole('alert')).toContainText("can't be saved");
  await checkScreen(page, 'feed-rejected');
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(getSentMessage(page, 'Meet at the gate')).toBeVisible();
});
