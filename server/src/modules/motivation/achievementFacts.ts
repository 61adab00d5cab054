import type { IsoDate } from '@wayfellow/core/dates';
import type { ActivityDay, ActivitySummary } from '@wayfellow/core/motivation/activitySummary';
import { getHighestTarget, type BadgeKey } from '@wayfellow/core/motivation/badges';
import { and, eq, gt, gte, min, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import {
  activityEvidence,
  activitySummaries,
  dayScores,
  earnedBadges,
  memberships,
  seasonResults,
  seasons,
  users,
} from '../../db/schema';

interface AchievementFacts {
  storedSummary: ActivitySummary | null;
  /** The days after those in `storedSummary`, oldest first. */
  days: ActivityDay[];
  /** Both counts stop at the highest target of their badges. */
  liveDayCount: number;
  championshipCount: number;
  joinedDate: IsoDate | null;
  earnedKeys: BadgeKey[];
}

/** One walk has a row in each of the member's groups, so rows are merged per date. */
function selectDays(db: Executor): SQL<ActivityDay[]> {
  const days = db
    .select({
      date: dayScores.date,
      steps: sql`max(${dayScores.steps})`.as('steps'),
      distanceM: sql`max(${dayScores.distanceM})`.as('distanceM'),
      completedDaily: sql`bool_or(${dayScores.dailyCompletedAt} is not null)`.as('completedDaily'),
    })
    .from(memberships)
    .innerJoin(
      dayScores,
      and(eq(dayScores.groupId, memberships.groupId), eq(dayScores.userId, memberships.userId)),
    )
    .where(
      and(
        eq(memberships.userId, users.id),
        gte(dayScores.date, sql`coalesce(${activitySummaries.nextDate}, '-infinity')`),
      ),
    )
    .groupBy(dayScores.date);
  return sql`(select coalesce(json_agg(days order by days.date), '[]') from ${days} as days)`;
}

/** The constants are inlined, so that a generic plan knows the limit and can use a partial index. */
function countRows(query: SQLWrapper): SQL<number> {
  return sql<number>`(select count(*)::int from ${query} as counted_rows)`.inlineParams();
}

const getFactsQuery = definePreparedQuery((db) => {
  const joinedDate = db
    .select({ date: min(memberships.joinedDate) })
    .from(memberships)
    .where(eq(memberships.userId, users.id));
  const earnedKeys = db
    .select({ key: earnedBadges.key })
    .from(earnedBadges)
    .where(eq(earnedBadges.userId, users.id));
  const championships = db
    .select({ id: seasons.id })
    .from(seasonResults)
    .innerJoin(seasons, eq(seasons.id, seasonResults.seasonId))
    .where(
      and(
        eq(seasonResults.userId, users.id),
        eq(seasons.type, 'championship'),
        gt(seasonResults.points, 0),
      ),
    )
    .limit(getHighestTarget('seasons'));
  const liveDates = db
    .selectDistinct({ date: activityEvidence.date })
    .from(activityEvidence)
    .where(
      and(
        eq(activityEvidence.userId, users.id),
        eq(activityEvidence.source, 'live_session'),
        eq(activityEvidence.verdict, 'verified'),
      ),
    )
    .limit(getHighestTarget('liveDays'));
  return db
    .select({
      storedSummary: activitySummaries.summary,
      days: selectDays(db),
      liveDayCount: countRows(liveDates),
      championshipCount: countRows(championships),
      joinedDate: sql<IsoDate | null>`${joinedDate}::text`,
      earnedKeys: sql<BadgeKey[]>`array${earnedKeys}`,
    })
    .from(users)
    .leftJoin(activitySummaries, eq(activitySummaries.userId, users.id))
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('get_achievement_facts');
});

export async function getAchievementFacts(db: Executor, userId: string): Promise<AchievementFacts> {
  const [facts] = await getFactsQuery(db).execute({ userId });
  if (!facts) throw new Error(`User ${userId} does not exist`);
  return facts;
}
