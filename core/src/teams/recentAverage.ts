import { sumBy } from '../collections';
import { addDays, getLaterDate, listDates, type IsoDate } from '../dates';

export const RECENT_DAY_COUNT = 28;

interface RecentActivity {
  joinedDate: IsoDate;
  stepsByDate: Record<IsoDate, number>;
  awayDates: readonly IsoDate[];
}

/**
 * Average daily steps over the member's last 28 complete days in the group, without days away.
 * With no such day, it is today's steps, or null.
 */
export function calculateRecentAverage(
  { joinedDate, stepsByDate, awayDates }: RecentActivity,
  today: IsoDate,
): number | null {
  const firstDate = getLaterDate(joinedDate, addDays(today, -RECENT_DAY_COUNT));
  const dates = listDates(firstDate, addDays(today, -1)).filter(
    (date) => !awayDates.includes(date),
  );
  if (dates.length === 0) return stepsByDate[today] ?? null;
  return Math.round(sumBy(dates, (date) => stepsByDate[date] ?? 0) / dates.length);
}
