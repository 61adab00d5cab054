import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { createGroup } from '../../../../../test/support/testGroups';
import { createEstablishedGroup } from '../../../../../test/support/testMotivation';
import { createUser } from '../../../../../test/support/testUsers';
import { submitWalk } from '../../../../../test/support/testWalks';

test('rows have steps, distance and the rank before today', async ({ server }) => {
  const { ana, group } = await createEstablishedGroup(server, 'kungsleden');

  await submitWalk(ana, { steps: 36_000, distanceM: 26_000 });

  const { rows } = await ana.call(scoreRoutes.getLeaderboard, {
    params: group,
    query: { period: 'week' },
  });
  expect(rows).toMatchObject([
    { displayName: 'Ana', rank: 1, previousRank: 2, steps: 36_000 + 4500, distanceM: 26_000 },
    { displayName: 'Ben', rank: 2, previousRank: 1, steps: 15_000, hasWeeklyPoints: false },
  ]);
});

test("today's row is tagged on the day that completes the week", async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  const group = await createGroup(ana);

  await submitWalk(ana, { steps: 40_100 });

  const { rows } = await ana.call(scoreRoutes.getLeaderboard, {
    params: group,
    query: { period: 'today' },
  });
  expect(rows).toMatchObject([{ hasWeeklyPoints: true, previousRank: null }]);
});

test("a member's four weeks come beside the viewer's", async ({ server }) => {
  const { ana, ben, group } = await createEstablishedGroup(server, 'kungsleden');

  const { days, bestDay } = await ben.call(scoreRoutes.getMemberActivity, {
    params: { id: group.id, userId: ana.id },
  });

  expect(days).toHaveLength(28);
  expect(days.at(-2)).toEqual({ date: '2026-03-23', steps: 4500, viewerSteps: 15_000 });
  expect(bestDay).toEqual({ date: '2026-03-16', steps: 4500 });
});

test('a former member has no activity to read', async ({ server }) => {
  const { ana, ben, group } = await createEstablishedGroup(server, 'kungsleden');
  const params = { id: group.id, userId: ben.id };

  await ben.call(groupRoutes.removeMember, { params });

  await expect(ana.call(scoreRoutes.getMemberActivity, { params })).rejects.toMatchObject({
    status: 404,
  });
});
