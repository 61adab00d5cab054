import { sumBy } from '../collections';
import { MINUTE_MS } from '../dates';
import { sumWithin, type Measurement } from '../evidence/measurements';
import { exceedsSpeed, getDuration, hasOverlap } from '../evidence/sample';
import type { WalkMinute } from './recording';

/** A longer step measurement is a backlog, which says nothing about when its steps were taken. */
const MIN_BACKLOG_MS = 2 * MINUTE_MS;
// Both are inside the server's limits, so that rounding cannot fail a minute.
const MAX_STEPS_PER_MINUTE = 220;
const MIN_STRIDE_M = 0.4;

export function isBacklog(measurement: Measurement): boolean {
  return getDuration(measurement) > MIN_BACKLOG_MS;
}

/** Adds up to `steps` to `minutes` in proportion to their capacity. Returns what did not fit. */
function distributeSteps(
  steps: number,
  minutes: WalkMinute[],
  getCapacity: (minute: WalkMinute) => number,
): number {
  const totalCapacity = sumBy(minutes, getCapacity);
  if (totalCapacity <= 0) return steps;
  const share = Math.min(1, steps / totalCapacity);
  for (const minute of minutes) minute.steps += share * getCapacity(minute);
  return steps - share * totalCapacity;
}

/**
 * Adds a backlog's steps to the `minutes` that it overlaps: first where the track shows walking, then
 * where it shows no movement, as on a treadmill, and only as a last resort to a vehicle's minutes.
 */
export function spreadBacklog(backlog: Measurement, minutes: WalkMinute[]): void {
  const covered = minutes.filter((minute) => hasOverlap(minute, backlog));
  const onFoot = covered.filter((minute) => !exceedsSpeed(minute));
  const getFreeSteps = (minute: WalkMinute): number =>
    Math.max(0, (MAX_STEPS_PER_MINUTE * getDuration(minute)) / MINUTE_MS - minute.steps);
  const getWalkedSteps = (minute: WalkMinute): number =>
    Math.max(0, Math.min(getFreeSteps(minute), minute.distanceM / MIN_STRIDE_M - minute.steps));

  const stepsOffTrack = distributeSteps(backlog.value, onFoot, getWalkedSteps);
  const stationary = onFoot.filter((minute) => minute.distanceM === 0);
  const stepsBeyondStride = distributeSteps(stepsOffTrack, stationary, getFreeSteps);
  const excessSteps = distributeSteps(stepsBeyondStride, onFoot, getFreeSteps);
  for (const minute of covered)
    minute.steps += sumWithin([{ ...backlog, value: excessSteps }], minute);
}
