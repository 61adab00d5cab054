import { eq, lte } from 'drizzle-orm';
import type { ServerModule } from '../../context';
import { eraseAccount } from './eraseAccount';
import { registerAccountRoutes } from './routes';
import { sessions, signInCodes, users } from './tables';
import { getUser } from './users';

export const accountsModule: ServerModule = {
  register: registerAccountRoutes,
  async exportUserData(context, userId) {
    const [row] = await context.db
      .select({ calendar: users.calendar })
      .from(users)
      .where(eq(users.id, userId));
    const { supportEmail, ...profile } = await getUser(context, userId);
    return { profile, timeZones: row?.calendar };
  },
  eraseUserData: eraseAccount,
  async sweep({ db, clock }) {
    const now = new Date(clock.now());
    await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
    await db.delete(sessions).where(lte(sessions.refreshExpiresAt, now));
  },
};
