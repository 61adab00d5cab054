import { calculateBadges, type Badge, type BadgeDay } from '@wayfellow/core/motivation/badges';
import { and, count, countDistinct, eq, gt, sql } from 'drizzle-orm';
import { definePreparedQuery, type Executor } from '../../database';
import { users } from '../accounts/tables';
import { activityEvidence } from '../evidence/tables';
import { dayScores } from '../scores/tables';
import { seasonResults, seasons } from '../seasons/tables';

const getBadgeFactsQuery = definePreparedQuery((db) => {
  // One walk has a row in each of the member's groups, so rows are merged per date.
  const days = db
    .select({
      date: dayScores.date,
      steps: sql`max(${dayScores.steps})`.as('steps'),
      distanceM: sql`max(${dayScores.distanceM})`.as('distanceM'),
      completedDaily: sql`bool_or(${dayScores.dailyCompletedAt} is not null)`.as('completedDaily'),
    })
    .from(dayScores)
    .where(eq(dayScores.userId, users.id))
    .groupBy(dayScores.date);
  const liveDayCount = db
    .select({ count: countDistinct(activityEvidence.date) })
    .from(activityEvidence)
    .where(
      and(
        eq(activityEvidence.userId, users.id),
        eq(activityEvidence.source, 'live_session'),
        eq(activityEvidence.verdict, 'verified'),
      ),
    );
  const championshipCount = db
    .select({ count: count() })
    .from(seasonResults)
    .innerJoin(seasons, eq(seasons.id, seasonResults.seasonId))
    .where(
      and(
        eq(seasonResults.userId, users.id),
        eq(seasons.type, 'championship'),
        gt(seasonResults.points, 0),
      ),
    );
  return db
    .select({
      days: sql<BadgeDay[]>`(select coalesce(json_agg(totals order by totals.date), '[]')
        from ${days} totals)`,
      liveDayCount: sql<number>`${liveDayCount}::int`,
      championshipCount: sql<number>`${championshipCount}::int`,
    })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('get_badge_facts');
});

export async function listBadges(db: Executor, userId: string): Promise<Badge[]> {
  const [facts] = await getBadgeFactsQuery(db).execute({ userId });
  return facts ? calculateBadges(facts) : [];
}
