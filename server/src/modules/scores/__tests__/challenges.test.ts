import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import { describe, expect } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { createUser } from '../../../../../test/support/testUsers';
import { submitWalk } from '../../../../../test/support/testWalks';
import { createPair, getChallenges } from './fixtures';

test('a new group has both default challenges, and its part week is a warm-up', async ({
  server,
}) => {
  const { ana, group } = await createPair(server);

  expect(await getChallenges(ana, group)).toMatchObject({
    daily: {
      metric: 'steps',
      target: 6000,
      verifiedValue: 0,
      status: 'open',
      isWarmUp: false,
      startsAt: '2026-03-04T00:00:00.000Z',
      endsAt: '2026-03-05T00:00:00.000Z',
    },
    weekly: {
      target: 40_000,
      isWarmUp: true,
      startsAt: '2026-03-02T00:00:00.000Z',
      endsAt: '2026-03-09T00:00:00.000Z',
    },
  });
});

test('6,200 steps complete the day with 16 points and start a streak', async ({ server }) => {
  const { ana, group } = await createPair(server);

  await submitWalk(ana, { steps: 6200 });

  expect(await getChallenges(ana, group)).toMatchObject({
    daily: { verifiedValue: 6200, status: 'completed' },
    points: { dailyChallenge: 10, steps: 6, total: 16 },
    streak: { current: 1, best: 1, lastCompletedDate: '2026-03-04' },
  });
});

test('a rejected record changes nothing', async ({ server }) => {
  const { ana, group } = await createPair(server);
  await submitWalk(ana, { steps: 4000 });
  const expectedChallenges = await getChallenges(ana, group);

  await submitWalk(ana, { steps: 3000, minutes: 5 });

  expect(await getChallenges(ana, group)).toEqual(expectedChallenges);
});

test('a distance challenge counts metres', async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  const group = await ana.call(groupRoutes.createGroup, {
    body: { name: 'Ramblers', daily: { metric: 'distance_m', target: 3000 } },
  });

  await submitWalk(ana, { steps: 4000, distanceM: 3000 });

  expect((await getChallenges(ana, group)).daily).toMatchObject({
    verifiedValue: 3000,
    status: 'completed',
  });
});

describe('streaks', () => {
  test.for([
    ['2026-03-05T23:59Z', 1],
    ['2026-03-06T00:00Z', 0],
  ] as const)("Wednesday's streak reads at %s as %i", async ([now, expectedStreak], { server }) => {
    const { ana, group } = await createPair(server);
    await submitWalk(ana, { steps: 6000 });

    await server.setTime(now);

    expect((await getChallenges(ana, group)).streak).toMatchObject({
      current: expectedStreak,
      best: 1,
    });
  });

  test('a flight west keeps the streak until the longer day ends', async ({ server }) => {
    const { ana, group } = await createPair(server);
    await submitWalk(ana, { steps: 6000 });
    await server.setTime('2026-03-05T22:00Z');
    await ana.call(accountRoutes.updateMe, { body: { timeZone: 'America/New_York' } });

    await server.setTime('2026-03-06T04:00Z');

    expect((await getChallenges(ana, group)).streak.current).toBe(1);
  });

  test('evidence within 48 hours mends a broken streak', async ({ server }) => {
    const { ana, group } = await createPair(server);
    await submitWalk(ana, { steps: 6000 });
    await server.setTime('2026-03-06T15:00Z');
    await submitWalk(ana, { steps: 6000 });

    await submitWalk(ana, { steps: 6000, start: '2026-03-05T09:00Z' });

    expect((await getChallenges(ana, group)).streak.current).toBe(3);
  });
});

describe("evidence after the daily challenge's 48 hours", () => {
  const wednesdayWalk = { start: '2026-03-04T09:00Z', minutes: 80 };

  test('counts for the week and for step points only', async ({ server }) => {
    const { ana, group } = await createPair(server);
    await server.setTime('2026-03-07T00:01Z');

    await submitWalk(ana, { ...wednesdayWalk, steps: 8000 });

    expect(
      await ana.call(scoreRoutes.getReceipt, { params: { id: group.id, date: '2026-03-04' } }),
    ).toMatchObject({
      daily: { status: 'missed', verifiedValue: 0 },
      weekly: { verifiedValue: 8000 },
      points: { total: 8 },
    });
  });

  test('can still lower the day', async ({ server }) => {
    const { ana, group } = await createPair(server);
    await submitWalk(ana, { ...wednesdayWalk, steps: 8000 });
    await server.setTime('2026-03-07T00:01Z');

    await submitWalk(ana, { ...wednesdayWalk, steps: 3000 });
    await submitWalk(ana, { ...wednesdayWalk, steps: 2000 });

    expect(
      await ana.call(scoreRoutes.getReceipt, { params: { id: group.id, date: '2026-03-04' } }),
    ).toMatchObject({
      daily: { status: 'missed', verifiedValue: 2000 },
      points: { dailyChallenge: 0, steps: 2 },
    });
  });
});
