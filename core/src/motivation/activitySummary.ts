import { groupBy, sumBy } from '../collections';
import type { PersonalRecords } from '../contracts/motivation';
import type { Streak } from '../contracts/scores';
import { addDays, countDaysBetween, getWeekStart, type IsoDate } from '../dates';
import { convertStepsToMetres } from '../evidence/sample';
import { calculateStreak, EMPTY_STREAK } from '../streaks';
import { ACTIVE_DAY_STEPS } from './awards';
import type { DaySteps } from './trailProgress';

export const MIN_BREAK_DAYS = 5;

type DatedValue = NonNullable<PersonalRecords['bestDay']>;

export interface ActivityDay extends DaySteps {
  distanceM: number;
  completedDaily: boolean;
}

/** All that badges and personal records need of a member's past days. It is stored as JSON. */
export interface ActivitySummary {
  records: Omit<PersonalRecords, 'totalSteps' | 'totalDistanceM'>;
  totalSteps: number;
  totalDistanceM: number;
  streak: Streak;
  lastActiveDate: IsoDate | null;
  /** Of the active dates since the first break of MIN_BREAK_DAYS or more; null before that. */
  comebackStreak: Streak | null;
}

export const EMPTY_ACTIVITY_SUMMARY: ActivitySummary = {
  records: { bestDay: null, bestWeek: null, longestDay: null, bestStreak: 0 },
  totalSteps: 0,
  totalDistanceM: 0,
  streak: EMPTY_STREAK,
  lastActiveDate: null,
  comebackStreak: null,
};

/** A tie keeps the earlier date. */
function findRecord(record: DatedValue | null, values: readonly DatedValue[]): DatedValue | null {
  return values.reduce((best, next) => (next.value > (best?.value ?? 0) ? next : best), record);
}

function extendComebackStreak(
  { comebackStreak, lastActiveDate }: ActivitySummary,
  activeDates: readonly IsoDate[],
  joinedDate: IsoDate | null,
): Streak | null {
  if (comebackStreak) return calculateStreak(activeDates, comebackStreak);
  const returnIndex = activeDates.findIndex((date, index) => {
    const previousDate =
      activeDates[index - 1] ?? lastActiveDate ?? addDays(joinedDate ?? date, -1);
    return countDaysBetween(previousDate, date) > MIN_BREAK_DAYS;
  });
  return returnIndex === -1 ? null : calculateStreak(activeDates.slice(returnIndex));
}

/**
 * Adds `days`, which are oldest first and in later weeks than any day in `summary`. A first break
 * counts from `joinedDate`, the member's first date in any group.
 */
export function extendActivitySummary(
  summary: ActivitySummary,
  days: readonly ActivityDay[],
  joinedDate: IsoDate | null,
): ActivitySummary {
  const { records } = summary;
  const completedDates = days.filter((day) => day.completedDaily).map((day) => day.date);
  const activeDates = days.filter((day) => day.steps >= ACTIVE_DAY_STEPS).map((day) => day.date);
  const streak = calculateStreak(completedDates, summary.streak);
  const dailySteps = days.map(({ date, steps }) => ({ date, value: steps }));
  const weeklySteps = [...groupBy(days, ({ date }) => getWeekStart(date))].map(
    ([date, weekDays]) => ({ date, value: sumBy(weekDays, ({ steps }) => steps) }),
  );
  const distances = days.map((day) => ({ date: day.date, value: getDayDistanceM(day) }));
  return {
    records: {
      bestDay: findRecord(records.bestDay, dailySteps),
      bestWeek: findRecord(records.bestWeek, weeklySteps),
      longestDay: findRecord(records.longestDay, distances),
      bestStreak: Math.max(records.bestStreak, streak.best),
    },
    totalSteps: summary.totalSteps + sumBy(dailySteps, ({ value }) => value),
    totalDistanceM: summary.totalDistanceM + sumBy(distances, ({ value }) => value),
    streak,
    lastActiveDate: activeDates.at(-1) ?? summary.lastActiveDate,
    comebackStreak: extendComebackStreak(summary, activeDates, joinedDate),
  };
}

/** A day that release 1.0.0 scored has no estimated distance stored. */
export function getDayDistanceM(day: { steps: number; distanceM: number }): number {
  return day.distanceM || convertStepsToMetres(day.steps);
}
