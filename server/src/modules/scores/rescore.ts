import { groupBy } from '@wayfellow/core/collections';
import { addDays, getWeekEnd, getWeekStart, type IsoDate } from '@wayfellow/core/dates';
import { calculateVerifiedTotals } from '@wayfellow/core/evidence/currentSamples';
import { SUBMISSION_GRACE_MS } from '@wayfellow/core/evidence/verification';
import { scoreWeek, type DayActivity, type DayScore } from '@wayfellow/core/points';
import { calculateStreak } from '@wayfellow/core/streaks';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Executor } from '../../database';
import { getDayEnd, type MemberCalendar } from '../../lib/memberCalendar';
import { lockMember } from '../accounts/lockMember';
import { isVerified, listEvidenceRecords } from '../evidence/records';
import { groups, memberships } from '../groups/tables';
import { dayScores, streaks } from './tables';

interface ScoredMember {
  userId: string;
  calendar: MemberCalendar;
}

async function listWeekActivity(
  tx: Executor,
  { userId, calendar }: ScoredMember,
  dateInWeek: IsoDate,
): Promise<DayActivity[]> {
  const records = await listEvidenceRecords(tx, {
    userId,
    firstDate: getWeekStart(dateInWeek),
    lastDate: getWeekEnd(dateInWeek),
  });
  const days = [...groupBy(records.filter(isVerified), (record) => record.date)].map(
    ([date, dayRecords]) => {
      const dailyDeadline = getDayEnd(calendar, date) + SUBMISSION_GRACE_MS;
      const onTimeRecords = dayRecords.filter((record) => record.submittedAt <= dailyDeadline);
      return {
        date,
        totals: calculateVerifiedTotals(dayRecords),
        onTimeTotals: calculateVerifiedTotals(onTimeRecords),
      };
    },
  );
  return days.sort((first, second) => first.date.localeCompare(second.date));
}

async function saveDayScores(
  tx: Executor,
  userId: string,
  scores: readonly (DayScore & { groupId: string })[],
  now: number,
): Promise<void> {
  if (scores.length === 0) return;
  const rows = scores.map(({ completesDaily, completesWeekly, ...columns }) => ({
    ...columns,
    userId,
    dailyCompletedAt: completesDaily ? new Date(now) : null,
    weeklyCompletedAt: completesWeekly ? new Date(now) : null,
  }));
  await tx
    .insert(dayScores)
    .values(rows)
    .onConflictDoUpdate({
      target: [dayScores.userId, dayScores.groupId, dayScores.date],
      set: {
        steps: sql`excluded.steps`,
        distanceM: sql`excluded.distance_m`,
        dailyValue: sql`excluded.daily_value`,
        points: sql`excluded.points`,
        // A challenge that stays completed keeps the time at which it first was.
        dailyCompletedAt: sql`case when excluded.daily_completed_at is not null
          then least(${dayScores.dailyCompletedAt}, excluded.daily_completed_at) end`,
        weeklyCompletedAt: sql`case when excluded.weekly_completed_at is not null
          then least(${dayScores.weeklyCompletedAt}, excluded.weekly_completed_at) end`,
      },
    });
}

async function saveStreaks(
  tx: Executor,
  { userId, calendar }: ScoredMember,
  memberGroups: readonly { groupId: string; joinedDate: IsoDate }[],
): Promise<void> {
  const completedDays = await tx
    .select({ groupId: dayScores.groupId, dates: sql<IsoDate[]>`json_agg(${dayScores.date})` })
    .from(dayScores)
    .where(and(eq(dayScores.userId, userId), isNotNull(dayScores.dailyCompletedAt)))
    .groupBy(dayScores.groupId);

  const rows = memberGroups.map(({ groupId, joinedDate }) => {
    const dates = completedDays.find((days) => days.groupId === groupId)?.dates ?? [];
    const streak = calculateStreak(dates.filter((date) => date >= joinedDate));
    const { lastCompletedDate } = streak;
    const expiresAt = lastCompletedDate
      ? new Date(getDayEnd(calendar, addDays(lastCompletedDate, 1)))
      : null;
    return { groupId, userId, ...streak, expiresAt };
  });
  await tx
    .insert(streaks)
    .values(rows)
    .onConflictDoUpdate({
      target: [streaks.groupId, streaks.userId],
      set: {
        current: sql`excluded.current`,
        best: sql`excluded.best`,
        lastCompletedDate: sql`excluded.last_completed_date`,
        expiresAt: sql`excluded.expires_at`,
      },
    });
}

/**
 * The only writer of score rows. Derives the week of `date`, and the streaks, from the member's
 * verified evidence in each of their groups. Returns the ids of those groups.
 */
export async function rescoreMemberWeek(
  tx: Executor,
  { userId, date, now }: { userId: string; date: IsoDate; now: number },
): Promise<string[]> {
  const calendar = await lockMember(tx, userId);
  const memberGroups = await tx
    .select({
      groupId: groups.id,
      rules: groups.challengeRules,
      joinedDate: memberships.joinedDate,
    })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .where(and(eq(memberships.userId, userId), eq(memberships.status, 'active')))
    .orderBy(groups.id)
    // Keeps the groups from being deleted while their rows are written.
    .for('key share', { of: groups });
  if (!calendar || memberGroups.length === 0) return [];

  const days = await listWeekActivity(tx, { userId, calendar }, date);
  const scores = memberGroups.flatMap(({ groupId, rules, joinedDate }) => {
    const coveredDays = days.filter((day) => day.date >= joinedDate);
    return scoreWeek(coveredDays, rules).map((score) => ({ ...score, groupId }));
  });
  await saveDayScores(tx, userId, scores, now);
  await saveStreaks(tx, { userId, calendar }, memberGroups);
  return memberGroups.map(({ groupId }) => groupId);
}
