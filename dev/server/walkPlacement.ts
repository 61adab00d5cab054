import { MINUTE_MS } from '@wayfellow/core/dates';
import { hasOverlap, type Interval } from '@wayfellow/core/evidence/sample';

interface PlacementRequest {
  day: Interval;
  now: number;
  durationMs: number;
  busyIntervals: readonly Interval[];
}

// The length of an evidence slot. A gap of one slot keeps two walks in separate stretches.
const GRID_MS = 5 * MINUTE_MS;

/**
 * The latest free interval of `day` that has already ended. Failing that, the earliest free one,
 * or the start of the next day; the caller then moves the clock to its end.
 */
export function findFreeInterval({
  day,
  now,
  durationMs,
  busyIntervals,
}: PlacementRequest): Interval {
  const freeIntervals: Interval[] = [];
  for (let start = day.start; start + durationMs < day.end; start += GRID_MS) {
    const end = start + durationMs;
    const paddedInterval = { start: start - GRID_MS, end: end + GRID_MS };
    const isFree = !busyIntervals.some((interval) => hasOverlap(interval, paddedInterval));
    if (isFree) freeIntervals.push({ start, end });
  }
  const nextDayInterval = { start: day.end, end: day.end + durationMs };
  return freeIntervals.findLast(({ end }) => end <= now) ?? freeIntervals[0] ?? nextDayInterval;
}
