import { expect } from '@playwright/test';
import { feedRoutes } from '@wayfellow/core/contracts/feed';
import { setBrowserTime, setDeviceState, test } from '../support/browserTest';
import { checkScreen } from '../support/checkScreen';
import { createChatGroup, getComposer, getSentMessage, typeAndSend } from '../support/feedPage';
import { sendChat } from '../support/testMessages';

test('a reply shows its quote until the quoted message is deleted', async ({ server, openApp }) => {
  const { ana, ben, group, path } = await createChatGroup(server);
  const message = await sendChat(ben, group.id, 'Who is up for the river loop on Saturday?');
  const page = await openApp({ user: ana, path });
  await getSentMessage(page, message.body).click();
  await checkScreen(page, 'chat-menu');
  await page.getByRole('button', { name: 'Reply' }).click();
  await checkScreen(page, 'chat-replying');
  await typeAndSend(page, 'Count me in');
  await expect(page.getByRole('log').getByText(message.body)).toHaveCount(2);
  await checkScreen(page, 'chat-reply');

  await ben.call(feedRoutes.deleteMessage, { params: message });

  await expect(page.getByText('Message not available')).toBeVisible();
  await expect(page.getByText(message.body)).toHaveCount(0);
});

test("the owner's pin shows to a member", async ({ server, openApp }) => {
  const { ana, ben, group, path } = await createChatGroup(server);
  const { body } = await sendChat(
    ana,
    group.id,
    '@Ben we meet at nine. The route is at example.com/river-loop.',
  );
  const [ownerPage, memberPage] = [
    await openApp({ user: ana, path }),
    await openApp({ user: ben, path }),
  ];

  await ownerPage.getByRole('log').getByText('@Ben', { exact: true }).click();
  await ownerPage.getByRole('button', { name: 'Pin for everyone' }).click();

  await expect(memberPage.getByRole('button', { name: `Pinned: ${body}` })).toBeVisible();
  await checkScreen(memberPage, 'chat-pinned');
});

test('the pin opens after an offline restart past midnight', async ({ server, openApp }) => {
  const { ana, ben, group, path } = await createChatGroup(server);
  const { id, body } = await sendChat(ana, group.id, 'We meet at nine');
  await ana.call(feedRoutes.setPinnedMessage, { params: group, body: { messageId: id } });
  const page = await openApp({ user: ben, path });
  await page.waitForFunction(() => Object.values(sessionStorage).join().includes('"pin"'));
  await setDeviceState(page, 'airplaneMode', true);
  await setBrowserTime(server, [page], '2026-03-05T07:00:00Z');
  await page.reload();

  await page.getByRole('button', { name: `Pinned: ${body}` }).click();

  await expect(page.getByRole('dialog').getByText(body)).toBeVisible();
});

test('a link in a message opens, without the full stop after it', async ({ server, openApp }) => {
  const { ana, ben, group, path } = await createChatGroup(server);
  await sendChat(ben, group.id, `Read ${server.url}/rules.`);
  const page = await openApp({ user: ana, path });

  await page.getByRole('log').getByText(`${server.url}/rules`, { exact: true }).click();

  await expect
    .poll(() =>
      page
        .context()
        .pages()
        .map((openPage) => openPage.url()),
    )
    .toContain(`${server.url}/rules`);
});

test("a completed mention stands out in the friend's unread mark", async ({ server, openApp }) => {
  const { ana, ben, path } = await createChatGroup(server);
  const [page, friendPage] = [await openApp({ user: ana, path }), await openApp({ user: ben })];

  await getComposer(page).fill('Coming, @b');
  await page.getByRole('button', { name: '@Ben' }).click();
  await page.getByRole('button', { name: 'Send', exact: true }).click();

  await expect(friendPage.getByRole('img', { name: 'You were mentioned' })).toBeVisible();
});
