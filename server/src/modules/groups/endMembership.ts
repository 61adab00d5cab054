import { and, eq, inArray } from 'drizzle-orm';
import type { ErasureRequest, ServerContext } from '../../context';
import { runTransaction, type Executor } from '../../database';
import { publishMembershipEnded } from './events';
import { lockGroup, lockOwnedGroup, type OwnerRequest } from './lockGroup';
import { replaceDepartedOwner } from './ownership';
import { isActiveMembershipIn, isActiveMembershipOf } from './queries';
import { groups, memberships, type GroupRow } from './tables';

/** The caller holds the lock on `group`. Returns false if the user was not an active member. */
export async function endMembership(
  tx: Executor,
  group: GroupRow,
  userId: string,
  status: 'left' | 'removed',
): Promise<boolean> {
  const removedAtInviteVersion = status === 'removed' ? group.inviteVersion : null;
  const { rowCount } = await tx
    .update(memberships)
    .set({ status, role: 'member', removedAtInviteVersion })
    .where(and(isActiveMembershipIn(group.id), eq(memberships.userId, userId)));
  if (group.ownerId === userId) await replaceDepartedOwner(tx, group.id);
  return rowCount === 1;
}

export async function leaveGroup(
  context: ServerContext,
  groupId: string,
  userId: string,
): Promise<void> {
  await runTransaction(context.db, async (tx) =>
    endMembership(tx, await lockGroup(tx, groupId), userId, 'left'),
  );
  publishMembershipEnded(context, groupId, userId);
}

/** Returns false, and changes nothing, if the user is not an active member. */
export async function removeMember(
  context: ServerContext,
  request: OwnerRequest,
  userId: string,
): Promise<boolean> {
  const wasMember = await runTransaction(context.db, async (tx) =>
    endMembership(tx, await lockOwnedGroup(tx, request), userId, 'removed'),
  );
  if (wasMember) publishMembershipEnded(context, request.groupId, userId);
  return wasMember;
}

export async function eraseMemberships(
  context: ServerContext,
  { tx, userId, afterCommit }: ErasureRequest,
): Promise<void> {
  const groupIds = tx
    .select({ groupId: memberships.groupId })
    .from(memberships)
    .where(isActiveMembershipOf(userId));
  // Locking in id order keeps two concurrent erasures from deadlocking.
  const lockedGroups = await tx
    .select()
    .from(groups)
    .where(inArray(groups.id, groupIds))
    .orderBy(groups.id)
    .for('no key update');
  for (const group of lockedGroups) {
    await endMembership(tx, group, userId, 'left');
    afterCommit(() => publishMembershipEnded(context, group.id, userId));
  }
  await tx.delete(memberships).where(eq(memberships.userId, userId));
}
