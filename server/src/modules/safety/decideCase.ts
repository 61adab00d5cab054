import {
  getStateAfterDecision,
  type Decision,
  type HiddenBy,
  type Reviewer,
} from '@wayfellow/core/moderation';
import { and, eq, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Executor } from '../../database';
import { ApiError } from '../../lib/apiError';
import type { Transaction } from '../../lib/transaction';
import { lockMember } from '../accounts/lockMember';
import { setMessageHidden } from '../feed/moderation';
import { messages } from '../feed/tables';
import { reportCases, reports, type CaseRow } from './tables';

/** Locks the reported member and then the case, which is the order that erasure uses. */
export async function lockCase(
  tx: Executor,
  caseId: string,
  isReviewable: SQL | undefined,
): Promise<CaseRow> {
  const isRequestedCase = and(eq(reportCases.id, caseId), isReviewable);
  const [unlockedCase] = await tx.select().from(reportCases).where(isRequestedCase);
  if (unlockedCase?.targetUserId) await lockMember(tx, unlockedCase.targetUserId);
  const [lockedCase] = await tx.select().from(reportCases).where(isRequestedCase).for('update');
  if (!lockedCase)
    throw new ApiError(404, 'not_found', 'That report is no longer waiting for review.');
  return lockedCase;
}

export async function setHiddenBy(
  context: ServerContext,
  { tx, afterCommit }: Transaction,
  { id, messageId, hiddenBy: currentHiddenBy }: CaseRow,
  hiddenBy: HiddenBy,
): Promise<void> {
  if (!messageId || hiddenBy === currentHiddenBy) return;
  // A deleted group takes its messages with it.
  if ((await tx.$count(messages, eq(messages.id, messageId))) === 0) return;
  await tx.update(reportCases).set({ hiddenBy }).where(eq(reportCases.id, id));
  afterCommit(await setMessageHidden(context, tx, messageId, hiddenBy !== null));
}

/** The caller has locked `reportCase` with `lockCase`. */
export async function decideCase(
  context: ServerContext,
  transaction: Transaction,
  reportCase: CaseRow,
  { reviewer, decision }: { reviewer: Reviewer; decision: Decision },
): Promise<void> {
  const { tx } = transaction;
  const { status, hiddenBy } = getStateAfterDecision(
    {
      ...reportCase,
      hasMessage: reportCase.messageId !== null,
      isEscalated: reportCase.escalationCause !== null,
    },
    reviewer,
    decision,
  );
  if (status !== 'open') {
    await tx
      .update(reportCases)
      .set({ status, messageBody: null })
      .where(eq(reportCases.id, reportCase.id));
    await tx.update(reports).set({ note: null }).where(eq(reports.caseId, reportCase.id));
  }
  await setHiddenBy(context, transaction, reportCase, hiddenBy);
}

/** Refreshes the owner's inbox. A case about the owner is never announced to them. */
export function publishCaseChange(
  { events }: ServerContext,
  { groupId, escalationCause }: CaseRow,
): void {
  if (escalationCause !== 'about_owner') events.publish('reports.changed', { groupId });
}
