import type { Progress } from '@wayfellow/core/contracts/scores';
import { addDays, getWeekStart, listDates, type IsoDate } from '@wayfellow/core/dates';

export type ProgressDay = Progress['days'][number];

const CONSISTENCY_DAY_COUNT = 28;
const CALENDAR_WEEK_COUNT = 12;

export function countCompletedDays(days: readonly ProgressDay[]): number {
  return days.filter((day) => day.status === 'completed').length;
}

/** Over the last 28 decided days: today is left out until its target is reached. */
export function calculateConsistency(days: readonly ProgressDay[]): {
  completedCount: number;
  dayCount: number;
} {
  const decidedDays = days.filter((day) => day.status !== 'open').slice(-CONSISTENCY_DAY_COUNT);
  return { completedCount: countCompletedDays(decidedDays), dayCount: decidedDays.length };
}

/** Monday-to-Sunday weeks, oldest first, ending with the week of `today`. */
export function listCalendarWeeks(today: IsoDate): { start: IsoDate; dates: IsoDate[] }[] {
  return Array.from({ length: CALENDAR_WEEK_COUNT }, (_, index) => {
    const start = addDays(getWeekStart(today), 7 * (index + 1 - CALENDAR_WEEK_COUNT));
    return { start, dates: listDates(start, addDays(start, 6)) };
  });
}

/** What the member walked, in the day's metric, whether or not it arrived in time. */
export function getWalkedValue(day: ProgressDay | undefined): number {
  return day ? day.verifiedValue + day.lateValue : 0;
}
