import { and, eq, sql } from 'drizzle-orm';
import type { ExportSections, ServerContext } from '../../context';
import { isActiveMembership } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { groups, images, memberships } from '../../db/schema';
import type { Transaction } from '../../db/transaction';
import { getGroupRow } from './groupRows';
import { endMembership, listActiveGroupIds } from './memberships';

export async function exportMemberships(
  { db }: ServerContext,
  userId: string,
): Promise<ExportSections> {
  const rows = await db
    .select({
      groupId: memberships.groupId,
      // A former member has no access to the group, and so none to its current name.
      groupName: sql`case when ${isActiveMembership({ userId })} then ${groups.name} end`,
      role: memberships.role,
      status: memberships.status,
      joinedAt: memberships.joinedAt,
    })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .where(eq(memberships.userId, userId))
    .orderBy(memberships.joinedAt);
  return { memberships: rows };
}

/** Includes the groups that the user has left, which still hold their rows. */
export async function listAllGroupIds(db: Executor, userId: string): Promise<string[]> {
  const rows = await db.select().from(memberships).where(eq(memberships.userId, userId));
  return rows.map(({ groupId }) => groupId);
}

/** Unsets every group image that the user uploaded. */
export async function clearGroupImages(
  { db, publish }: Transaction,
  userId: string,
): Promise<void> {
  const changedGroups = await db
    .update(groups)
    .set({ imageId: null })
    .from(images)
    .where(
      and(
        eq(images.uploaderId, userId),
        eq(images.groupId, groups.id),
        eq(images.id, groups.imageId),
      ),
    )
    .returning({ groupId: groups.id });
  for (const { groupId } of changedGroups) publish('group.changed', { groupId });
}

export async function eraseMemberships(tx: Transaction, userId: string): Promise<void> {
  for (const groupId of await listActiveGroupIds(tx.db, userId)) {
    await endMembership(tx, await getGroupRow(tx.db, groupId), userId, 'left');
  }
  await tx.db.delete(memberships).where(eq(memberships.userId, userId));
}
