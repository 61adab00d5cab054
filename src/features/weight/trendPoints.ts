import type { Units } from '@wayfellow/core/contracts/accounts';
import { countDaysBetween, type IsoDate } from '@wayfellow/core/dates';
import { fromGrams, toDecimalUnits } from '@wayfellow/core/weight/grams';
import type { TrendEntry } from '@wayfellow/core/weight/trend';

/** `weight` and `trend` are in kg or lb. A `Date` on the x axis spaces the points by time. */
export type TrendPoint = { day: Date; weight: number; trend: number };

const RANGE_DAY_COUNTS = { fortnight: 14, month: 30, quarter: 91, year: 365, all: Infinity };

export type ChartRange = keyof typeof RANGE_DAY_COUNTS;

export function toChartValue(grams: number, units: Units): number {
  return fromGrams(grams, toDecimalUnits(units));
}

export function toTrendPoint({ date, grams, trendGrams }: TrendEntry, units: Units): TrendPoint {
  return {
    day: new Date(date),
    weight: toChartValue(grams, units),
    trend: toChartValue(trendGrams, units),
  };
}

/** The entries within `range` of the last one. */
export function selectRange(trend: readonly TrendEntry[], range: ChartRange): TrendEntry[] {
  const lastDate: IsoDate = trend.at(-1)?.date ?? '';
  return trend.filter(({ date }) => countDaysBetween(date, lastDate) < RANGE_DAY_COUNTS[range]);
}

/** The ranges that leave out an entry, and `all`. */
export function listChartRanges(trend: readonly TrendEntry[]): ChartRange[] {
  const ranges = ['fortnight', 'month', 'quarter', 'year'] as const;
  return [...ranges.filter((range) => selectRange(trend, range).length < trend.length), 'all'];
}
