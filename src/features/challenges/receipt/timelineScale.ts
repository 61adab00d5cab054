import type { Receipt } from '@wayfellow/core/contracts/scores';
import { HOUR_MS } from '@wayfellow/core/dates';
import { getDuration, type Interval } from '@wayfellow/core/evidence/sample';

const AXIS_LABEL_COUNT = 4;

/** Quarters of `day` that start whole hours apart, also on a day of 23 or 25 hours. */
export function listAxisIntervals(day: Interval): Interval[] {
  const intervalHours = Math.max(1, Math.round(getDuration(day) / AXIS_LABEL_COUNT / HOUR_MS));
  const starts = Array.from(
    { length: AXIS_LABEL_COUNT },
    (_, index) => day.start + index * intervalHours * HOUR_MS,
  ).filter((start) => start < day.end);
  return starts.map((start, index) => ({ start, end: starts[index + 1] ?? day.end }));
}

/** The steps of a full-height bar. Verified steps set it, so that a burst does not flatten them. */
export function getScaleSteps(bars: Receipt['timeline'][number]['bars']): number {
  const maxVerifiedSteps = Math.max(...bars.map(({ counted, duplicate }) => counted + duplicate));
  return maxVerifiedSteps || Math.max(...bars.map(({ rejected }) => rejected));
}
