import { groupRoutes } from '@wayfellow/core/contracts/groups';
import type { TestUser } from './testUsers';

/** Resolves with the group as its owner sees it. */
export async function createGroup(
  owner: Pick<TestUser, 'call'>,
  members: Pick<TestUser, 'call'>[] = [],
  name = 'Lunch Walkers',
) {
  const group = await owner.call(groupRoutes.createGroup, { body: { name } });
  for (const member of members) {
    await member.call(groupRoutes.joinGroup, { body: { code: group.inviteCode! } });
  }
  return group;
}
