import type { OwnerAction } from '@wayfellow/core/contracts/safety';
import {
  CASE_LIFETIME_MS,
  getStateAfterDecision,
  getStateAfterExpiry,
  type CaseState,
  type Decision,
  type HiddenBy,
  type Reviewer,
} from '@wayfellow/core/moderation';
import { and, eq, lte, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import { reportCaseImages, reportCases, reports, type CaseRow } from '../../db/schema';
import { runTransaction, type Transaction } from '../../db/transaction';
import { ApiError } from '../../lib/apiError';
import { setMessageHidden } from '../feed';
import { removeReportedPhoto } from './reportedPhotos';

export async function getReviewableCase(
  db: Executor,
  caseId: string,
  isReviewable: SQL | undefined,
): Promise<CaseRow> {
  const [reportCase] = await db
    .select()
    .from(reportCases)
    .where(and(eq(reportCases.id, caseId), isReviewable));
  if (!reportCase) {
    throw new ApiError(404, 'not_found', 'The case is not awaiting review', {
      reason: 'case_closed',
    });
  }
  return reportCase;
}

export async function setHiddenBy(
  tx: Transaction,
  { id, groupId, messageId, hiddenBy: currentHiddenBy }: CaseRow,
  hiddenBy: HiddenBy,
): Promise<void> {
  if (!messageId || hiddenBy === currentHiddenBy) return;
  if (await setMessageHidden(tx, { groupId, messageId }, hiddenBy !== null)) {
    await tx.db.update(reportCases).set({ hiddenBy }).where(eq(reportCases.id, id));
  }
}

/** The caller holds the locks on the case's group and on its target. */
export async function decideCase(
  tx: Transaction,
  reportCase: CaseRow,
  { reviewer, decision }: { reviewer: Reviewer; decision: Decision },
): Promise<void> {
  const { messageId, escalationCause } = reportCase;
  const state = getStateAfterDecision(
    { ...reportCase, hasMessage: messageId !== null, isEscalated: escalationCause !== null },
    reviewer,
    decision,
  );
  if (decision === 'hide' || decision === 'suspend') await removeReportedPhoto(tx, reportCase);
  await saveCaseState(tx, reportCase, state);
}

/** Closing a case erases its notes and its copies of the text and the photo. */
async function saveCaseState(
  tx: Transaction,
  reportCase: CaseRow,
  { status, hiddenBy }: CaseState,
): Promise<void> {
  const { id } = reportCase;
  if (status !== 'open') {
    await tx.db
      .update(reportCases)
      .set({ status, messageBody: null })
      .where(eq(reportCases.id, id));
    await tx.db.update(reports).set({ note: null }).where(eq(reports.caseId, id));
    await tx.db.delete(reportCaseImages).where(eq(reportCaseImages.caseId, id));
  }
  await setHiddenBy(tx, reportCase, hiddenBy);
}

export async function closeExpiredCases(context: ServerContext): Promise<void> {
  const isExpired = and(
    eq(reportCases.status, 'open'),
    lte(reportCases.createdAt, new Date(context.clock.now() - CASE_LIFETIME_MS)),
  );
  const dueGroups = await context.db
    .selectDistinct({ groupId: reportCases.groupId })
    .from(reportCases)
    .where(isExpired);

  for (const { groupId } of dueGroups) {
    await runTransaction(context, { groupIds: [groupId] }, async (tx) => {
      const expiredCases = await tx.db
        .select()
        .from(reportCases)
        .where(and(eq(reportCases.groupId, groupId), isExpired));
      for (const reportCase of expiredCases) {
        await saveCaseState(tx, reportCase, getStateAfterExpiry(reportCase.hiddenBy));
        publishCaseChange(tx, reportCase);
      }
    });
  }
}

export async function recordOwnerAction(
  db: Executor,
  caseId: string,
  ownerAction: OwnerAction,
): Promise<void> {
  await db
    .update(reportCases)
    .set({ ownerAction, hasNewReports: false })
    .where(eq(reportCases.id, caseId));
}

/** Refreshes the owner's inbox. A case about the owner is never announced to them. */
export function publishCaseChange(
  { publish }: Transaction,
  { groupId, escalationCause }: CaseRow,
): void {
  if (escalationCause !== 'about_owner') publish('reports.changed', { groupId });
}

/** Whether the owner's latest action on the case is this one, with no report since. */
export async function isRepeatedOwnerAction(
  db: Executor,
  caseId: string,
  ownerAction: OwnerAction,
): Promise<boolean> {
  const isMatch = and(
    eq(reportCases.id, caseId),
    eq(reportCases.ownerAction, ownerAction),
    eq(reportCases.hasNewReports, false),
  );
  return (await db.$count(reportCases, isMatch)) > 0;
}
