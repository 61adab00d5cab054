import type { Group, Role } from '@wayfellow/core/contracts/groups';
import type { Viewer } from '../access/access';
import type { ServerContext } from '../context';
import { runTransaction, type Transaction } from '../db/transaction';
import { ApiError } from '../lib/apiError';
import {
  addMembership,
  assertCanJoin,
  correctNewGroup,
  findInvite,
  getGroup,
  insertGroup,
  isActiveMember,
  publishMembersChanged,
  type NewGroup,
} from '../modules/groups';
import { rescoreMemberWeek } from '../modules/scores';
import { addTeamMemberships } from '../modules/seasons';

/** Today's verified steps count in the group at once. */
async function addScoredMembership(
  tx: Transaction,
  viewer: Viewer,
  groupId: string,
  role: Role,
): Promise<void> {
  await addMembership(tx, { viewer, groupId, role });
  await rescoreMemberWeek(tx, viewer.id, viewer.today);
}

/** Repeating a request with the same `id` creates nothing more. */
export async function createGroup(
  context: ServerContext,
  viewer: Viewer,
  newGroup: NewGroup,
): Promise<Group> {
  const { id } = newGroup;
  await runTransaction(context, { actorId: viewer.id, groupIds: [id] }, async (tx) => {
    if (await insertGroup(tx, viewer.id, newGroup)) {
      await addScoredMembership(tx, viewer, id, 'owner');
    } else if (await isActiveMember(tx.db, id, viewer.id)) {
      await correctNewGroup(tx, viewer.id, newGroup);
      await rescoreMemberWeek(tx, viewer.id, viewer.today);
    } else {
      throw new ApiError(409, 'conflict', `The id ${id} is already in use`, {
        reason: 'group_id_taken',
      });
    }
  });
  return getGroup(context, id, viewer.id);
}

/** Returns the group also when the viewer is a member already. */
export async function joinGroup(
  context: ServerContext,
  viewer: Viewer,
  inviteText: string,
): Promise<Group> {
  const invite = await findInvite(context, viewer.id, inviteText);
  const { groupId } = invite;
  await runTransaction(context, { actorId: viewer.id, groupIds: [groupId] }, async (tx) => {
    if (await isActiveMember(tx.db, groupId, viewer.id)) return;
    await assertCanJoin(tx, invite, viewer.id);
    await addScoredMembership(tx, viewer, groupId, 'member');
    await addTeamMemberships(tx.db, { groupId, userId: viewer.id, today: viewer.today });
    publishMembersChanged(tx, groupId);
  });
  return getGroup(context, groupId, viewer.id);
}
