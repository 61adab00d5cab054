import { motivationRoutes } from '@wayfellow/core/contracts/motivation';
import { expect } from 'vitest';
import { repeatSteps } from '../../../../../test/support/testStepHistory';
import { submitWalk } from '../../../../../test/support/testWalks';
import { test } from './friendsTest';

const { getTrail, startTrail } = motivationRoutes;
const HIGHLAND_WAY = { trailKey: 'west_highland_way' } as const;
const INCA_TRAIL = { trailKey: 'inca_trail' } as const;

test('a new group has neither a trail nor a pace', async ({ friends: { ben, params } }) => {
  expect(await ben.call(getTrail, { params })).toEqual({ trail: null, dailyPaceM: null });
});

test('verified steps move the group, and rejected steps do not', async ({ friends }) => {
  const { ana, ben, params } = friends;
  await ana.call(startTrail, { params, body: HIGHLAND_WAY });

  await submitWalk(ben, { steps: 8000 });
  await submitWalk(ana, { steps: 3000, minutes: 5 });

  expect((await ana.call(getTrail, { params })).trail).toMatchObject({
    walkedM: 6000,
    shares: [
      { displayName: 'Ben', steps: 8000 },
      { displayName: 'Ana', steps: 0 },
    ],
  });
});

test('at most 30,000 steps count per member and day', async ({ friends }) => {
  const { ana, ben, params, addHistory } = friends;
  await ana.call(startTrail, { params, body: HIGHLAND_WAY });

  await addHistory(ana, '2026-03-04', [45_000, 10_000]);
  await addHistory(ben, '2026-03-04', [30_001]);

  expect((await ana.call(getTrail, { params })).trail).toMatchObject({
    walkedM: 52_500,
    shares: [{ steps: 40_000 }, { steps: 30_000 }],
  });
});

test('steps before the start set the pace but not the position', async ({ server, friends }) => {
  const { ana, params, addHistory } = friends;
  await addHistory(ana, '2026-03-04', repeatSteps(20_000, 10));
  await server.setTime('2026-03-14T09:00:00Z');

  expect(await ana.call(startTrail, { params, body: HIGHLAND_WAY })).toMatchObject({
    dailyPaceM: 15_000,
    trail: { startDate: '2026-03-14', walkedM: 0, arrivalDate: '2026-03-25' },
  });
});

test("a leaver's steps stay, without their name", async ({ friends }) => {
  const { ana, ben, params, leaveGroup } = friends;
  await ana.call(startTrail, { params, body: HIGHLAND_WAY });
  await submitWalk(ben, { steps: 8000 });

  await leaveGroup(ben);

  expect((await ana.call(getTrail, { params })).trail).toMatchObject({
    walkedM: 6000,
    shares: [{ displayName: 'Ana' }],
    formerMemberSteps: 8000,
  });
});

test("an erased member's capped steps stay as an anonymous total", async ({ friends }) => {
  const { ana, ben, params, addHistory } = friends;
  await ana.call(startTrail, { params, body: HIGHLAND_WAY });
  await addHistory(ben, '2026-03-04', [45_000, 10_000]);

  await ben.request('DELETE', '/me');

  expect((await ana.call(getTrail, { params })).trail).toMatchObject({
    walkedM: 30_000,
    shares: [{ displayName: 'Ana' }],
    formerMemberSteps: 40_000,
  });
});

test('a finished trail keeps its finish date when a leaver erases their data', async ({
  server,
  friends,
}) => {
  const { ana, ben, params, addHistory, leaveGroup } = friends;
  await ana.call(startTrail, { params, body: INCA_TRAIL });
  await addHistory(ben, '2026-03-04', repeatSteps(30_000, 4));
  await server.setTime('2026-03-08T09:00:00Z');
  await leaveGroup(ben);

  expect((await ben.request('DELETE', '/me')).status).toBe(204);

  expect((await ana.call(getTrail, { params })).trail).toMatchObject({
    walkedM: 43_000,
    finishedDate: '2026-03-05',
    formerMemberSteps: 60_000,
  });
});

test('shares stop on the date that finished the trail', async ({ server, friends }) => {
  const { ana, params, addHistory } = friends;
  await ana.call(startTrail, { params, body: INCA_TRAIL });
  await addHistory(ana, '2026-03-04', repeatSteps(20_000, 5));
  await server.setTime('2026-03-09T09:00:00Z');

  expect((await ana.call(getTrail, { params })).trail).toMatchObject({
    finishedDate: '2026-03-06',
    arrivalDate: null,
    shares: [{ steps: 60_000 }, { steps: 0 }],
    formerMemberSteps: 0,
  });
});

test('the steps that finished a trail do not count for the next', async ({ friends }) => {
  const { ana, ben, params, addHistory } = friends;
  await ana.call(startTrail, { params, body: INCA_TRAIL });
  for (const user of [ana, ben]) await addHistory(user, '2026-03-04', [30_000]);

  const { trail } = await ana.call(startTrail, { params, body: HIGHLAND_WAY });

  expect(trail).toMatchObject({ ...HIGHLAND_WAY, startDate: '2026-03-05', walkedM: 0 });
});

test('a repeated start request keeps the progress', async ({ server, friends }) => {
  const { ana, params, addHistory } = friends;
  await ana.call(startTrail, { params, body: HIGHLAND_WAY });
  await addHistory(ana, '2026-03-04', [8000]);
  await server.setTime('2026-03-05T09:00:00Z');

  const { trail } = await ana.call(startTrail, { params, body: HIGHLAND_WAY });

  expect(trail).toMatchObject({ startDate: '2026-03-04', walkedM: 6000 });
});

test('a trail can be replaced on its start date', async ({ friends: { ana, params } }) => {
  await ana.call(startTrail, { params, body: HIGHLAND_WAY });

  const { trail } = await ana.call(startTrail, { params, body: INCA_TRAIL });

  expect(trail).toMatchObject({ ...INCA_TRAIL, startDate: '2026-03-04' });
});

test('only the owner can start a trail', async ({ friends: { ben, params } }) => {
  await expect(ben.call(startTrail, { params, body: INCA_TRAIL })).rejects.toMatchObject({
    status: 403,
  });
});

test('an unknown trail gets 422', async ({ friends: { ana, params } }) => {
  const response = await ana.request('PUT', `/groups/${params.id}/trail`, { trailKey: 'moon' });

  expect(response.status).toBe(422);
});
