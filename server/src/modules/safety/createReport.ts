import type { ParsedRouteInput } from '@wayfellow/core/contracts/route';
import type { safetyRoutes } from '@wayfellow/core/contracts/safety';
import { HOUR_MS } from '@wayfellow/core/dates';
import { AUTO_HIDE_REPORTER_COUNT } from '@wayfellow/core/moderation';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { acquireLock, type Executor } from '../../database';
import { createFieldError, createNotFoundError } from '../../lib/apiError';
import { runTransactionWithCallbacks } from '../../lib/transaction';
import { lockExistingMembers } from '../accounts/lockMember';
import { messages } from '../feed/tables';
import { memberships } from '../groups/tables';
import { consumeRateLimit } from '../rateLimits/service';
import { publishCaseChange, setHiddenBy } from './decideCase';
import { escalateCases } from './escalation';
import { reportCases, reports, type CaseRow } from './tables';

type ReportInput = ParsedRouteInput<typeof safetyRoutes.createReport>['body'];

const REPORT_RATE_LIMIT = { name: 'report', maxCount: 60, windowMs: HOUR_MS };

async function getMembership(
  tx: Executor,
  groupId: string,
  userId: string,
): Promise<typeof memberships.$inferSelect> {
  const [membership] = await tx
    .select()
    .from(memberships)
    .where(and(eq(memberships.groupId, groupId), eq(memberships.userId, userId)));
  if (!membership) throw createNotFoundError();
  return membership;
}

async function getReportedMessage(
  tx: Executor,
  { groupId, targetUserId, messageId }: ReportInput,
): Promise<typeof messages.$inferSelect | undefined> {
  if (!messageId) return undefined;
  const [message] = await tx.select().from(messages).where(eq(messages.id, messageId));
  if (message?.groupId !== groupId || message.authorId !== targetUserId)
    throw createNotFoundError();
  return message;
}

/** Returns undefined when a closed case has already hidden the message, which leaves nothing to review. */
async function findOrOpenCase(
  tx: Executor,
  input: ReportInput,
  createdAt: Date,
): Promise<CaseRow | undefined> {
  const { groupId, targetUserId, messageId = null } = input;
  await acquireLock(tx, `reports:${messageId ?? targetUserId}`);
  const [openCase] = await tx
    .select()
    .from(reportCases)
    .where(
      and(
        eq(reportCases.groupId, groupId),
        eq(reportCases.status, 'open'),
        sql`${reportCases.targetUserId} is not distinct from ${targetUserId}`,
        sql`${reportCases.messageId} is not distinct from ${messageId}`,
      ),
    )
    .for('update');
  const message = await getReportedMessage(tx, input);
  if (openCase || message?.hidden) return openCase;
  const [newCase] = await tx
    .insert(reportCases)
    .values({ groupId, targetUserId, messageId, messageBody: message?.body, createdAt })
    .returning();
  return newCase;
}

function countReporters(tx: Executor, caseId: string): Promise<number> {
  return tx.$count(reports, and(eq(reports.caseId, caseId), isNotNull(reports.reporterId)));
}

/** Reporting the same subject again updates the reporter's report instead of adding one. */
export async function createReport(
  context: ServerContext,
  reporterId: string,
  input: ReportInput,
): Promise<void> {
  const { groupId, targetUserId, messageId } = input;
  if (targetUserId === reporterId)
    throw createFieldError('targetUserId', "You can't report yourself.");
  if (!targetUserId && !messageId)
    throw createFieldError('targetUserId', 'Choose a member or a message to report.');
  await consumeRateLimit(context, { ...REPORT_RATE_LIMIT, subject: reporterId });
  const createdAt = new Date(context.clock.now());

  await runTransactionWithCallbacks(context.db, async (transaction) => {
    const { tx } = transaction;
    await lockExistingMembers(tx, targetUserId ? [reporterId, targetUserId] : [reporterId]);
    if ((await getMembership(tx, groupId, reporterId)).status !== 'active')
      throw createNotFoundError();
    // Leaving the group does not shield a member from reports.
    const target = targetUserId ? await getMembership(tx, groupId, targetUserId) : undefined;
    const reportCase = await findOrOpenCase(tx, input, createdAt);
    if (!reportCase) return;

    const wasBelowThreshold = (await countReporters(tx, reportCase.id)) < AUTO_HIDE_REPORTER_COUNT;
    const details = { reason: input.reason, note: input.note || undefined };
    await tx
      .insert(reports)
      .values({ caseId: reportCase.id, reporterId, createdAt, ...details })
      .onConflictDoUpdate({ target: [reports.caseId, reports.reporterId], set: details });

    const isThisCase = eq(reportCases.id, reportCase.id);
    if (target?.role === 'owner')
      await escalateCases(context, transaction, isThisCase, 'about_owner');
    else transaction.afterCommit(() => publishCaseChange(context, reportCase));

    // Only the report that crosses the threshold hides, so a later one cannot undo a restore.
    const isAtThreshold = (await countReporters(tx, reportCase.id)) >= AUTO_HIDE_REPORTER_COUNT;
    if (messageId && wasBelowThreshold && isAtThreshold) {
      await escalateCases(context, transaction, isThisCase, 'auto_hidden');
      await setHiddenBy(context, transaction, reportCase, reportCase.hiddenBy ?? 'reports');
    }
  });
}
