import {
  DEFAULT_TARGETS,
  type ChallengePeriod,
  type ChallengeTarget,
  type Metric,
} from '@wayfellow/core/challenges';
import type { DistanceUnits } from '@wayfellow/core/contracts/accounts';
import { getMetresPerDistanceUnit } from '@wayfellow/core/distanceUnits';
import { createTypedTargetSchema, type TypedTarget } from '@wayfellow/core/targets';
import { z } from 'zod';
import { formatInputNumber } from '@/lib/format';

export type TypedTargets = Record<ChallengePeriod, TypedTarget>;

type TargetsFormSchema = z.ZodObject<
  Record<ChallengePeriod, z.ZodType<ChallengeTarget, TypedTarget>>
>;

/** Round figures in km or miles, close to the default step targets. */
const DEFAULT_DISTANCES = { daily: { km: 4, mi: 2.5 }, weekly: { km: 30, mi: 18 } };

export function createTargetsFormSchema(distanceUnits: DistanceUnits): TargetsFormSchema {
  return z.object({
    daily: createTypedTargetSchema('daily', distanceUnits),
    weekly: createTypedTargetSchema('weekly', distanceUnits),
  });
}

export function getDefaultTypedTarget(
  period: ChallengePeriod,
  metric: Metric,
  distanceUnits: DistanceUnits,
): TypedTarget {
  const amount =
    metric === 'steps' ? DEFAULT_TARGETS[period].target : DEFAULT_DISTANCES[period][distanceUnits];
  return { metric, target: formatInputNumber(amount) };
}

export function toTypedTarget(
  { metric, target }: ChallengeTarget,
  distanceUnits: DistanceUnits,
): TypedTarget {
  const amount = metric === 'steps' ? target : target / getMetresPerDistanceUnit(distanceUnits);
  return { metric, target: formatInputNumber(amount) };
}
