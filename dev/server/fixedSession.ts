import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@wayfellow/core/dates';
import type { ServerContext } from '@wayfellow/server/context';
import { sessions } from '@wayfellow/server/db/schema/accounts';
import { generateToken, hashToken } from '@wayfellow/server/lib/secrets';
import { findOrCreateUser } from '@wayfellow/server/modules/accounts/users';
import { FIXED_SESSION } from '../demo/people';

const LIFETIME_MS = 14 * DAY_MS;

/** Makes the fixed token valid as of the clock's time. */
export async function renewFixedSession(context: ServerContext): Promise<void> {
  const user = await findOrCreateUser(context, FIXED_SESSION.person.email);
  const expiresAt = new Date(context.clock.now() + LIFETIME_MS);
  const expiry = { tokenExpiresAt: expiresAt, refreshExpiresAt: expiresAt };
  await context.db
    .insert(sessions)
    .values({
      userId: user.id,
      familyId: randomUUID(),
      tokenHash: hashToken(FIXED_SESSION.token),
      refreshHash: hashToken(generateToken()),
      ...expiry,
    })
    .onConflictDoUpdate({ target: sessions.tokenHash, set: expiry });
}
