import type { LeaderboardPeriod, LeaderboardRow } from '@wayfellow/core/contracts/scores';
import { getWeekEnd, getWeekStart, type IsoDate } from '@wayfellow/core/dates';
import { and, desc, eq, lte, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { definePreparedQuery } from '../../db/preparedQuery';
import { seasons } from '../../db/schema';
import { rankMembers } from '../scores';
import { listFinalResults } from './results';
import { rankChampionship } from './standings';

const getLatestChampionshipQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(seasons)
    .where(
      and(
        eq(seasons.groupId, sql.placeholder('groupId')),
        eq(seasons.type, 'championship'),
        lte(seasons.startDate, sql.placeholder('today')),
      ),
    )
    .orderBy(desc(seasons.startDate))
    .limit(1)
    .prepare('get_latest_championship'),
);

const NO_ACTIVITY = {
  steps: 0,
  distanceM: 0,
  hasWeeklyPoints: false,
  previousRank: null,
  goalPercent: null,
  isAway: false,
};

/** For `season`: the active championship, otherwise the last ended one, otherwise no rows. */
export async function getLeaderboard(
  { db, clock }: ServerContext,
  { groupId, period, today }: { groupId: string; period: LeaderboardPeriod; today: IsoDate },
): Promise<LeaderboardRow[]> {
  const now = clock.now();
  if (period === 'today')
    return rankMembers(db, { groupId, firstDate: today, lastDate: today, now });
  if (period === 'week') {
    return rankMembers(db, {
      groupId,
      firstDate: getWeekStart(today),
      lastDate: getWeekEnd(today),
      today,
      now,
    });
  }
  const [season] = await getLatestChampionshipQuery(db).execute({ groupId, today });
  if (!season) return [];
  const rows = await rankChampionship(db, { ...season, today }, now);
  if (!season.finalizedAt) return rows;
  return (await listFinalResults(db, season, now)).map((result) => ({
    ...NO_ACTIVITY,
    ...rows.find(({ userId }) => userId === result.userId),
    ...result,
  }));
}
