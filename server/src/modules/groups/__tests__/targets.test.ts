import { groupRoutes, type Group, type TargetsInput } from '@wayfellow/core/contracts/groups';
import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import { expect } from 'vitest';
import { createUser, type TestUser } from '../../../../../test/support/testUsers';
import { joinGroup, test } from './groupTest';

const NEW_TARGETS = {
  daily: { metric: 'steps', target: 9000 },
  weekly: { metric: 'distance_m', target: 25_000 },
} as const;

function updateTargets(user: TestUser, { id }: Group, body: TargetsInput) {
  return user.call(groupRoutes.updateTargets, { params: { id }, body });
}

async function getTargetValues(user: TestUser, { id }: Group) {
  const { daily, weekly } = await user.call(scoreRoutes.getChallenges, { params: { id } });
  return [daily.target, weekly.target];
}

test('targets chosen at creation apply at once', async ({ owner }) => {
  const group = await owner.call(groupRoutes.createGroup, {
    body: { name: 'Hill Walkers', ...NEW_TARGETS },
  });

  expect(await getTargetValues(owner, group)).toEqual([9000, 25_000]);
});

test.for([
  ['2026-03-04T23:59:59Z', [6000, 40_000]],
  ['2026-03-05T00:00:00Z', [9000, 40_000]],
  ['2026-03-09T00:00:00Z', [9000, 25_000]],
] as const)(
  'after a change on Wednesday 4 March, the targets at %s are %j',
  async ([instant, expectedTargets], { server, owner, member, group }) => {
    await updateTargets(owner, group, NEW_TARGETS);

    await server.setTime(instant);

    expect(await getTargetValues(member, group)).toEqual(expectedTargets);
  },
);

test('a change skips the periods that have begun for a member further east', async ({
  server,
  owner,
  group,
}) => {
  await joinGroup(
    await createUser(server, 'Tui', { timeZone: 'Pacific/Auckland' }),
    group.inviteCode,
  );
  await server.setTime('2026-03-08T15:00:00Z');

  expect(await updateTargets(owner, group, NEW_TARGETS)).toMatchObject({
    daily: { current: { target: 6000 }, upcoming: NEW_TARGETS.daily, upcomingFrom: '2026-03-10' },
    weekly: {
      current: { target: 40_000 },
      upcoming: NEW_TARGETS.weekly,
      upcomingFrom: '2026-03-16',
    },
  });
});

test('a second change replaces the pending one of the same period only', async ({
  server,
  owner,
  group,
}) => {
  await updateTargets(owner, group, NEW_TARGETS);
  await updateTargets(owner, group, { daily: { metric: 'steps', target: 7000 } });

  await server.setTime('2026-03-09T08:00:00Z');

  expect(await getTargetValues(owner, group)).toEqual([7000, 25_000]);
});

test('a target out of range is rejected with the range', async ({ owner, group }) => {
  const update = updateTargets(owner, group, { weekly: { metric: 'steps', target: 0 } });

  await expect(update).rejects.toMatchObject({
    status: 422,
    params: { field: 'weekly.target', reason: 'target_range', min: 100, max: 700_000 },
  });
});
