import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { isActiveMembership } from '../db/conditions';
import { groups, memberships, type GroupRow } from '../db/schema';
import { runTransaction, type Transaction } from '../db/transaction';
import { logDeletion } from '../deletionLog';
import { createNotFoundError } from '../lib/apiError';
import { getMemberDate } from '../lib/memberCalendar';
import { getCalendar } from '../modules/accounts';
import {
  endMembership,
  getGroupRow,
  runOwnerTransaction,
  type OwnerRequest,
} from '../modules/groups';
import { storeGroupAchievements } from '../modules/motivation';
import { endTeamMemberships } from '../modules/seasons';

/** The caller holds the lock on `group`. Returns false if the user was not an active member. */
export async function endGroupAndTeamMemberships(
  tx: Transaction,
  group: GroupRow,
  userId: string,
  status: 'left' | 'removed',
): Promise<boolean> {
  if (!(await endMembership(tx, group, userId, status))) return false;
  const today = getMemberDate(await getCalendar(tx.db, userId), tx.now);
  await endTeamMemberships(tx.db, { groupId: group.id, userId, today });
  return true;
}

export async function leaveGroup(
  context: ServerContext,
  groupId: string,
  userId: string,
): Promise<void> {
  // The last member's departure deletes the group.
  if ((await context.db.$count(memberships, isActiveMembership({ groupId }))) === 1)
    await storeGroupAchievements(context, groupId);
  await runTransaction(context, { groupIds: [groupId], isBulk: true }, async (tx) =>
    endGroupAndTeamMemberships(tx, await getGroupRow(tx.db, groupId), userId, 'left'),
  );
  if ((await context.db.$count(groups, eq(groups.id, groupId))) === 0)
    await logDeletion(context, { kind: 'group', groupId });
}

export function removeMember(
  context: ServerContext,
  request: OwnerRequest,
  userId: string,
): Promise<void> {
  return runOwnerTransaction(context, request, async (tx, group) => {
    if (await endGroupAndTeamMemberships(tx, group, userId, 'removed')) return;
    // Removing a former member succeeds, so that the request can be repeated.
    const isMembership = and(eq(memberships.groupId, group.id), eq(memberships.userId, userId));
    if ((await tx.db.$count(memberships, isMembership)) === 0) throw createNotFoundError();
  });
}
