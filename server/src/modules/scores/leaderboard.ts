import type { LeaderboardRow } from '@wayfellow/core/contracts/scores';
import type { IsoDate } from '@wayfellow/core/dates';
import { rankByPoints } from '@wayfellow/core/ranking';
import { and, between, eq, lte, sql } from 'drizzle-orm';
import { isActiveMembership, isCountedScore } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import { dayScores, memberships, streaks, users } from '../../db/schema';
import { selectCurrentStreak } from './currentStreak';

interface LeaderboardRequest {
  groupId: string;
  firstDate: IsoDate;
  lastDate: IsoDate;
  /** Omits the members who joined after this date. */
  joinedBy?: IsoDate;
  now: number;
}

const getLeaderboardQuery = definePreparedQuery((db) => {
  const memberPoints = db
    .select({ total: sql`coalesce(sum(${dayScores.points}), 0)::int` })
    .from(dayScores)
    .where(
      and(
        isCountedScore,
        between(dayScores.date, sql.placeholder('firstDate'), sql.placeholder('lastDate')),
      ),
    );
  return db
    .select({
      userId: users.id,
      displayName: users.displayName,
      points: sql<number>`${memberPoints}`,
      streak: selectCurrentStreak(sql.placeholder('now')),
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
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
  return rankByPoints(
    await getLeaderboardQuery(db).execute({ ...range, joinedBy, now: new Date(now) }),
  );
}
