import { eq } from 'drizzle-orm';
import type { ServerModule } from '../../context';
import { registerScoreRoutes } from './routes';
import { dayScores, streaks } from './tables';

export const scoresModule: ServerModule = {
  register: registerScoreRoutes,
  exportUserData: async ({ db }, userId) => ({
    dayScores: await db
      .select()
      .from(dayScores)
      .where(eq(dayScores.userId, userId))
      .orderBy(dayScores.date),
    streaks: await db.select().from(streaks).where(eq(streaks.userId, userId)),
  }),
  async eraseUserData(_context, { tx, userId }) {
    await tx.delete(dayScores).where(eq(dayScores.userId, userId));
    await tx.delete(streaks).where(eq(streaks.userId, userId));
  },
};
