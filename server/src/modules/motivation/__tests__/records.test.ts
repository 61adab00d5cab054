import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { motivationRoutes } from '@wayfellow/core/contracts/motivation';
import { expect } from 'vitest';
import { createGroup } from '../../../../../test/support/testGroups';
import { submitWalk } from '../../../../../test/support/testWalks';
import { test } from './friendsTest';

test('a walk that scores in two groups counts once', async ({ friends: { ana } }) => {
  await createGroup(ana);

  await submitWalk(ana, { steps: 6200, distanceM: 4510 });

  expect(await ana.call(motivationRoutes.getRecords)).toEqual({
    bestDay: { date: '2026-03-04', value: 6200 },
    bestWeek: { date: '2026-03-02', value: 6200 },
    longestDay: { date: '2026-03-04', value: 4510 },
    bestStreak: 1,
    totalSteps: 6200,
    totalDistanceM: 4510,
  });
});

test('concurrent reads add a closed week to the totals once', async ({
  server,
  friends: { ana },
}) => {
  await submitWalk(ana, { steps: 6200 });
  await server.setTime('2026-03-19T15:00Z');
  await submitWalk(ana, { steps: 3100 });

  await Promise.all([1, 2, 3].map(() => ana.call(motivationRoutes.getRecords)));

  expect(await ana.call(motivationRoutes.getRecords)).toMatchObject({ totalSteps: 9300 });
});

test('a record goes down with a walk that is corrected in its open week', async ({
  friends: { ana },
}) => {
  await submitWalk(ana, { steps: 57_000, start: '2026-03-04T02:03:00Z' });
  await ana.call(motivationRoutes.getRecords);

  await submitWalk(ana, { steps: 4100, start: '2026-03-04T02:03:00Z' });

  expect((await ana.call(motivationRoutes.getRecords)).bestDay).toEqual({
    date: '2026-03-04',
    value: 4100,
  });
});

test('records outlast the group', async ({ friends: { ana, ben, params } }) => {
  await submitWalk(ben, { steps: 6200 });

  await ana.call(groupRoutes.deleteGroup, { params });

  expect(await ben.call(motivationRoutes.getRecords)).toMatchObject({
    bestDay: { date: '2026-03-04', value: 6200 },
    bestStreak: 1,
  });
});
