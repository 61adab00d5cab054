import type { Role } from '@wayfellow/core/contracts/groups';
import { MAX_GROUPS_PER_MEMBER } from '@wayfellow/core/limits';
import { max, sql } from 'drizzle-orm';
import type { Viewer } from '../../access/access';
import { isActiveMembership } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import { memberships, type GroupRow } from '../../db/schema';
import type { Transaction } from '../../db/transaction';
import { ApiError } from '../../lib/apiError';
import { replaceInvite } from './invites';
import { replaceDepartedOwner } from './ownership';

interface NewMembership {
  viewer: Viewer;
  groupId: string;
  role: Role;
}

/** Rises strictly within a group, so that the order of succession has no ties. */
async function getNextJoinedAt(db: Executor, groupId: string, now: number): Promise<Date> {
  const [latest] = await db
    .select({ joinedAt: max(memberships.joinedAt) })
    .from(memberships)
    .where(isActiveMembership({ groupId }));
  return new Date(Math.max(now, (latest?.joinedAt?.getTime() ?? 0) + 1));
}

export async function isActiveMember(
  db: Executor,
  groupId: string,
  userId: string,
): Promise<boolean> {
  return (await db.$count(memberships, isActiveMembership({ groupId, userId }))) > 0;
}

const getActiveGroupIdsQuery = definePreparedQuery((db) =>
  db
    .select({ groupId: memberships.groupId })
    .from(memberships)
    .where(isActiveMembership({ userId: sql.placeholder('userId') }))
    .prepare('list_active_group_ids'),
);

export async function listActiveGroupIds(db: Executor, userId: string): Promise<string[]> {
  const rows = await getActiveGroupIdsQuery(db).execute({ userId });
  return rows.map(({ groupId }) => groupId);
}

export function publishMembersChanged({ publish }: Transaction, groupId: string): void {
  publish('group.changed', { groupId });
  publish('leaderboard.changed', { groupId });
}

/** The caller holds the locks on the user and the group. */
export async function addMembership(
  { db, now }: Transaction,
  { viewer, groupId, role }: NewMembership,
): Promise<void> {
  const maxGroups = MAX_GROUPS_PER_MEMBER;
  if ((await listActiveGroupIds(db, viewer.id)).length >= maxGroups) {
    throw new ApiError(409, 'too_many_groups', `A user can be in at most ${maxGroups} groups`, {
      maxGroups,
    });
  }
  const columns = {
    role,
    status: 'active' as const,
    joinedAt: await getNextJoinedAt(db, groupId, now),
    joinedDate: viewer.today,
    removedAtInviteVersion: null,
  };
  await db
    .insert(memberships)
    .values({ groupId, userId: viewer.id, ...columns })
    .onConflictDoUpdate({ target: [memberships.groupId, memberships.userId], set: columns });
}

/** The caller holds the lock on `group`. Returns false if the user was not an active member. */
export async function endMembership(
  tx: Transaction,
  group: GroupRow,
  userId: string,
  status: 'left' | 'removed',
): Promise<boolean> {
  const groupId = group.id;
  const removedAtInviteVersion = status === 'removed' ? group.inviteVersion : null;
  const { rowCount } = await tx.db
    .update(memberships)
    .set({ status, role: 'member', removedAtInviteVersion })
    .where(isActiveMembership({ groupId, userId }));
  if (rowCount === 0) return false;
  // The removed member knows the code, and could use it from a new account.
  if (status === 'removed') await replaceInvite(tx, group);
  if (group.ownerId === userId) await replaceDepartedOwner(tx, groupId);
  tx.publish('membership.ended', { groupId, userId });
  publishMembersChanged(tx, groupId);
  return true;
}
