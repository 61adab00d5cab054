import type { Units } from '@wayfellow/core/contracts/accounts';
import { addDays, getLaterDate, listDates, type IsoDate } from '@wayfellow/core/dates';
import { getWeekNumber } from '@wayfellow/core/seasons';
import { fromGrams } from '@wayfellow/core/weight/grams';
import type { WeekScore } from '@wayfellow/core/weight/journeyScore';
import type { WeighInEntry } from './queuedWeighIns';

/** Values are in the member's units, and null on a day without one. */
export type TrendPoint = Record<string, IsoDate | number | null> & {
  date: IsoDate;
  weight: number | null;
};

interface TrendSource {
  startDate: IsoDate;
  firstEntry: WeighInEntry;
  lastEntry: WeighInEntry;
  entries: readonly WeighInEntry[];
  weeks: readonly WeekScore[];
}

const MIN_DAY_COUNT = 7;

/** Each week's average is a series of its own, so that the chart does not connect them. */
export function getAverageKey(weekNumber: number): string {
  return `average${weekNumber}`;
}

/** One point for every date, so that weigh-ins are spaced by the days between them. */
export function listTrendPoints(source: TrendSource, units: Units): TrendPoint[] {
  const { startDate, firstEntry, lastEntry, entries, weeks } = source;
  const toValue = (grams?: number | null): number | null =>
    grams ? fromGrams(grams, units) : null;
  const lastDate = getLaterDate(lastEntry.date, addDays(firstEntry.date, MIN_DAY_COUNT - 1));
  return listDates(firstEntry.date, lastDate).map((date) => {
    const weekNumber = getWeekNumber(startDate, date);
    return {
      date,
      weight: toValue(entries.find((entry) => entry.date === date)?.grams),
      [getAverageKey(weekNumber)]: toValue(weeks[weekNumber - 1]?.averageGrams),
    };
  });
}
