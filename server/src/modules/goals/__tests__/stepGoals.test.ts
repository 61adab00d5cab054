import { evidenceRoutes } from '@wayfellow/core/contracts/evidence';
import { goalRoutes } from '@wayfellow/core/contracts/goals';
import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { setStepGoal } from '../../../../../test/support/testGoals';
import { createGroup } from '../../../../../test/support/testGroups';
import { createSeason } from '../../../../../test/support/testSeasons';
import { createUser } from '../../../../../test/support/testUsers';
import { submitWalk } from '../../../../../test/support/testWalks';
import { advanceDays, createFriends, getStepGoal } from './fixtures';

test("a first goal counts today's earlier walk and changes no points", async ({ server }) => {
  const { ana, getAnaRow } = await createFriends(server);
  await submitWalk(ana, { steps: 3500 });
  const rowWithoutGoal = await getAnaRow('today');

  expect(await setStepGoal(ana, 3000)).toMatchObject({ steps: 3000, streak: 1 });
  expect(rowWithoutGoal.goalPercent).toBeNull();
  expect(await getAnaRow('today')).toEqual({ ...rowWithoutGoal, goalPercent: 117 });
});

test.for([999, 40_001, 3000.5])('a goal of %d is rejected', async (steps, { server }) => {
  const ana = await createUser(server, 'Ana');

  expect((await ana.request('PUT', '/me/step-goal', { steps })).status).toBe(422);
});

test('a goal opens days for sync without a group', async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  await setStepGoal(ana, 3000);

  await submitWalk(ana, { steps: 3500 });

  expect((await ana.call(evidenceRoutes.listOpenDays, { query: {} })).days).toMatchObject([
    { date: '2026-03-04' },
  ]);
  expect(await getStepGoal(ana)).toMatchObject({ streak: 1, today: { steps: 3500 } });
});

test("sync stops once a removed goal's week has closed", async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  await setStepGoal(ana, 3000);
  await ana.call(goalRoutes.removeStepGoal);

  await advanceDays(server, 8);

  expect((await ana.call(evidenceRoutes.listOpenDays, { query: {} })).days).toEqual([]);
});

test('rejected steps do not count for the goal', async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  await setStepGoal(ana, 3000);

  await submitWalk(ana, { steps: 3500, minutes: 5 });

  expect(await getStepGoal(ana)).toMatchObject({ streak: 0, today: { steps: 0 } });
});

test('the percent averages the days that had a goal, each by its own and capped', async ({
  server,
}) => {
  const { ana, groupId, getAnaRow } = await createFriends(server);
  await createSeason(ana, groupId, { type: 'championship' });
  await submitWalk(ana, { steps: 9000 });
  await advanceDays(server);
  await setStepGoal(ana, 2000);
  await setStepGoal(ana, 10_000);
  await submitWalk(ana, { steps: 8000 });
  await advanceDays(server, 2);
  await submitWalk(ana, { steps: 6000 });

  const expected = (150 + 0 + 60) / 3;
  expect((await getAnaRow('week')).goalPercent).toBe(expected);
  expect((await getAnaRow('season')).goalPercent).toBe(expected);
});

test('a removed goal leaves the next day without a percent, and past days with theirs', async ({
  server,
}) => {
  const { ana, getAnaRow } = await createFriends(server);
  await setStepGoal(ana, 4000);
  await submitWalk(ana, { steps: 3000 });

  await ana.call(goalRoutes.removeStepGoal);
  await advanceDays(server);

  expect((await getAnaRow('today')).goalPercent).toBeNull();
  expect((await getAnaRow('week')).goalPercent).toBe(75);
});

test('a later group counts the same goal from the day of joining', async ({ server }) => {
  const { ana, ben, getAnaRow } = await createFriends(server);
  await setStepGoal(ana, 4000);
  await advanceDays(server);
  await submitWalk(ana, { steps: 4000 });

  const laterGroup = await createGroup(ben, [ana], 'Evening Walkers');

  expect((await getAnaRow('week', laterGroup.id)).goalPercent).toBe(100);
  expect((await getAnaRow('week')).goalPercent).toBe(50);
});

test("a friend sees the goal, with its streak on the member's own date", async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  const ben = await createUser(server, 'Ben', { timeZone: 'Australia/Sydney' });
  const { id } = await createGroup(ana, [ben]);
  await setStepGoal(ana, 3000);
  await submitWalk(ana, { steps: 3500 });
  await advanceDays(server);

  const activity = await ben.call(scoreRoutes.getMemberActivity, {
    params: { id, userId: ana.id },
  });

  expect(activity.goal).toEqual({ steps: 3000, streak: 1 });
});

test('a week of verified steps gives a suggestion', async ({ server }) => {
  const { ana } = await createFriends(server);
  for (const steps of [3100, 3900, 2800, 3550, 4200, 3700, 3600]) {
    await submitWalk(ana, { steps });
    await advanceDays(server);
  }

  expect((await getStepGoal(ana)).suggestedSteps).toBe(3500);
});
