import type { OverviewMember } from '@wayfellow/core/overview';
import { and, between, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { isActiveMembership, isAwayOn, isBlocking, isCountedScore } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { aggregateArray, selectObject } from '../../db/jsonQuery';
import { dayScores, groups, memberships, users } from '../../db/schema';

/** The active members of the outer query's group, in the leaderboard's order for equal points. */
export function selectMembers(
  db: Executor,
  {
    viewerId,
    today,
    firstDate,
    lastDate,
  }: Record<'viewerId' | 'today' | 'firstDate' | 'lastDate', SQL>,
): SQL<OverviewMember[]> {
  // The period always holds `today`, so one scan of the covering index gives all three.
  const sumToday = (column: SQLWrapper): SQL<number> =>
    sql`coalesce(sum(${column}) filter (where ${eq(dayScores.date, today)}), 0)`;
  const totals = db
    .select({
      points: sql<number>`coalesce(sum(${dayScores.points}), 0)`.as('points'),
      steps: sumToday(dayScores.steps).as('steps'),
      distanceM: sumToday(dayScores.distanceM).as('distance_m'),
    })
    .from(dayScores)
    .where(and(isCountedScore, between(dayScores.date, firstDate, lastDate)))
    .as('totals');
  const member = selectObject({
    userId: users.id,
    displayName: users.displayName,
    points: totals.points,
    steps: totals.steps,
    distanceM: totals.distanceM,
    isAway: isAwayOn(users.id, today),
    isBlocked: isBlocking(viewerId, users.id),
  });
  const members = db
    .select({ members: aggregateArray(member, [users.displayName, users.id]) })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .crossJoinLateral(totals)
    .where(isActiveMembership({ groupId: groups.id }));
  return sql`${members}`;
}
