import type { ParsedRouteInput } from '@wayfellow/core/contracts/route';
import type { safetyRoutes } from '@wayfellow/core/contracts/safety';
import { HOUR_MS } from '@wayfellow/core/dates';
import { AUTO_HIDE_REPORTER_COUNT } from '@wayfellow/core/moderation';
import { and, eq, isNotNull, notInArray, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import {
  images,
  memberships,
  messages,
  reportCaseImages,
  reportCases,
  reports,
  type CaseRow,
} from '../../db/schema';
import { runTransaction } from '../../db/transaction';
import { createFieldError, createNotFoundError } from '../../lib/apiError';
import { isActiveMember } from '../groups';
import { consumeRateLimit } from '../rateLimits';
import { publishCaseChange, setHiddenBy } from './decideCase';
import { escalateCase } from './escalation';
import { copyProfilePhoto } from './reportedPhotos';

type ReportInput = ParsedRouteInput<typeof safetyRoutes.createReport>['body'];

const REPORT_RATE_LIMIT = { name: 'report', maxCount: 60, windowMs: HOUR_MS };

async function getMembership(
  db: Executor,
  groupId: string,
  userId: string,
): Promise<typeof memberships.$inferSelect> {
  const [membership] = await db
    .select()
    .from(memberships)
    .where(and(eq(memberships.groupId, groupId), eq(memberships.userId, userId)));
  if (!membership) throw createNotFoundError();
  return membership;
}

async function getReportedMessage(
  db: Executor,
  { groupId, targetUserId, messageId }: ReportInput,
): Promise<typeof messages.$inferSelect | undefined> {
  if (!messageId) return undefined;
  const [message] = await db.select().from(messages).where(eq(messages.id, messageId));
  if (message?.groupId !== groupId || message.authorId !== targetUserId)
    throw createNotFoundError();
  return message;
}

/** Returns undefined when a closed case has already hidden the message, which leaves nothing to review. */
async function findOrOpenCase(
  db: Executor,
  input: ReportInput,
  createdAt: Date,
): Promise<CaseRow | undefined> {
  const { groupId, targetUserId, messageId = null } = input;
  const [openCase] = await db
    .select()
    .from(reportCases)
    .where(
      and(
        eq(reportCases.groupId, groupId),
        eq(reportCases.status, 'open'),
        sql`${reportCases.targetUserId} is not distinct from ${targetUserId}`,
        sql`${reportCases.messageId} is not distinct from ${messageId}`,
      ),
    );
  const message = await getReportedMessage(db, input);
  if (openCase || message?.hidden) return openCase;
  const [newCase] = await db
    .insert(reportCases)
    .values({ groupId, targetUserId, messageId, messageBody: message?.body, createdAt })
    .returning();
  if (newCase && message?.imageId) {
    await db.insert(reportCaseImages).select(
      db
        .select({ caseId: sql`${newCase.id}::uuid`.as('case_id'), content: images.content })
        .from(images)
        .where(eq(images.id, message.imageId)),
    );
  }
  return newCase;
}

/** Omits those whose earlier report of the same message a moderator has dismissed. */
function countReporters(db: Executor, { id, groupId, messageId }: CaseRow): Promise<number> {
  const hasReporter = isNotNull(reports.reporterId);
  const overruledReporterIds = db
    .select({ id: reports.reporterId })
    .from(reports)
    .innerJoin(reportCases, eq(reportCases.id, reports.caseId))
    .where(
      and(
        hasReporter,
        eq(reportCases.groupId, groupId),
        sql`${reportCases.messageId} = ${messageId}`,
        eq(reportCases.status, 'dismissed'),
        isNotNull(reportCases.escalationCause),
      ),
    );
  return db.$count(
    reports,
    and(eq(reports.caseId, id), hasReporter, notInArray(reports.reporterId, overruledReporterIds)),
  );
}

/** A further reporter returns an escalated case to the inbox of an owner who had left it visible. */
async function flagNewReport(
  db: Executor,
  { id, ownerAction, hiddenBy }: CaseRow,
  reporterId: string,
): Promise<void> {
  if (ownerAction === null || hiddenBy === 'owner') return;
  if (await db.$count(reports, and(eq(reports.caseId, id), eq(reports.reporterId, reporterId))))
    return;
  await db.update(reportCases).set({ hasNewReports: true }).where(eq(reportCases.id, id));
}

/** Reporting the same subject again updates the reporter's report instead of adding one. */
export async function createReport(
  context: ServerContext,
  reporterId: string,
  input: ReportInput,
): Promise<void> {
  const { groupId, targetUserId, messageId } = input;
  if (targetUserId === reporterId) {
    throw createFieldError('targetUserId', 'Expected a user other than the caller', 'report_self');
  }
  if (!targetUserId && !messageId) {
    throw createFieldError('targetUserId', 'Expected targetUserId or messageId');
  }
  await consumeRateLimit(context, { ...REPORT_RATE_LIMIT, subject: reporterId });

  await runTransaction(context, { actorId: reporterId, groupIds: [groupId] }, async (tx) => {
    const { db } = tx;
    const createdAt = new Date(tx.now);
    if (!(await isActiveMember(db, groupId, reporterId))) throw createNotFoundError();
    // Leaving the group does not shield a member from reports.
    const target = targetUserId ? await getMembership(db, groupId, targetUserId) : undefined;
    const reportCase = await findOrOpenCase(db, input, createdAt);
    if (!reportCase) return;

    if (!messageId && target?.status === 'active')
      await copyProfilePhoto(db, { caseId: reportCase.id, userId: target.userId, reporterId });
    await flagNewReport(db, reportCase, reporterId);
    const wasBelowThreshold = (await countReporters(db, reportCase)) < AUTO_HIDE_REPORTER_COUNT;
    const details = { reason: input.reason, note: input.note || undefined };
    await db
      .insert(reports)
      .values({ caseId: reportCase.id, reporterId, createdAt, ...details })
      .onConflictDoUpdate({ target: [reports.caseId, reports.reporterId], set: details });
    if (target?.role === 'owner')
      await escalateCase(tx, context.settings, reportCase.id, 'about_owner');
    else publishCaseChange(tx, reportCase);

    // Only the report that crosses the threshold hides, so a later one cannot undo a restore.
    const isAtThreshold = (await countReporters(db, reportCase)) >= AUTO_HIDE_REPORTER_COUNT;
    if (messageId && wasBelowThreshold && isAtThreshold) {
      await escalateCase(tx, context.settings, reportCase.id, 'auto_hidden');
      await setHiddenBy(tx, reportCase, reportCase.hiddenBy ?? 'reports');
    }
  });
}
