import { groupBy } from '../collections';
import { addDays, type IsoDate } from '../dates';
import { isInRange, toGrams, WEIGHT_RANGE } from './grams';
import type { DatedWeight } from './trend';

export interface BodyMassSample {
  /** Epoch milliseconds. */
  time: number;
  kg: number;
}

/** One entry per date, oldest first. A date's first value in `weights` is its `grams`. */
export function mergeByDate(
  weights: readonly DatedWeight[],
): (DatedWeight & { otherGrams: number[] })[] {
  return [...groupBy(weights, ({ date }) => date)]
    .map(([date, dayWeights]) => {
      const [grams = 0, ...otherGrams] = new Set(dayWeights.map((weight) => weight.grams));
      return { date, grams, otherGrams };
    })
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
}

/** Each day's earliest sample in the accepted range, oldest first. */
export function listDailyReadings(
  samples: readonly BodyMassSample[],
  getDate: (time: number) => IsoDate,
): DatedWeight[] {
  const readings = [...samples]
    .sort((first, second) => first.time - second.time)
    .map(({ time, kg }) => ({ date: getDate(time), grams: toGrams(kg, 'kg') }))
    .filter(({ grams }) => isInRange(grams, WEIGHT_RANGE));
  return mergeByDate(readings).map(({ date, grams }) => ({ date, grams }));
}

/** The latest date up to `lastDate` that has no entry. */
export function findLatestMissedDate(entries: readonly DatedWeight[], lastDate: IsoDate): IsoDate {
  const dates = new Set(entries.map(({ date }) => date));
  let date = lastDate;
  while (dates.has(date)) date = addDays(date, -1);
  return date;
}
