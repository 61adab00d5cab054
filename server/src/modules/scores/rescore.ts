import { groupBy } from '@wayfellow/core/collections';
import { addDays, getWeekEnd, getWeekStart, type IsoDate } from '@wayfellow/core/dates';
import {
  calculateOnTimeTotals,
  calculateVerifiedTotals,
} from '@wayfellow/core/evidence/currentSamples';
import { SUBMISSION_GRACE_MS } from '@wayfellow/core/evidence/verification';
import { calculateGoalPercent, createGoalDay } from '@wayfellow/core/goals/goalDays';
import { scoreWeek, type DayActivity, type DayScore } from '@wayfellow/core/points';
import { calculateStreak } from '@wayfellow/core/streaks';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { isActiveMembership, isCountedScore } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { definePreparedQuery, selectJsonRows } from '../../db/preparedQuery';
import { dayScores, groups, memberships, streaks } from '../../db/schema';
import type { Locks, Transaction } from '../../db/transaction';
import { getDayEnd, type MemberCalendar } from '../../lib/memberCalendar';
import { getCalendar } from '../accounts';
import { isVerified, listEvidenceRecords } from '../evidence';
import { getGoalSchedule, saveDailySteps, updateGoalCheckpoint } from '../goals';
import { listActiveGroupIds } from '../groups';

interface ScoredMember {
  userId: string;
  calendar: MemberCalendar;
}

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
      return {
        date,
        totals: calculateVerifiedTotals(dayRecords),
        onTimeTotals: calculateOnTimeTotals(dayRecords, dailyDeadline),
      };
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

const getCompletedDatesQuery = definePreparedQuery((db) =>
  db
    .select({
      groupId: dayScores.groupId,
      dates: sql<IsoDate[]>`array_agg(${dayScores.date}::text)`,
    })
    .from(memberships)
    .innerJoin(dayScores, isCountedScore)
    .where(
      and(
        isActiveMembership({ userId: sql.placeholder('userId') }),
        isNotNull(dayScores.dailyCompletedAt),
      ),
    )
    .groupBy(dayScores.groupId)
    .prepare('list_completed_dates'),
);

const getStreaksUpsert = definePreparedQuery((db) =>
  db
    .insert(streaks)
    .select(selectJsonRows(streaks))
    .onConflictDoUpdate({
      target: [streaks.groupId, streaks.userId],
      set: {
        current: sql`excluded.current`,
        best: sql`excluded.best`,
        lastCompletedDate: sql`excluded.last_completed_date`,
        expiresAt: sql`excluded.expires_at`,
      },
      setWhere: sql`${streaks} is distinct from excluded`,
    })
    .prepare('upsert_streaks'),
);

async function saveStreaks(
  db: Executor,
  { userId, calendar }: ScoredMember,
  groupIds: readonly string[],
): Promise<void> {
  const completedDays = await getCompletedDatesQuery(db).execute({ userId });
  const rows = groupIds.map((groupId): typeof streaks.$inferSelect => {
    const streak = calculateStreak(
      completedDays.find((days) => days.groupId === groupId)?.dates ?? [],
    );
    const { lastCompletedDate } = streak;
    const expiresAt = lastCompletedDate
      ? new Date(getDayEnd(calendar, addDays(lastCompletedDate, 1)))
      : null;
    return { groupId, userId, ...streak, expiresAt };
  });
  await getStreaksUpsert(db).execute({ rows: JSON.stringify(rows) });
}

const getMemberGroupsQuery = definePreparedQuery((db) =>
  db
    .select({
      groupId: groups.id,
      rules: groups.challengeRules,
      joinedDate: memberships.joinedDate,
    })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .where(isActiveMembership({ userId: sql.placeholder('userId') }))
    .prepare('list_member_rules'),
);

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

  const memberGroups = (await getMemberGroupsQuery(db).execute({ userId })).filter(({ groupId }) =>
    lockedGroupIds.includes(groupId),
  );
  if (memberGroups.length === 0) return;

  const scores = memberGroups.flatMap(({ groupId, rules, joinedDate }) => {
    const coveredDays = days.filter((day) => day.date >= joinedDate);
    return scoreWeek(coveredDays, rules).map((score) => ({
      ...score,
      groupId,
      goalPercent: calculateGoalPercent(createGoalDay(schedule, score.date, score.steps)),
    }));
  });
  await saveDayScores(db, userId, scores, now);
  await saveStreaks(
    db,
    member,
    memberGroups.map(({ groupId }) => groupId),
  );
}
