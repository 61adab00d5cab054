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
      now,
    });
  }
  const [season] = await getLatestChampionshipQuery(db).execute({ groupId, today });
  if (!season) return [];
  return season.finalizedAt ? listFinalResults(db, season, now) : rankChampionship(db, season, now);
}
