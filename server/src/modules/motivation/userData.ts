import { and, eq, not, or, sql } from 'drizzle-orm';
import type { ExportSections, ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import { cheers } from '../../db/schema';

/** Holds nothing about the other member: not their id, nor whether they saw the cheer. */
export async function exportCheers({ db }: ServerContext, userId: string): Promise<ExportSections> {
  const rows = await db
    .select({
      groupId: cheers.groupId,
      direction: sql`case when ${eq(cheers.senderId, userId)} then 'sent' else 'received' end`,
      sentAt: cheers.sentAt,
    })
    .from(cheers)
    .where(or(eq(cheers.senderId, userId), and(eq(cheers.recipientId, userId), not(cheers.hidden))))
    .orderBy(cheers.sentAt);
  return { cheers: rows };
}

export async function eraseCheers(db: Executor, userId: string): Promise<void> {
  await db.delete(cheers).where(or(eq(cheers.senderId, userId), eq(cheers.recipientId, userId)));
}
