import type { LeaderboardRow } from '@wayfellow/core/contracts/scores';
import type { IsoDate } from '@wayfellow/core/dates';
import { rankByPoints } from '@wayfellow/core/ranking';
import { and, between, eq, gte, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { definePreparedQuery, type Executor } from '../../database';
import { aggregateArray, selectObject } from '../../lib/jsonQuery';
import { users } from '../accounts/tables';
import { memberships } from '../groups/tables';
import { selectCurrentStreak } from './currentStreak';
import { dayScores, streaks } from './tables';

interface BoardRequest {
  groupId: string;
  firstDate: IsoDate;
  lastDate: IsoDate;
  now: number;
}

interface BoardScope {
  firstDate: SQLWrapper;
  lastDate: SQLWrapper;
  memberFilter?: SQL;
}

type BoardQuery = (placeholders: Record<string, unknown>) => Promise<LeaderboardRow[]>;

/** Ranks the active members. Needs the placeholders `groupId` and `now`. */
export function prepareBoardQuery(
  db: Executor,
  name: string,
  { firstDate, lastDate, memberFilter }: BoardScope,
): BoardQuery {
  const memberPoints = db
    .select({ total: sql`coalesce(sum(${dayScores.points}), 0)::int` })
    .from(dayScores)
    .where(
      and(
        eq(dayScores.groupId, memberships.groupId),
        eq(dayScores.userId, memberships.userId),
        gte(dayScores.date, memberships.joinedDate),
        between(dayScores.date, firstDate, lastDate),
      ),
    );
  const row = selectObject({
    userId: users.id,
    displayName: users.displayName,
    points: sql<number>`${memberPoints}`,
    streak: selectCurrentStreak(sql.placeholder('now')),
  });
  const query = db
    .select({ rows: aggregateArray(row, [users.displayName, users.id]) })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(streaks, and(eq(streaks.groupId, memberships.groupId), eq(streaks.userId, users.id)))
    .where(
      and(
        eq(memberships.groupId, sql.placeholder('groupId')),
        eq(memberships.status, 'active'),
        memberFilter,
      ),
    )
    .prepare(name);
  return async (placeholders) => rankByPoints((await query.execute(placeholders))[0]?.rows ?? []);
}

const getBoardQuery = definePreparedQuery((db) =>
  prepareBoardQuery(db, 'get_leaderboard', {
    firstDate: sql.placeholder('firstDate'),
    lastDate: sql.placeholder('lastDate'),
  }),
);

/** Ranks the group's active members by their activity points from `firstDate` to `lastDate`. */
export function rankMembers(db: Executor, request: BoardRequest): Promise<LeaderboardRow[]> {
  return getBoardQuery(db)({ ...request, now: new Date(request.now) });
}
