import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { isActiveMembership } from '../db/conditions';
import { memberships } from '../db/schema';
import { runTransaction } from '../db/transaction';
import { createNotFoundError } from '../lib/apiError';
import {
  endMembership,
  getGroupRow,
  runOwnerTransaction,
  type OwnerRequest,
} from '../modules/groups';
import { storeGroupAchievements } from '../modules/motivation';

export async function leaveGroup(
  context: ServerContext,
  groupId: string,
  userId: string,
): Promise<void> {
  // The last member's departure deletes the group.
  if ((await context.db.$count(memberships, isActiveMembership({ groupId }))) === 1)
    await storeGroupAchievements(context, groupId);
  await runTransaction(context, { groupIds: [groupId], isBulk: true }, async (tx) =>
    endMembership(tx, await getGroupRow(tx.db, groupId), userId, 'left'),
  );
}

export function removeMember(
  context: ServerContext,
  request: OwnerRequest,
  userId: string,
): Promise<void> {
  return runOwnerTransaction(context, request, async (tx, group) => {
    if (await endMembership(tx, group, userId, 'removed')) return;
    // Removing a former member succeeds, so that the request can be repeated.
    const isMembership = and(eq(memberships.groupId, group.id), eq(memberships.userId, userId));
    if ((await tx.db.$count(memberships, isMembership)) === 0) throw createNotFoundError();
  });
}
