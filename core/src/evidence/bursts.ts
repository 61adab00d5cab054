import { MINUTE_MS } from '../dates';
import { removeOverlaps, ROUNDING_TOLERANCE, sumWithin, type Measurement } from './measurements';
import { exceedsCadence, hasOverlap, type Interval } from './sample';
import { SLOT_MS, spreadOverSlots } from './slots';

export function isAboveCadenceLimit({ start, end, value }: Measurement): boolean {
  return exceedsCadence({ start, end, steps: value - ROUNDING_TOLERANCE });
}

/** The windows of `windowMs` that are above the limit. A maximum starts or ends on a boundary. */
function listWindowsAboveLimit(measurements: readonly Measurement[], windowMs: number): Interval[] {
  const segments = removeOverlaps(measurements);
  const starts = segments
    .flatMap(({ start, end }) => [start, end - windowMs])
    .sort((first, second) => first - second);
  let firstIndex = 0;
  let endIndex = 0;
  return starts
    .map((start) => {
      const window = { start, end: start + windowMs };
      while ((segments[firstIndex]?.end ?? Infinity) <= window.start) firstIndex += 1;
      while ((segments[endIndex]?.start ?? Infinity) < window.end) endIndex += 1;
      return { ...window, value: sumWithin(segments.slice(firstIndex, endIndex), window) };
    })
    .filter(isAboveCadenceLimit);
}

/**
 * Of the measurements that are themselves above the cadence limit: those that together exceed it over
 * any one minute, and those in any five minutes that are above it.
 */
export function findBursts(measurements: readonly Measurement[], day: Interval): Measurement[] {
  const candidates = measurements.filter(isAboveCadenceLimit);
  if (candidates.length === 0) return [];
  const windows = [
    ...listWindowsAboveLimit(candidates, MINUTE_MS),
    ...listWindowsAboveLimit(measurements, SLOT_MS),
    // The last slot of a day that a zone change has cut is longer than SLOT_MS.
    ...spreadOverSlots(measurements, day).filter(isAboveCadenceLimit),
  ];
  const bursts = new Set(
    candidates.filter((candidate) => windows.some((window) => hasOverlap(window, candidate))),
  );
  if (bursts.size === 0) return [];
  // Without the bursts, a summary around them adds more to its other minutes.
  return [
    ...bursts,
    ...findBursts(
      measurements.filter((measurement) => !bursts.has(measurement)),
      day,
    ),
  ];
}
