import { and, eq, isNotNull, or } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../database';
import { ApiError } from '../../lib/apiError';
import { runTransactionWithCallbacks, type Transaction } from '../../lib/transaction';
import { liftAddressBan, liftUserBan, suspendUser } from '../accounts/bans';
import type { BanStatus } from '../accounts/tables';
import { decideCase, lockCase, publishCaseChange } from './decideCase';
import { logModeratorAction } from './moderationLog';
import { reportCases } from './tables';

type ModeratorDecision =
  { action: 'hide' | 'restore' | 'dismiss' } | { action: 'suspend'; reason: string };

interface Suspension {
  moderatorEmail: string;
  userId: string;
  reason: string;
}

export const isAwaitingModerator = and(
  eq(reportCases.status, 'open'),
  isNotNull(reportCases.escalationCause),
);
export const isHiddenByModerator = eq(reportCases.hiddenBy, 'moderator');
export const isReviewableByModerator = or(isAwaitingModerator, isHiddenByModerator);

function createStatusChangedError(): ApiError {
  return new ApiError(
    409,
    'status_changed',
    "That account's status has changed. Look it up again.",
  );
}

async function applySuspension(
  context: ServerContext,
  { tx, afterCommit }: Transaction,
  { moderatorEmail, userId, reason }: Suspension,
): Promise<boolean> {
  if (!(await suspendUser(tx, userId, reason))) return false;
  await logModeratorAction(context, tx, {
    moderatorEmail,
    action: 'suspend',
    targetUserId: userId,
  });
  afterCommit(() => context.events.publish('account.changed', { userId }));
  return true;
}

/** Suspending also hides the reported message. */
export function reviewCaseAsModerator(
  context: ServerContext,
  { moderatorEmail, caseId }: { moderatorEmail: string; caseId: string },
  decision: ModeratorDecision,
): Promise<void> {
  return runTransactionWithCallbacks(context.db, async (transaction) => {
    const { tx } = transaction;
    const reportCase = await lockCase(tx, caseId, isReviewableByModerator);
    const { targetUserId, messageId } = reportCase;
    await decideCase(context, transaction, reportCase, {
      reviewer: 'moderator',
      decision: decision.action,
    });
    transaction.afterCommit(() => publishCaseChange(context, reportCase));

    if (decision.action !== 'suspend') {
      await logModeratorAction(context, tx, {
        moderatorEmail,
        action: decision.action,
        targetUserId,
      });
      return;
    }
    if (messageId)
      await logModeratorAction(context, tx, { moderatorEmail, action: 'hide', targetUserId });
    if (targetUserId) {
      await applySuspension(context, transaction, {
        moderatorEmail,
        userId: targetUserId,
        reason: decision.reason,
      });
    }
  });
}

export function suspendAccount(context: ServerContext, suspension: Suspension): Promise<void> {
  return runTransactionWithCallbacks(context.db, async (transaction) => {
    if (!(await applySuspension(context, transaction, suspension)))
      throw createStatusChangedError();
  });
}

/** `id` is a user's, or that of the ban that a deleted account left. */
export function liftBan(
  context: ServerContext,
  { moderatorEmail, id, status }: { moderatorEmail: string; id: string; status: BanStatus },
): Promise<void> {
  return runTransaction(context.db, async (tx) => {
    const isUserBan = await liftUserBan(tx, id, status);
    if (!isUserBan && !(await liftAddressBan(tx, id, status))) throw createStatusChangedError();
    await logModeratorAction(context, tx, {
      moderatorEmail,
      action: status === 'suspended' ? 'reinstate' : 'reopen_age_gate',
      targetUserId: isUserBan ? id : null,
    });
  });
}
