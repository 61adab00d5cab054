import { and, desc, eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction, type Executor } from '../../database';
import { ApiError } from '../../lib/apiError';
import { users } from '../accounts/tables';
import { lockOwnedGroup, type OwnerRequest } from './lockGroup';
import { isActiveMembershipIn } from './queries';
import { groups, memberships } from './tables';

async function setOwner(tx: Executor, groupId: string, userId: string): Promise<void> {
  await tx.update(groups).set({ ownerId: userId }).where(eq(groups.id, groupId));
  await tx
    .update(memberships)
    .set({ role: sql`case when ${memberships.userId} = ${userId} then 'owner' else 'member' end` })
    .where(isActiveMembershipIn(groupId));
}

/**
 * Passes a locked group to its longest-standing member, or deletes it if none is left.
 * A suspended member cannot manage a group, so they come last.
 */
export async function replaceDepartedOwner(tx: Executor, groupId: string): Promise<void> {
  const [successor] = await tx
    .select({ id: users.id })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(isActiveMembershipIn(groupId))
    .orderBy(desc(eq(users.status, 'active')), memberships.joinedAt)
    .limit(1);
  if (successor) await setOwner(tx, groupId, successor.id);
  else await tx.delete(groups).where(eq(groups.id, groupId));
}

export async function transferOwnership(
  { db, events }: ServerContext,
  request: OwnerRequest,
  newOwnerId: string,
): Promise<void> {
  const { groupId } = request;
  await runTransaction(db, async (tx) => {
    await lockOwnedGroup(tx, request);
    const [newOwner] = await tx
      .select({ status: users.status })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(and(isActiveMembershipIn(groupId), eq(users.id, newOwnerId)));
    if (newOwner?.status !== 'active') {
      const message = 'Only an active member of this group can become its owner.';
      throw new ApiError(409, 'not_a_member', message);
    }
    await setOwner(tx, groupId, newOwnerId);
  });
  events.publish('group.changed', { groupId });
}
