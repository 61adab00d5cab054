import type { LeaderboardRow } from '@wayfellow/core/contracts/scores';
import { lte, sql, type SQLWrapper } from 'drizzle-orm';
import { definePreparedQuery, type Executor } from '../../database';
import { memberships } from '../groups/tables';
import { prepareBoardQuery } from '../scores/leaderboard';
import type { SeasonRow } from './tables';

/** A championship lists the active members who had joined by its last day. */
export function prepareChampionshipQuery(
  db: Executor,
  name: string,
  dates: { firstDate: SQLWrapper; lastDate: SQLWrapper },
): ReturnType<typeof prepareBoardQuery> {
  const memberFilter = lte(memberships.joinedDate, dates.lastDate);
  return prepareBoardQuery(db, name, { ...dates, memberFilter });
}

const getChampionshipQuery = definePreparedQuery((db) =>
  prepareChampionshipQuery(db, 'get_championship_standings', {
    firstDate: sql.placeholder('startDate'),
    lastDate: sql.placeholder('endDate'),
  }),
);

export function rankChampionship(
  db: Executor,
  season: SeasonRow,
  now: number,
): Promise<LeaderboardRow[]> {
  return getChampionshipQuery(db)({ ...season, now: new Date(now) });
}
