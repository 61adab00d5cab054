import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import { cheerRoutes } from '@wayfellow/core/contracts/cheers';
import { feedRoutes } from '@wayfellow/core/contracts/feed';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { homeRoutes } from '@wayfellow/core/contracts/home';
import { imageRoutes } from '@wayfellow/core/contracts/images';
import { safetyRoutes } from '@wayfellow/core/contracts/safety';
import { scoreRoutes, type LeaderboardPeriod } from '@wayfellow/core/contracts/scores';
import { MAX_OVERVIEW_FRIENDS } from '@wayfellow/core/overview';
import { describe, expect, vi } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { createGroup } from '../../../../../test/support/testGroups';
import { sendChat } from '../../../../../test/support/testMessages';
import { createSeason, saveWeighIn, setGoal } from '../../../../../test/support/testSeasons';
import type { TestServer } from '../../../../../test/support/testServer';
import { createUser, type TestUser } from '../../../../../test/support/testUsers';
import { submitWalk } from '../../../../../test/support/testWalks';

async function setUpGroup(server: TestServer) {
  const users = await Promise.all(
    ['Ana', 'Ben', 'Cleo', 'Dev'].map((name) => createUser(server, name)),
  );
  const [ana, ben, cleo, dev] = users;
  return { users, ana, ben, cleo, dev, group: await createGroup(ana, [ben, cleo, dev]) };
}

async function readFirstGroup(user: TestUser) {
  return (await user.call(homeRoutes.getOverview)).groups[0];
}

async function expectLeaderboardRanks(users: TestUser[], id: string, period: LeaderboardPeriod) {
  const { rows } = await users[0].call(scoreRoutes.getLeaderboard, {
    params: { id },
    query: { period },
  });
  expect(new Set(rows.map(({ rank }) => rank)).size).toBeGreaterThan(2);
  for (const user of users) {
    const { rank, points } = rows.find(({ userId }) => userId === user.id)!;
    expect((await readFirstGroup(user)).standing).toMatchObject({
      rank,
      points,
      memberCount: rows.length,
    });
  }
}

test("each part of Home equals its own route's response", async ({ server }) => {
  const { ana, ben, group } = await setUpGroup(server);
  await submitWalk(ana, { steps: 6200 });
  await sendChat(ben, group.id, 'Morning!');
  await ben.call(cheerRoutes.sendCheer, { params: { id: group.id, userId: ana.id } });

  const home = await ana.call(homeRoutes.getHome);

  expect(home).toEqual({
    user: await ana.call(accountRoutes.getMe),
    ...(await ana.call(groupRoutes.listGroups)),
    ...(await ana.call(feedRoutes.listFeedSummaries)),
    ...(await ana.call(imageRoutes.listProfilePhotos)),
    cheers: await ana.call(cheerRoutes.getCheers),
    overview: await ana.call(homeRoutes.getOverview),
  });
  expect(home.overview.groups[0].challenges).toEqual(
    await ana.call(scoreRoutes.getChallenges, { params: { id: group.id } }),
  );
});

test('Home takes one statement after the access check, with 20 groups and teams', async ({
  server,
}) => {
  const ana = await createUser(server, 'Ana');
  const teams = [
    { name: 'Foxes', userIds: [ana.id] },
    { name: 'Owls', userIds: [] },
  ];
  for (let index = 0; index < 20; index += 1) {
    const group = await createGroup(ana, [], `Group ${index}`);
    await createSeason(ana, group.id, { type: 'championship', teams });
  }
  await server.setTime(server.clock.now());
  const querySpy = vi.spyOn(server.db.$client, 'query');

  await ana.call(homeRoutes.getHome);

  const names = querySpy.mock.calls.map(([query]) => query.name);
  expect(names.filter((name) => name !== 'publish_events')).toEqual(['find_caller', 'get_home']);
});

describe('the standing', () => {
  test("equals the week's leaderboard, ties included", async ({ server }) => {
    const { users, ana, ben, cleo, group } = await setUpGroup(server);
    await submitWalk(ana, { steps: 3000 });
    await submitWalk(ben, { steps: 3500 });
    await submitWalk(cleo, { steps: 8000 });

    await expectLeaderboardRanks(users, group.id, 'week');
    expect((await readFirstGroup(ana)).standing).toMatchObject({
      season: null,
      endDate: '2026-03-08',
    });
  });

  test("equals a running championship's leaderboard, across weeks and after a rejoin", async ({
    server,
  }) => {
    const { users, ana, ben, cleo, group } = await setUpGroup(server);
    const { id, endDate } = await createSeason(ana, group.id, {
      type: 'championship',
      name: 'Spring',
    });
    await submitWalk(ana, { steps: 9000 });
    await submitWalk(cleo, { steps: 12_000 });
    await cleo.call(groupRoutes.removeMember, { params: { id: group.id, userId: cleo.id } });
    await server.setTime('2026-03-09T15:00:00Z');
    await cleo.call(groupRoutes.joinGroup, { body: { code: group.inviteCode! } });
    await submitWalk(ben, { steps: 4000 });

    await expectLeaderboardRanks(users, group.id, 'season');
    expect((await readFirstGroup(ana)).standing).toMatchObject({
      season: { id, name: 'Spring' },
      endDate,
      rank: 1,
    });
  });

  test.for([
    ['before its first day', '2026-03-04T15:00:00Z'],
    ['after its last day', '2026-04-02T15:00:00Z'],
  ])('ignores a championship %s', async ([, instant], { server }) => {
    const { ana, group } = await setUpGroup(server);
    await createSeason(ana, group.id, { type: 'championship', startDate: '2026-03-05' });

    await server.setTime(instant);

    expect((await readFirstGroup(ana)).standing.season).toBeNull();
  });

  test('names the nearest member with more points', async ({ server }) => {
    const { ana, ben, cleo } = await setUpGroup(server);
    await submitWalk(ben, { steps: 9000 });
    await submitWalk(cleo, { steps: 2000 });

    expect((await readFirstGroup(ana)).standing.rival).toEqual({ displayName: 'Cleo', points: 2 });
  });
});

test('a Weight Journey changes nothing', async ({ server }) => {
  const { ana, group } = await setUpGroup(server);
  const expectedOverview = await ana.call(homeRoutes.getOverview);

  const journey = await createSeason(ana, group.id, { type: 'weight_journey' });
  await setGoal(ana, journey.id);
  await saveWeighIn(ana, journey.id, 81);

  expect(await ana.call(homeRoutes.getOverview)).toEqual(expectedOverview);
});

test('a blocked member keeps their rank, and loses their name, ring and message', async ({
  server,
}) => {
  const { ana, ben, cleo, group } = await setUpGroup(server);
  await submitWalk(ben, { steps: 3000 });
  await sendChat(cleo, group.id, 'Earlier');
  await sendChat(ben, group.id, 'Later');

  await ana.call(safetyRoutes.blockUser, { params: { userId: ben.id } });

  const overview = await readFirstGroup(ana);
  expect(overview).toMatchObject({
    standing: { rank: 2, memberCount: 4, rival: { displayName: null, points: 3 } },
    latestMessage: { body: 'Earlier' },
  });
  expect(JSON.stringify(overview)).not.toMatch(new RegExp(`Ben|${ben.id}`));
});

test("friends are the most active others, with today's figure only", async ({ server }) => {
  const { ana, ben, dev, group } = await setUpGroup(server);
  for (let index = 0; index < MAX_OVERVIEW_FRIENDS; index += 1) {
    const user = await createUser(server, `Walker ${index}`);
    await user.call(groupRoutes.joinGroup, { body: { code: group.inviteCode! } });
  }
  await submitWalk(ben, { steps: 9000 });
  await server.setTime('2026-03-05T15:00:00Z');
  await submitWalk(ana, { steps: 5000 });
  await submitWalk(dev, { steps: 2500 });

  const { friends } = await readFirstGroup(ana);

  expect(friends).toHaveLength(MAX_OVERVIEW_FRIENDS);
  expect(friends.slice(0, 2)).toMatchObject([
    { userId: dev.id, value: 2500 },
    { userId: ben.id, value: 0 },
  ]);
});

describe('the latest message', () => {
  test('skips highlights', async ({ server }) => {
    const { ana, group } = await setUpGroup(server);
    await server.setTime('2026-03-04T16:00:00Z');
    const { messages } = await ana.call(feedRoutes.listMessages, {
      params: { id: group.id },
      query: {},
    });

    expect(messages[0].kind).toBe('highlight');
    expect((await readFirstGroup(ana)).latestMessage).toBeNull();
  });

  test('skips a deleted message', async ({ server }) => {
    const { ana, ben, group } = await setUpGroup(server);
    await sendChat(ben, group.id, 'Kept');
    const { id } = await sendChat(ben, group.id, 'Deleted');

    await ben.call(feedRoutes.deleteMessage, { params: { id } });

    expect((await readFirstGroup(ana)).latestMessage).toMatchObject({
      authorName: 'Ben',
      body: 'Kept',
    });
  });

  test('skips a message that reports have hidden', async ({ server }) => {
    const { ana, ben, cleo, dev, group } = await setUpGroup(server);
    const { id: messageId } = await sendChat(ben, group.id, 'Buy now');

    for (const user of [ana, cleo, dev]) {
      await user.call(safetyRoutes.createReport, {
        body: { groupId: group.id, messageId, targetUserId: ben.id, reason: 'spam' },
      });
    }

    expect((await readFirstGroup(ana)).latestMessage).toBeNull();
  });

  test('has no text if the word filter matched', async ({ server }) => {
    const { ana, ben, group } = await setUpGroup(server);

    await sendChat(ben, group.id, 'What a shit day');

    expect((await readFirstGroup(ana)).latestMessage).toMatchObject({
      authorName: 'Ben',
      body: null,
    });
  });
});
