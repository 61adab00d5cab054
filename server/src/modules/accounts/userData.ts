import { DELETED_MEMBER_NAME } from '@wayfellow/core/contracts/accounts';
import { and, eq, isNull } from 'drizzle-orm';
import type { ExportSections, ServerContext } from '../../context';
import { addressBans, sessions, signInCodes, users, type UserRow } from '../../db/schema';
import type { Transaction } from '../../db/transaction';
import { createCalendar } from '../../lib/memberCalendar';
import { encryptText, hashWithKey } from '../../lib/secrets';
import type { Settings } from '../../settings';
import { getCalendar, getUser } from './users';

// The type lists every column, so a new one cannot be left out of the erasure.
const ANONYMOUS_COLUMNS: Omit<UserRow, 'id'> = {
  authId: null,
  displayName: DELETED_MEMBER_NAME,
  hasChosenName: false,
  birthDate: null,
  calendar: createCalendar('UTC'),
  units: 'kg',
  distanceUnits: 'km',
  locale: null,
  disclaimerAcceptedAt: null,
  healthAccess: 'unknown',
  status: 'deleted',
  suspensionReason: null,
  createdAt: new Date(0),
};

export async function exportAccount(
  context: ServerContext,
  userId: string,
): Promise<ExportSections> {
  const { supportEmail, ...profile } = await getUser(context, userId);
  return { profile, timeZones: await getCalendar(context.db, userId) };
}

export async function eraseAccount(
  { db, publish }: Transaction,
  settings: Settings,
  userId: string,
): Promise<void> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user?.authId) return;
  const addressHash = hashWithKey(settings.SECRET_KEY, user.authId);
  if (user.status === 'blocked' || user.status === 'suspended') {
    const encryptedReason =
      user.suspensionReason && encryptText(settings.SECRET_KEY, user.authId, user.suspensionReason);
    await db.insert(addressBans).values({ addressHash, status: user.status, encryptedReason });
  }
  // The code that a deletion form has just used stays for that form's resubmission.
  await db
    .delete(signInCodes)
    .where(and(eq(signInCodes.addressHash, addressHash), isNull(signInCodes.submissionHash)));
  await db.delete(sessions).where(eq(sessions.userId, userId));
  await db.update(users).set(ANONYMOUS_COLUMNS).where(eq(users.id, userId));
  publish('account.changed', { userId });
}
