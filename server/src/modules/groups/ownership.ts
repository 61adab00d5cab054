import { desc, eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { isActiveMembership } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { groups, memberships, users } from '../../db/schema';
import { ApiError } from '../../lib/apiError';
import { runOwnerTransaction, type OwnerRequest } from './groupRows';

async function setOwner(db: Executor, groupId: string, userId: string): Promise<void> {
  await db.update(groups).set({ ownerId: userId }).where(eq(groups.id, groupId));
  await db
    .update(memberships)
    .set({ role: sql`case when ${memberships.userId} = ${userId} then 'owner' else 'member' end` })
    .where(isActiveMembership({ groupId }));
}

/**
 * Passes a locked group to its longest-standing member, or deletes it if none is left.
 * A suspended member cannot manage a group, so they come last.
 */
export async function replaceDepartedOwner(db: Executor, groupId: string): Promise<void> {
  const [successor] = await db
    .select({ id: users.id })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(isActiveMembership({ groupId }))
    .orderBy(desc(eq(users.status, 'active')), memberships.joinedAt)
    .limit(1);
  if (successor) await setOwner(db, groupId, successor.id);
  else await db.delete(groups).where(eq(groups.id, groupId));
}

export function transferOwnership(
  context: ServerContext,
  request: OwnerRequest,
  userId: string,
): Promise<void> {
  const { groupId } = request;
  return runOwnerTransaction(context, request, async ({ db, publish }) => {
    const [newOwner] = await db
      .select({ status: users.status })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(isActiveMembership({ groupId, userId }));
    if (newOwner?.status !== 'active') {
      throw new ApiError(409, 'not_a_member', `userId ${userId} is not an active member`);
    }
    await setOwner(db, groupId, userId);
    publish('group.changed', { groupId });
  });
}
