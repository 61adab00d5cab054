import type { ErrorReason } from '@wayfellow/core/errors';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import { rateLimitCounters as counters } from '../../db/schema';
import { createRateLimitError } from '../../lib/apiError';
import { hashWithKey } from '../../lib/secrets';
import type { Settings } from '../../settings';

export interface RateLimit {
  name: string;
  subject: string;
  maxCount: number;
  windowMs: number;
  reason?: ErrorReason;
}

const getCounterUpsert = definePreparedQuery((db) => {
  const isExpired = sql`${counters.expiresAt} <= ${sql.placeholder('now')}`;
  return db
    .insert(counters)
    .values({
      subjectHash: sql.placeholder('subjectHash'),
      name: sql.placeholder('name'),
      count: sql.placeholder('amount'),
      expiresAt: sql.placeholder('expiresAt'),
    })
    .onConflictDoUpdate({
      target: [counters.subjectHash, counters.name],
      set: {
        count: sql`excluded.count + case when ${isExpired} then 0 else ${counters.count} end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${counters.expiresAt} end`,
      },
      setWhere: sql`${isExpired} or ${counters.count} + excluded.count <= ${sql.placeholder('maxCount')}::bigint`,
    })
    .prepare('upsert_rate_limit_counter');
});

/** Counts `amount` across all server processes. Throws a 429, uncounted, if that exceeds `maxCount`. */
export async function consumeRateLimit(
  { db, clock, settings }: ServerContext,
  { name, subject, maxCount, windowMs, reason }: RateLimit,
  amount = 1,
): Promise<void> {
  if (amount > maxCount) throw createRateLimitError(windowMs, reason);
  const now = clock.now();
  const subjectHash = hashWithKey(settings.SECRET_KEY, subject);
  const { rowCount } = await getCounterUpsert(db).execute({
    subjectHash,
    name,
    amount,
    maxCount,
    now: new Date(now),
    expiresAt: new Date(now + windowMs),
  });
  if (rowCount) return;

  const [counter] = await db
    .select({ expiresAt: counters.expiresAt })
    .from(counters)
    .where(and(eq(counters.subjectHash, subjectHash), eq(counters.name, name)));
  throw createRateLimitError((counter?.expiresAt.getTime() ?? now) - now, reason);
}

/** For limits on failures only: consuming first and refunding on success is safe in a race. */
export async function refundRateLimit(
  { db, settings }: ServerContext,
  { name, subject }: RateLimit,
): Promise<void> {
  const subjectHash = hashWithKey(settings.SECRET_KEY, subject);
  await db
    .update(counters)
    .set({ count: sql`${counters.count} - 1` })
    .where(
      and(eq(counters.subjectHash, subjectHash), eq(counters.name, name), gt(counters.count, 0)),
    );
}

export async function deleteExpiredCounters({ db, clock }: ServerContext): Promise<void> {
  await db.delete(counters).where(lte(counters.expiresAt, new Date(clock.now())));
}

export async function eraseCounters(
  db: Executor,
  settings: Settings,
  userId: string,
): Promise<void> {
  await db
    .delete(counters)
    .where(eq(counters.subjectHash, hashWithKey(settings.SECRET_KEY, userId)));
}
