import type { LeaderboardRow } from '@wayfellow/core/contracts/scores';
import { and, desc, eq, lte, sql } from 'drizzle-orm';
import type { Viewer } from '../../access';
import type { ServerContext } from '../../context';
import { definePreparedQuery } from '../../database';
import { rankMembers } from '../scores/leaderboard';
import { listFinalResults } from './results';
import { seasons } from './tables';

const getChampionshipQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(seasons)
    .where(
      and(
        eq(seasons.groupId, sql.placeholder('groupId')),
        eq(seasons.type, 'championship'),
        lte(seasons.startDate, sql.placeholder('date')),
      ),
    )
    .orderBy(desc(seasons.startDate))
    .limit(1)
    .prepare('get_latest_championship'),
);

/** The active championship's standings, otherwise the last ended one's, otherwise no rows. */
export async function getSeasonBoard(
  { db, clock }: ServerContext,
  viewer: Viewer,
  groupId: string,
): Promise<LeaderboardRow[]> {
  const now = clock.now();
  const [season] = await getChampionshipQuery(db).execute({ groupId, date: viewer.today });
  if (!season) return [];
  if (season.finalizedAt) return listFinalResults(db, season, now);
  return rankMembers(db, { groupId, firstDate: season.startDate, lastDate: season.endDate, now });
}
