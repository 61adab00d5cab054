import { goalRoutes } from '@wayfellow/core/contracts/goals';
import { listDates } from '@wayfellow/core/dates';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { setStepGoal } from '../../../../../test/support/testGoals';
import { createUser } from '../../../../../test/support/testUsers';
import { submitWalk } from '../../../../../test/support/testWalks';
import { goalCheckpoints } from '../../../db/schema';

test('a streak continues across the checkpoint of its closed weeks', async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  await setStepGoal(ana, 3000);

  for (const date of listDates('2026-03-04', '2026-03-13').filter((day) => day !== '2026-03-06')) {
    await server.setTime(`${date}T19:07Z`);
    await submitWalk(ana, { steps: 3400 });
  }

  expect(await server.db.select().from(goalCheckpoints)).toEqual([
    { userId: ana.id, nextDate: '2026-03-09', streak: 2, bestStreak: 2 },
  ]);
  expect(await ana.call(goalRoutes.getStepGoal)).toMatchObject({ streak: 7, bestStreak: 7 });
});
