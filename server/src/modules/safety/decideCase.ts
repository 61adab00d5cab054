import type { OwnerAction } from '@wayfellow/core/contracts/safety';
import {
  getStateAfterDecision,
  type Decision,
  type HiddenBy,
  type Reviewer,
} from '@wayfellow/core/moderation';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { reportCases, reports, type CaseRow } from '../../db/schema';
import type { Transaction } from '../../db/transaction';
import { ApiError } from '../../lib/apiError';
import { setMessageHidden } from '../feed';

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

/** The caller holds the lock on the case's group. */
export async function decideCase(
  tx: Transaction,
  reportCase: CaseRow,
  { reviewer, decision }: { reviewer: Reviewer; decision: Decision },
): Promise<void> {
  const { id, messageId, escalationCause } = reportCase;
  const { status, hiddenBy } = getStateAfterDecision(
    { ...reportCase, hasMessage: messageId !== null, isEscalated: escalationCause !== null },
    reviewer,
    decision,
  );
  if (status !== 'open') {
    await tx.db
      .update(reportCases)
      .set({ status, messageBody: null })
      .where(eq(reportCases.id, id));
    await tx.db.update(reports).set({ note: null }).where(eq(reports.caseId, id));
  }
  await setHiddenBy(tx, reportCase, hiddenBy);
}

export async function recordOwnerAction(
  db: Executor,
  caseId: string,
  ownerAction: OwnerAction,
): Promise<void> {
  await db.update(reportCases).set({ ownerAction }).where(eq(reportCases.id, caseId));
}

/** Refreshes the owner's inbox. A case about the owner is never announced to them. */
export function publishCaseChange(
  { publish }: Transaction,
  { groupId, escalationCause }: CaseRow,
): void {
  if (escalationCause !== 'about_owner') publish('reports.changed', { groupId });
}
