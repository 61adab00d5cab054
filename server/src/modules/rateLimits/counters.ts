import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import { rateLimitCounters as counters } from '../../db/schema';
import { createRateLimitError } from '../../lib/apiError';
import { hashWithKey } from '../../lib/secrets';
import type { Settings } from '../../settings';

export interface RateLimit {
  name: string;
  subject: string;
  maxCount: number;
  windowMs: number;
}

/** Counts one attempt across all server processes, and throws a 429 above `maxCount`. */
export async function consumeRateLimit(
  { db, clock, settings }: ServerContext,
  { name, subject, maxCount, windowMs }: RateLimit,
): Promise<void> {
  const now = clock.now();
  const isExpired = sql`${counters.expiresAt} <= ${new Date(now)}`;
  const [counter] = await db
    .insert(counters)
    .values({
      subjectHash: hashWithKey(settings.SECRET_KEY, subject),
      name,
      count: 1,
      expiresAt: new Date(now + windowMs),
    })
    .onConflictDoUpdate({
      target: [counters.subjectHash, counters.name],
      set: {
        count: sql`case when ${isExpired} then 1 else ${counters.count} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${counters.expiresAt} end`,
      },
    })
    .returning();
  if (counter && counter.count > maxCount) {
    throw createRateLimitError(counter.expiresAt.getTime() - now);
  }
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
