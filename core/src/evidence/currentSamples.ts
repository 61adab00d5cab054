import type { EvidenceSource } from '../contracts/evidence';
import { calculateDayTotals, type ActivityTotals } from './dayTotals';
import { hasOverlap, type Interval, type Sample } from './sample';

export interface SourceSamples {
  source: EvidenceSource;
  deviceSource: string;
  samples: readonly Sample[];
}

export interface VerifiedRecord extends SourceSamples {
  span: Interval;
}

export function getSpan(samples: readonly Sample[]): Interval {
  return {
    start: Math.min(...samples.map((sample) => sample.start)),
    end: Math.max(...samples.map((sample) => sample.end)),
  };
}

/**
 * Applies one day's verified records in order of arrival. A health record replaces its source's
 * earlier samples that overlap its span. All live sessions together are one source.
 */
export function listCurrentSamples(records: readonly VerifiedRecord[]): SourceSamples[] {
  const sourcesByKey = new Map<string, SourceSamples>();
  for (const { source, deviceSource, samples, span } of records) {
    const isLive = source === 'live_session';
    const key = isLive ? source : `${source} ${deviceSource}`;
    const earlierSamples = sourcesByKey.get(key)?.samples ?? [];
    const keptSamples = earlierSamples.filter((sample) => isLive || !hasOverlap(sample, span));
    sourcesByKey.set(key, { source, deviceSource, samples: [...keptSamples, ...samples] });
  }
  return [...sourcesByKey.values()];
}

export function calculateVerifiedTotals(records: readonly VerifiedRecord[]): ActivityTotals {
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
    ({ samples }) => samples.length > 0 && !samples.some((sample) => neededSamples.has(sample)),
  );
}
