import { and, eq, inArray, isNull, ne, or } from 'drizzle-orm';
import type { ExportSections, ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import {
  blockedMessages,
  blocks,
  messages,
  moderationLog,
  reportCaseImages,
  reportCases,
  reports,
} from '../../db/schema';

/** Omits who was blocked or reported, and which moderator acted: that is others' data. */
export async function exportSafetyData(
  { db }: ServerContext,
  userId: string,
): Promise<ExportSections> {
  return {
    blocks: await db
      .select({ createdAt: blocks.createdAt })
      .from(blocks)
      .where(eq(blocks.blockerId, userId))
      .orderBy(blocks.createdAt),
    reports: await db
      .select({
        groupId: reportCases.groupId,
        reason: reports.reason,
        note: reports.note,
        status: reportCases.status,
        createdAt: reports.createdAt,
      })
      .from(reports)
      .innerJoin(reportCases, eq(reportCases.id, reports.caseId))
      .where(eq(reports.reporterId, userId))
      .orderBy(reportCases.sequence),
    moderatorActions: await db
      .select({ action: moderationLog.action, createdAt: moderationLog.createdAt })
      .from(moderationLog)
      .where(eq(moderationLog.targetUserId, userId))
      .orderBy(moderationLog.sequence),
  };
}

/** The users whose rows `eraseBlocks` writes. */
export async function listBlockerIds(db: Executor, userId: string): Promise<string[]> {
  const rows = await db.select().from(blocks).where(eq(blocks.blockedId, userId));
  return rows.map(({ blockerId }) => blockerId);
}

/** The groups, deleted ones included, whose cases `eraseReports` writes. */
export async function listCaseGroupIds(db: Executor, userId: string): Promise<string[]> {
  const { groupId } = reportCases;
  const reportedGroups = db
    .select({ groupId })
    .from(reports)
    .innerJoin(reportCases, eq(reportCases.id, reports.caseId))
    .where(eq(reports.reporterId, userId));
  const rows = await db
    .select({ groupId })
    .from(reportCases)
    .where(eq(reportCases.targetUserId, userId))
    .union(reportedGroups);
  return rows.map((row) => row.groupId);
}

export async function eraseReports(db: Executor, userId: string): Promise<void> {
  const isAboutUser = eq(reportCases.targetUserId, userId);
  await db
    .delete(reportCases)
    .where(and(isAboutUser, isNull(reportCases.messageId), ne(reportCases.status, 'open')));
  // Their images are copies of the profile photo.
  const memberCaseIds = db
    .select({ id: reportCases.id })
    .from(reportCases)
    .where(and(isAboutUser, isNull(reportCases.messageId)));
  await db.delete(reportCaseImages).where(inArray(reportCaseImages.caseId, memberCaseIds));
  await db.update(reportCases).set({ targetUserId: null }).where(isAboutUser);
  // An open case keeps the note, whose disappearance would reveal who wrote it.
  await db.update(reports).set({ reporterId: null }).where(eq(reports.reporterId, userId));
  await db
    .update(moderationLog)
    .set({ targetUserId: null })
    .where(eq(moderationLog.targetUserId, userId));
}

/** Replaces each block of the user with the list of messages that it hid. */
export async function eraseBlocks(db: Executor, userId: string): Promise<void> {
  const messagesByBlocker = db
    .select({ blockerId: blocks.blockerId, messageId: messages.id })
    .from(blocks)
    .innerJoin(messages, eq(messages.authorId, blocks.blockedId))
    .where(eq(blocks.blockedId, userId));
  await db.insert(blockedMessages).select(messagesByBlocker);
  await db.delete(blockedMessages).where(eq(blockedMessages.blockerId, userId));
  await db.delete(blocks).where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)));
}
