import { cheerRoutes } from '@wayfellow/core/contracts/cheers';
import { feedRoutes } from '@wayfellow/core/contracts/feed';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/feedTest';
import { createGroup } from '../../../../../test/support/testGroups';
import { sendCheer } from '../../../../../test/support/testMotivation';
import { openTestSocket } from '../../../../../test/support/testSocket';
import { createUser, type TestUser } from '../../../../../test/support/testUsers';
import { cheers } from '../../../db/schema';
import { exportMotivationData } from '../userData';

async function listReceived(user: TestUser) {
  return (await user.call(cheerRoutes.getCheers)).received;
}

test('a cheer is announced to its recipient alone', async ({ ana, ben, cleo, group }) => {
  const benSocket = await openTestSocket(ben, group.id);
  const cleoSocket = await openTestSocket(cleo, group.id);

  await sendCheer(ana, group, ben);

  expect(await benSocket.waitForEvent('cheer.received')).toEqual({ groupId: group.id });
  await cleoSocket.drainFrames();
  expect(cleoSocket.getEvents('cheer.received')).toEqual([]);
});

test('concurrent cheers on one date count once, across groups too', async ({ ana, ben, group }) => {
  const secondGroup = await createGroup(ana, [ben], 'Second Group');

  await Promise.all([group, group, secondGroup].map((target) => sendCheer(ana, target, ben)));

  expect(await listReceived(ben)).toMatchObject([{ displayName: 'Ana', count: 1 }]);
  expect((await ana.call(cheerRoutes.getCheers)).cheeredUserIds).toEqual([ben.id]);
});

test("the sender's own midnight allows another cheer", async ({ server, ben }) => {
  const kenji = await createUser(server, 'Kenji', { timeZone: 'Asia/Tokyo' });
  const group = await createGroup(kenji, [ben]);
  await server.setTime('2026-03-05T14:59:00Z');
  await sendCheer(kenji, group, ben);

  await server.setTime('2026-03-05T15:00:00Z');
  await sendCheer(kenji, group, ben);

  expect(await listReceived(ben)).toMatchObject([{ count: 2 }]);
});

test('dismissing keeps a cheer that was sent later', async ({ server, ana, ben, cleo, group }) => {
  await sendCheer(ana, group, ben);
  const [firstCheer] = await listReceived(ben);
  await server.setTime('2026-03-04T15:01:00Z');
  await sendCheer(cleo, group, ben);

  await ben.call(cheerRoutes.dismissCheers, { body: { upTo: firstCheer!.lastSentAt } });

  expect(await listReceived(ben)).toMatchObject([{ displayName: 'Cleo' }]);
});

test('cheering oneself gets 422', async ({ ana, group }) => {
  await expect(sendCheer(ana, group, ana)).rejects.toMatchObject({ status: 422 });
});

test('cheering someone outside the group gets 404', async ({ server, ana, group }) => {
  const stranger = await createUser(server, 'Dev');

  await expect(sendCheer(ana, group, stranger)).rejects.toMatchObject({ status: 404 });
});

test("a blocked member's cheer is not announced", async ({ ana, ben, cleo, group }) => {
  const secondGroup = await createGroup(ana, [ben], 'Second Group');
  await ben.request('PUT', `/blocks/${cleo.id}`);
  const benSocket = await openTestSocket(ben, group.id);

  await sendCheer(cleo, group, ben);
  await sendCheer(ana, secondGroup, ben);

  expect(await benSocket.waitForEvent('cheer.received')).toEqual({ groupId: secondGroup.id });
});

test("a blocked member's cheer appears sent, and stays hidden after an unblock", async ({
  ben,
  cleo,
  group,
}) => {
  await ben.request('PUT', `/blocks/${cleo.id}`);
  await sendCheer(cleo, group, ben);

  await ben.request('DELETE', `/blocks/${cleo.id}`);

  expect((await cleo.call(cheerRoutes.getCheers)).cheeredUserIds).toEqual([ben.id]);
  expect(await listReceived(ben)).toEqual([]);
});

test('a block hides an earlier cheer', async ({ ben, cleo, group }) => {
  await sendCheer(cleo, group, ben);

  await ben.request('PUT', `/blocks/${cleo.id}`);

  expect(await listReceived(ben)).toEqual([]);
});

test('a blocker cannot cheer the blocked member', async ({ ben, cleo, group }) => {
  await ben.request('PUT', `/blocks/${cleo.id}`);

  await expect(sendCheer(ben, group, cleo)).rejects.toMatchObject({ code: 'member_blocked' });
});

test('a hidden cheer is exported to its sender only, with no sign of the block', async ({
  server,
  ben,
  cleo,
  group,
}) => {
  await ben.request('PUT', `/blocks/${cleo.id}`);

  await sendCheer(cleo, group, ben);

  expect(await exportMotivationData(server.context, ben.id)).toEqual({
    cheers: [],
    earnedBadges: [],
    personalRecords: [],
  });
  expect(await exportMotivationData(server.context, cleo.id)).toEqual({
    earnedBadges: [],
    personalRecords: [],
    cheers: [{ groupId: group.id, direction: 'sent', sentAt: expect.any(Date) }],
  });
});

test('in a muted group a cheer waits without an announcement', async ({
  ana,
  ben,
  cleo,
  group,
}) => {
  const secondGroup = await createGroup(ana, [ben], 'Second Group');
  const mute = { params: { id: group.id }, body: { muted: true } };
  await ben.call(feedRoutes.updateFeedPreferences, mute);
  const benSocket = await openTestSocket(ben, group.id);

  await sendCheer(cleo, group, ben);
  await sendCheer(ana, secondGroup, ben);

  expect(await benSocket.waitForEvent('cheer.received')).toEqual({ groupId: secondGroup.id });
  expect(await listReceived(ben)).toHaveLength(2);
});

test.for(['sender', 'recipient'] as const)(
  'a cheer disappears when its %s leaves the group',
  async (role, { ben, cleo, group }) => {
    await sendCheer(cleo, group, ben);
    const leaver = { sender: cleo, recipient: ben }[role];

    await leaver.request('DELETE', `/groups/${group.id}/members/${leaver.id}`);

    expect(await listReceived(ben)).toEqual([]);
  },
);

test('deleting an account erases its sent and received cheers', async ({
  server,
  ana,
  ben,
  group,
}) => {
  await Promise.all([sendCheer(ana, group, ben), sendCheer(ben, group, ana)]);

  await ben.request('DELETE', '/me');

  expect(await server.db.$count(cheers)).toBe(0);
});

test.for([
  { time: '2026-04-03T15:00:00Z', expectedCount: 1 },
  { time: '2026-04-03T15:00:01Z', expectedCount: 0 },
])(
  'a cheer is kept for 30 days: $expectedCount at $time',
  async ({ time, expectedCount }, { server, ana, ben, group }) => {
    await sendCheer(ana, group, ben);

    await server.setTime(time);

    expect(await server.db.$count(cheers)).toBe(expectedCount);
  },
);
