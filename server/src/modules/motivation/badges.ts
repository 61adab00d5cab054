import { calculateBadges, type Badge } from '@wayfellow/core/motivation/badges';
import { and, count, countDistinct, eq, gt, sql } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import { activityEvidence, dayScores, seasonResults, seasons } from '../../db/schema';

const userIdPlaceholder = sql.placeholder('userId');

// One walk has a row in each of the member's groups, so rows are merged per date.
const getDaysQuery = definePreparedQuery((db) =>
  db
    .select({
      date: dayScores.date,
      steps: sql<number>`max(${dayScores.steps})`,
      distanceM: sql<number>`max(${dayScores.distanceM})`,
      completedDaily: sql<boolean>`bool_or(${dayScores.dailyCompletedAt} is not null)`,
    })
    .from(dayScores)
    .where(eq(dayScores.userId, userIdPlaceholder))
    .groupBy(dayScores.date)
    .orderBy(dayScores.date)
    .prepare('list_badge_days'),
);

const getCountsQuery = definePreparedQuery((db) => {
  const championshipCount = db
    .select({ count: count() })
    .from(seasonResults)
    .innerJoin(seasons, eq(seasons.id, seasonResults.seasonId))
    .where(
      and(
        eq(seasonResults.userId, userIdPlaceholder),
        eq(seasons.type, 'championship'),
        gt(seasonResults.points, 0),
      ),
    );
  return db
    .select({
      liveDayCount: countDistinct(activityEvidence.date),
      championshipCount: sql<number>`${championshipCount}::int`,
    })
    .from(activityEvidence)
    .where(
      and(
        eq(activityEvidence.userId, userIdPlaceholder),
        eq(activityEvidence.source, 'live_session'),
        eq(activityEvidence.verdict, 'verified'),
      ),
    )
    .prepare('get_badge_counts');
});

export async function listBadges(db: Executor, userId: string): Promise<Badge[]> {
  const [days, [counts]] = await Promise.all([
    getDaysQuery(db).execute({ userId }),
    getCountsQuery(db).execute({ userId }),
  ]);
  return counts ? calculateBadges({ days, ...counts }) : [];
}
