import type { ChallengeRule } from '@wayfellow/core/challenges';
import type { Streak } from '@wayfellow/core/contracts/scores';
import type { IsoDate } from '@wayfellow/core/dates';
import { and, between, eq, getTableColumns, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { definePreparedQuery } from '../../database';
import { createNotFoundError } from '../../lib/apiError';
import { groups } from '../groups/tables';
import { currentStreakSql } from './currentStreak';
import { dayScores, streaks } from './tables';

interface MemberScores {
  rules: ChallengeRule[];
  streak: Streak;
  days: Omit<typeof dayScores.$inferSelect, 'groupId' | 'userId'>[];
}

const getMemberScoresQuery = definePreparedQuery((db) => {
  const { groupId, userId, ...dayColumns } = getTableColumns(dayScores);
  return db
    .select({
      rules: groups.challengeRules,
      current: currentStreakSql,
      best: sql<number>`coalesce(${streaks.best}, 0)`,
      lastCompletedDate: streaks.lastCompletedDate,
      day: dayColumns,
    })
    .from(groups)
    .leftJoin(
      streaks,
      and(eq(streaks.groupId, groups.id), eq(streaks.userId, sql.placeholder('userId'))),
    )
    .leftJoin(
      dayScores,
      and(
        eq(groupId, groups.id),
        eq(userId, sql.placeholder('userId')),
        between(dayScores.date, sql.placeholder('firstDate'), sql.placeholder('lastDate')),
      ),
    )
    .where(eq(groups.id, sql.placeholder('groupId')))
    .prepare('get_member_scores');
});

/** A group's rules with one member's streak and score rows, in one query. */
export async function getMemberScores(
  { db, clock }: ServerContext,
  range: { groupId: string; userId: string; firstDate: IsoDate; lastDate: IsoDate },
): Promise<MemberScores> {
  const rows = await getMemberScoresQuery(db).execute({ ...range, now: new Date(clock.now()) });
  if (!rows[0]) throw createNotFoundError();
  const { rules, current, best, lastCompletedDate } = rows[0];
  return {
    rules,
    streak: { current, best, lastCompletedDate },
    days: rows.flatMap(({ day }) => day ?? []),
  };
}
