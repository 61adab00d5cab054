import { addDays, countDaysBetween, type IsoDate } from '../dates';
import { isGoalReached } from './goal';

export interface DatedWeight {
  date: IsoDate;
  grams: number;
}

export interface TrendEntry extends DatedWeight {
  trendGrams: number;
}

/** The share of the distance between the trend and a new weight that remains after one day. */
const DAILY_RETENTION = 0.9;
const RATE_WINDOW_DAYS = 14;
const MIN_RATE_DAYS = 7;
const MAX_FORECAST_DAYS = 730;

/** `entries` are oldest first, one per date. Each moves the trend by 1 - 0.9^days of the difference. */
export function calculateTrend<Entry extends DatedWeight>(
  entries: readonly Entry[],
): (Entry & TrendEntry)[] {
  let trendGrams = entries[0]?.grams ?? 0;
  return entries.map((entry, index) => {
    const dayCount = countDaysBetween(entries[index - 1]?.date ?? entry.date, entry.date);
    trendGrams += (entry.grams - trendGrams) * (1 - DAILY_RETENTION ** dayCount);
    return { ...entry, trendGrams: Math.round(trendGrams) };
  });
}

/** Grams a week over about the trend's last two weeks; negative for a loss, null before one week. */
export function calculateWeeklyRate(trend: readonly TrendEntry[]): number | null {
  const lastEntry = trend.at(-1);
  if (!trend[0] || !lastEntry) return null;
  const windowStart = addDays(lastEntry.date, -RATE_WINDOW_DAYS);
  const baseEntry = trend.filter(({ date }) => date <= windowStart).at(-1) ?? trend[0];
  const dayCount = countDaysBetween(baseEntry.date, lastEntry.date);
  if (dayCount < MIN_RATE_DAYS) return null;
  return ((lastEntry.trendGrams - baseEntry.trendGrams) * 7) / dayCount;
}

/** Null unless the trend, at its weekly rate, reaches `goalGrams` from `today` to two years on. */
export function estimateGoalDate(
  trend: readonly TrendEntry[],
  goalGrams: number,
  today: IsoDate,
): IsoDate | null {
  const lastEntry = trend.at(-1);
  const weeklyRate = calculateWeeklyRate(trend);
  if (!lastEntry || weeklyRate === null || weeklyRate >= 0) return null;
  if (isGoalReached(lastEntry.trendGrams, goalGrams)) return null;
  const dayCount = Math.ceil(((goalGrams - lastEntry.trendGrams) * 7) / weeklyRate);
  if (dayCount > MAX_FORECAST_DAYS) return null;
  const date = addDays(lastEntry.date, dayCount);
  return date < today ? null : date;
}
