import type { LeaderboardRow } from '@wayfellow/core/contracts/scores';
import type { IsoDate } from '@wayfellow/core/dates';
import { rankByPoints } from '@wayfellow/core/ranking';
import { and, between, eq, lt, lte, sql } from 'drizzle-orm';
import { isActiveMembership, isAwayOn, isCountedScore } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import { dayScores, memberships, streaks, users } from '../../db/schema';
import { selectCurrentStreak } from './currentStreak';
import { countGoalDays } from './leaderboardGoals';

interface LeaderboardRequest {
  groupId: string;
  firstDate: IsoDate;
  lastDate: IsoDate;
  /** Omits the members who joined after this date. */
  joinedBy?: IsoDate;
  /** The viewer's date, for `previousRank`. */
  today?: IsoDate;
  now: number;
}

const getLeaderboardQuery = definePreparedQuery((db) => {
  const totals = db
    .select({
      points: sql<number>`coalesce(sum(${dayScores.points}), 0)::int`.as('points'),
      earlierPoints:
        sql<number>`coalesce(sum(${dayScores.points}) filter (where ${lt(dayScores.date, sql.placeholder('today'))}), 0)::int`.as(
          'earlier_points',
        ),
      steps: sql<number>`coalesce(sum(${dayScores.steps}), 0)::int`.as('steps'),
      distanceM: sql<number>`coalesce(sum(${dayScores.distanceM}), 0)::int`.as('distance_m'),
      hasWeeklyPoints: sql<boolean>`count(${dayScores.weeklyCompletedAt}) > 0`.as(
        'has_weekly_points',
      ),
      goalPercentSum:
        sql<number>`coalesce(sum(${dayScores.goalPercent}) filter (where ${lte(dayScores.date, sql.placeholder('today'))}), 0)`.as(
          'goal_percent_sum',
        ),
    })
    .from(dayScores)
    .where(
      and(
        isCountedScore,
        between(dayScores.date, sql.placeholder('firstDate'), sql.placeholder('lastDate')),
      ),
    )
    .as('totals');
  return db
    .select({
      userId: users.id,
      displayName: users.displayName,
      points: totals.points,
      earlierPoints: totals.earlierPoints,
      steps: totals.steps,
      distanceM: totals.distanceM,
      hasWeeklyPoints: totals.hasWeeklyPoints,
      streak: selectCurrentStreak(sql.placeholder('now')),
      goalPercent: sql<
        number | null
      >`floor(${totals.goalPercentSum} / nullif(${countGoalDays(sql`${sql.placeholder('firstDate')}::date`, sql`least(${sql.placeholder('lastDate')}::date, ${sql.placeholder('today')})`)}, 0) + 0.5)::int`,
      isAway: isAwayOn(users.id, sql.placeholder('today')),
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .crossJoinLateral(totals)
    .leftJoin(streaks, and(eq(streaks.groupId, memberships.groupId), eq(streaks.userId, users.id)))
    .where(
      and(
        isActiveMembership({ groupId: sql.placeholder('groupId') }),
        lte(memberships.joinedDate, sql.placeholder('joinedBy')),
      ),
    )
    .orderBy(users.displayName, users.id)
    .prepare('get_leaderboard');
});

/** Ranks the group's active members by their activity points from `firstDate` to `lastDate`. */
export async function rankMembers(
  db: Executor,
  { joinedBy = 'infinity', now, ...range }: LeaderboardRequest,
): Promise<LeaderboardRow[]> {
  const { today = range.firstDate } = range;
  const rows = await getLeaderboardQuery(db).execute({
    ...range,
    today,
    joinedBy,
    now: new Date(now),
  });
  const earlierPoints = rows
    .map((row) => row.earlierPoints)
    .sort((first, second) => second - first);
  const hasPreviousRanks = Boolean(earlierPoints[0]) && today <= range.lastDate;
  return rankByPoints(rows).map((row) => ({
    ...row,
    previousRank: hasPreviousRanks ? earlierPoints.indexOf(row.earlierPoints) + 1 : null,
  }));
}
