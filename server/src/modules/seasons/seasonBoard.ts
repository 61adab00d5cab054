import type { LeaderboardRow } from '@wayfellow/core/contracts/scores';
import { and, desc, eq, isNull, lte, sql, type SQL } from 'drizzle-orm';
import type { Viewer } from '../../access';
import type { ServerContext } from '../../context';
import { definePreparedQuery, type Executor } from '../../database';
import { prepareChampionshipQuery } from './championship';
import { listFinalResults } from './results';
import { seasons } from './tables';

/** Matches the group's latest championship that has begun by the `today` placeholder. */
function matchLatestChampionship(db: Executor): SQL {
  const latestId = db
    .select({ id: seasons.id })
    .from(seasons)
    .where(
      and(
        eq(seasons.groupId, sql.placeholder('groupId')),
        eq(seasons.type, 'championship'),
        lte(seasons.startDate, sql.placeholder('today')),
      ),
    )
    .orderBy(desc(seasons.startDate))
    .limit(1);
  return eq(seasons.id, latestId);
}

const getProvisionalBoardQuery = definePreparedQuery((db) => {
  const isProvisional = and(matchLatestChampionship(db), isNull(seasons.finalizedAt));
  return prepareChampionshipQuery(db, 'get_season_board', {
    firstDate: db.select({ date: seasons.startDate }).from(seasons).where(isProvisional),
    lastDate: db.select({ date: seasons.endDate }).from(seasons).where(isProvisional),
  });
});

const getLatestChampionshipQuery = definePreparedQuery((db) =>
  db.select().from(seasons).where(matchLatestChampionship(db)).prepare('get_latest_championship'),
);

/**
 * The active championship's standings, otherwise the last ended one's, otherwise no rows.
 * The first case is the frequent one, and takes one query.
 */
export async function getSeasonBoard(
  { db, clock }: ServerContext,
  { today }: Viewer,
  groupId: string,
): Promise<LeaderboardRow[]> {
  const now = clock.now();
  const rows = await getProvisionalBoardQuery(db)({ groupId, today, now: new Date(now) });
  if (rows.length > 0) return rows;
  const [season] = await getLatestChampionshipQuery(db).execute({ groupId, today });
  return season ? listFinalResults(db, season, now) : [];
}
