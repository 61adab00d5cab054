import { addDays, type IsoDate } from '@wayfellow/core/dates';
import { BASELINE_DAY_COUNT, type MemberWeek } from '@wayfellow/core/motivation/improvement';
import { and, between, eq, gte, sql } from 'drizzle-orm';
import { isActiveMembership, isCountedScore } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import { dayScores, memberships, users } from '../../db/schema';

const getMemberWeeksQuery = definePreparedQuery((db) => {
  const { points, steps } = dayScores;
  const isInWeek = gte(dayScores.date, sql.placeholder('weekStart'));
  const totals = db
    .select({
      points: sql<number>`coalesce(sum(${points}) filter (where ${isInWeek}), 0)::int`.as('points'),
      dailySteps: sql<number[]>`coalesce(json_agg(${steps}) filter (where ${isInWeek}), '[]')`.as(
        'daily_steps',
      ),
      earlierSteps: sql<number>`coalesce(sum(${steps}) filter (where not ${isInWeek}), 0)::int`.as(
        'earlier_steps',
      ),
      earlierDayCount:
        sql<number>`count(*) filter (where ${steps} > 0 and not ${isInWeek})::int`.as(
          'earlier_day_count',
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
      dailySteps: totals.dailySteps,
      earlierSteps: totals.earlierSteps,
      earlierDayCount: totals.earlierDayCount,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .crossJoinLateral(totals)
    .where(isActiveMembership({ groupId: sql.placeholder('groupId') }))
    .orderBy(users.displayName, users.id)
    .prepare('list_member_week_totals');
});

/** Each current member's rows from `weekStart` to `lastDate`, with their four weeks before. */
export function listMemberWeeks(
  db: Executor,
  request: { groupId: string; weekStart: IsoDate; lastDate: IsoDate },
): Promise<MemberWeek[]> {
  const firstDate = addDays(request.weekStart, -BASELINE_DAY_COUNT);
  return getMemberWeeksQuery(db).execute({ ...request, firstDate });
}
