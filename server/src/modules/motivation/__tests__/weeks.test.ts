import { goalRoutes } from '@wayfellow/core/contracts/goals';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { motivationRoutes } from '@wayfellow/core/contracts/motivation';
import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import { listDates } from '@wayfellow/core/dates';
import { expect } from 'vitest';
import { repeatSteps } from '../../../../../test/support/testStepHistory';
import { createUser } from '../../../../../test/support/testUsers';
import { submitWalk } from '../../../../../test/support/testWalks';
import { test } from './friendsTest';

const { getMostImproved, getRecap, startTrail } = motivationRoutes;

test('going from 3,000 to 4,500 beside a steady 15,000 is recognised, and earns no extra points', async ({
  server,
  friends,
}) => {
  const { ana, ben, params } = friends;
  for (const date of listDates('2026-03-09', '2026-03-22')) {
    await server.setTime(`${date}T20:00:00Z`);
    await Promise.all([
      submitWalk(ana, { steps: date < '2026-03-16' ? 3000 : 4500 }),
      submitWalk(ben, { steps: 15_000 }),
    ]);
  }

  const mostImproved = await ben.call(getMostImproved, { params });
  const leaderboard = await ben.call(scoreRoutes.getLeaderboard, {
    params,
    query: { period: 'week' },
  });
  await server.setTime('2026-03-23T08:00:00Z');
  const { recap } = await ben.call(getRecap, { params, query: {} });

  expect(mostImproved.rows).toMatchObject([{ rank: 1, displayName: 'Ana', gainPercent: 50 }]);
  expect(recap?.awards).toMatchObject({
    mostImproved: { members: [{ displayName: 'Ana' }], value: 50 },
    winner: { members: [{ displayName: 'Ben' }], value: 205 },
  });
  expect(leaderboard.rows).toMatchObject([
    { rank: 1, displayName: 'Ben', points: 7 * (10 + 15) + 30 },
    { rank: 2, displayName: 'Ana', points: 7 * 4 },
  ]);
});

test("most improved leaves out today's steps", async ({ server, friends }) => {
  const { ana, params, addHistory } = friends;
  await addHistory(ana, '2026-03-09', [...repeatSteps(3000, 7), 6000, 100]);
  await server.setTime('2026-03-17T08:00:00Z');

  expect(await ana.call(getMostImproved, { params })).toMatchObject({
    finishedDayCount: 1,
    viewer: { baselineSteps: 3000, averageSteps: 6000 },
  });
});

test('the baseline covers exactly the previous four weeks', async ({ server, friends }) => {
  const { ana, params, addHistory } = friends;
  await addHistory(ana, '2026-03-08', [25_000, ...repeatSteps(3000, 28)]);
  await server.setTime('2026-04-06T08:00:00Z');

  const { viewer } = await ana.call(getMostImproved, { params });

  expect(viewer).toEqual({ earlierDayCount: 28, baselineSteps: 3000, averageSteps: null });
});

test("days away on the baseline's first and last date are left out", async ({
  server,
  friends,
}) => {
  const { ana, params, addHistory } = friends;
  for (const date of ['2026-03-09', '2026-04-05']) {
    await server.setTime(`${date}T08:00:00Z`);
    await ana.call(goalRoutes.setAbsence, { body: { firstDate: date, lastDate: date } });
  }
  await addHistory(ana, '2026-03-09', [25_000, ...repeatSteps(3000, 26), 25_000]);
  await server.setTime('2026-04-06T08:00:00Z');

  const { viewer } = await ana.call(getMostImproved, { params });

  expect(viewer).toMatchObject({ earlierDayCount: 26, baselineSteps: 3000 });
});

test('rejoining starts the baseline afresh', async ({ server, friends }) => {
  const { ben, group, params, addHistory, leaveGroup } = friends;
  await addHistory(ben, '2026-03-04', repeatSteps(3000, 12));
  await server.setTime('2026-03-16T08:00:00Z');
  await leaveGroup(ben);

  await ben.call(groupRoutes.joinGroup, { body: { code: group.inviteCode! } });

  expect((await ben.call(getMostImproved, { params })).viewer.earlierDayCount).toBe(0);
});

test("there is no recap until the group's first week has ended", async ({ friends }) => {
  const { ana, params, addHistory } = friends;
  await addHistory(ana, '2026-03-04', [8000]);

  expect(await ana.call(getRecap, { params, query: {} })).toEqual({ recap: null });
  expect(await ana.call(getRecap, { params, query: { week: '2026-03-04' } })).toEqual({
    recap: null,
  });
});

test("Monday's recap has the totals, the trail and the viewer's week", async ({
  server,
  friends,
}) => {
  const { ana, ben, params, addHistory } = friends;
  await ana.call(startTrail, { params, body: { trailKey: 'west_highland_way' } });
  await addHistory(ana, '2026-03-08', [4000, 8000, 0, 1000]);
  await addHistory(ben, '2026-03-15', [3000, 9000]);
  await server.setTime('2026-03-16T08:00:00Z');

  const { recap } = await ana.call(getRecap, { params, query: {} });

  expect(recap).toMatchObject({
    weekStart: '2026-03-09',
    isProvisional: true,
    hasEarlierWeek: true,
    steps: 12_000,
    previousSteps: 4000,
    trails: [{ trailKey: 'west_highland_way', fromM: 3000, toM: 12_000 }],
    viewer: { steps: 9000, previousSteps: 4000, points: 19, activeDayCount: 1 },
  });
  expect(recap?.viewer?.days.map((day) => day.steps)).toEqual([8000, 0, 1000, 0, 0, 0, 0]);
});

test('any date of a past week opens its recap', async ({ server, friends }) => {
  const { ana, params, addHistory } = friends;
  await addHistory(ana, '2026-03-04', [8000]);
  await server.setTime('2026-03-16T08:00:00Z');

  const { recap } = await ana.call(getRecap, { params, query: { week: '2026-03-06' } });

  expect(recap).toMatchObject({
    weekStart: '2026-03-02',
    steps: 8000,
    isProvisional: false,
    hasEarlierWeek: false,
  });
});

test('late steps change a provisional recap', async ({ server, friends }) => {
  const { ana, ben, params } = friends;
  await submitWalk(ana, { steps: 3000 });
  await server.setTime('2026-03-09T08:00:00Z');

  await submitWalk(ben, { steps: 7000, start: '2026-03-08T10:00:00Z' });

  const { recap } = await ana.call(getRecap, { params, query: {} });
  expect(recap).toMatchObject({
    steps: 10_000,
    awards: { winner: { members: [{ userId: ben.id }] } },
  });
});

test('a leaver counts in the total and wins without a name', async ({ server, friends }) => {
  const { ana, ben, params, addHistory, leaveGroup } = friends;
  await addHistory(ben, '2026-03-04', [8000]);
  await server.setTime('2026-03-09T08:00:00Z');

  await leaveGroup(ben);

  const { recap } = await ana.call(getRecap, { params, query: {} });
  expect(recap).toMatchObject({
    steps: 8000,
    awards: {
      winner: { members: [{ displayName: '' }], value: 18 },
      mostConsistent: { members: [{ displayName: '' }], value: 1 },
    },
  });
});

test('a member who joined after the week has no summary of their own', async ({
  server,
  friends,
}) => {
  const { ana, group, params, addHistory } = friends;
  await addHistory(ana, '2026-03-04', [8000]);
  await server.setTime('2026-03-09T08:00:00Z');
  const cleo = await createUser(server, 'Cleo');
  await cleo.call(groupRoutes.joinGroup, { body: { code: group.inviteCode! } });

  const { recap } = await cleo.call(getRecap, { params, query: {} });

  expect(recap).toMatchObject({ steps: 8000, viewer: null });
});
