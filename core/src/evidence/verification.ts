import type { EvidenceSource, RejectReason } from '../contracts/evidence';
import { HOUR_MS, MINUTE_MS } from '../dates';
import type { SourceSamples } from './currentSamples';
import {
  exceedsCadence,
  exceedsSpeed,
  hasImplausibleStride,
  type Interval,
  type Sample,
} from './sample';

/** How long after a challenge's end evidence still counts for it. */
export const SUBMISSION_GRACE_MS = 48 * HOUR_MS;
const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;

interface SubmittedRecord {
  source: EvidenceSource;
  samples: readonly Sample[];
  /** The interval that a health record replaces, where it is wider than its samples. */
  span?: Interval;
  submittedAt: number;
}

interface VerificationContext {
  /** The member's day that the record names. */
  day: Interval;
  /** The end of the member's week that holds that day. */
  weekEnd: number;
  isCoveredByChallenge: boolean;
  /** The member's verified records for that day. */
  verifiedRecords: readonly SourceSamples[];
}

function containsOverlap(intervals: readonly Interval[]): boolean {
  const sorted = [...intervals].sort((first, second) => first.start - second.start);
  return sorted.some((interval, index) => interval.start < (sorted[index - 1]?.end ?? -Infinity));
}

/** The first check that a sample fails, or null when the record is verified. */
export function findRejectReason(
  { source, samples, span, submittedAt }: SubmittedRecord,
  { day, weekEnd, isCoveredByChallenge, verifiedRecords }: VerificationContext,
): RejectReason | null {
  const otherLiveSamples = verifiedRecords
    .filter((record) => source === 'live_session' && record.source === 'live_session')
    .flatMap((record) => record.samples);
  if (containsOverlap([...samples, ...otherLiveSamples])) return 'overlap';
  if (samples.some(exceedsCadence)) return 'cadence';
  if (samples.some(exceedsSpeed)) return 'speed';
  if (samples.some(hasImplausibleStride)) return 'stride';

  const latestEnd = Math.min(day.end, submittedAt + MAX_CLOCK_SKEW_MS);
  const isInsideDay = samples.every(({ start, end }) => start >= day.start && end <= latestEnd);
  const isSpanInsideDay = !span || (span.start >= day.start && span.end <= day.end);
  if (!isCoveredByChallenge || !isInsideDay || !isSpanInsideDay) return 'outside_window';
  if (submittedAt > weekEnd + SUBMISSION_GRACE_MS) return 'late';
  return null;
}
