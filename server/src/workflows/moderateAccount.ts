import type { UserStatus } from '@wayfellow/core/contracts/accounts';
import type { ServerContext } from '../context';
import type { BanStatus } from '../db/schema';
import { runTransaction, type Transaction } from '../db/transaction';
import { ApiError } from '../lib/apiError';
import { liftAddressBan, liftUserBan, suspendUser } from '../modules/accounts';
import { logModeratorAction } from '../modules/safety';

interface Suspension {
  moderatorEmail: string;
  userId: string;
  reason: string;
}

function createStatusChangedError(expectedStatus: UserStatus): ApiError {
  return new ApiError(409, 'status_changed', `The account's status is not ${expectedStatus}`);
}

/** Returns false unless the account was active. The caller holds the user's lock. */
export async function applySuspension(
  tx: Transaction,
  { moderatorEmail, userId, reason }: Suspension,
): Promise<boolean> {
  if (!(await suspendUser(tx.db, userId, reason))) return false;
  await logModeratorAction(tx, { moderatorEmail, action: 'suspend', targetUserId: userId });
  tx.publish('account.changed', { userId });
  return true;
}

export function suspendAccount(context: ServerContext, suspension: Suspension): Promise<void> {
  return runTransaction(context, { userIds: [suspension.userId] }, async (tx) => {
    if (!(await applySuspension(tx, suspension))) throw createStatusChangedError('active');
  });
}

/** `id` is a user's, or that of the ban that a deleted account left. */
export function liftBan(
  context: ServerContext,
  { moderatorEmail, id, status }: { moderatorEmail: string; id: string; status: BanStatus },
): Promise<void> {
  return runTransaction(context, { userIds: [id] }, async (tx) => {
    const isUserBan = await liftUserBan(tx.db, id, status);
    if (!isUserBan && !(await liftAddressBan(tx.db, id, status)))
      throw createStatusChangedError(status);
    await logModeratorAction(tx, {
      moderatorEmail,
      action: status === 'suspended' ? 'reinstate' : 'reopen_age_gate',
      targetUserId: isUserBan ? id : null,
    });
  });
}
