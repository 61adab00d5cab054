import { randomUUID } from 'node:crypto';
import { feedRoutes, MAX_UNREAD_COUNT } from '@wayfellow/core/contracts/feed';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/feedTest';
import { sendChat } from '../../../../../test/support/testMessages';
import { createUser, type TestUser } from '../../../../../test/support/testUsers';
import { messages } from '../../../db/schema';

async function getSummary(user: TestUser) {
  return (await user.call(feedRoutes.listFeedSummaries)).feeds[0]!;
}

function updatePreferences(
  user: TestUser,
  id: string,
  body: { muted?: boolean; readUpTo?: string },
) {
  return user.call(feedRoutes.updateFeedPreferences, { params: { id }, body });
}

test('own, deleted and blocked messages are not unread', async ({
  server,
  ana,
  ben,
  cleo,
  group,
}) => {
  server.clock.setTime(server.clock.now() + 1000);
  const unread = await sendChat(ana, group.id, 'Unread');
  await ana.request('DELETE', `/messages/${(await sendChat(ana, group.id, 'Deleted')).id}`);
  await sendChat(ben, group.id, 'Own');
  await sendChat(cleo, group.id, 'Blocked');
  await ben.request('PUT', `/blocks/${cleo.id}`);

  expect(await getSummary(ben)).toMatchObject({ unreadCount: 1, latestUnreadAt: unread.createdAt });
});

test('messages from before joining are not unread', async ({ server, ana, group }) => {
  await sendChat(ana, group.id, 'Earlier');
  server.clock.setTime(server.clock.now() + 1000);
  const dan = await createUser(server, 'Dan');
  await dan.call(groupRoutes.joinGroup, { body: { code: group.inviteCode! } });

  expect(await getSummary(dan)).toMatchObject({ unreadCount: 0, latestUnreadAt: null });
});

test('the read marker never moves back', async ({ ana, ben, group }) => {
  const first = await sendChat(ana, group.id, '1');
  const second = await sendChat(ana, group.id, '2');

  await updatePreferences(ben, group.id, { readUpTo: second.createdAt });
  await updatePreferences(ben, group.id, { readUpTo: first.createdAt });

  expect(await getSummary(ben)).toMatchObject({ unreadCount: 0, readUpTo: second.createdAt });
});

test('a read marker in the future does not cover later messages', async ({ ana, ben, group }) => {
  await sendChat(ana, group.id, '1');
  await updatePreferences(ben, group.id, { readUpTo: '2100-01-01T00:00:00Z' });
  await sendChat(ana, group.id, '2');

  expect((await getSummary(ben)).unreadCount).toBe(1);
});

test('muting survives marking as read and is per member', async ({ ana, ben, group }) => {
  const { createdAt } = await sendChat(ana, group.id, '1');

  await updatePreferences(ben, group.id, { muted: true });
  await updatePreferences(ben, group.id, { readUpTo: createdAt });

  expect([(await getSummary(ben)).muted, (await getSummary(ana)).muted]).toEqual([true, false]);
});

test('the unread count is capped', async ({ server, ana, ben, group }) => {
  await sendChat(ana, group.id, 'Hi');
  const [row] = await server.db.select().from(messages);
  await server.db.insert(messages).values(
    Array.from({ length: MAX_UNREAD_COUNT + 5 }, (_, index) => ({
      ...row,
      id: randomUUID(),
      createdAt: new Date(server.clock.now() + index + 1),
    })),
  );

  expect((await getSummary(ben)).unreadCount).toBe(MAX_UNREAD_COUNT);
});
