import type { UserStatus } from '@wayfellow/core/contracts/accounts';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { users, type BanStatus } from '../db/schema';
import { runTransaction, type Locks, type Transaction } from '../db/transaction';
import { ApiError } from '../lib/apiError';
import { liftAddressBan, liftUserBan, suspendUser } from '../modules/accounts';
import { listActiveGroupIds, replaceSuspendedOwners } from '../modules/groups';
import { isRepeatedAction, logModeratorAction } from '../modules/safety';

interface Suspension {
  moderatorEmail: string;
  userId: string;
  reason: string;
}

function createStatusChangedError(expectedStatus: UserStatus): ApiError {
  return new ApiError(409, 'status_changed', `The account's status is not ${expectedStatus}`);
}

/** Returns false unless the account was active. The caller holds the locks on the user and their groups. */
export async function applySuspension(
  tx: Transaction,
  { moderatorEmail, userId, reason }: Suspension,
): Promise<boolean> {
  if (!(await suspendUser(tx.db, userId, reason))) return false;
  await logModeratorAction(tx, { moderatorEmail, action: 'suspend', targetUserId: userId });
  await replaceSuspendedOwners(tx);
  tx.publish('account.changed', { userId });
  return true;
}

export function suspendAccount(context: ServerContext, suspension: Suspension): Promise<void> {
  const { moderatorEmail, userId } = suspension;
  const locks: Locks = { userIds: [userId], groupIds: (db) => listActiveGroupIds(db, userId) };
  return runTransaction(context, locks, async (tx) => {
    if (await applySuspension(tx, suspension)) return;
    if (await isRepeatedAction(tx, { moderatorEmail, action: 'suspend', targetUserId: userId }))
      return;
    throw createStatusChangedError('active');
  });
}

/** `id` is a user's, or that of the ban that a deleted account left. */
export function liftBan(
  context: ServerContext,
  { moderatorEmail, id, status }: { moderatorEmail: string; id: string; status: BanStatus },
): Promise<void> {
  return runTransaction(context, { userIds: [id] }, async (tx) => {
    const isUser = (await tx.db.$count(users, eq(users.id, id))) > 0;
    const entry = {
      moderatorEmail,
      action: status === 'suspended' ? 'reinstate' : 'reopen_age_gate',
      targetUserId: isUser ? id : null,
    } as const;
    const isLifted = await (isUser ? liftUserBan : liftAddressBan)(tx.db, id, status);
    if (isLifted) await logModeratorAction(tx, entry);
    else if (!(await isRepeatedAction(tx, entry))) throw createStatusChangedError(status);
  });
}
