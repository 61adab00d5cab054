import { isDeepStrictEqual } from 'node:util';
import { groupBy } from '@wayfellow/core/collections';
import { getWeekEnd, getWeekStart, type IsoDate } from '@wayfellow/core/dates';
import { calculateScoredTotals } from '@wayfellow/core/evidence/currentSamples';
import { SUBMISSION_GRACE_MS } from '@wayfellow/core/evidence/verification';
import { calculateGoalPercent, createGoalDay } from '@wayfellow/core/goals/goalDays';
import { scoreWeek, type DayActivity, type DayScore } from '@wayfellow/core/points';
import { and, between, eq, isNotNull, sql } from 'drizzle-orm';
import { isActiveMembership, isCountedScore } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { aggregateArray } from '../../db/jsonQuery';
import { definePreparedQuery, selectJsonRows } from '../../db/preparedQuery';
import { dayScores, groups, memberships, streaks } from '../../db/schema';
import type { Locks, Transaction } from '../../db/transaction';
import { getDayEnd } from '../../lib/memberCalendar';
import { getCalendar } from '../accounts';
import { isVerified, listEvidenceRecords } from '../evidence';
import { getGoalSchedule, saveDailySteps, updateGoalCheckpoint } from '../goals';
import { listActiveGroupIds } from '../groups';
import { isMemberStreak } from './memberScores';
import { saveStreaks, type ScoredMember } from './saveStreaks';

async function listWeekActivity(
  db: Executor,
  { userId, calendar }: ScoredMember,
  dateInWeek: IsoDate,
): Promise<DayActivity[]> {
  const records = await listEvidenceRecords(db, {
    userId,
    firstDate: getWeekStart(dateInWeek),
    lastDate: getWeekEnd(dateInWeek),
  });
  const days = [...groupBy(records.filter(isVerified), (record) => record.date)].map(
    ([date, dayRecords]) => {
      const dailyDeadline = getDayEnd(calendar, date) + SUBMISSION_GRACE_MS;
      return { date, ...calculateScoredTotals(dayRecords, dailyDeadline) };
    },
  );
  return days.sort((first, second) => first.date.localeCompare(second.date));
}

const getDayScoresUpsert = definePreparedQuery((db) =>
  db
    .insert(dayScores)
    .select(selectJsonRows(dayScores))
    .onConflictDoUpdate({
      target: [dayScores.userId, dayScores.groupId, dayScores.date],
      set: {
        steps: sql`excluded.steps`,
        distanceM: sql`excluded.distance_m`,
        dailyValue: sql`excluded.daily_value`,
        points: sql`excluded.points`,
        goalPercent: sql`excluded.goal_percent`,
        // A challenge that stays completed keeps the time at which it first was.
        dailyCompletedAt: sql`case when excluded.daily_completed_at is not null
          then least(${dayScores.dailyCompletedAt}, excluded.daily_completed_at) end`,
        weeklyCompletedAt: sql`case when excluded.weekly_completed_at is not null
          then least(${dayScores.weeklyCompletedAt}, excluded.weekly_completed_at) end`,
      },
      // Either completion changes `points`.
      setWhere: sql`(${dayScores.steps}, ${dayScores.distanceM}, ${dayScores.dailyValue}, ${dayScores.points}, ${dayScores.goalPercent})
        <> (excluded.steps, excluded.distance_m, excluded.daily_value, excluded.points, excluded.goal_percent)`,
    })
    .prepare('upsert_day_scores'),
);

async function saveDayScores(
  db: Executor,
  userId: string,
  scores: readonly (DayScore & { groupId: string; goalPercent: number })[],
  now: number,
): Promise<void> {
  if (scores.length === 0) return;
  const rows: (typeof dayScores.$inferSelect)[] = scores.map(
    ({ completesDaily, completesWeekly, ...columns }) => ({
      ...columns,
      userId,
      dailyCompletedAt: completesDaily ? new Date(now) : null,
      weeklyCompletedAt: completesWeekly ? new Date(now) : null,
    }),
  );
  await getDayScoresUpsert(db).execute({ rows: JSON.stringify(rows) });
}

const getMemberGroupsQuery = definePreparedQuery((db) => {
  const completedDates = db
    .select({ dates: aggregateArray(sql`${dayScores.date}`, [dayScores.date]) })
    .from(dayScores)
    .where(
      and(
        isCountedScore,
        between(dayScores.date, sql.placeholder('weekStart'), sql.placeholder('weekEnd')),
        isNotNull(dayScores.dailyCompletedAt),
      ),
    );
  const { current, best, lastCompletedDate } = streaks;
  return db
    .select({
      groupId: groups.id,
      rules: groups.challengeRules,
      joinedDate: memberships.joinedDate,
      streak: { current, best, lastCompletedDate },
      completedDates: sql<IsoDate[]>`${completedDates}`,
    })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .leftJoin(streaks, isMemberStreak)
    .where(isActiveMembership({ userId: sql.placeholder('userId') }))
    .prepare('list_member_rules');
});

/** The locks for rescoring a user in all their groups. */
export function getRescoreLocks(userId: string): Locks {
  return {
    userIds: [userId],
    groupIds: (db) => listActiveGroupIds(db, userId),
    groupMode: 'shared',
  };
}

/**
 * The only writer of score rows. Derives the week of `date`, and the streaks, from the locked user's
 * verified evidence, in each locked group of which they are a member.
 */
export async function rescoreMemberWeek(
  tx: Transaction,
  userId: string,
  date: IsoDate,
): Promise<void> {
  const { db, now, lockedGroupIds } = tx;
  const member = { userId, calendar: await getCalendar(db, userId) };
  const days = await listWeekActivity(db, member, date);
  await saveDailySteps(db, userId, days);
  const schedule = await getGoalSchedule(db, userId);
  if (schedule.goals.length > 0) await updateGoalCheckpoint(tx, userId, date);

  const weekStart = getWeekStart(date);
  const memberGroups = (
    await getMemberGroupsQuery(db).execute({ userId, weekStart, weekEnd: getWeekEnd(date) })
  ).filter(({ groupId }) => lockedGroupIds.includes(groupId));
  if (memberGroups.length === 0) return;

  const scoredGroups = memberGroups.map(({ groupId, rules, joinedDate, ...stored }) => {
    const coveredDays = days.filter((day) => day.date >= joinedDate);
    const scores = scoreWeek(coveredDays, rules).map((score) => ({
      groupId,
      goalPercent: calculateGoalPercent(createGoalDay(schedule, score.date, score.steps)),
      ...score,
    }));
    const completedDates = scores
      .filter((score) => score.completesDaily)
      .map((score) => score.date);
    // In the week of rejoining, the stored streak can still be the earlier membership's.
    const isStreakUnchanged =
      joinedDate < weekStart && isDeepStrictEqual(completedDates, stored.completedDates);
    return { groupId, scores, knownStreak: isStreakUnchanged ? stored.streak : null };
  });
  await saveDayScores(
    db,
    userId,
    scoredGroups.flatMap(({ scores }) => scores),
    now,
  );
  await saveStreaks(db, member, scoredGroups);
}
