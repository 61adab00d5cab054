import type { Streak } from './contracts/scores';
import { countDaysBetween, type IsoDate } from './dates';

/** `current` is the run that ends on `lastCompletedDate`; it lasts until the next day has ended. */
export function calculateStreak(completedDates: readonly IsoDate[]): Streak {
  const streak: Streak = { current: 0, best: 0, lastCompletedDate: null };
  for (const date of [...completedDates].sort()) {
    const continuesRun =
      streak.lastCompletedDate !== null && countDaysBetween(streak.lastCompletedDate, date) === 1;
    streak.current = continuesRun ? streak.current + 1 : 1;
    streak.best = Math.max(streak.best, streak.current);
    streak.lastCompletedDate = date;
  }
  return streak;
}
