import { groupBy } from '../collections';
import { getSourceKey, listCurrentRejections, type VerifiedRecord } from './currentSamples';
import { sumSamples, type ActivityTotals } from './dayTotals';
import { convertStepsToMetres } from './sample';

/** What one day's late records are worth. Devices see the same walks, so the largest one stands. */
export function calculateLateTotals(
  lateRecords: readonly (Omit<VerifiedRecord, 'samples'> & ActivityTotals)[],
): ActivityTotals {
  const records = listCurrentRejections(
    lateRecords.map((record) => ({ ...record, samples: [], rejectReason: 'late' as const })),
  );
  const { steps, distanceM } = [...groupBy(records, getSourceKey).values()]
    .map(sumSamples)
    .reduce((largest, totals) => (totals.steps > largest.steps ? totals : largest), {
      steps: 0,
      distanceM: 0,
    });
  return { steps, distanceM: distanceM || convertStepsToMetres(steps) };
}
