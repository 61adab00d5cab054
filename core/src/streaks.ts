import type { Streak } from './contracts/scores';
import { countDaysBetween, type IsoDate } from './dates';

export const EMPTY_STREAK: Streak = { current: 0, best: 0, lastCompletedDate: null };

/**
 * `current` is the run that ends on `lastCompletedDate`; it lasts until the next day has ended.
 * `previousStreak` is the result for all dates before `completedDates`.
 */
export function calculateStreak(
  completedDates: readonly IsoDate[],
  previousStreak = EMPTY_STREAK,
): Streak {
  const streak = { ...previousStreak };
  for (const date of [...completedDates].sort()) {
    const continuesRun =
      streak.lastCompletedDate !== null && countDaysBetween(streak.lastCompletedDate, date) === 1;
    streak.current = continuesRun ? streak.current + 1 : 1;
    streak.best = Math.max(streak.best, streak.current);
    streak.lastCompletedDate = date;
  }
  return streak;
}
