import type { OwnerAction } from '@wayfellow/core/contracts/safety';
import { getStateAfterDecision } from '@wayfellow/core/moderation';
import type { ServerContext } from '../context';
import type { CaseRow, GroupRow } from '../db/schema';
import { runTransaction, type Locks, type Transaction } from '../db/transaction';
import { listActiveGroupIds, runOwnerTransaction, type OwnerRequest } from '../modules/groups';
import {
  decideCase,
  escalateCase,
  getReviewableCase,
  isEscalatedCase,
  isRepeatedAction,
  isRepeatedOwnerAction,
  isReviewableByModerator,
  isReviewableByOwner,
  logModeratorAction,
  publishCaseChange,
  recordOwnerAction,
} from '../modules/safety';
import { endGroupAndTeamMemberships } from './leaveGroup';
import { applySuspension } from './moderateAccount';

type ModeratorDecision =
  { action: 'hide' | 'restore' | 'dismiss' } | { action: 'suspend'; reason: string };

export async function reviewCaseAsOwner(
  context: ServerContext,
  request: OwnerRequest,
  { caseId, action }: { caseId: string; action: OwnerAction },
): Promise<void> {
  async function applyAction(tx: Transaction, group: GroupRow): Promise<void> {
    if (await isRepeatedOwnerAction(tx.db, caseId, action)) return;
    const reportCase = await getReviewableCase(tx.db, caseId, isReviewableByOwner(request));
    await recordOwnerAction(tx.db, caseId, action);
    if (action === 'escalate') await escalateCase(tx, context.settings, caseId, 'owner_request');
    else await decideCase(tx, reportCase, { reviewer: 'owner', decision: action });
    if (action === 'remove' && reportCase.targetUserId) {
      await endGroupAndTeamMemberships(tx, group, reportCase.targetUserId, 'removed');
    }
    publishCaseChange(tx, reportCase);
  }

  // Removing a profile photo writes the target's row.
  const { targetUserId } = await getReviewableCase(context.db, caseId, undefined);
  const userIds = targetUserId ? [targetUserId] : [];
  await runOwnerTransaction(context, request, applyAction, { userIds });
}

/** Whether this moderator has just closed the case in the same way. */
async function isRepeatedDecision(
  tx: Transaction,
  reportCase: CaseRow,
  moderatorEmail: string,
  { action }: ModeratorDecision,
): Promise<boolean> {
  const { status, hiddenBy, messageId, targetUserId } = reportCase;
  const state = getStateAfterDecision(
    { status, hiddenBy, hasMessage: messageId !== null, isEscalated: true },
    'moderator',
    action,
  );
  if (state.status !== status || state.hiddenBy !== hiddenBy) return false;
  return isRepeatedAction(tx, { moderatorEmail, action, targetUserId });
}

/** Suspending also hides the reported message, or removes the reported profile photo. */
export async function reviewCaseAsModerator(
  context: ServerContext,
  { moderatorEmail, caseId }: { moderatorEmail: string; caseId: string },
  decision: ModeratorDecision,
): Promise<void> {
  const { targetUserId: userId, groupId } = await getReviewableCase(
    context.db,
    caseId,
    isEscalatedCase,
  );
  const locks: Locks = {
    userIds: userId ? [userId] : [],
    // A suspension passes on each group that the user owns.
    groupIds: async (db) =>
      userId && decision.action === 'suspend'
        ? [groupId, ...(await listActiveGroupIds(db, userId))]
        : [groupId],
  };

  await runTransaction(context, locks, async (tx) => {
    const storedCase = await getReviewableCase(tx.db, caseId, isEscalatedCase);
    if (await isRepeatedDecision(tx, storedCase, moderatorEmail, decision)) return;

    const reportCase = await getReviewableCase(tx.db, caseId, isReviewableByModerator);
    const { targetUserId, messageId } = reportCase;
    await decideCase(tx, reportCase, { reviewer: 'moderator', decision: decision.action });
    publishCaseChange(tx, reportCase);
    if (decision.action !== 'suspend') {
      return logModeratorAction(tx, { moderatorEmail, action: decision.action, targetUserId });
    }
    if (messageId) await logModeratorAction(tx, { moderatorEmail, action: 'hide', targetUserId });
    if (targetUserId) {
      await applySuspension(tx, { moderatorEmail, userId: targetUserId, reason: decision.reason });
    }
  });
}
