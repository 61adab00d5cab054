import { eq } from 'drizzle-orm';
import type { ServerModule } from '../../context';
import { finalizeDueSeasons, lockDueSeasons } from './finalize';
import { anonymizeResults } from './results';
import { registerSeasonRoutes } from './routes';
import { seasonResults, seasons } from './tables';

export const seasonsModule: ServerModule = {
  register: registerSeasonRoutes,
  sweep: finalizeDueSeasons,
  exportUserData: async ({ db }, userId) => ({
    seasonResults: await db
      .select({
        seasonId: seasons.id,
        groupId: seasons.groupId,
        type: seasons.type,
        startDate: seasons.startDate,
        endDate: seasons.endDate,
        rank: seasonResults.rank,
        points: seasonResults.points,
      })
      .from(seasonResults)
      .innerJoin(seasons, eq(seasons.id, seasonResults.seasonId))
      .where(eq(seasonResults.userId, userId))
      .orderBy(seasons.startDate),
  }),
  async eraseUserData({ clock }, { tx, userId }) {
    await lockDueSeasons(tx, userId, clock.now());
    await anonymizeResults(tx, userId);
  },
};
