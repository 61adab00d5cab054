import type { Metric } from '@wayfellow/core/challenges';
import { sumBy } from '@wayfellow/core/collections';
import type { Receipt } from '@wayfellow/core/contracts/scores';
import type { DayExclusions } from '@wayfellow/core/evidence/prepareDay';
import { getMetricValue } from '@wayfellow/core/points';

export interface Exclusion {
  kind: 'duplicate' | 'manual' | 'distance' | 'late';
  metric: Metric;
  amount: number;
}

// A shorter distance would be displayed as 0.0 km or 0.0 mi.
const MIN_AMOUNTS: Record<Metric, number> = { steps: 1, distance_m: 100 };

/** What did not count, apart from rejected records. `phoneExclusions` never reached the server. */
export function listExclusions(receipt: Receipt, phoneExclusions?: DayExclusions): Exclusion[] {
  const { metric, verifiedValue } = receipt.daily;
  const duplicateSteps = sumBy(receipt.sources, (source) => source.steps - source.countedSteps);
  const exclusions: Exclusion[] = [
    { kind: 'duplicate', metric: 'steps', amount: duplicateSteps },
    { kind: 'manual', metric: 'steps', amount: phoneExclusions?.manualSteps ?? 0 },
    { kind: 'distance', metric: 'distance_m', amount: phoneExclusions?.distanceM ?? 0 },
    { kind: 'late', metric, amount: getMetricValue(receipt, metric) - verifiedValue },
  ];
  return exclusions.filter((exclusion) => exclusion.amount >= MIN_AMOUNTS[exclusion.metric]);
}
