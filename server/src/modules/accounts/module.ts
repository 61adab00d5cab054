import { eq, lte } from 'drizzle-orm';
import type { ServerModule } from '../../context';
import { registerAccountRoutes } from './routes';
import { sessions, signInCodes } from './tables';
import { getUser } from './users';

export const accountsModule: ServerModule = {
  register: registerAccountRoutes,
  exportUserData: async (context, userId) => ({ profile: await getUser(context, userId) }),
  async eraseUserData(_context, { tx, userId }) {
    await tx.delete(sessions).where(eq(sessions.userId, userId));
  },
  async sweep({ db, clock }) {
    const now = new Date(clock.now());
    await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
    await db.delete(sessions).where(lte(sessions.refreshExpiresAt, now));
  },
};
