import { z } from 'zod';
import {
  metricSchema,
  type ChallengePeriod,
  type ChallengeTarget,
  type Metric,
} from './challenges';
import type { DistanceUnits } from './contracts/accounts';
import { getMetresPerDistanceUnit, METRES_PER_MILE } from './distanceUnits';
import { createIssue } from './errors';

/** Both bounds are inclusive, and apply to steps and to metres alike. */
const MIN_TARGET = 100;
const MAX_TARGETS: Record<ChallengePeriod, number> = { daily: 100_000, weekly: 700_000 };

const STEP_COUNT_PATTERN = /^(\d+|\d{1,3}(?:[\s.,'’]\d{3})+)(?:\s*steps)?$/i;
const DISTANCE_PATTERN = /^(\d+(?:[.,]\d*)?|[.,]\d+)\s*(km|mi|miles?)?$/i;

/** A target as a form holds it. */
export interface TypedTarget {
  metric: Metric;
  target: string;
}

export function parseStepCount(text: string): number | undefined {
  const digits = STEP_COUNT_PATTERN.exec(text.trim())?.[1];
  return digits === undefined ? undefined : Number(digits.replace(/\D/g, ''));
}

/** Returns whole metres. A typed unit overrides `units`. */
function parseDistance(text: string, distanceUnits: DistanceUnits): number | undefined {
  const [, amount, typedUnit] = DISTANCE_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  if (amount === undefined) return undefined;
  const metresPerTypedUnit = typedUnit === 'km' ? 1000 : METRES_PER_MILE;
  const metresPerUnit = typedUnit ? metresPerTypedUnit : getMetresPerDistanceUnit(distanceUnits);
  return Math.round(Number(amount.replace(',', '.')) * metresPerUnit);
}

/** A target in steps or metres. `units` only goes into the params of the range issue. */
export function createTargetSchema(
  period: ChallengePeriod,
  distanceUnits: DistanceUnits = 'km',
): z.ZodType<ChallengeTarget, ChallengeTarget> {
  const max = MAX_TARGETS[period];
  return z
    .object({ metric: metricSchema, target: z.int() })
    .superRefine(({ metric, target }, context) => {
      if (target >= MIN_TARGET && target <= max) return;
      const issue = createIssue(`Expected a ${period} target from ${MIN_TARGET} to ${max}`, {
        reason: 'target_range',
        period,
        metric,
        distanceUnits,
        min: MIN_TARGET,
        max,
      });
      context.addIssue({ code: 'custom', path: ['target'], ...issue });
    });
}

export function createTypedTargetSchema(
  period: ChallengePeriod,
  distanceUnits: DistanceUnits,
): z.ZodType<ChallengeTarget, TypedTarget> {
  return z
    .object({ metric: metricSchema, target: z.string() })
    .transform(({ metric, target: text }, context) => {
      const target = metric === 'steps' ? parseStepCount(text) : parseDistance(text, distanceUnits);
      if (target !== undefined) return { metric, target };
      const reason = metric === 'steps' ? 'target_steps_format' : 'target_distance_format';
      context.addIssue({
        code: 'custom',
        path: ['target'],
        ...createIssue(`Expected a number for metric ${metric}`, { reason }),
      });
      return z.NEVER;
    })
    .pipe(createTargetSchema(period, distanceUnits));
}
