import { countDaysBetween } from '../dates';
import type { DatedWeight } from './trend';

const BASE_LIMIT_GRAMS = 3000;
const WEEKLY_LIMIT_GRAMS = 1000;

/**
 * Compares `weight` with the last entry before its date, or else the first one from that date on.
 * Returns that entry if they differ by over 3 kg plus 1 kg a week. `entries` are oldest first.
 */
export function findConflictingEntry(
  entries: readonly DatedWeight[],
  weight: DatedWeight,
): DatedWeight | undefined {
  const reference = entries.filter(({ date }) => date < weight.date).at(-1) ?? entries[0];
  if (!reference) return undefined;
  const weekCount = Math.abs(countDaysBetween(reference.date, weight.date)) / 7;
  const limitGrams = BASE_LIMIT_GRAMS + WEEKLY_LIMIT_GRAMS * weekCount;
  return Math.abs(weight.grams - reference.grams) > limitGrams ? reference : undefined;
}
