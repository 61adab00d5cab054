import { SECOND_MS } from '../dates';
import type { Measurement } from '../evidence/measurements';
import { exceedsCadence, type Interval } from '../evidence/sample';
import type { StepReading } from './readings';

/** Decides when the steps of a reading were taken, which the pedometer does not say. */
export interface StepTiming {
  lastReadingAt: number;
  /** The latest long interval without a reading. */
  lastGap: Interval;
}

const MIN_GAP_MS = 10 * SECOND_MS;

/** Later steps count from the end of `gap`, unless they are plainly its backlog. */
export function createStepTiming(gap: Interval): StepTiming {
  return { lastReadingAt: gap.end, lastGap: gap };
}

/**
 * Steps are spread over the time since the last reading. After a gap, a small reading can arrive
 * just ahead of the backlog, so a reading too large for those few seconds belongs to the gap.
 */
export function spreadReading(
  { lastReadingAt, lastGap }: StepTiming,
  { at, steps }: StepReading,
): { timing: StepTiming; measurement: Measurement } {
  const end = Math.max(at, lastReadingAt + 1);
  const isBacklog =
    end - lastGap.end <= MIN_GAP_MS && exceedsCadence({ start: end - MIN_GAP_MS, end, steps });
  const timing =
    end - lastReadingAt > MIN_GAP_MS
      ? createStepTiming({ start: lastReadingAt, end })
      : { lastReadingAt: end, lastGap };
  const start = isBacklog ? lastGap.start : lastReadingAt;
  return { timing, measurement: { start, end, value: steps } };
}
