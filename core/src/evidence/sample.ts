import { HOUR_MS, MINUTE_MS } from '../dates';

/** Epoch milliseconds; `start` is inclusive and `end` exclusive. */
export interface Interval {
  start: number;
  end: number;
}

export interface Sample extends Interval {
  steps: number;
  distanceM: number | null;
}

/** One record as a phone's health store holds it. `value` is steps or metres. */
export interface HealthRecord extends Interval {
  kind: 'steps' | 'distance';
  /** The app plus the device, readable by the member, such as "Health · Apple Watch". */
  source: string;
  value: number;
  /** Typed in by hand. */
  manual: boolean;
}

export function isMeasuredStepRecord({ kind, value, manual }: HealthRecord): boolean {
  return kind === 'steps' && value > 0 && !manual;
}

const MAX_STEPS_PER_MINUTE = 250;
const MAX_METRES_PER_HOUR = 15_000;
const MIN_STRIDE_MM = 300;
const MAX_STRIDE_MM = 1500;

/** The stride that stands in for a missing distance. */
export const METRES_PER_STEP = 0.75;

export function convertStepsToMetres(steps: number): number {
  return Math.round(steps * METRES_PER_STEP);
}

export function getDuration({ start, end }: Interval): number {
  return end - start;
}

export function shiftInterval<Shifted extends Interval>(
  interval: Shifted,
  offsetMs: number,
): Shifted {
  return { ...interval, start: interval.start + offsetMs, end: interval.end + offsetMs };
}

export function compareStarts(first: Interval, second: Interval): number {
  return first.start - second.start;
}

export function getSpan(intervals: readonly Interval[]): Interval {
  return {
    start: Math.min(...intervals.map(({ start }) => start)),
    end: Math.max(...intervals.map(({ end }) => end)),
  };
}

/** Intervals that only touch do not overlap. */
export function hasOverlap(first: Interval, second: Interval): boolean {
  return first.start < second.end && second.start < first.end;
}

// The checks multiply instead of dividing, so that a value exactly on a limit passes.
export function exceedsCadence({ start, end, steps }: Interval & { steps: number }): boolean {
  return steps * MINUTE_MS > MAX_STEPS_PER_MINUTE * (end - start);
}

export function exceedsSpeed({ start, end, distanceM }: Sample): boolean {
  return distanceM !== null && distanceM * HOUR_MS > MAX_METRES_PER_HOUR * (end - start);
}

export function hasImplausibleStride({ steps, distanceM }: Omit<Sample, keyof Interval>): boolean {
  if (distanceM === null) return false;
  const distanceMm = Math.round(distanceM * 1000);
  return distanceMm < MIN_STRIDE_MM * steps || distanceMm > MAX_STRIDE_MM * steps;
}
