import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { motivationRoutes } from '@wayfellow/core/contracts/motivation';
import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { createGroup } from '../../../../../test/support/testGroups';
import { createEstablishedGroup } from '../../../../../test/support/testMotivation';
import { insertStepHistory, repeatSteps } from '../../../../../test/support/testStepHistory';
import { createUser, type TestUser } from '../../../../../test/support/testUsers';
import { submitWalk } from '../../../../../test/support/testWalks';

async function listEarnedKeys(user: TestUser) {
  const { badges } = await user.call(motivationRoutes.listBadges);
  return badges.filter(({ isEarned }) => isEarned).map(({ key }) => key);
}

function leaveGroup(user: TestUser, group: { id: string }) {
  return user.call(groupRoutes.removeMember, { params: { id: group.id, userId: user.id } });
}

test('badges that a member has not yet seen outlast the group', async ({ server }) => {
  const { ana, ben, group } = await createEstablishedGroup(server, 'kungsleden');

  await ana.call(groupRoutes.deleteGroup, { params: group });

  expect(await listEarnedKeys(ben)).toEqual(['streak_3', 'streak_7', 'distance_marathon']);
});

test('a short live session adds to a marathon of steps without distance', async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  await createGroup(ana);
  await submitWalk(ana, { steps: 56_300, start: '2026-03-04T02:03:00Z' });

  await submitWalk(ana, { steps: 400, distanceM: 290, source: 'live_session' });

  expect(await listEarnedKeys(ana)).toContain('distance_marathon');
});

test('days off straight after joining count for Welcome back', async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  const group = await createGroup(ana);

  await insertStepHistory(
    server,
    { groupId: group.id, userId: ana.id },
    '2026-03-09',
    repeatSteps(2100, 3),
  );

  expect(await listEarnedKeys(ana)).toEqual(['comeback']);
});

test("a recap's winner who has left is not replaced by the runner-up", async ({ server }) => {
  const { ana, ben, group } = await createEstablishedGroup(server, 'kungsleden');

  await leaveGroup(ben, group);

  const { recap } = await ana.call(motivationRoutes.getRecap, { params: group, query: {} });
  expect(recap!.awards.winner!.members).toEqual([{ userId: ben.id, displayName: '' }]);
});

test("a recap's winner who deletes their account is not replaced by the runner-up", async ({
  server,
}) => {
  const { ana, ben, group } = await createEstablishedGroup(server, 'kungsleden');

  await ben.request('DELETE', '/me');

  for (const week of ['2026-03-09', '2026-03-16']) {
    const { recap } = await ana.call(motivationRoutes.getRecap, { params: group, query: { week } });
    expect(recap!.awards.winner).toMatchObject({ members: [{ displayName: '' }], value: 205 });
    expect(JSON.stringify(recap)).not.toContain(ben.id);
  }
});

test("a deletion leaves a recap's other and shared awards as they were", async ({ server }) => {
  const { ana, ben, group } = await createEstablishedGroup(server, 'kungsleden');

  await ben.request('DELETE', '/me');

  const { recap } = await ana.call(motivationRoutes.getRecap, { params: group, query: {} });
  expect(recap!.awards).toMatchObject({
    mostConsistent: { members: [{ displayName: 'Ana' }, { displayName: '' }], value: 7 },
    mostImproved: { members: [{ displayName: 'Ana' }], value: 50 },
  });
});

test('an account deleted during a week does not win that week', async ({ server }) => {
  const { ana, ben, group } = await createEstablishedGroup(server, 'kungsleden');
  await ben.request('DELETE', '/me');

  await server.setTime('2026-03-30T09:00:00Z');

  const { recap } = await ana.call(motivationRoutes.getRecap, { params: group, query: {} });
  expect(recap!.awards.winner!.members).toEqual([{ userId: ana.id, displayName: 'Ana' }]);
});

test('after rejoining, trail steps stay and points restart', async ({ server }) => {
  const { ana, ben, group } = await createEstablishedGroup(server, 'kungsleden');
  const getWalkedM = async () =>
    (await ana.call(motivationRoutes.getTrail, { params: group })).trail!.walkedM;
  const walkedM = await getWalkedM();
  await leaveGroup(ben, group);
  const { inviteCode } = await ana.call(groupRoutes.regenerateInvite, { params: group, query: {} });

  await ben.call(groupRoutes.joinGroup, { body: { code: inviteCode! } });

  const { rows } = await ana.call(scoreRoutes.getLeaderboard, {
    params: group,
    query: { period: 'week' },
  });
  expect(rows.at(-1)).toMatchObject({ userId: ben.id, points: 0 });
  expect(await getWalkedM()).toBe(walkedM);
});
