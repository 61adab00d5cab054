import { eq } from 'drizzle-orm';
import type { ErasureRequest, ServerContext } from '../../context';
import { createCalendar } from '../../lib/memberCalendar';
import { hashWithKey } from '../../lib/secrets';
import { deleteSessions } from './sessions';
import { addressBans, signInCodes, users, type UserRow } from './tables';

// The type lists every column, so a new one cannot be left out of the erasure.
const ANONYMOUS_COLUMNS: Omit<UserRow, 'id'> = {
  authId: null,
  displayName: 'Deleted member',
  hasChosenName: false,
  birthDate: null,
  calendar: createCalendar('UTC'),
  units: 'kg',
  disclaimerAcceptedAt: null,
  healthAccess: 'unknown',
  status: 'deleted',
  suspensionReason: null,
  createdAt: new Date(0),
};

export async function eraseAccount(
  { settings, events }: ServerContext,
  { tx, userId, afterCommit }: ErasureRequest,
): Promise<void> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId));
  if (!user?.authId) return;
  const addressHash = hashWithKey(settings.SECRET_KEY, user.authId);
  if (user.status === 'blocked' || user.status === 'suspended') {
    await tx.insert(addressBans).values({ addressHash, status: user.status });
  }
  await tx.delete(signInCodes).where(eq(signInCodes.addressHash, addressHash));
  await deleteSessions(tx, userId);
  await tx.update(users).set(ANONYMOUS_COLUMNS).where(eq(users.id, userId));
  afterCommit(() => events.publish('account.changed', { userId }));
}
