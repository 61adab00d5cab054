import { randomUUID } from 'node:crypto';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import { expect } from 'vitest';
import { createGroup } from '../../../../../test/support/testGroups';
import { submitWalk } from '../../../../../test/support/testWalks';
import { listErrorCodes, listGroups, test } from './groupTest';

test('a new group has an invite that lasts 14 days', async ({ owner }) => {
  const group = await createGroup(owner);

  expect(group).toMatchObject({
    ownerId: owner.id,
    maxMembers: 50,
    inviteCode: expect.stringMatching(/^[A-HJKMNP-Z2-9]{8}$/),
    inviteUrl: `http://localhost/invite/${group.inviteCode}`,
    inviteExpiresAt: '2026-03-18T15:00:00.000Z',
  });
});

test('a member is not shown the invite', async ({ member, group }) => {
  expect(await listGroups(member)).toMatchObject([
    { id: group.id, role: 'member', memberCount: 2, inviteCode: null, inviteUrl: null },
  ]);
});

test("today's verified steps count in a new group at once", async ({ owner }) => {
  await createGroup(owner);
  await submitWalk(owner, { steps: 6200 });

  const { id } = await createGroup(owner);

  const challenges = await owner.call(scoreRoutes.getChallenges, { params: { id } });
  expect(challenges).toMatchObject({ points: { total: 16 }, streak: { current: 1 } });
});

test('requests with the same id create one group', async ({ owner }) => {
  const body = { id: randomUUID(), name: 'Lunch Walkers' };

  const [first, second] = await Promise.all([
    owner.call(groupRoutes.createGroup, { body }),
    owner.call(groupRoutes.createGroup, { body }),
  ]);

  expect(second).toEqual(first);
  expect(await listGroups(owner)).toHaveLength(1);
});

test("reusing another group's id gives no access to it", async ({ outsider, group }) => {
  const creation = outsider.call(groupRoutes.createGroup, { body: { id: group.id, name: 'Mine' } });

  await expect(creation).rejects.toMatchObject({ status: 409 });
  expect(await listGroups(outsider)).toEqual([]);
});

test('a 21st group is rejected, also in a race', async ({ owner }) => {
  const errorCodes = await listErrorCodes(Array.from({ length: 21 }, () => createGroup(owner)));

  expect(errorCodes).toEqual(['too_many_groups']);
  expect(await listGroups(owner)).toHaveLength(20);
});

test('a name is trimmed and counted in code points', async ({ owner }) => {
  const name = '🚶'.repeat(40);

  expect(await createGroup(owner, [], ` ${name} `)).toMatchObject({ name });
});

test.for([
  [' ab ', 'at least 3 characters'],
  ['a'.repeat(41), 'at most 40 characters'],
  ['Lunch\0Walkers', 'no NUL character'],
])('the name %j is rejected: %s', async ([name, expectedMessage], { owner }) => {
  await expect(createGroup(owner, [], name)).rejects.toMatchObject({
    status: 422,
    fields: { name: expect.stringContaining(expectedMessage!) },
  });
});
