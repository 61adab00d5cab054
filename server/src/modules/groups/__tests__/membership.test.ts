import { groupRoutes, type Group } from '@wayfellow/core/contracts/groups';
import { eq } from 'drizzle-orm';
import { expect, vi } from 'vitest';
import { createGroup } from '../../../../../test/support/testGroups';
import type { TestUser } from '../../../../../test/support/testUsers';
import { submitWalk } from '../../../../../test/support/testWalks';
import { waitUntil } from '../../../../../test/support/waitUntil';
import { groups, users } from '../../../db/schema';
import { exportMemberships } from '../userData';
import {
  joinGroup,
  leaveGroup,
  listErrorCodes,
  listGroups,
  listRoles,
  removeMember,
  test,
} from './groupTest';

const RACE_ROUND_COUNT = 8;

function transferOwnership(caller: TestUser, { id }: Group, target: TestUser) {
  return caller.call(groupRoutes.transferOwnership, {
    params: { id },
    body: { userId: target.id },
  });
}

test('access ends on leaving', async ({ member, group }) => {
  await leaveGroup(member, group);

  await expect(listRoles(member, group)).rejects.toMatchObject({ status: 404 });
});

test('access ends on removal', async ({ owner, member, group }) => {
  await removeMember(owner, group, member);

  await expect(listRoles(member, group)).rejects.toMatchObject({ status: 404 });
});

test('a member cannot remove the owner', async ({ owner, member, group }) => {
  await expect(removeMember(member, group, owner)).rejects.toMatchObject({ status: 403 });
});

test('removing someone who is not a member gives 404', async ({ owner, outsider, group }) => {
  expect((await owner.request('DELETE', `/groups/${group.id}/members/${outsider.id}`)).status).toBe(
    404,
  );
});

test('a removal is published to every server process', async ({ server, owner, member, group }) => {
  const handleEvent = vi.fn();
  server.context.events.subscribe('membership.ended', handleEvent);

  await removeMember(owner, group, member);

  const [event] = await waitUntil('membership.ended arrives', () => handleEvent.mock.lastCall);
  expect(event).toEqual({ groupId: group.id, userId: member.id });
});

test('the longest-standing member succeeds an owner who leaves', async ({
  owner,
  outsider,
  group,
}) => {
  await joinGroup(outsider, group.inviteCode);

  await leaveGroup(owner, group);

  expect(await listRoles(outsider, group)).toEqual(['Ben: owner', 'Cleo: member']);
});

test('rejoining resets the order of succession', async ({ owner, member, outsider, group }) => {
  await joinGroup(outsider, group.inviteCode);
  await leaveGroup(member, group);
  await joinGroup(member, group.inviteCode);

  await leaveGroup(owner, group);

  expect(await listRoles(member, group)).toEqual(['Cleo: owner', 'Ben: member']);
});

test('succession skips a suspended member', async ({ server, owner, member, outsider, group }) => {
  await joinGroup(outsider, group.inviteCode);
  await server.db.update(users).set({ status: 'suspended' }).where(eq(users.id, member.id));

  await leaveGroup(owner, group);

  expect(await listGroups(outsider)).toMatchObject([{ ownerId: outsider.id }]);
});

test('a member succeeds an owner who deletes their account', async ({ owner, member, group }) => {
  await owner.request('DELETE', '/me');

  expect(await listRoles(member, group)).toEqual(['Ben: owner']);
});

test('a group is deleted when its last two members leave at once', async ({
  server,
  owner,
  member,
  group,
}) => {
  await Promise.all([leaveGroup(owner, group), leaveGroup(member, group)]);

  expect(await server.db.$count(groups)).toBe(0);
});

test('handing over moves the role and the invite', async ({ owner, member, group }) => {
  const formerOwnerView = await transferOwnership(owner, group, member);

  expect(formerOwnerView).toMatchObject({ role: 'member', inviteCode: null });
  expect(await listGroups(member)).toMatchObject([{ role: 'owner', inviteCode: group.inviteCode }]);
});

test('a group cannot be handed to a non-member', async ({ owner, outsider, group }) => {
  await expect(transferOwnership(owner, group, outsider)).rejects.toMatchObject({ status: 409 });
});

test('handing over to a member who is leaving keeps an owner', async ({ owner, member }) => {
  for (let round = 0; round < RACE_ROUND_COUNT; round += 1) {
    const group = await createGroup(owner, [member]);

    await Promise.allSettled([transferOwnership(owner, group, member), leaveGroup(member, group)]);

    expect(await listRoles(owner, group)).toEqual(['Ana: owner']);
  }
});

test('only one of two concurrent hand-overs succeeds', async ({
  owner,
  member,
  outsider,
  group,
}) => {
  await joinGroup(outsider, group.inviteCode);

  const errorCodes = await listErrorCodes([
    transferOwnership(owner, group, member),
    transferOwnership(owner, group, outsider),
  ]);

  expect(errorCodes).toEqual(['owner_only']);
});

test("deleting a group does not fail a member's concurrent rescore", async ({ owner, member }) => {
  await createGroup(member);
  await submitWalk(member, { steps: 6200 });

  for (let round = 0; round < RACE_ROUND_COUNT; round += 1) {
    const { id } = await createGroup(owner, [member]);
    const requests = [createGroup(member), owner.call(groupRoutes.deleteGroup, { params: { id } })];

    expect(await listErrorCodes(requests)).toEqual([]);
  }
});

test("a former member's export omits the group's current name", async ({
  server,
  member,
  group,
}) => {
  await leaveGroup(member, group);

  expect(await exportMemberships(server.context, member.id)).toMatchObject({
    memberships: [{ groupId: group.id, status: 'left', groupName: null }],
  });
});
