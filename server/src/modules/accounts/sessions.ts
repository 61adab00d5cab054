import { randomUUID } from 'node:crypto';
import { TOKEN_LIFETIME_MS, type TokenPair } from '@wayfellow/core/contracts/accounts';
import { DAY_MS } from '@wayfellow/core/dates';
import { and, eq, gt, lte, ne, sql } from 'drizzle-orm';
import type { Viewer } from '../../access/access';
import type { ServerContext } from '../../context';
import { sessions, signInCodes } from '../../db/schema';
import { runTransaction, type Transaction } from '../../db/transaction';
import { createUnauthorizedError } from '../../lib/apiError';
import { generateSignedToken, generateToken, hashToken } from '../../lib/secrets';
import type { Settings } from '../../settings';

const REFRESH_TOKEN_LIFETIME_MS = 90 * DAY_MS;

async function issueTokens(
  { db, now }: Transaction,
  { SECRET_KEY }: Settings,
  lineage: { userId: string; familyId: string; parentId?: string },
): Promise<TokenPair> {
  const tokens = {
    token: generateSignedToken(SECRET_KEY, lineage.familyId),
    refreshToken: generateToken(),
  };
  await db.insert(sessions).values({
    ...lineage,
    tokenHash: hashToken(tokens.token),
    tokenExpiresAt: new Date(now + TOKEN_LIFETIME_MS),
    refreshHash: hashToken(tokens.refreshToken),
    refreshExpiresAt: new Date(now + REFRESH_TOKEN_LIFETIME_MS),
  });
  return tokens;
}

export function startSession(context: ServerContext, userId: string): Promise<TokenPair> {
  return runTransaction(context, { actorId: userId }, (tx) =>
    issueTokens(tx, context.settings, { userId, familyId: randomUUID() }),
  );
}

/**
 * A refresh token and all its successors stay valid until one successor is itself refreshed,
 * so a lost response or a race signs nobody out.
 */
export async function refreshSession(
  context: ServerContext,
  refreshToken: string,
): Promise<TokenPair> {
  const isPresentedSession = and(
    eq(sessions.refreshHash, hashToken(refreshToken)),
    gt(sessions.refreshExpiresAt, new Date(context.clock.now())),
  );
  const [session] = await context.db.select().from(sessions).where(isPresentedSession);
  if (!session) throw createUnauthorizedError();
  const { id, userId, familyId } = session;

  return runTransaction(context, { actorId: userId }, async (tx) => {
    const { db } = tx;
    // A sign-out or a sibling's refresh may have acquired the lock first.
    if ((await db.$count(sessions, isPresentedSession)) === 0) throw createUnauthorizedError();
    await db
      .delete(sessions)
      .where(
        and(
          eq(sessions.familyId, familyId),
          ne(sessions.id, id),
          sql`${sessions.parentId} is distinct from ${id}`,
        ),
      );
    return issueTokens(tx, context.settings, { userId, familyId, parentId: id });
  });
}

export function endSessions(
  context: ServerContext,
  viewer: Viewer,
  { everywhere }: { everywhere?: boolean },
): Promise<void> {
  return runTransaction(context, { userIds: [viewer.id] }, async ({ db, publish }) => {
    await db
      .delete(sessions)
      .where(
        everywhere ? eq(sessions.userId, viewer.id) : eq(sessions.familyId, viewer.sessionFamilyId),
      );
    publish('account.changed', { userId: viewer.id });
  });
}

export async function deleteExpiredCredentials({ db, clock }: ServerContext): Promise<void> {
  const now = new Date(clock.now());
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
  await db.delete(sessions).where(lte(sessions.refreshExpiresAt, now));
}
