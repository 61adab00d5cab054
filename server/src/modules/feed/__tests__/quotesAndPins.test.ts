import { randomUUID } from 'node:crypto';
import { dataRightsRoutes } from '@wayfellow/core/contracts/dataRights';
import { feedRoutes } from '@wayfellow/core/contracts/feed';
import { safetyRoutes } from '@wayfellow/core/contracts/safety';
import { describe, expect } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { createGroup } from '../../../../../test/support/testGroups';
import { sendChat } from '../../../../../test/support/testMessages';
import { sendPhotoPost } from '../../../../../test/support/testPhotoPosts';
import type { TestServer } from '../../../../../test/support/testServer';
import { openTestSocket } from '../../../../../test/support/testSocket';
import { createUser, type TestUser } from '../../../../../test/support/testUsers';

function sendReply(author: TestUser, groupId: string, replyToId: string) {
  return author.call(feedRoutes.sendMessage, {
    params: { id: groupId },
    body: { id: randomUUID(), kind: 'chat', body: 'Yes', replyToId },
  });
}

/** Cleo's message, which Ana has pinned and Ben has answered. */
async function setUpThread(server: TestServer) {
  const [ana, ben, cleo] = await Promise.all(
    ['Ana', 'Ben', 'Cleo'].map((name) => createUser(server, name)),
  );
  const group = await createGroup(ana, [ben, cleo]);
  const message = await sendChat(cleo, group.id, 'Walk at noon?');
  await ana.call(feedRoutes.setPinnedMessage, { params: group, body: { messageId: message.id } });
  return { ana, ben, cleo, group, message, reply: await sendReply(ben, group.id, message.id) };
}

test('a reply quotes its message', async ({ server }) => {
  const { message, reply } = await setUpThread(server);

  expect(reply.replyTo).toMatchObject({
    id: message.id,
    body: 'Walk at noon?',
    authorName: 'Cleo',
  });
});

test('a new pin replaces the earlier one', async ({ server }) => {
  const { ana, ben, group, reply } = await setUpThread(server);

  await ana.call(feedRoutes.setPinnedMessage, { params: group, body: { messageId: reply.id } });

  expect(await ben.call(feedRoutes.getPinnedMessage, { params: group })).toEqual({
    message: reply,
  });
});

const REMOVALS: Record<
  string,
  (thread: Awaited<ReturnType<typeof setUpThread>>) => Promise<unknown>
> = {
  deleted: ({ cleo, message }) => cleo.call(feedRoutes.deleteMessage, { params: message }),
  'erased with its account': ({ cleo }) =>
    cleo.call(dataRightsRoutes.deleteMe, { query: { eraseMessages: 'true' } }),
  blocked: ({ ana, cleo }) => ana.call(safetyRoutes.blockUser, { params: { userId: cleo.id } }),
  async hidden({ ana, ben, cleo, group, message }) {
    await ben.call(safetyRoutes.createReport, {
      body: { groupId: group.id, targetUserId: cleo.id, messageId: message.id, reason: 'spam' },
    });
    const { openCases } = await ana.call(safetyRoutes.getReviewInbox, { params: group });
    await ana.call(safetyRoutes.reviewCase, { params: openCases[0], body: { action: 'hide' } });
  },
};

describe.each(Object.entries(REMOVALS))('text that is %s', (_name, removeText) => {
  test('shows through neither a quote nor a pin', async ({ server }) => {
    const thread = await setUpThread(server);
    const { ana, group } = thread;

    await removeText(thread);

    const { messages } = await ana.call(feedRoutes.listMessages, { params: group, query: {} });
    expect(messages[0].replyTo).toMatchObject({ body: null, authorName: null });
    expect(await ana.call(feedRoutes.getPinnedMessage, { params: group })).toEqual({
      message: null,
    });
  });
});

test('catching up after a deletion includes the reply', async ({ server }) => {
  const thread = await setUpThread(server);
  const { ana, group, reply } = thread;

  await REMOVALS.deleted(thread);

  const { messages } = await ana.call(feedRoutes.listMessages, {
    params: group,
    query: { since: reply.changedAt },
  });
  expect(messages.at(-1)).toMatchObject({ id: reply.id, replyTo: { body: null } });
});

test("a blocker's socket gets a reply without its quote", async ({ server }) => {
  const thread = await setUpThread(server);
  await REMOVALS.blocked(thread);
  const socket = await openTestSocket(thread.ana, thread.group.id);

  await sendReply(thread.ben, thread.group.id, thread.message.id);

  expect(await socket.waitForEvent('message.new')).toMatchObject({
    body: 'Yes',
    replyTo: { body: null },
  });
});

test("another group's message cannot be quoted", async ({ server }) => {
  const { ben, message } = await setUpThread(server);
  const otherGroup = await createGroup(ben);

  await expect(sendReply(ben, otherGroup.id, message.id)).rejects.toMatchObject({ status: 404 });
});

test('a photo needs no text', async ({ server }) => {
  const { ben, group } = await setUpThread(server);

  expect(await sendPhotoPost(ben, group.id, '')).toMatchObject({
    body: '',
    imageUrl: expect.any(String),
  });
});

test('a message with nothing visible is refused', async ({ server }) => {
  const { ben, group } = await setUpThread(server);

  await expect(sendChat(ben, group.id, '\u200B\u3164')).rejects.toMatchObject({ status: 422 });
});
