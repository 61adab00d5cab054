import { and, eq, not, or, sql } from 'drizzle-orm';
import type { ExportSections, ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import { activitySummaries, cheers, earnedBadges } from '../../db/schema';
import { getAchievements } from './achievements';

/** A cheer holds nothing about the other member: not their id, nor whether they saw the cheer. */
export async function exportMotivationData(
  context: ServerContext,
  userId: string,
): Promise<ExportSections> {
  const { db } = context;
  const { bestDay, bestWeek, longestDay, ...totals } = (await getAchievements(context, userId))
    .records;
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
    personalRecords: [
      ...Object.entries({ bestDay, bestWeek, longestDay }).flatMap(([name, record]) =>
        record ? [{ name, ...record }] : [],
      ),
      ...Object.entries(totals).flatMap(([name, value]) =>
        value > 0 ? [{ name, date: null, value }] : [],
      ),
    ],
    earnedBadges: await db.select().from(earnedBadges).where(eq(earnedBadges.userId, userId)),
  };
}

export async function eraseMotivationData(db: Executor, userId: string): Promise<void> {
  await db.delete(activitySummaries).where(eq(activitySummaries.userId, userId));
  await db.delete(earnedBadges).where(eq(earnedBadges.userId, userId));
  await db.delete(cheers).where(or(eq(cheers.senderId, userId), eq(cheers.recipientId, userId)));
}
