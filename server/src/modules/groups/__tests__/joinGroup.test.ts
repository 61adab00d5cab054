import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import { DAY_MS, HOUR_MS } from '@wayfellow/core/dates';
import { expect } from 'vitest';
import { createGroup } from '../../../../../test/support/testGroups';
import { createUser } from '../../../../../test/support/testUsers';
import { submitWalk } from '../../../../../test/support/testWalks';
import {
  joinGroup,
  leaveGroup,
  listErrorCodes,
  listGroups,
  listRoles,
  removeMember,
  test,
} from './groupTest';

test('a pasted invite message joins the group', async ({ outsider, group }) => {
  await joinGroup(outsider, `Walk with us! ${group.inviteUrl}`);

  expect(await listRoles(outsider, group)).toEqual(['Ana: owner', 'Ben: member', 'Cleo: member']);
});

test('joining twice changes nothing', async ({ server, owner, group }) => {
  await server.setTime(server.clock.now() + DAY_MS);

  expect(await joinGroup(owner, group.inviteCode)).toMatchObject({
    role: 'owner',
    joinedDate: '2026-03-04',
    memberCount: 2,
  });
});

test("today's verified steps count in a joined group at once", async ({ outsider, group }) => {
  await createGroup(outsider);
  await submitWalk(outsider, { steps: 6200 });

  const { id } = await joinGroup(outsider, group.inviteCode);

  const challenges = await outsider.call(scoreRoutes.getChallenges, { params: { id } });
  expect(challenges.points.total).toBe(16);
});

test('rejoining starts the points and the streak afresh', async ({ server, member, group }) => {
  await submitWalk(member, { steps: 6200 });
  await leaveGroup(member, group);
  await server.setTime(server.clock.now() + DAY_MS);

  const { id } = await joinGroup(member, group.inviteCode);

  expect(await member.call(scoreRoutes.getChallenges, { params: { id } })).toMatchObject({
    weekly: { verifiedValue: 0 },
    streak: { current: 0, best: 0 },
  });
});

test.for(['ZZZZ9999', 'nope', 'ABCD\0 2345'])(
  'the code %j is invalid',
  async (code, { outsider }) => {
    await expect(joinGroup(outsider, code)).rejects.toMatchObject({
      status: 422,
      code: 'invite_invalid',
    });
  },
);

test('a code works until just before it expires', async ({ server, outsider, group }) => {
  await server.setTime(Date.parse(group.inviteExpiresAt!) - 1);

  expect(await joinGroup(outsider, group.inviteCode)).toMatchObject({ id: group.id });
});

test('an expired code creates no membership', async ({ server, outsider, group }) => {
  await server.setTime(group.inviteExpiresAt!);

  await expect(joinGroup(outsider, group.inviteCode)).rejects.toMatchObject({
    code: 'invite_expired',
  });
  expect(await listGroups(outsider)).toEqual([]);
});

test('regenerating ends the old code', async ({ owner, outsider, group }) => {
  await owner.call(groupRoutes.regenerateInvite, { params: { id: group.id } });

  await expect(joinGroup(outsider, group.inviteCode)).rejects.toMatchObject({
    code: 'invite_replaced',
  });
});

test('a removed member needs a code made after the removal', async ({ owner, member, group }) => {
  await removeMember(owner, group, member);
  await expect(joinGroup(member, group.inviteCode)).rejects.toMatchObject({ code: 'join_refused' });

  const { inviteCode } = await owner.call(groupRoutes.regenerateInvite, {
    params: { id: group.id },
  });

  expect(await joinGroup(member, inviteCode)).toMatchObject({ id: group.id });
});

test('someone whom the owner blocks is rejected without a reason', async ({
  owner,
  member,
  group,
}) => {
  await owner.request('PUT', `/blocks/${member.id}`);
  await leaveGroup(member, group);

  await expect(joinGroup(member, group.inviteCode)).rejects.toMatchObject({
    code: 'join_refused',
    message: 'The user is not allowed to join the group',
  });
});

test('the 51st member is rejected, also in a race', async ({ server, owner, group }) => {
  const users = await Promise.all(
    Array.from({ length: 49 }, (_, index) => createUser(server, `Walker ${index}`)),
  );

  const errorCodes = await listErrorCodes(users.map((user) => joinGroup(user, group.inviteCode)));

  expect(errorCodes).toEqual(['group_full']);
  expect(await listRoles(owner, group)).toHaveLength(50);
});

test('a member of 20 groups cannot join another', async ({ outsider, group }) => {
  await Promise.all(Array.from({ length: 20 }, () => createGroup(outsider)));

  await expect(joinGroup(outsider, group.inviteCode)).rejects.toMatchObject({
    code: 'too_many_groups',
  });
});

test('ten wrong codes stop all attempts for an hour', async ({ server, outsider, group }) => {
  const errorCodes = await listErrorCodes(
    Array.from({ length: 10 }, () => joinGroup(outsider, 'ZZZZ9999')),
  );
  expect(errorCodes).toEqual(Array(10).fill('invite_invalid'));

  await expect(joinGroup(outsider, group.inviteCode)).rejects.toMatchObject({
    status: 429,
    retryAfterMs: HOUR_MS,
  });
  await server.setTime(server.clock.now() + HOUR_MS);
  expect(await joinGroup(outsider, group.inviteCode)).toMatchObject({ id: group.id });
});

test('a correct code does not count against the limit', async ({ member, group }) => {
  for (let attempt = 0; attempt < 10; attempt += 1) await joinGroup(member, group.inviteCode);

  expect(await joinGroup(member, group.inviteCode)).toMatchObject({ id: group.id });
});

test("a removed member's new account cannot use the same code", async ({
  server,
  owner,
  member,
  group,
}) => {
  await removeMember(owner, group, member);
  await member.request('DELETE', '/me');

  await expect(joinGroup(await createUser(server, 'Ben'), group.inviteCode)).rejects.toMatchObject({
    status: 422,
    code: 'invite_replaced',
  });
});

test('after a removal the owner has a new code that works', async ({
  owner,
  member,
  outsider,
  group,
}) => {
  await removeMember(owner, group, member);

  const [{ inviteCode }] = await listGroups(owner);

  expect(await joinGroup(outsider, inviteCode)).toMatchObject({ id: group.id });
});
