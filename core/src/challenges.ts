import { z } from 'zod';
import type { IsoDate } from './dates';

export const metricSchema = z.enum(['steps', 'distance_m']);

export type Metric = z.infer<typeof metricSchema>;
export type ChallengePeriod = 'daily' | 'weekly';

/** `target` is in steps or metres, as `metric` says. */
export interface ChallengeTarget {
  metric: Metric;
  target: number;
}

/** A target that applies to every period that starts on or after `effectiveFrom`. */
export interface ChallengeRule extends ChallengeTarget {
  period: ChallengePeriod;
  effectiveFrom: IsoDate;
}

export const DEFAULT_TARGETS: Record<ChallengePeriod, ChallengeTarget> = {
  daily: { metric: 'steps', target: 6000 },
  weekly: { metric: 'steps', target: 40_000 },
};

/** `effectiveFrom` of the targets chosen at creation, which cover every member's first period. */
export const INITIAL_RULE_DATE: IsoDate = '1970-01-01';

export function findChallengeTarget(
  rules: readonly ChallengeRule[],
  period: ChallengePeriod,
  periodStart: IsoDate,
): ChallengeTarget {
  const [latestRule] = rules
    .filter((rule) => rule.period === period && rule.effectiveFrom <= periodStart)
    .sort((first, second) => (first.effectiveFrom < second.effectiveFrom ? 1 : -1));
  const { metric, target } = latestRule ?? DEFAULT_TARGETS[period];
  return { metric, target };
}
