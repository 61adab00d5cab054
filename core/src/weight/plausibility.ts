import { countDaysBetween } from '../dates';
import type { DatedWeight } from './trend';

const BASE_LIMIT_GRAMS = 3000;
const WEEKLY_LIMIT_GRAMS = 1000;

/** On each side of a reading. */
const NEIGHBOR_COUNT = 3;

function isConflicting(first: DatedWeight, second: DatedWeight): boolean {
  const weekCount = Math.abs(countDaysBetween(first.date, second.date)) / 7;
  return Math.abs(first.grams - second.grams) > BASE_LIMIT_GRAMS + WEEKLY_LIMIT_GRAMS * weekCount;
}

/**
 * Compares `weight` with the last entry before its date, or else with `startWeight`, or else with the
 * first entry. Returns that one if they differ by over 3 kg plus 1 kg a week. `entries` are oldest first.
 */
export function findConflictingEntry(
  entries: readonly DatedWeight[],
  weight: DatedWeight,
  startWeight?: DatedWeight,
): DatedWeight | undefined {
  const reference =
    entries.filter(({ date }) => date < weight.date).at(-1) ?? startWeight ?? entries[0];
  return reference && isConflicting(reference, weight) ? reference : undefined;
}

/**
 * Omits each reading that conflicts with most of the readings and entries around it, as another
 * person's on a shared scale does. One neighbour alone decides nothing.
 */
export function omitOutliers(
  readings: readonly DatedWeight[],
  entries: readonly DatedWeight[],
): DatedWeight[] {
  const weights = [...readings, ...entries].sort(
    (first, second) => Date.parse(first.date) - Date.parse(second.date),
  );
  const outliers = weights.filter((weight, index) => {
    const neighbors = weights
      .slice(Math.max(0, index - NEIGHBOR_COUNT), index + NEIGHBOR_COUNT + 1)
      .filter((other) => other !== weight);
    const conflictCount = neighbors.filter((other) => isConflicting(other, weight)).length;
    return conflictCount > 1 && conflictCount > neighbors.length / 2;
  });
  return readings.filter((reading) => !outliers.includes(reading));
}
