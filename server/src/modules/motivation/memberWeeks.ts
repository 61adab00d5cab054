import { groupBy } from '@wayfellow/core/collections';
import { addDays, getWeekEnd, getWeekStart, type IsoDate } from '@wayfellow/core/dates';
import { BASELINE_DAY_COUNT, type MemberWeek } from '@wayfellow/core/motivation/improvement';
import {
  and,
  between,
  count,
  eq,
  gt,
  gte,
  lt,
  lte,
  notInArray,
  or,
  sql,
  sum,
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

type WeekTuple = [
  weeksAgo: number,
  points: number,
  earlierSteps: number,
  earlierDayCount: number,
  ...dailySteps: number[],
];

/** For a `memberships` row. Three years of a full group are 8,000 weeks, so each is an array of integers. */
function selectWeekTuples(db: Executor, lastDate: IsoDate): SQL<WeekTuple[]> {
  const { date, points, steps } = dayScores;
  const weeksAgo = sql`(${lastDate}::date - ${date}) / 7`.inlineParams();
  const awayDates = db
    .select({ date: awayDays.date })
    .from(awayDays)
    .where(eq(awayDays.userId, memberships.userId));
  const isUsualDay = and(gt(steps, 0), notInArray(date, awayDates));
  const sumBaselineWeeks = (aggregate: SQL): SQL =>
    sql`coalesce(sum((${aggregate} filter (where ${isUsualDay}))::int) over (
      partition by ${isSinceJoining} order by ${weeksAgo}
      range between 1 following and ${BASELINE_DAY_COUNT / 7} following
    ), 0)::int`.inlineParams();
  const tuple = sql`to_json(array[
    ${weeksAgo}, sum(${points})::int, ${sumBaselineWeeks(sum(steps))}, ${sumBaselineWeeks(count())}
  ] || array_agg(${steps}))`;
  const tuples = db
    .select({ tuple })
    .from(dayScores)
    .where(and(isScoreOfWeek(sql`${lastDate}::date - ${weeksAgo} * 7`), lte(date, lastDate)))
    .groupBy(isSinceJoining, weeksAgo);
  return sql`to_json(array${tuples})`;
}

/** `listMemberWeeks` for every week up to the Sunday `lastDate`, without names or empty weeks. */
export async function getMembersByWeekStart(
  db: Executor,
  groupId: string,
  lastDate: IsoDate,
): Promise<Map<IsoDate, MemberWeek[]>> {
  const members = await db
    .select({ userId: memberships.userId, tuples: selectWeekTuples(db, lastDate) })
    .from(memberships)
    .where(eq(memberships.groupId, groupId));
  const weeks = members.flatMap(({ userId, tuples }) =>
    tuples.map(([weeksAgo, points, earlierSteps, earlierDayCount, ...dailySteps]) => ({
      weeksAgo,
      userId,
      displayName: '',
      points,
      dailySteps,
      earlierSteps,
      earlierDayCount,
    })),
  );
  const lastWeekStart = getWeekStart(lastDate);
  return new Map(
    [...groupBy(weeks, ({ weeksAgo }) => weeksAgo)].map(([weeksAgo, memberWeeks]) => [
      addDays(lastWeekStart, -7 * weeksAgo),
      memberWeeks,
    ]),
  );
}
