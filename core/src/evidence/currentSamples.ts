import type { EvidenceSource, RejectReason } from '../contracts/evidence';
import { calculateDayTotals, type ActivityTotals, type DayTotals } from './dayTotals';
import { hasOverlap, shiftInterval, type Interval, type Sample } from './sample';

interface SourceIdentity {
  source: EvidenceSource;
  deviceSource: string;
}

export interface SourceSamples extends SourceIdentity {
  samples: readonly Sample[];
}

export interface VerifiedRecord extends SourceSamples {
  span: Interval;
  /** How far the phone's clock was ahead of the times in a live session's samples. */
  clockOffsetMs?: number;
}

/** All live sessions together are one source. */
export function getSourceKey({ source, deviceSource }: SourceIdentity): string {
  return source === 'live_session' ? source : `${source} ${deviceSource}`;
}

/** The `deviceSource` of a record without samples whose span applies to every health source. */
export const ALL_DEVICE_SOURCES = '';

function canReplace(later: SourceIdentity, earlier: SourceIdentity): boolean {
  return (
    later.source === 'health_store' &&
    earlier.source === 'health_store' &&
    [ALL_DEVICE_SOURCES, earlier.deviceSource].includes(later.deviceSource)
  );
}

/**
 * Applies one day's verified records in order of arrival. A health record replaces its source's
 * earlier samples that overlap its span. A live session goes back to the phone's own clock, on which
 * the health store has the same walk.
 */
export function listCurrentSamples<Stored extends Sample>(
  records: readonly (Omit<VerifiedRecord, 'samples'> & { samples: readonly Stored[] })[],
): (SourceIdentity & { samples: Stored[] })[] {
  const sourcesByKey = new Map<string, SourceIdentity & { samples: Stored[] }>();
  for (const { source, deviceSource, samples, span, clockOffsetMs } of records) {
    for (const earlier of sourcesByKey.values()) {
      if (canReplace({ source, deviceSource }, earlier))
        earlier.samples = earlier.samples.filter((sample) => !hasOverlap(sample, span));
    }
    const key = getSourceKey({ source, deviceSource });
    const keptSamples = sourcesByKey.get(key)?.samples ?? [];
    const newSamples = clockOffsetMs
      ? samples.map((sample) => shiftInterval(sample, clockOffsetMs))
      : samples;
    sourcesByKey.set(key, { source, deviceSource, samples: [...keptSamples, ...newSamples] });
  }
  return [...sourcesByKey.values()].filter(({ samples }) => samples.length > 0);
}

export function calculateVerifiedTotals(records: readonly VerifiedRecord[]): DayTotals {
  return calculateDayTotals(listCurrentSamples(records).map(({ samples }) => samples));
}

/**
 * The records whose samples no score can depend on any more. The daily challenge ignores records
 * after `dailyDeadline`, so what only those replace is still needed.
 */
export function listObsoleteRecords<Stored extends VerifiedRecord & { submittedAt: number }>(
  records: readonly Stored[],
  dailyDeadline: number,
): Stored[] {
  const onTimeRecords = records.filter((record) => record.submittedAt <= dailyDeadline);
  const neededSources = [...listCurrentSamples(records), ...listCurrentSamples(onTimeRecords)];
  const neededSamples = new Set(neededSources.flatMap(({ samples }) => samples));
  return records.filter(
    ({ source, samples }) =>
      source === 'health_store' &&
      samples.length > 0 &&
      !samples.some((sample) => neededSamples.has(sample)),
  );
}

/**
 * `onTimeTotals` count for the daily challenge: a record after `dailyDeadline` can lower them, never
 * raise them.
 */
export function calculateScoredTotals(
  records: readonly (VerifiedRecord & { submittedAt: number })[],
  dailyDeadline: number,
): Record<'totals' | 'onTimeTotals', ActivityTotals> {
  const totals = calculateVerifiedTotals(records);
  const onTimeRecords = records.filter((record) => record.submittedAt <= dailyDeadline);
  const { steps, distanceM } =
    onTimeRecords.length === records.length ? totals : calculateVerifiedTotals(onTimeRecords);
  return {
    totals,
    onTimeTotals: {
      steps: Math.min(totals.steps, steps),
      distanceM: Math.min(totals.distanceM, distanceM),
    },
  };
}

/** Once its week has closed, a rejected record has only its span and totals. */
export function listRejectedSamples({
  samples,
  span,
  steps,
}: VerifiedRecord & { steps: number }): readonly Sample[] {
  return samples.length === 0 && steps > 0 ? [{ ...span, steps, distanceM: null }] : samples;
}

/** The rejected records of one day that no later record of the same health source has replaced. */
export function listCurrentRejections<
  Stored extends VerifiedRecord & { rejectReason: RejectReason | null },
>(records: readonly Stored[]): (Stored & { rejectReason: RejectReason })[] {
  return records.flatMap((record, index) => {
    const { span, rejectReason } = record;
    const isReplaced = records
      .slice(index + 1)
      .some((later) => canReplace(later, record) && hasOverlap(later.span, span));
    return rejectReason && !isReplaced ? [{ ...record, rejectReason }] : [];
  });
}
