import type { LeaderboardRow } from '@wayfellow/core/contracts/scores';
import type { IsoDate } from '@wayfellow/core/dates';
import { averageGoalPercents } from '@wayfellow/core/goals/goalDays';
import { and, between, eq, lt, lte, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { isActiveMembership, isAwayOn, isCountedScore } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { aggregateArray } from '../../db/jsonQuery';
import { definePreparedQuery } from '../../db/preparedQuery';
import { dayScores, memberships, streaks, users } from '../../db/schema';
import { selectCurrentStreak } from './currentStreak';
import { countGoalDays } from './leaderboardGoals';
import { selectMemberTeam } from './memberTeam';

interface LeaderboardRequest {
  groupId: string;
  firstDate: IsoDate;
  lastDate: IsoDate;
  /** Omits the members who joined after this date. */
  joinedBy?: IsoDate;
  /** The viewer's date, for `previousRank`, `goalPercent` and `isAway`. */
  today?: IsoDate;
  now: number;
}

interface MemberRow extends Omit<LeaderboardRow, 'goalPercent'> {
  goalPercentSum: number;
  goalDayCount: number | null;
}

/** Names each column after its key, which makes that its key in JSON too. */
function aliasFields<Name extends string>(
  fields: Record<Name, SQLWrapper>,
): Record<Name, SQL.Aliased> {
  const entries = Object.entries(fields).map(([name, value]) => [name, sql`${value}`.as(name)]);
  return Object.fromEntries(entries);
}

/** Returns the finished rows as one JSON value, which costs Node far less than mapping each column. */
const getLeaderboardQuery = definePreparedQuery((db) => {
  const firstDate = sql`${sql.placeholder('firstDate')}::date`;
  const lastDate = sql`${sql.placeholder('lastDate')}::date`;
  const today = sql`${sql.placeholder('today')}::date`;
  const { date, points, steps, distanceM, weeklyCompletedAt, goalPercent } = dayScores;
  const totals = db
    .select(
      aliasFields({
        points: sql`coalesce(sum(${points}), 0)`,
        earlierPoints: sql`coalesce(sum(${points}) filter (where ${lt(date, today)}), 0)`,
        steps: sql`coalesce(sum(${steps}), 0)`,
        distanceM: sql`coalesce(sum(${distanceM}), 0)`,
        hasWeeklyPoints: sql`count(${weeklyCompletedAt}) > 0`,
        goalPercentSum: sql`coalesce(sum(${goalPercent}) filter (where ${lte(date, today)}), 0)`,
      }),
    )
    .from(dayScores)
    .where(and(isCountedScore, between(date, firstDate, lastDate)))
    .as('totals');
  const lastPlayedDate = sql`least(${lastDate}, ${today})`;
  const goalDayCount = countGoalDays(firstDate, lastPlayedDate);
  const byEarlierPoints = sql`(order by ${totals.earlierPoints} desc)`;
  const hasPreviousRanks = sql`max(${totals.earlierPoints}) over ${byEarlierPoints} > 0 and ${today} <= ${lastDate}`;

  const members = db
    .select(
      aliasFields<keyof MemberRow>({
        rank: sql`rank() over (order by ${totals.points} desc)`,
        userId: users.id,
        displayName: users.displayName,
        points: totals.points,
        streak: selectCurrentStreak(sql.placeholder('now')),
        steps: totals.steps,
        distanceM: totals.distanceM,
        hasWeeklyPoints: totals.hasWeeklyPoints,
        previousRank: sql`case when ${hasPreviousRanks} then rank() over ${byEarlierPoints} end`,
        goalPercentSum: totals.goalPercentSum,
        goalDayCount,
        isAway: isAwayOn(users.id, today),
        team: selectMemberTeam(db, sql.placeholder('groupId'), lastPlayedDate),
      }),
    )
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
    .as('members');
  const order = [members.rank, members.displayName, members.userId];
  return db
    .select({ rows: aggregateArray(sql<MemberRow>`members`, order) })
    .from(members)
    .prepare('get_leaderboard');
});

/** Ranks the group's active members by their activity points from `firstDate` to `lastDate`. */
export async function rankMembers(
  db: Executor,
  { joinedBy = 'infinity', now, ...range }: LeaderboardRequest,
): Promise<LeaderboardRow[]> {
  const { today = range.firstDate } = range;
  const [result] = await getLeaderboardQuery(db).execute({
    ...range,
    today,
    joinedBy,
    now: new Date(now),
  });
  return (result?.rows ?? []).map((row) =>
    Object.assign(row, {
      goalPercent: averageGoalPercents(row.goalPercentSum, row.goalDayCount ?? 0),
    }),
  );
}
