import type { IsoDate } from '@wayfellow/core/dates';
import { calculateBadges, type Badge, type BadgeKey } from '@wayfellow/core/motivation/badges';
import { and, count, countDistinct, eq, gt, min, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { definePreparedQuery } from '../../db/preparedQuery';
import {
  activityEvidence,
  dayScores,
  earnedBadges,
  memberships,
  seasonResults,
  seasons,
  users,
} from '../../db/schema';
import { runTransaction } from '../../db/transaction';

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
  const joinedDate = db
    .select({ date: min(memberships.joinedDate) })
    .from(memberships)
    .where(eq(memberships.userId, userIdPlaceholder));
  const earnedKeys = db
    .select({ key: earnedBadges.key })
    .from(earnedBadges)
    .where(eq(earnedBadges.userId, userIdPlaceholder));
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
      joinedDate: sql<IsoDate | null>`${joinedDate}::text`,
      earnedKeys: sql<BadgeKey[]>`array${earnedKeys}`,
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

/** Calculates the user's badges, and stores those that are newly earned. */
export async function updateBadges(context: ServerContext, userId: string): Promise<Badge[]> {
  const [days, [counts]] = await Promise.all([
    getDaysQuery(context.db).execute({ userId }),
    getCountsQuery(context.db).execute({ userId }),
  ]);
  if (!counts) return [];
  const badges = calculateBadges({ days, ...counts });
  const rows = badges
    .filter(({ key, isEarned }) => isEarned && !counts.earnedKeys.includes(key))
    .map(({ key }) => ({ userId, key }));
  if (rows.length === 0) return badges;

  await runTransaction(context, { userIds: [userId] }, async ({ db }) => {
    const isDeleted =
      (await db.$count(users, and(eq(users.id, userId), eq(users.status, 'deleted')))) > 0;
    if (!isDeleted) await db.insert(earnedBadges).values(rows).onConflictDoNothing();
  });
  return badges;
}

/** For before a group's deletion. It covers former members too. */
export async function updateGroupBadges(context: ServerContext, groupId: string): Promise<void> {
  const rows = await context.db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(eq(memberships.groupId, groupId));
  for (const { userId } of rows) await updateBadges(context, userId);
}
