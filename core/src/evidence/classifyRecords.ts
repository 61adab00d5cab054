import { sumBy } from '../collections';
import { HOUR_MS, SECOND_MS } from '../dates';
import { findBursts, isAboveCadenceLimit } from './bursts';
import {
  clipMeasurements,
  mergeMeasurements,
  removeOverlaps,
  sumValues,
  type Measurement,
} from './measurements';
import { hasImplausibleStride, type HealthRecord, type Interval } from './sample';
import { getSlotEnd } from './slots';

const MAX_TIMED_RECORD_MS = 2 * HOUR_MS;

export interface ClassifiedSteps {
  timed: Measurement[];
  /** Records longer than two hours, which say nothing about when the steps were taken. */
  aggregates: Measurement[];
  /** Records that would take a sample above the cadence limit. */
  bursts: Measurement[];
}

export interface ClassifiedDistance {
  timed: Measurement[];
  /** From records longer than two hours, or, for the whole day, from records with no duration. */
  totals: Measurement[];
}

function isLong({ start, end }: Interval): boolean {
  return end - start > MAX_TIMED_RECORD_MS;
}

/**
 * The parts of `records` that belong to `day`, up to the end of the current slot. A record that ends
 * later keeps its whole value, as a total that is still growing does. If that would exceed the
 * cadence limit, the phone's clock is ahead, and the record's future part waits for a later sync.
 */
export function fitToDay(
  records: readonly HealthRecord[],
  day: Interval,
  now: number,
): Measurement[] {
  const currentSlotEnd = getSlotEnd(day, now);
  const measurements = records
    .filter(({ start }) => start < currentSlotEnd)
    .map(({ kind, start, end, value }) => {
      const whole = { start, end: end > start ? end : start + SECOND_MS, value };
      const shortened = { ...whole, end: Math.min(whole.end, currentSlotEnd) };
      return kind === 'steps' && isAboveCadenceLimit(shortened) ? whole : shortened;
    });
  return clipMeasurements(measurements, {
    start: day.start,
    end: Math.min(day.end, currentSlotEnd),
  });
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
  const shortBursts = new Set(findBursts(short, day));
  return {
    timed: short.filter((measurement) => !shortBursts.has(measurement)),
    aggregates: long.filter((measurement) => !isAboveCadenceLimit(measurement)),
    bursts: [...shortBursts, ...long.filter(isAboveCadenceLimit)],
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
  const longTotals = mergeMeasurements(fitToDay(distanceRecords.filter(isLong), day, now));
  const readings = distanceRecords.filter(
    ({ start, end }) => start === end && start >= day.start && start < day.end,
  );
  const readingTotal = { ...day, value: combineReadings(readings, sourceSteps) };
  return {
    timed: removeOverlaps(fitToDay(timedRecords, day, now)),
    totals: readingTotal.value > sumValues(longTotals) ? [readingTotal] : longTotals,
  };
}
