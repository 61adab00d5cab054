import type { LeaderboardRow } from '@wayfellow/core/contracts/scores';
import type { IsoDate } from '@wayfellow/core/dates';
import { rankByPoints } from '@wayfellow/core/ranking';
import { and, between, eq, gte, sql } from 'drizzle-orm';
import { definePreparedQuery, type Executor } from '../../database';
import { users } from '../accounts/tables';
import { memberships } from '../groups/tables';
import { currentStreakSql } from './currentStreak';
import { dayScores, streaks } from './tables';

interface BoardRequest {
  groupId: string;
  firstDate: IsoDate;
  lastDate: IsoDate;
  now: number;
}

const getBoardQuery = definePreparedQuery((db) => {
  const memberPoints = db
    .select({ total: sql`coalesce(sum(${dayScores.points}), 0)::int` })
    .from(dayScores)
    .where(
      and(
        eq(dayScores.groupId, memberships.groupId),
        eq(dayScores.userId, memberships.userId),
        gte(dayScores.date, memberships.joinedDate),
        between(dayScores.date, sql.placeholder('firstDate'), sql.placeholder('lastDate')),
      ),
    );
  return db
    .select({
      userId: users.id,
      displayName: users.displayName,
      points: sql<number>`${memberPoints}`,
      streak: currentStreakSql,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(streaks, and(eq(streaks.groupId, memberships.groupId), eq(streaks.userId, users.id)))
    .where(
      and(eq(memberships.groupId, sql.placeholder('groupId')), eq(memberships.status, 'active')),
    )
    .orderBy(users.displayName, users.id)
    .prepare('get_leaderboard');
});

/** Ranks the group's active members by their activity points from `firstDate` to `lastDate`. */
export async function rankMembers(db: Executor, request: BoardRequest): Promise<LeaderboardRow[]> {
  return rankByPoints(await getBoardQuery(db).execute({ ...request, now: new Date(request.now) }));
}
