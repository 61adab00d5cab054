import { addDays, getWeekStart, type IsoDate } from '../dates';
import { isInRange, toGrams, WEIGHT_RANGE } from './grams';
import type { DatedWeight } from './trend';

export interface BodyMassSample {
  /** Epoch milliseconds. */
  time: number;
  kg: number;
}

export interface MergedWeight extends DatedWeight {
  otherGrams: number[];
}

const RECENT_WEEK_COUNT = 12;

/** A Monday, so that the checksum of the earlier entries stays valid for a week. */
export function getRecentHistoryStart(today: IsoDate): IsoDate {
  return addDays(getWeekStart(today), -7 * (RECENT_WEEK_COUNT - 1));
}

/** One entry per date, oldest first. A date's first value in `weights` is its `grams`. */
export function mergeByDate(weights: readonly DatedWeight[]): MergedWeight[] {
  const entryByDate = new Map<IsoDate, MergedWeight>();
  for (const { date, grams } of weights) {
    const entry = entryByDate.get(date);
    if (!entry) entryByDate.set(date, { date, grams, otherGrams: [] });
    else if (grams !== entry.grams && !entry.otherGrams.includes(grams))
      entry.otherGrams.push(grams);
  }
  return [...entryByDate.values()].sort((first, second) => (first.date < second.date ? -1 : 1));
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
