import type { RejectReason } from '../contracts/evidence';
import { DAY_MS, getWeekStart, toUtcDate, type IsoDate } from '../dates';
import { listCurrentRejections, listCurrentSamples, type VerifiedRecord } from './currentSamples';
import { sumSamples, type ActivityTotals } from './dayTotals';
import { compareStarts, getSpan, type Sample } from './sample';
import { SUBMISSION_GRACE_MS } from './verification';

interface ProcessedRecord extends VerifiedRecord, ActivityTotals {
  samples: Sample[];
  submittedAt: number;
  rejectReason: RejectReason | null;
}

/** The first date whose week can still accept evidence in some time zone. */
export function getEarliestOpenDate(now: number): IsoDate {
  return getWeekStart(toUtcDate(now - SUBMISSION_GRACE_MS - DAY_MS));
}

/**
 * The records to keep of a closed day, given in order of arrival: each live session, one for each
 * health source, and each current rejection without its samples. The day's totals do not change.
 */
export function compactDay<Stored extends ProcessedRecord>(records: readonly Stored[]): Stored[] {
  const verifiedRecords = records.filter(({ rejectReason }) => !rejectReason);
  const healthRecords = verifiedRecords.filter(({ source }) => source === 'health_store');
  const mergedRecords = listCurrentSamples(healthRecords).flatMap(({ deviceSource, samples }) => {
    const sourceRecords = healthRecords.filter((record) => record.deviceSource === deviceSource);
    const submittedAt = Math.max(...sourceRecords.map((record) => record.submittedAt));
    // The first record is reused, so that the merged span replaces no later rejection.
    return sourceRecords.slice(0, 1).map((record) => ({
      ...record,
      ...sumSamples(samples),
      samples: samples.sort(compareStarts),
      span: getSpan(samples),
      submittedAt,
    }));
  });
  return [
    ...verifiedRecords.filter(({ source }) => source === 'live_session'),
    ...mergedRecords,
    ...listCurrentRejections(records).map((record) => ({ ...record, samples: [] })),
  ];
}
