import { and, eq, not, or, sql } from 'drizzle-orm';
import type { ExportSections, ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import { cheers, earnedBadges } from '../../db/schema';

/** A cheer holds nothing about the other member: not their id, nor whether they saw the cheer. */
export async function exportMotivationData(
  { db }: ServerContext,
  userId: string,
): Promise<ExportSections> {
  const rows = await db
    .select({
      groupId: cheers.groupId,
      direction: sql`case when ${eq(cheers.senderId, userId)} then 'sent' else 'received' end`,
      sentAt: cheers.sentAt,
    })
    .from(cheers)
    .where(or(eq(cheers.senderId, userId), and(eq(cheers.recipientId, userId), not(cheers.hidden))))
    .orderBy(cheers.sentAt);
  return {
    cheers: rows,
    earnedBadges: await db.select().from(earnedBadges).where(eq(earnedBadges.userId, userId)),
  };
}

export async function eraseMotivationData(db: Executor, userId: string): Promise<void> {
  await db.delete(earnedBadges).where(eq(earnedBadges.userId, userId));
  await db.delete(cheers).where(or(eq(cheers.senderId, userId), eq(cheers.recipientId, userId)));
}
