import type { OverviewMember } from '@wayfellow/core/overview';
import { and, between, eq, sql, type SQL } from 'drizzle-orm';
import { aggregateArray, selectObject } from '../../db/batchedQuery';
import { isActiveMembership, isAwayOn, isBlocking, isCountedScore } from '../../db/conditions';
import type { Executor } from '../../db/connection';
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
  const points = db
    .select({ points: sql`coalesce(sum(${dayScores.points}), 0)` })
    .from(dayScores)
    .where(and(isCountedScore, between(dayScores.date, firstDate, lastDate)));
  const member = selectObject({
    userId: users.id,
    displayName: users.displayName,
    points: sql<number>`${points}`,
    steps: sql<number>`coalesce(${dayScores.steps}, 0)`,
    distanceM: sql<number>`coalesce(${dayScores.distanceM}, 0)`,
    isAway: isAwayOn(users.id, today),
    isBlocked: isBlocking(viewerId, users.id),
  });
  const members = db
    .select({ members: aggregateArray(member, [users.displayName, users.id]) })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(dayScores, and(isCountedScore, eq(dayScores.date, today)))
    .where(isActiveMembership({ groupId: groups.id }));
  return sql`${members}`;
}
