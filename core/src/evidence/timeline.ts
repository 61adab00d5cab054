import { groupBy } from '../collections';
import type { EvidenceSource, RejectReason, Verdict } from '../contracts/evidence';
import type { Receipt } from '../contracts/scores';
import { MINUTE_MS } from '../dates';
import {
  getSourceKey,
  listCurrentRejections,
  listCurrentSamples,
  listRejectedSamples,
  type SourceSamples,
  type VerifiedRecord,
} from './currentSamples';
import { listCountedSamples } from './dayTotals';
import { parseDeviceSource } from './deviceSource';
import { sumWithin, type Measurement } from './measurements';
import { getDuration, type Interval, type Sample } from './sample';

export const TIMELINE_BAR_MS = 30 * MINUTE_MS;

interface DayRecord extends VerifiedRecord {
  steps: number;
  verdict: Verdict;
  rejectReason: RejectReason | null;
}

interface StepEntry extends Measurement {
  source: EvidenceSource;
  deviceSource: string;
  outcome: 'counted' | 'duplicate' | 'rejected';
}

function listStepEntries(records: readonly DayRecord[]): StepEntry[] {
  const sources = listCurrentSamples(records.filter(({ verdict }) => verdict === 'verified'));
  const countedSamples = new Set(listCountedSamples(sources.map(({ samples }) => samples)).steps);
  const rejections = listCurrentRejections(records).map((record) => ({
    ...record,
    samples: listRejectedSamples(record),
  }));

  function toEntries(
    { source, deviceSource, samples }: SourceSamples,
    getOutcome: (sample: Sample) => StepEntry['outcome'],
  ): StepEntry[] {
    const { sourceName } = parseDeviceSource(deviceSource);
    return samples.map((sample) => ({
      start: sample.start,
      end: sample.end,
      value: sample.steps,
      source,
      deviceSource: sourceName,
      outcome: getOutcome(sample),
    }));
  }
  return [
    ...sources.flatMap((source) =>
      toEntries(source, (sample) => (countedSamples.has(sample) ? 'counted' : 'duplicate')),
    ),
    ...rejections.flatMap((record) => toEntries(record, () => 'rejected')),
  ];
}

/** One row for each device, with its steps by outcome in each half hour of `day` that has any. */
export function buildTimeline(records: readonly DayRecord[], day: Interval): Receipt['timeline'] {
  const barCount = Math.ceil(getDuration(day) / TIMELINE_BAR_MS);
  return [...groupBy(listStepEntries(records), getSourceKey).values()].flatMap((entries) => {
    const bars = Array.from({ length: barCount }, (_, index) => {
      const start = day.start + index * TIMELINE_BAR_MS;
      const sumSteps = (outcome: StepEntry['outcome']): number =>
        Math.round(
          sumWithin(
            entries.filter((entry) => entry.outcome === outcome),
            { start, end: start + TIMELINE_BAR_MS },
          ),
        );
      return {
        index,
        counted: sumSteps('counted'),
        duplicate: sumSteps('duplicate'),
        rejected: sumSteps('rejected'),
      };
    }).filter((bar) => bar.counted + bar.duplicate + bar.rejected > 0);
    return entries.slice(0, 1).map(({ source, deviceSource }) => ({ source, deviceSource, bars }));
  });
}
