import { and, desc, eq, exists, inArray, sql, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { isActiveMembership } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { groups, memberships, users, type UserRow } from '../../db/schema';
import { runTransaction, type Transaction } from '../../db/transaction';
import { ApiError } from '../../lib/apiError';
import { getGroupRow, runOwnerTransaction, type OwnerRequest } from './groupRows';

async function setOwner(
  { db, now, publish }: Transaction,
  groupId: string,
  userId: string,
): Promise<void> {
  await db
    .update(groups)
    .set({ ownerId: userId, ownerChangedAt: new Date(now) })
    .where(eq(groups.id, groupId));
  await db
    .update(memberships)
    .set({ role: sql`case when ${memberships.userId} = ${userId} then 'owner' else 'member' end` })
    .where(isActiveMembership({ groupId }));
  publish('group.changed', { groupId });
}

/** The longest-standing member. A suspended member cannot manage a group, so they come last. */
async function findSuccessor(
  db: Executor,
  groupId: string,
): Promise<Pick<UserRow, 'id' | 'status'> | undefined> {
  const [successor] = await db
    .select({ id: users.id, status: users.status })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(isActiveMembership({ groupId }))
    .orderBy(desc(eq(users.status, 'active')), memberships.joinedAt)
    .limit(1);
  return successor;
}

/** Passes a locked group on, or deletes it if no member is left. */
export async function replaceDepartedOwner(tx: Transaction, groupId: string): Promise<void> {
  const successor = await findSuccessor(tx.db, groupId);
  if (successor) await setOwner(tx, groupId, successor.id);
  else await tx.db.delete(groups).where(eq(groups.id, groupId));
}

function listGroupsOfSuspendedOwners(db: Executor, condition: SQL): Promise<{ id: string }[]> {
  return db
    .select({ id: groups.id })
    .from(groups)
    .innerJoin(users, eq(users.id, groups.ownerId))
    .where(and(eq(users.status, 'suspended'), condition));
}

/** Passes on each locked group whose owner is suspended, if it has a member who is not. */
export async function replaceSuspendedOwners(tx: Transaction): Promise<void> {
  for (const { id } of await listGroupsOfSuspendedOwners(
    tx.db,
    inArray(groups.id, tx.lockedGroupIds),
  )) {
    const successor = await findSuccessor(tx.db, id);
    if (successor?.status === 'active') await setOwner(tx, id, successor.id);
  }
}

/** For groups that had no successor at the suspension, and have gained one since. */
export async function replaceAllSuspendedOwners(context: ServerContext): Promise<void> {
  const { db } = context;
  const successors = db
    .select({ id: users.id })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(isActiveMembership({ groupId: groups.id }), eq(users.status, 'active')));
  for (const { id } of await listGroupsOfSuspendedOwners(db, exists(successors))) {
    await runTransaction(context, { groupIds: [id] }, replaceSuspendedOwners);
  }
}

export async function transferOwnership(
  context: ServerContext,
  request: OwnerRequest,
  userId: string,
): Promise<void> {
  const { groupId } = request;
  if ((await getGroupRow(context.db, groupId)).ownerId === userId) return;
  return runOwnerTransaction(context, request, async (tx) => {
    const [newOwner] = await tx.db
      .select({ status: users.status })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(isActiveMembership({ groupId, userId }));
    if (newOwner?.status !== 'active') {
      throw new ApiError(409, 'not_a_member', `userId ${userId} is not an active member`);
    }
    await setOwner(tx, groupId, userId);
  });
}
