import type { RejectReason } from '../contracts/evidence';
import { calculateVerifiedTotals, type VerifiedRecord } from './currentSamples';
import type { ActivityTotals } from './dayTotals';

interface DayRecord extends VerifiedRecord, ActivityTotals {
  rejectReason: RejectReason | null;
}

/**
 * What one day's late records would add to its verified ones. A rejection of a closed week keeps no
 * samples, so each late record is taken as one sample over its span.
 */
export function calculateLateTotals(records: readonly DayRecord[]): ActivityTotals {
  const verifiedRecords = records.filter(({ rejectReason }) => !rejectReason);
  const lateRecords = records
    .filter(({ rejectReason }) => rejectReason === 'late')
    .map((record) => ({
      ...record,
      samples: [{ ...record.span, steps: record.steps, distanceM: record.distanceM || null }],
    }));
  const verifiedTotals = calculateVerifiedTotals(verifiedRecords);
  const combinedTotals = calculateVerifiedTotals([...verifiedRecords, ...lateRecords]);
  return {
    steps: Math.max(0, combinedTotals.steps - verifiedTotals.steps),
    distanceM: Math.max(0, combinedTotals.distanceM - verifiedTotals.distanceM),
  };
}
