import {
  DEFAULT_TARGETS,
  type ChallengePeriod,
  type ChallengeTarget,
  type Metric,
} from '@wayfellow/core/challenges';
import type { Units } from '@wayfellow/core/contracts/accounts';
import { getMetresPerDistanceUnit } from '@wayfellow/core/distanceUnits';
import { createTypedTargetSchema, type TypedTarget } from '@wayfellow/core/targets';
import { z } from 'zod';

export type TypedTargets = Record<ChallengePeriod, TypedTarget>;

type TargetsFormSchema = z.ZodObject<
  Record<ChallengePeriod, z.ZodType<ChallengeTarget, TypedTarget>>
>;

/** Round figures in km or miles, close to the default step targets. */
const DEFAULT_DISTANCES = { daily: { kg: 4, lb: 2.5 }, weekly: { kg: 30, lb: 18 } };

export function createTargetsFormSchema(units: Units): TargetsFormSchema {
  return z.object({
    daily: createTypedTargetSchema('daily', units),
    weekly: createTypedTargetSchema('weekly', units),
  });
}

export function getDefaultTypedTarget(
  period: ChallengePeriod,
  metric: Metric,
  units: Units,
): TypedTarget {
  const amount =
    metric === 'steps' ? DEFAULT_TARGETS[period].target : DEFAULT_DISTANCES[period][units];
  return { metric, target: String(amount) };
}

export function toTypedTarget({ metric, target }: ChallengeTarget, units: Units): TypedTarget {
  const amount = metric === 'steps' ? target : target / getMetresPerDistanceUnit(units);
  return { metric, target: String(Math.round(amount * 100) / 100) };
}
