import { z } from 'zod';
import {
  metricSchema,
  type ChallengePeriod,
  type ChallengeTarget,
  type Metric,
} from './challenges';
import type { Units } from './contracts/accounts';
import { getMetresPerDistanceUnit, METRES_PER_MILE } from './distanceUnits';

/** Both bounds are inclusive, and apply to steps and to metres alike. */
const MIN_TARGET = 100;
const MAX_TARGETS: Record<ChallengePeriod, number> = { daily: 100_000, weekly: 700_000 };

const STEP_COUNT_PATTERN = /^(\d+|\d{1,3}(?:[\s.,'’]\d{3})+)(?:\s*steps)?$/i;
const DISTANCE_PATTERN = /^(\d+(?:[.,]\d*)?|[.,]\d+)\s*(km|mi|miles?)?$/i;

const FORMAT_MESSAGES: Record<Metric, string> = {
  steps: 'Enter a whole number of steps, like 10,000.',
  distance_m: 'Enter a distance, like 4.5.',
};

/** A target as a form holds it. */
export interface TypedTarget {
  metric: Metric;
  target: string;
}

function parseStepCount(text: string): number | undefined {
  const digits = STEP_COUNT_PATTERN.exec(text.trim())?.[1];
  return digits === undefined ? undefined : Number(digits.replace(/\D/g, ''));
}

/** Returns whole metres. A typed unit overrides `units`. */
function parseDistance(text: string, units: Units): number | undefined {
  const [, amount, typedUnit] = DISTANCE_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  if (amount === undefined) return undefined;
  const metresPerTypedUnit = typedUnit === 'km' ? 1000 : METRES_PER_MILE;
  const metresPerUnit = typedUnit ? metresPerTypedUnit : getMetresPerDistanceUnit(units);
  return Math.round(Number(amount.replace(',', '.')) * metresPerUnit);
}

function describeRange(period: ChallengePeriod, metric: Metric, units: Units): string {
  const maxTarget = MAX_TARGETS[period];
  if (metric === 'steps') return `${MIN_TARGET} to ${maxTarget.toLocaleString('en')} steps`;
  const maxDistance = Math.floor(maxTarget / getMetresPerDistanceUnit(units));
  return `0.1 to ${maxDistance} ${units === 'kg' ? 'km' : 'miles'}`;
}

/** A target in steps or metres. `units` affects only the wording of the range. */
export function createTargetSchema(
  period: ChallengePeriod,
  units: Units = 'kg',
): z.ZodType<ChallengeTarget, ChallengeTarget> {
  return z
    .object({ metric: metricSchema, target: z.int('The target must be a whole number.') })
    .superRefine(({ metric, target }, context) => {
      if (target >= MIN_TARGET && target <= MAX_TARGETS[period]) return;
      const message = `Choose a ${period} target from ${describeRange(period, metric, units)}.`;
      context.addIssue({ code: 'custom', path: ['target'], message });
    });
}

export function createTypedTargetSchema(
  period: ChallengePeriod,
  units: Units,
): z.ZodType<ChallengeTarget, TypedTarget> {
  return z
    .object({ metric: metricSchema, target: z.string() })
    .transform(({ metric, target: text }, context) => {
      const target = metric === 'steps' ? parseStepCount(text) : parseDistance(text, units);
      if (target !== undefined) return { metric, target };
      context.addIssue({ code: 'custom', path: ['target'], message: FORMAT_MESSAGES[metric] });
      return z.NEVER;
    })
    .pipe(createTargetSchema(period, units));
}
