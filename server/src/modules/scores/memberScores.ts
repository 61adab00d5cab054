import type { ChallengeRule } from '@wayfellow/core/challenges';
import type { Streak } from '@wayfellow/core/contracts/scores';
import { toIsoInstant, type IsoDate } from '@wayfellow/core/dates';
import type { ActivityTotals } from '@wayfellow/core/evidence/dayTotals';
import { and, between, eq, sql, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { defineBatchedQuery } from '../../db/batchedQuery';
import { isActiveMembership, isCountedScore } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { formatInstant } from '../../db/formatInstant';
import { aggregateArray, selectObject } from '../../db/jsonQuery';
import { dayScores, groups, memberships, streaks } from '../../db/schema';
import { createNotFoundError } from '../../lib/apiError';
import { selectCurrentStreak } from './currentStreak';

interface ScoreRange {
  groupId: string;
  userId: string;
  firstDate: IsoDate;
  lastDate: IsoDate;
}

interface ScoredDay extends ActivityTotals {
  date: IsoDate;
  dailyValue: number;
  dailyCompletedAt: string | null;
  weeklyCompletedAt: string | null;
}

export interface MemberScores {
  rules: ChallengeRule[];
  streak: Streak;
  days: ScoredDay[];
}

/** Joins `streaks` to a `memberships` row. */
export const isMemberStreak = and(
  eq(streaks.groupId, memberships.groupId),
  eq(streaks.userId, memberships.userId),
);

/** For a query on `memberships` that joins `groups` and left-joins `streaks`. */
export function selectMemberScores(
  db: Executor,
  { firstDate, lastDate, now }: Record<'firstDate' | 'lastDate' | 'now', SQL>,
): SQL<MemberScores> {
  const day = selectObject({
    date: dayScores.date,
    steps: dayScores.steps,
    distanceM: dayScores.distanceM,
    dailyValue: dayScores.dailyValue,
    dailyCompletedAt: formatInstant(dayScores.dailyCompletedAt),
    weeklyCompletedAt: formatInstant(dayScores.weeklyCompletedAt),
  });
  const days = db
    .select({ days: aggregateArray(day, [dayScores.date]) })
    .from(dayScores)
    .where(and(isCountedScore, between(dayScores.date, firstDate, lastDate)));
  const streak = selectObject({
    current: selectCurrentStreak(now),
    best: sql<number>`coalesce(${streaks.best}, 0)`,
    lastCompletedDate: streaks.lastCompletedDate,
  });
  return selectObject({ rules: groups.challengeRules, streak, days: sql<ScoredDay[]>`${days}` });
}

const findMemberScores = defineBatchedQuery<ScoreRange & { now: string }, MemberScores>(
  'find_member_scores',
  (db, readKey) =>
    db
      .select({
        value: selectMemberScores(db, {
          firstDate: readKey('firstDate', 'date'),
          lastDate: readKey('lastDate', 'date'),
          now: readKey('now', 'timestamptz'),
        }),
      })
      .from(memberships)
      .innerJoin(groups, eq(groups.id, memberships.groupId))
      .leftJoin(streaks, isMemberStreak)
      .where(
        isActiveMembership({
          groupId: readKey('groupId', 'uuid'),
          userId: readKey('userId', 'uuid'),
        }),
      ),
);

/** A group's rules with one member's streak and counted score rows, in one query. */
export async function getMemberScores(
  { db, clock }: ServerContext,
  range: ScoreRange,
): Promise<MemberScores> {
  const scores = await findMemberScores(db, { now: toIsoInstant(clock.now()), ...range });
  if (!scores) throw createNotFoundError();
  return scores;
}
