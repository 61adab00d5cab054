import type { Standing } from '@wayfellow/core/contracts/seasons';
import { summarizeSeason, type SeasonDay } from '@wayfellow/core/motivation/finale';
import { and, between, sql } from 'drizzle-orm';
import { isActiveMembership, isCountedScore } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { selectObject } from '../../db/jsonQuery';
import { definePreparedQuery } from '../../db/preparedQuery';
import { dayScores, memberships, type SeasonRow } from '../../db/schema';
import type { SeasonResult } from './results';

const getSeasonDaysQuery = definePreparedQuery((db) => {
  const { date, steps, distanceM } = dayScores;
  const completedDaily = sql<boolean>`${dayScores.dailyCompletedAt} is not null`;
  return db
    .select({
      userId: memberships.userId,
      days: sql<SeasonDay[]>`json_agg(${selectObject({ date, steps, distanceM, completedDaily })})`,
    })
    .from(memberships)
    .innerJoin(dayScores, isCountedScore)
    .where(
      and(
        isActiveMembership({ groupId: sql.placeholder('groupId') }),
        between(date, sql.placeholder('startDate'), sql.placeholder('endDate')),
      ),
    )
    .groupBy(memberships.userId)
    .prepare('list_season_days');
});

/** Adds each member's totals and awards to a championship's rows. Other seasons have none. */
export async function addSummaries(
  db: Executor,
  season: SeasonRow,
  rows: Standing[],
): Promise<SeasonResult[]> {
  if (season.type !== 'championship') return rows;
  const memberDays = await getSeasonDaysQuery(db).execute(season);
  const daysByUserId = new Map(memberDays.map(({ userId, days }) => [userId, days]));
  const summaryByUserId = summarizeSeason(
    rows.map((row) => ({ ...row, days: daysByUserId.get(row.userId) ?? [] })),
    season,
  );
  return rows.map((row) => ({ ...row, summary: summaryByUserId.get(row.userId) }));
}
