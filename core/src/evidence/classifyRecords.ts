import { sumBy } from '../collections';
import { HOUR_MS, SECOND_MS } from '../dates';
import { clipMeasurements, removeOverlaps, sumValues, type Measurement } from './measurements';
import {
  exceedsCadence,
  hasImplausibleStride,
  hasOverlap,
  type HealthRecord,
  type Interval,
} from './sample';
import { getSlotEnd, spreadOverSlots } from './slots';

const MAX_TIMED_RECORD_MS = 2 * HOUR_MS;
// Splitting a record at exactly the cadence limit leaves a floating-point error.
const ROUNDING_TOLERANCE = 1e-6;

export interface ClassifiedSteps {
  timed: Measurement[];
  /** Records longer than two hours, which say nothing about when the steps were taken. */
  aggregates: Measurement[];
  /** Records that would take a sample above the cadence limit. */
  bursts: Measurement[];
}

export interface ClassifiedDistance {
  timed: Measurement[];
  /** From records with no duration or longer than two hours. */
  dayTotalM: number;
}

function isLong({ start, end }: Interval): boolean {
  return end - start > MAX_TIMED_RECORD_MS;
}

function isTooFast({ start, end, value }: Measurement): boolean {
  return exceedsCadence({ start, end, steps: value - ROUNDING_TOLERANCE });
}

/**
 * The parts of `records` that belong to `day`. A record that ends in the future is cut at the end
 * of the current slot and keeps its whole value; one that has not begun waits for a later sync.
 */
export function fitToDay(
  records: readonly HealthRecord[],
  day: Interval,
  now: number,
): Measurement[] {
  const currentSlotEnd = getSlotEnd(day, now);
  const startedRecords = records
    .filter(({ start }) => start < currentSlotEnd)
    .map(({ start, end, value }) => ({
      start,
      end: Math.min(end > start ? end : start + SECOND_MS, currentSlotEnd),
      value,
    }));
  return clipMeasurements(startedRecords, day);
}

export function classifySteps(
  records: readonly HealthRecord[],
  day: Interval,
  now: number,
): ClassifiedSteps {
  const stepRecords = records.filter((record) => record.kind === 'steps');
  const long = fitToDay(stepRecords.filter(isLong), day, now);
  const short = fitToDay(
    stepRecords.filter((record) => !isLong(record)),
    day,
    now,
  );
  const tooFastSlots = spreadOverSlots(short, day).filter(isTooFast);

  function isBurst(measurement: Measurement): boolean {
    return isTooFast(measurement) && tooFastSlots.some((slot) => hasOverlap(slot, measurement));
  }

  return {
    timed: short.filter((measurement) => !isBurst(measurement)),
    aggregates: long.filter((measurement) => !isTooFast(measurement)),
    bursts: [...short.filter(isBurst), ...long.filter(isTooFast)],
  };
}

/** Distances without a duration are running totals, unless only their sum fits the steps. */
function combineReadings(readings: readonly HealthRecord[], steps: number): number {
  const values = [...new Map(readings.map(({ start, value }) => [start, value])).values()];
  const largestM = values.reduce((largest, value) => Math.max(largest, value), 0);
  const sumM = sumBy(values, (value) => value);
  return (
    [largestM, sumM].find((distanceM) => !hasImplausibleStride({ steps, distanceM })) ?? largestM
  );
}

export function classifyDistance(
  records: readonly HealthRecord[],
  day: Interval,
  now: number,
  sourceSteps: number,
): ClassifiedDistance {
  const distanceRecords = records.filter((record) => record.kind === 'distance');
  const timedRecords = distanceRecords.filter(
    (record) => record.end > record.start && !isLong(record),
  );
  const longTotalM = sumValues(removeOverlaps(fitToDay(distanceRecords.filter(isLong), day, now)));
  const readings = distanceRecords.filter(
    ({ start, end }) => start === end && start >= day.start && start < day.end,
  );
  const dayTotalM = Math.max(longTotalM, combineReadings(readings, sourceSteps));
  return { timed: removeOverlaps(fitToDay(timedRecords, day, now)), dayTotalM };
}
