import { countDaysBetween } from '../dates';
import type { DatedWeight } from './trend';

const BASE_LIMIT_GRAMS = 3000;
const WEEKLY_LIMIT_GRAMS = 1000;

function isConflicting(first: DatedWeight, second: DatedWeight): boolean {
  const weekCount = Math.abs(countDaysBetween(first.date, second.date)) / 7;
  return Math.abs(first.grams - second.grams) > BASE_LIMIT_GRAMS + WEEKLY_LIMIT_GRAMS * weekCount;
}

function sortByDate(weights: readonly DatedWeight[]): DatedWeight[] {
  return [...weights].sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
}

/**
 * Compares `weight` with the last entry before its date or with `startWeight`, whichever is later, or
 * else with the first entry. Returns that one if they differ by over 3 kg plus 1 kg a week. `entries`
 * are oldest first.
 */
export function findConflictingEntry(
  entries: readonly DatedWeight[],
  weight: DatedWeight,
  startWeight?: DatedWeight,
): DatedWeight | undefined {
  const earlierWeights = entries.filter(({ date }) => date < weight.date).slice(-1);
  if (startWeight && startWeight.date <= weight.date) earlierWeights.unshift(startWeight);
  const reference = sortByDate(earlierWeights).at(-1) ?? entries[0] ?? startWeight;
  return reference && isConflicting(reference, weight) ? reference : undefined;
}

/** Each weight continues the series whose last weight is nearest, unless they conflict. */
function splitIntoSeries(weights: readonly DatedWeight[]): DatedWeight[][] {
  const seriesList: DatedWeight[][] = [];
  for (const weight of sortByDate(weights)) {
    const getDifference = (series: DatedWeight[]): number =>
      Math.abs((series.at(-1) ?? weight).grams - weight.grams);
    const [nearestSeries] = seriesList
      .filter((series) => !isConflicting(series.at(-1) ?? weight, weight))
      .sort((first, second) => getDifference(first) - getDifference(second));
    if (nearestSeries) nearestSeries.push(weight);
    else seriesList.push([weight]);
  }
  return seriesList;
}

/**
 * Omits the readings that conflict with the member's own series, as another person's on a shared scale
 * do. That series is the one with the most `entries`, or else the longest. One weight decides nothing.
 */
export function omitOutliers(
  readings: readonly DatedWeight[],
  entries: readonly DatedWeight[],
): DatedWeight[] {
  const entrySet = new Set(entries);
  const countEntries = (series: DatedWeight[]): number =>
    series.filter((weight) => entrySet.has(weight)).length;
  const [ownSeries = []] = splitIntoSeries([...readings, ...entries]).sort(
    (first, second) => countEntries(second) - countEntries(first) || second.length - first.length,
  );
  if (ownSeries.length < 2) return [...readings];

  return readings.filter((reading) => {
    const nextIndex = ownSeries.findIndex(({ date }) => date >= reading.date);
    const neighbors =
      nextIndex < 0
        ? ownSeries.slice(-1)
        : ownSeries.slice(Math.max(0, nextIndex - 1), nextIndex + 1);
    return neighbors.every((neighbor) => !isConflicting(neighbor, reading));
  });
}
