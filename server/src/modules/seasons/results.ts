import type { LeaderboardRow } from '@wayfellow/core/contracts/scores';
import { and, eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type Executor } from '../../database';
import { users } from '../accounts/tables';
import { isActiveMembershipIn } from '../groups/queries';
import { memberships } from '../groups/tables';
import { selectCurrentStreak } from '../scores/currentStreak';
import { streaks } from '../scores/tables';
import { seasonResults, type SeasonRow } from './tables';

const ANONYMOUS_NAME = 'Former member';

const getResultsQuery = definePreparedQuery((db) =>
  db
    .select({
      rank: seasonResults.rank,
      userId: sql<string>`coalesce(${seasonResults.userId}, ${seasonResults.id})`,
      displayName: sql<string>`coalesce(${users.displayName}, ${ANONYMOUS_NAME})`,
      points: seasonResults.points,
      streak: selectCurrentStreak(sql.placeholder('now')),
    })
    .from(seasonResults)
    .leftJoin(users, eq(users.id, seasonResults.userId))
    .leftJoin(
      memberships,
      and(isActiveMembershipIn(sql.placeholder('groupId')), eq(memberships.userId, users.id)),
    )
    .leftJoin(streaks, and(eq(streaks.groupId, memberships.groupId), eq(streaks.userId, users.id)))
    .where(eq(seasonResults.seasonId, sql.placeholder('seasonId')))
    .orderBy(seasonResults.rank, users.displayName, users.id, seasonResults.id)
    .prepare('get_season_results'),
);

/** The stored standings, each with the member's streak at `now`. */
export function listFinalResults(
  db: Executor,
  { id, groupId }: SeasonRow,
  now: number,
): Promise<LeaderboardRow[]> {
  return getResultsQuery(db).execute({ seasonId: id, groupId, now: new Date(now) });
}

/** Unlinks the member from their final result in one season, or in all without `seasonId`. */
export async function anonymizeResults(
  tx: Executor,
  userId: string,
  seasonId?: string,
): Promise<void> {
  const isInSeason = seasonId ? eq(seasonResults.seasonId, seasonId) : undefined;
  await tx
    .update(seasonResults)
    .set({ userId: null })
    .where(and(eq(seasonResults.userId, userId), isInSeason));
}
