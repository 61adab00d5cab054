import type { OwnerAction } from '@wayfellow/core/contracts/safety';
import type { ServerContext } from '../context';
import { runTransaction } from '../db/transaction';
import { endMembership, runOwnerTransaction, type OwnerRequest } from '../modules/groups';
import {
  decideCase,
  escalateCase,
  getReviewableCase,
  isReviewableByModerator,
  isReviewableByOwner,
  logModeratorAction,
  publishCaseChange,
  recordOwnerAction,
} from '../modules/safety';
import { applySuspension } from './moderateAccount';

type ModeratorDecision =
  { action: 'hide' | 'restore' | 'dismiss' } | { action: 'suspend'; reason: string };

export function reviewCaseAsOwner(
  context: ServerContext,
  request: OwnerRequest,
  { caseId, action }: { caseId: string; action: OwnerAction },
): Promise<void> {
  return runOwnerTransaction(context, request, async (tx, group) => {
    const reportCase = await getReviewableCase(tx.db, caseId, isReviewableByOwner(request));
    await recordOwnerAction(tx.db, caseId, action);
    if (action === 'escalate') await escalateCase(tx, context.settings, caseId, 'owner_request');
    else await decideCase(tx, reportCase, { reviewer: 'owner', decision: action });
    if (action === 'remove' && reportCase.targetUserId) {
      await endMembership(tx, group, reportCase.targetUserId, 'removed');
    }
    publishCaseChange(tx, reportCase);
  });
}

/** Suspending also hides the reported message. */
export async function reviewCaseAsModerator(
  context: ServerContext,
  { moderatorEmail, caseId }: { moderatorEmail: string; caseId: string },
  decision: ModeratorDecision,
): Promise<void> {
  const unlockedCase = await getReviewableCase(context.db, caseId, isReviewableByModerator);
  const locks = {
    userIds: unlockedCase.targetUserId ? [unlockedCase.targetUserId] : [],
    groupIds: [unlockedCase.groupId],
  };

  await runTransaction(context, locks, async (tx) => {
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
