import { addDays, getWeekEnd, type IsoDate } from '@wayfellow/core/dates';
import { BASELINE_DAY_COUNT, type MemberWeek } from '@wayfellow/core/motivation/improvement';
import {
  and,
  between,
  eq,
  gte,
  lt,
  lte,
  or,
  sql,
  type Column,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { isActiveMembership } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import { awayDays, dayScores, memberships, users } from '../../db/schema';

const isSinceJoining = gte(dayScores.date, memberships.joinedDate);
const isCurrentMember = isActiveMembership({ groupId: sql.placeholder('groupId') });

/** Rejoining moves `joinedDate`, which must not take an earlier week from the member. */
function isScoreOfWeek(weekEnd: SQLWrapper): SQL | undefined {
  const { joinedDate } = memberships;
  return and(
    eq(dayScores.groupId, memberships.groupId),
    eq(dayScores.userId, memberships.userId),
    gte(
      dayScores.date,
      sql`case when ${joinedDate} <= ${weekEnd} then ${joinedDate} else '-infinity' end`,
    ),
  );
}

const getMemberWeeksQuery = definePreparedQuery((db) => {
  const { date, points, steps } = dayScores;
  const weekStart = sql.placeholder('weekStart');
  const isMemberScore = isScoreOfWeek(sql.placeholder('weekEnd'));
  const isBaselineDate = (column: Column): SQL | undefined =>
    and(gte(column, sql.placeholder('firstDate')), lt(column, weekStart));
  const week = db
    .select({
      points: sql<number>`coalesce(sum(${points}), 0)::int`.as('points'),
      dailySteps: sql<number[]>`coalesce(json_agg(${steps}), '[]')`.as('daily_steps'),
    })
    .from(dayScores)
    .where(and(isMemberScore, between(date, weekStart, sql.placeholder('lastDate'))))
    .as('week');
  // Read once for each member instead of once for each day.
  const awayDates = db
    .select({ date: awayDays.date })
    .from(awayDays)
    .where(and(eq(awayDays.userId, memberships.userId), isBaselineDate(awayDays.date)));
  const baseline = db
    .select({
      steps: sql<number>`coalesce(sum(${steps}), 0)::int`.as('earlier_steps'),
      dayCount: sql<number>`count(*)::int`.as('earlier_day_count'),
    })
    .from(dayScores)
    .where(
      and(
        isMemberScore,
        isBaselineDate(date),
        sql`${steps} > 0 and ${date} <> all(array${awayDates})`,
      ),
    )
    .as('baseline');
  return db
    .select({
      userId: users.id,
      displayName: sql<string>`case when ${isCurrentMember} then ${users.displayName} else '' end`,
      points: week.points,
      dailySteps: week.dailySteps,
      earlierSteps: baseline.steps,
      earlierDayCount: baseline.dayCount,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .crossJoinLateral(week)
    .crossJoinLateral(baseline)
    .where(
      and(
        eq(memberships.groupId, sql.placeholder('groupId')),
        or(isCurrentMember, sql`${sql.placeholder('includesFormerMembers')}`),
      ),
    )
    .orderBy(users.displayName, users.id)
    .prepare('list_member_week_totals');
});

/** Each member's rows from `weekStart` to `lastDate`, with their four weeks before. A former member has no name. */
export function listMemberWeeks(
  db: Executor,
  request: {
    groupId: string;
    weekStart: IsoDate;
    lastDate: IsoDate;
    includesFormerMembers?: boolean;
  },
): Promise<MemberWeek[]> {
  const firstDate = addDays(request.weekStart, -BASELINE_DAY_COUNT);
  return getMemberWeeksQuery(db).execute({
    includesFormerMembers: false,
    ...request,
    firstDate,
    weekEnd: getWeekEnd(request.weekStart),
  });
}

/** `listMemberWeeks` for every week up to the Sunday `lastDate`, without names or empty weeks. */
export function listAllMemberWeeks(
  db: Executor,
  groupId: string,
  lastDate: IsoDate,
): Promise<(MemberWeek & { weekStart: IsoDate })[]> {
  const { userId, date, points, steps } = dayScores;
  const weekStart = sql`date_trunc('week', ${date}::timestamp)::date`;
  // With `isAwayOn`, the estimated cost triggers a JIT compilation that takes over a second.
  const isUsualDay = sql`${steps} > 0 and ${awayDays.date} is null`;
  const sumBaselineWeeks = (aggregate: SQL): SQL<number> =>
    sql`coalesce(sum((${aggregate} filter (where ${isUsualDay}))::int) over (
      partition by ${userId}, ${isSinceJoining} order by ${weekStart}
      range between make_interval(days => ${BASELINE_DAY_COUNT}) preceding and '1 day' preceding
    ), 0)::int`;
  return db
    .select({
      weekStart: sql<IsoDate>`${weekStart}::text`,
      userId,
      displayName: sql<string>`''`,
      points: sql<number>`sum(${points})::int`,
      dailySteps: sql<number[]>`json_agg(${steps})`,
      earlierSteps: sumBaselineWeeks(sql`sum(${steps})`),
      earlierDayCount: sumBaselineWeeks(sql`count(*)`),
    })
    .from(dayScores)
    .innerJoin(memberships, isScoreOfWeek(sql`${weekStart} + 6`))
    .leftJoin(awayDays, and(eq(awayDays.userId, userId), eq(awayDays.date, date)))
    .where(and(eq(dayScores.groupId, groupId), lte(date, lastDate)))
    .groupBy(userId, isSinceJoining, weekStart);
}
