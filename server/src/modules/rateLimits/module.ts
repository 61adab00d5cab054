import { eq, lte } from 'drizzle-orm';
import type { ServerModule } from '../../context';
import { hashWithKey } from '../../lib/secrets';
import { rateLimitCounters } from './tables';

export const rateLimitsModule: ServerModule = {
  register() {},
  // Counters hold only keyed hashes, for at most one window.
  exportUserData: async () => ({}),
  async eraseUserData({ settings }, { tx, userId }) {
    const subjectHash = hashWithKey(settings.SECRET_KEY, userId);
    await tx.delete(rateLimitCounters).where(eq(rateLimitCounters.subjectHash, subjectHash));
  },
  async sweep({ db, clock }) {
    await db
      .delete(rateLimitCounters)
      .where(lte(rateLimitCounters.expiresAt, new Date(clock.now())));
  },
};
