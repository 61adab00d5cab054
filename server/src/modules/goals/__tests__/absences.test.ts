import { motivationRoutes } from '@wayfellow/core/contracts/motivation';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { setAbsence, setStepGoal } from '../../../../../test/support/testGoals';
import { insertStepHistory, repeatSteps } from '../../../../../test/support/testStepHistory';
import { createUser, type TestUser } from '../../../../../test/support/testUsers';
import { submitWalk } from '../../../../../test/support/testWalks';
import { advanceDays, createFriends, getStepGoal } from './fixtures';

async function listAwayDates(user: TestUser) {
  return (await getStepGoal(user)).days.filter((day) => day.isAway).map((day) => day.date);
}

test('a friend sees a member as away on the marked days only', async ({ server }) => {
  const { ana, getAnaRow } = await createFriends(server);
  await setAbsence(ana, '2026-03-05');

  const awayFlags = [];
  for (let index = 0; index < 3; index += 1) {
    awayFlags.push((await getAnaRow('week')).isAway);
    await advanceDays(server);
  }

  expect(awayFlags).toEqual([false, true, false]);
});

test.for([
  ['2026-03-04', '2026-03-24', 200],
  ['2026-03-04', '2026-03-25', 422],
  ['2026-03-03', '2026-03-05', 422],
  ['2026-03-06', '2026-03-05', 422],
  ['2027-03-04', '2027-03-05', 200],
  ['2027-03-05', '2027-03-05', 422],
] as const)('%s to %s answers %i', async ([firstDate, lastDate, status], { server }) => {
  const ana = await createUser(server, 'Ana');

  expect((await ana.request('PUT', '/me/away', { firstDate, lastDate })).status).toBe(status);
});

test("a date that has ended in the member's time zone cannot be marked", async ({ server }) => {
  const ana = await createUser(server, 'Ana', { timeZone: 'Australia/Sydney' });

  await expect(setAbsence(ana, '2026-03-04')).rejects.toMatchObject({
    params: { reason: 'away_in_past' },
  });
});

test('steps on a day away earn points and are left out of the percent', async ({ server }) => {
  const { ana, getAnaRow } = await createFriends(server);
  await setStepGoal(ana, 4000);
  await submitWalk(ana, { steps: 4000 });
  await advanceDays(server);
  await submitWalk(ana, { steps: 2000 });

  await setAbsence(ana, '2026-03-05');

  expect(await getAnaRow('week')).toMatchObject({ points: 6, goalPercent: 100 });
  expect(await getAnaRow('today')).toMatchObject({ points: 2, goalPercent: null });
});

test('the percent omits an absence that spans two goals, and a later one', async ({ server }) => {
  const { ana, getAnaRow } = await createFriends(server);
  await setStepGoal(ana, 4000);
  await submitWalk(ana, { steps: 4000 });
  await setAbsence(ana, '2026-03-05', '2026-03-06');
  await setAbsence(ana, '2026-03-08', '2026-03-09');
  await advanceDays(server);
  await setStepGoal(ana, 5000);
  await advanceDays(server, 2);

  await submitWalk(ana, { steps: 2500 });

  expect((await getAnaRow('week')).goalPercent).toBe((100 + 50) / 2);
});

test('ending an absence counts today again', async ({ server }) => {
  const { ana, getAnaRow } = await createFriends(server);
  await setStepGoal(ana, 4000);
  await setAbsence(ana, '2026-03-04', '2026-03-10');
  await submitWalk(ana, { steps: 2000 });

  await ana.request('DELETE', '/me/away');

  expect(await getAnaRow('today')).toMatchObject({ isAway: false, goalPercent: 50 });
  expect((await getStepGoal(ana)).absences).toEqual([]);
});

test("the goal's streak outlasts an absence, and the group's does not", async ({ server }) => {
  const { ana, getAnaRow } = await createFriends(server);
  await setStepGoal(ana, 3000);
  await submitWalk(ana, { steps: 6000 });
  await setAbsence(ana, '2026-03-05', '2026-03-06');
  await advanceDays(server, 3);

  await submitWalk(ana, { steps: 6000 });

  expect((await getStepGoal(ana)).streak).toBe(2);
  expect((await getAnaRow('today')).streak).toBe(1);
});

test('past days stay away when the whole absence is unmarked', async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  await setStepGoal(ana, 3000);
  const absence = await setAbsence(ana, '2026-03-04', '2026-03-10');
  await advanceDays(server, 2);

  await ana.request('DELETE', '/me/away', absence);

  expect(await listAwayDates(ana)).toEqual(['2026-03-04', '2026-03-05']);
});

test('a new absence keeps the others, and merges with one that it overlaps', async ({ server }) => {
  const ana = await createUser(server, 'Ana');

  await setAbsence(ana, '2026-03-04', '2026-03-06');
  await setAbsence(ana, '2026-04-01', '2026-04-21');
  await setAbsence(ana, '2026-03-06', '2026-03-08');

  expect((await getStepGoal(ana)).absences).toEqual([
    { firstDate: '2026-03-04', lastDate: '2026-03-08' },
    { firstDate: '2026-04-01', lastDate: '2026-04-21' },
  ]);
});

test.for([
  ['query', '/me/away?firstDate=2026-03-06&lastDate=2026-03-08', undefined],
  ['body', '/me/away', { firstDate: '2026-03-06', lastDate: '2026-03-08' }],
] as const)('dates in the %s limit what is unmarked', async ([, path, body], { server }) => {
  const ana = await createUser(server, 'Ana');
  await setAbsence(ana, '2026-03-04', '2026-03-10');

  await ana.request('DELETE', path, body);

  expect((await getStepGoal(ana)).absences).toEqual([
    { firstDate: '2026-03-04', lastDate: '2026-03-05' },
    { firstDate: '2026-03-09', lastDate: '2026-03-10' },
  ]);
});

test('reversed dates cannot be unmarked', async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  const range = { firstDate: '2026-03-08', lastDate: '2026-03-06' };

  expect((await ana.request('DELETE', '/me/away', range)).status).toBe(422);
});

test('days away are left out of the baseline of most improved', async ({ server }) => {
  const { ana, groupId } = await createFriends(server);
  await setAbsence(ana, '2026-03-04', '2026-03-08');
  const dailySteps = [...repeatSteps(300, 5), ...repeatSteps(5000, 7)];
  await insertStepHistory(server, { groupId, userId: ana.id }, '2026-03-04', dailySteps);
  await advanceDays(server, dailySteps.length);

  const { viewer } = await ana.call(motivationRoutes.getMostImproved, { params: { id: groupId } });

  expect(viewer).toMatchObject({ baselineSteps: 5000, earlierDayCount: 7 });
});
