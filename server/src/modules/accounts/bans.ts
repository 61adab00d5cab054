import type { UserStatus } from '@wayfellow/core/contracts/accounts';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import { addressBans, users, type BanStatus, type UserRow } from '../../db/schema';
import { decryptText, hashWithKey } from '../../lib/secrets';
import type { Settings } from '../../settings';

/** All that a moderator may know of an account. A deleted account's ban has no name. */
interface AccountSummary {
  id: string;
  status: UserStatus;
  displayName?: string;
  suspensionReason?: string | null;
}

const summaryColumns = {
  id: users.id,
  status: users.status,
  displayName: users.displayName,
  suspensionReason: users.suspensionReason,
};

/** Returns false unless the account was active. The caller publishes `account.changed`. */
export async function suspendUser(tx: Executor, userId: string, reason: string): Promise<boolean> {
  const { rowCount } = await tx
    .update(users)
    .set({ status: 'suspended', suspensionReason: reason })
    .where(and(eq(users.id, userId), eq(users.status, 'active')));
  return rowCount === 1;
}

/** Returns false unless the account had `status`. */
export async function liftUserBan(
  tx: Executor,
  userId: string,
  status: BanStatus,
): Promise<boolean> {
  const { rowCount } = await tx
    .update(users)
    .set({ status: 'active', suspensionReason: null })
    .where(and(eq(users.id, userId), eq(users.status, status)));
  return rowCount === 1;
}

/** Returns false unless a deleted account left the ban `banId` with `status`. */
export async function liftAddressBan(
  tx: Executor,
  banId: string,
  status: BanStatus,
): Promise<boolean> {
  const { rowCount } = await tx
    .delete(addressBans)
    .where(and(eq(addressBans.id, banId), eq(addressBans.status, status)));
  return rowCount === 1;
}

export function listSuspendedUsers(db: Executor): Promise<AccountSummary[]> {
  return db
    .select(summaryColumns)
    .from(users)
    .where(eq(users.status, 'suspended'))
    .orderBy(users.displayName);
}

export function decryptBan(
  { SECRET_KEY }: Settings,
  email: string,
  { status, encryptedReason }: typeof addressBans.$inferSelect,
): Pick<UserRow, 'status' | 'suspensionReason'> {
  return {
    status,
    suspensionReason: encryptedReason && decryptText(SECRET_KEY, email, encryptedReason),
  };
}

export async function findAccountOrBan(
  { db, settings }: ServerContext,
  email: string,
): Promise<AccountSummary | undefined> {
  const [user] = await db.select(summaryColumns).from(users).where(eq(users.authId, email));
  if (user) return user;
  const [ban] = await db
    .select()
    .from(addressBans)
    .where(eq(addressBans.addressHash, hashWithKey(settings.SECRET_KEY, email)));
  return ban && { id: ban.id, ...decryptBan(settings, email, ban) };
}
