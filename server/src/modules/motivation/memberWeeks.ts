import { groupBy } from '@wayfellow/core/collections';
import { addDays, getWeekStart, type IsoDate } from '@wayfellow/core/dates';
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
  sql,
  sum,
  type SQL,
} from 'drizzle-orm';
import { isActiveMembership } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { aggregateArray, defineJsonQuery, selectObject, type KeyReader } from '../../db/jsonQuery';
import { awayDays, dayScores, memberships, users } from '../../db/schema';

interface WeekKey {
  groupId: string;
  weekStart: IsoDate;
  lastDate: IsoDate;
}

const isSinceJoining = gte(dayScores.date, memberships.joinedDate);

/** Rejoining moves `joinedDate`, which must not take an earlier week from the member. */
function isScoreOfWeek(weekEnd: SQL, firstDate: SQL): SQL | undefined {
  const { joinedDate } = memberships;
  const countedFrom = sql`case when ${joinedDate} <= ${weekEnd} then ${joinedDate} end`;
  return and(
    eq(dayScores.groupId, memberships.groupId),
    eq(dayScores.userId, memberships.userId),
    gte(dayScores.date, sql`greatest(${firstDate}, ${countedFrom})`),
  );
}

/** Each member's rows from `weekStart` to `lastDate`, with their four weeks before. A former member has no name. */
export function selectMemberWeeks(
  db: Executor,
  { groupId, weekStart, lastDate }: Record<keyof WeekKey, SQL>,
  { includesFormerMembers = false } = {},
): SQL<MemberWeek[]> {
  const { date, points, steps } = dayScores;
  const weekEnd = sql`${weekStart} + 6`;
  const baselineStart = sql`${weekStart} - ${BASELINE_DAY_COUNT}`;
  const isCurrentMember = isActiveMembership({});
  const week = db
    .select({
      points: sql<number>`coalesce(sum(${points}), 0)`.as('points'),
      dailySteps: sql<number[]>`coalesce(json_agg(${steps}), '[]')`.as('daily_steps'),
    })
    .from(dayScores)
    .where(and(isScoreOfWeek(weekEnd, weekStart), lte(date, lastDate)))
    .as('week');
  // Read once for each member instead of once for each day.
  const awayDates = db
    .select({ date: awayDays.date })
    .from(awayDays)
    .where(
      and(
        eq(awayDays.userId, memberships.userId),
        between(awayDays.date, baselineStart, weekStart),
      ),
    );
  const isUsualDay = sql`${steps} > 0 and ${date} <> all(array${awayDates})`;
  const baseline = db
    .select({
      steps: sql<number>`coalesce(sum(${steps}), 0)`.as('earlier_steps'),
      dayCount: count().as('earlier_day_count'),
    })
    .from(dayScores)
    .where(and(isScoreOfWeek(weekEnd, baselineStart), lt(date, weekStart), isUsualDay))
    .as('baseline');
  const memberWeek = selectObject({
    userId: users.id,
    displayName: sql<string>`case when ${isCurrentMember} then ${users.displayName} else '' end`,
    points: week.points,
    dailySteps: week.dailySteps,
    earlierSteps: baseline.steps,
    earlierDayCount: baseline.dayCount,
  });
  const memberWeeks = db
    .select({ weeks: aggregateArray(memberWeek, [users.displayName, users.id]) })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .crossJoinLateral(week)
    .crossJoinLateral(baseline)
    .where(
      and(eq(memberships.groupId, groupId), includesFormerMembers ? undefined : isCurrentMember),
    );
  return sql`${memberWeeks}`;
}

export const listMemberWeeks = defineJsonQuery(
  'list_member_weeks',
  (db, readKey: KeyReader<WeekKey>) =>
    selectMemberWeeks(db, {
      groupId: readKey('groupId', 'uuid'),
      weekStart: readKey('weekStart', 'date'),
      lastDate: readKey('lastDate', 'date'),
    }),
);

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
    .where(
      and(
        isScoreOfWeek(sql`${lastDate}::date - ${weeksAgo} * 7`, sql`'-infinity'`),
        lte(date, lastDate),
      ),
    )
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
