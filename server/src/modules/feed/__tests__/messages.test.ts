import { randomUUID } from 'node:crypto';
import { feedRoutes } from '@wayfellow/core/contracts/feed';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/feedTest';
import { createGroup } from '../../../../../test/support/testGroups';
import { uploadImage } from '../../../../../test/support/testImages';
import {
  listBodies,
  listMessages,
  sendChat,
  sendReaction,
} from '../../../../../test/support/testMessages';
import { startTestServer } from '../../../../../test/support/testServer';
import { createUser, type TestUser } from '../../../../../test/support/testUsers';

function sendPost(user: TestUser, groupId: string, imageId: string, id: string = randomUUID()) {
  const body = { id, kind: 'post', body: 'The view', imageId } as const;
  return user.call(feedRoutes.sendMessage, { params: { id: groupId }, body });
}

test('the response to a send equals what another member lists', async ({ ana, ben, group }) => {
  const message = await sendChat(ana, group.id, '  <b>Hej</b> 👋 ');

  expect(message).toMatchObject({ body: '<b>Hej</b> 👋', authorId: ana.id, authorName: 'Ana' });
  expect(await listMessages(ben, group.id)).toEqual({ messages: [message], hasMore: false });
});

test('concurrent sends of one id store one message', async ({ ana, group }) => {
  const id = randomUUID();

  const responses = await Promise.all([1, 2, 3].map(() => sendChat(ana, group.id, 'Once', id)));

  const { messages } = await listMessages(ana, group.id);
  expect(responses).toEqual([...messages, ...messages, ...messages]);
});

test("reusing another member's message id is a conflict", async ({ ana, ben, group }) => {
  const { id } = await sendChat(ana, group.id, 'Mine');

  await expect(sendChat(ben, group.id, 'Theirs', id)).rejects.toMatchObject({ status: 409 });
});

test('a body has 1 to 1,000 code points and no NUL', async ({ ana, group }) => {
  await expect(sendChat(ana, group.id, '🥾'.repeat(1000))).resolves.toBeDefined();
  for (const body of [' \n ', 'a'.repeat(1001), 'a\0b']) {
    await expect(sendChat(ana, group.id, body)).rejects.toMatchObject({ status: 422 });
  }
});

test('before pages through history, newest first', async ({ ana, group }) => {
  for (const body of ['1', '2', '3']) await sendChat(ana, group.id, body);

  const firstPage = await listMessages(ana, group.id, { limit: 2 });
  const before = firstPage.messages.at(-1)!.createdAt;
  const secondPage = await listMessages(ana, group.id, { limit: 2, before });

  expect(firstPage).toMatchObject({ messages: [{ body: '3' }, { body: '2' }], hasMore: true });
  expect(secondPage).toMatchObject({ messages: [{ body: '1' }], hasMore: false });
});

test('an invalid page query gets 422', async ({ ana, group }) => {
  const instant = '2026-01-01T00:00:00Z';
  for (const query of ['limit=0', 'limit=201', 'since=now', `since=${instant}&before=${instant}`]) {
    const { status } = await ana.request('GET', `/groups/${group.id}/messages?${query}`);
    expect(status, query).toBe(422);
  }
});

test('since lists changes to old messages in the order of change', async ({ ana, group }) => {
  const first = await sendChat(ana, group.id, '1');
  const second = await sendChat(ana, group.id, '2');
  await sendChat(ana, group.id, '3');
  await sendReaction(ana, first.id, '🔥');

  expect(await listBodies(ana, group.id, { since: second.changedAt })).toEqual(['3', '1']);
});

test('changedAt rises when the clock goes back', async ({ server, ana, group }) => {
  const first = await sendChat(ana, group.id, '1');
  server.clock.setTime(server.clock.now() - 5000);
  await sendChat(ana, group.id, '2');

  expect(await listBodies(ana, group.id, { since: first.changedAt })).toEqual(['2']);
});

test('a reader that follows since during concurrent sends misses none', async ({
  ana,
  ben,
  group,
}) => {
  let isSending = true;
  const sends = Promise.all(
    Array.from({ length: 100 }, (_, index) => sendChat(ana, group.id, String(index))),
  ).finally(() => (isSending = false));
  const readIds: string[] = [];
  let since = new Date(0).toISOString();
  async function readChanges() {
    const { messages } = await listMessages(ben, group.id, { since, limit: 200 });
    readIds.push(...messages.map(({ id }) => id));
    since = messages.at(-1)?.changedAt ?? since;
  }

  while (isSending) await readChanges();
  await readChanges();

  expect(readIds.sort()).toEqual((await sends).map(({ id }) => id).sort());
});

test("a second reaction replaces the member's first", async ({ ana, ben, group }) => {
  const { id } = await sendChat(ana, group.id, 'Done');
  await sendReaction(ben, id, '👍');

  const { reactions } = await sendReaction(ben, id, '🔥');

  expect(reactions).toEqual([{ userId: ben.id, displayName: 'Ben', emoji: '🔥' }]);
});

test("removing a reaction leaves the others'", async ({ ana, ben, group }) => {
  const { id } = await sendChat(ana, group.id, 'Done');
  await Promise.all([sendReaction(ana, id, '👍'), sendReaction(ben, id, '👍')]);

  const { reactions } = await ben.call(feedRoutes.deleteReaction, { params: { id } });

  expect(reactions).toMatchObject([{ userId: ana.id }]);
});

test('a reaction is exactly one emoji', async ({ ana, group }) => {
  const { id } = await sendChat(ana, group.id, 'Done');
  for (const emoji of ['❤️', '👍🏽', '🚶🏿‍♀️', '🇸🇪', '1️⃣']) {
    await expect(sendReaction(ana, id, emoji)).resolves.toMatchObject({ reactions: [{ emoji }] });
  }
  for (const text of ['', 'like', '👍👍', '1']) {
    await expect(sendReaction(ana, id, text)).rejects.toMatchObject({ status: 422 });
  }
});

test('only the author can delete a message', async ({ ana, ben, group }) => {
  const { id } = await sendChat(ben, group.id, 'Mine');

  expect((await ana.request('DELETE', `/messages/${id}`)).status).toBe(403);
});

test('a deleted message leaves history and reaches since without content', async ({
  ana,
  group,
}) => {
  const { id, changedAt } = await sendChat(ana, group.id, 'Oops');

  await ana.call(feedRoutes.deleteMessage, { params: { id } });

  expect(await listBodies(ana, group.id)).toEqual([]);
  const { messages } = await listMessages(ana, group.id, { since: changedAt });
  expect(messages).toMatchObject([{ id, erased: true, body: '' }]);
});

test('repeating a photo post returns the first result', async ({ ana, group }) => {
  const { id: imageId } = await uploadImage(ana, group.id);
  const post = await sendPost(ana, group.id, imageId);

  expect(post).toMatchObject({ imageUrl: `/images/${imageId}`, imageAspectRatio: 4 / 3 });
  expect(await sendPost(ana, group.id, imageId, post.id)).toEqual(post);
});

test("a post with another member's upload is rejected and not stored", async ({
  ana,
  ben,
  group,
}) => {
  const { id: imageId } = await uploadImage(ana, group.id);

  await expect(sendPost(ben, group.id, imageId)).rejects.toMatchObject({ status: 422 });
  expect(await listBodies(ana, group.id)).toEqual([]);
});

test('deleting a post deletes its photo', async ({ ana, group }) => {
  const post = await sendPost(ana, group.id, (await uploadImage(ana, group.id)).id);

  await ana.call(feedRoutes.deleteMessage, { params: { id: post.id } });

  expect((await ana.request('GET', post.imageUrl!)).status).toBe(404);
});

test('the message rate limit applies per member', async ({ onTestFinished }) => {
  const server = await startTestServer({ settings: { MESSAGES_PER_MINUTE: '1' } });
  onTestFinished(server.stop);
  const [ana, ben] = [await createUser(server, 'Ana'), await createUser(server, 'Ben')];
  const group = await createGroup(ana, [ben]);
  await sendChat(ana, group.id, '1');

  await expect(sendChat(ana, group.id, '2')).rejects.toMatchObject({ status: 429 });
  await expect(sendChat(ben, group.id, '3')).resolves.toMatchObject({ body: '3' });
});
