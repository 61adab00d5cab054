import { randomUUID } from 'node:crypto';
import type { TokenPair } from '@wayfellow/core/contracts/accounts';
import { DAY_MS, HOUR_MS } from '@wayfellow/core/dates';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import type { Viewer } from '../../access';
import type { ServerContext } from '../../context';
import { acquireLock, runTransaction, type Executor } from '../../database';
import { createUnauthorizedError } from '../../lib/apiError';
import { generateToken, hashToken } from '../../lib/secrets';
import { lockMember } from './lockMember';
import { sessions } from './tables';

const TOKEN_LIFETIME_MS = HOUR_MS;
const REFRESH_TOKEN_LIFETIME_MS = 90 * DAY_MS;

async function issueTokens(
  db: Executor,
  now: number,
  lineage: { userId: string; familyId: string; parentId?: string },
): Promise<TokenPair> {
  const tokens = { token: generateToken(), refreshToken: generateToken() };
  await db.insert(sessions).values({
    ...lineage,
    tokenHash: hashToken(tokens.token),
    tokenExpiresAt: new Date(now + TOKEN_LIFETIME_MS),
    refreshHash: hashToken(tokens.refreshToken),
    refreshExpiresAt: new Date(now + REFRESH_TOKEN_LIFETIME_MS),
  });
  return tokens;
}

export function startSession({ db, clock }: ServerContext, userId: string): Promise<TokenPair> {
  return runTransaction(db, async (tx) => {
    if (!(await lockMember(tx, userId))) throw createUnauthorizedError();
    return issueTokens(tx, clock.now(), { userId, familyId: randomUUID() });
  });
}

/**
 * A refresh token and all its successors stay valid until one successor is itself refreshed,
 * so a lost reply or a race signs nobody out.
 */
export function refreshSession(
  { db, clock }: ServerContext,
  refreshToken: string,
): Promise<TokenPair> {
  const now = clock.now();
  const isPresentedSession = and(
    eq(sessions.refreshHash, hashToken(refreshToken)),
    gt(sessions.refreshExpiresAt, new Date(now)),
  );
  return runTransaction(db, async (tx) => {
    const [session] = await tx.select().from(sessions).where(isPresentedSession);
    if (!session) throw createUnauthorizedError();
    const { id, userId, familyId } = session;
    await acquireLock(tx, `sessions:${userId}`);
    // A sign-out or a sibling's refresh may have won the lock.
    if ((await tx.$count(sessions, isPresentedSession)) === 0) throw createUnauthorizedError();
    await tx
      .delete(sessions)
      .where(
        and(
          eq(sessions.familyId, familyId),
          ne(sessions.id, id),
          sql`${sessions.parentId} is distinct from ${id}`,
        ),
      );
    return issueTokens(tx, now, { userId, familyId, parentId: id });
  });
}

/** Without `familyId`, deletes all of the user's sessions. */
export async function deleteSessions(
  tx: Executor,
  userId: string,
  familyId?: string,
): Promise<void> {
  await acquireLock(tx, `sessions:${userId}`);
  await tx
    .delete(sessions)
    .where(familyId ? eq(sessions.familyId, familyId) : eq(sessions.userId, userId));
}

export async function endSessions(
  { db, events }: ServerContext,
  viewer: Viewer,
  { everywhere }: { everywhere?: boolean },
): Promise<void> {
  const familyId = everywhere ? undefined : viewer.sessionFamilyId;
  await runTransaction(db, (tx) => deleteSessions(tx, viewer.id, familyId));
  events.publish('account.changed', { userId: viewer.id });
}
