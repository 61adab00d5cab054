import { and, eq, isNull, lte } from 'drizzle-orm';
import type { ServerModule } from '../../context';
import { eraseBlocks } from './blocks';
import { SEND_ESCALATION_MAIL_JOB, sendEscalationMails, sweepEscalations } from './escalation';
import { registerSafetyRoutes } from './routes';
import { blocks, consoleSessions, moderationLog, reportCases, reports } from './tables';

export const safetyModule: ServerModule = {
  register: registerSafetyRoutes,
  jobs: { [SEND_ESCALATION_MAIL_JOB]: sendEscalationMails },

  async sweep(context) {
    const now = new Date(context.clock.now());
    await context.db.delete(consoleSessions).where(lte(consoleSessions.expiresAt, now));
    await sweepEscalations(context);
  },

  // Leaves out who was blocked or reported, and which moderator acted: that is others' data.
  exportUserData: async ({ db }, userId) => ({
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
  }),

  async eraseUserData(_context, { tx, userId }) {
    const isAboutUser = eq(reportCases.targetUserId, userId);
    await eraseBlocks(tx, userId);
    await tx.delete(reportCases).where(and(isAboutUser, isNull(reportCases.messageId)));
    await tx.update(reportCases).set({ targetUserId: null }).where(isAboutUser);
    // An open case keeps the note, whose disappearance would reveal who wrote it.
    await tx.update(reports).set({ reporterId: null }).where(eq(reports.reporterId, userId));
    await tx
      .update(moderationLog)
      .set({ targetUserId: null })
      .where(eq(moderationLog.targetUserId, userId));
  },
};
