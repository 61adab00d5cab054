import { addDays, getWeekEnd, type IsoDate } from '@wayfellow/core/dates';
import { BASELINE_DAY_COUNT, type MemberWeek } from '@wayfellow/core/motivation/improvement';
import { and, between, eq, gt, gte, or, sql } from 'drizzle-orm';
import { isActiveMembership } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import { awayDays, dayScores, memberships, users } from '../../db/schema';

// Rejoining moves `joinedDate`, which must not take an earlier week from the member.
const isScoreOfWeek = and(
  eq(dayScores.groupId, memberships.groupId),
  eq(dayScores.userId, memberships.userId),
  or(
    gte(dayScores.date, memberships.joinedDate),
    gt(memberships.joinedDate, sql.placeholder('weekEnd')),
  ),
);
const isCurrentMember = isActiveMembership({ groupId: sql.placeholder('groupId') });

const getMemberWeeksQuery = definePreparedQuery((db) => {
  const { points, steps } = dayScores;
  const isInWeek = gte(dayScores.date, sql.placeholder('weekStart'));
  // Read once for each member instead of once for each day.
  const awayDates = db
    .select({ date: awayDays.date })
    .from(awayDays)
    .where(eq(awayDays.userId, users.id));
  const isUsualDay = sql`${steps} > 0 and not ${isInWeek} and ${dayScores.date} <> all(array${awayDates})`;
  const totals = db
    .select({
      points: sql<number>`coalesce(sum(${points}) filter (where ${isInWeek}), 0)::int`.as('points'),
      dailySteps: sql<number[]>`coalesce(json_agg(${steps}) filter (where ${isInWeek}), '[]')`.as(
        'daily_steps',
      ),
      earlierSteps: sql<number>`coalesce(sum(${steps}) filter (where ${isUsualDay}), 0)::int`.as(
        'earlier_steps',
      ),
      earlierDayCount: sql<number>`count(*) filter (where ${isUsualDay})::int`.as(
        'earlier_day_count',
      ),
    })
    .from(dayScores)
    .where(
      and(
        isScoreOfWeek,
        between(dayScores.date, sql.placeholder('firstDate'), sql.placeholder('lastDate')),
      ),
    )
    .as('totals');
  return db
    .select({
      userId: users.id,
      displayName: sql<string>`case when ${isCurrentMember} then ${users.displayName} else '' end`,
      points: totals.points,
      dailySteps: totals.dailySteps,
      earlierSteps: totals.earlierSteps,
      earlierDayCount: totals.earlierDayCount,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .crossJoinLateral(totals)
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
