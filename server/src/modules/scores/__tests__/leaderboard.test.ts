import { groupRoutes } from '@wayfellow/core/contracts/groups';
import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { createGroup } from '../../../../../test/support/testGroups';
import { submitWalk } from '../../../../../test/support/testWalks';
import { createPair, getLeaderboard, getChallenges } from './fixtures';

test("a friend sees the walker's points and streak, and themselves on 0", async ({ server }) => {
  const { ana, ben, group } = await createPair(server);

  await submitWalk(ana, { steps: 6200 });

  expect(await getLeaderboard(ben, group, 'today')).toEqual([
    {
      rank: 1,
      userId: ana.id,
      displayName: 'Ana',
      points: 16,
      streak: 1,
      steps: 6200,
      distanceM: 4650,
      hasWeeklyPoints: false,
      previousRank: null,
      goalPercent: null,
      isAway: false,
      team: null,
    },
    {
      rank: 2,
      userId: ben.id,
      displayName: 'Ben',
      points: 0,
      streak: 0,
      steps: 0,
      distanceM: 0,
      hasWeeklyPoints: false,
      previousRank: null,
      goalPercent: null,
      isAway: false,
      team: null,
    },
  ]);
});

test('the week leaderboard adds up the days and the weekly 30', async ({ server }) => {
  const { ana, group } = await createPair(server);
  await submitWalk(ana, { steps: 25_000 });
  await server.setTime('2026-03-05T15:00Z');
  await submitWalk(ana, { steps: 15_000 });

  expect((await getLeaderboard(ana, group, 'week'))[0].points).toBe(10 + 20 + (10 + 15 + 30));
});

test("a friend's streak follows the friend's day, not the viewer's", async ({ server }) => {
  const { ana, ben, group } = await createPair(server, 'Australia/Sydney');
  await submitWalk(ana, { steps: 6000 });

  await server.setTime('2026-03-05T15:00Z');

  expect(await getLeaderboard(ben, group, 'today')).toContainEqual(
    expect.objectContaining({ userId: ana.id, points: 0, streak: 1 }),
  );
});

test("today's earlier walk counts in a group joined later that day", async ({ server }) => {
  const { ana, ben } = await createPair(server);
  await submitWalk(ana, { steps: 6200 });

  const secondGroup = await createGroup(ben, [ana], 'Evening Walkers');

  expect((await getLeaderboard(ben, secondGroup, 'today'))[0]).toMatchObject({
    userId: ana.id,
    points: 16,
  });
});

test('a leaver is off the leaderboard', async ({ server }) => {
  const { ana, ben, group } = await createPair(server);
  await submitWalk(ben, { steps: 6200 });

  await ben.request('DELETE', `/groups/${group.id}/members/${ben.id}`);

  expect(await getLeaderboard(ana, group, 'week')).toMatchObject([{ userId: ana.id }]);
});

test('rejoining starts afresh', async ({ server }) => {
  const { ana, ben, group } = await createPair(server);
  await submitWalk(ben, { steps: 6200 });
  await ben.request('DELETE', `/groups/${group.id}/members/${ben.id}`);
  await server.setTime('2026-03-05T09:00Z');

  await ben.call(groupRoutes.joinGroup, { body: { code: group.inviteCode! } });

  expect(await getLeaderboard(ana, group, 'week')).toContainEqual(
    expect.objectContaining({ userId: ben.id, points: 0, streak: 0 }),
  );
});

test('repeating evidence under new ids changes no score', async ({ server }) => {
  const { ana, group } = await createPair(server);
  const walkArbitrary = fc.record({
    steps: fc.integer({ min: 1, max: 5000 }),
    source: fc.constantFrom('health_store', 'live_session'),
    deviceSource: fc.constantFrom('Phone', 'Watch'),
  });
  const walks = fc
    .sample(walkArbitrary, { seed: 304, numRuns: 12 })
    .map((walk, hour) => ({ ...walk, start: Date.UTC(2026, 2, 4, hour) }));
  await Promise.all(walks.map((walk) => submitWalk(ana, walk)));
  const expectedChallenges = await getChallenges(ana, group);

  await Promise.all(walks.reverse().map((walk) => submitWalk(ana, walk)));

  expect(await getChallenges(ana, group)).toEqual(expectedChallenges);
});
