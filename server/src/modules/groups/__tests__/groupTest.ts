import { groupRoutes, type Group } from '@wayfellow/core/contracts/groups';
import { test as serverTest } from '../../../../../test/support/serverTest';
import { createGroup } from '../../../../../test/support/testGroups';
import { createUser, type TestUser } from '../../../../../test/support/testUsers';

/** `group` belongs to `owner` and has `member` in it; `outsider` is in no group. */
export const test = serverTest.extend<{
  owner: TestUser;
  member: TestUser;
  outsider: TestUser;
  group: Group;
}>({
  owner: async ({ server }, provide) => provide(await createUser(server, 'Ana')),
  member: async ({ server }, provide) => provide(await createUser(server, 'Ben')),
  outsider: async ({ server }, provide) => provide(await createUser(server, 'Cleo')),
  group: async ({ owner, member }, provide) => provide(await createGroup(owner, [member])),
});

export function joinGroup(user: TestUser, code: string | null) {
  return user.call(groupRoutes.joinGroup, { body: { code: code! } });
}

export async function listGroups(user: TestUser) {
  return (await user.call(groupRoutes.listGroups)).groups;
}

/** Each member as "name: role". */
export async function listRoles(user: TestUser, { id }: Group) {
  const { members } = await user.call(groupRoutes.listMembers, { params: { id } });
  return members.map(({ displayName, role }) => `${displayName}: ${role}`);
}

export function removeMember(caller: TestUser, { id }: Group, target: TestUser) {
  return caller.call(groupRoutes.removeMember, { params: { id, userId: target.id } });
}

export function leaveGroup(user: TestUser, group: Group) {
  return removeMember(user, group, user);
}

/** The error codes of the requests that were rejected. */
export async function listErrorCodes(requests: Promise<unknown>[]) {
  const results = await Promise.allSettled(requests);
  return results.flatMap((result) => (result.status === 'rejected' ? [result.reason.code] : []));
}
