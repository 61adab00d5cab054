import type { Units } from '@wayfellow/core/contracts/accounts';
import type { GoalInput } from '@wayfellow/core/contracts/weight';
import { getGoalRange } from '@wayfellow/core/weight/goal';
import {
  fromGrams,
  isInRange,
  parseGrams,
  roundUpToMinimum,
  WEIGHT_RANGE,
} from '@wayfellow/core/weight/grams';
import { t } from 'i18next';
import { z } from 'zod';
import { formatGrams, formatRange } from './weightLabels';

export interface GoalFormValues {
  start: string;
  goal: string;
}

const EXAMPLE_GRAMS = 72_500;

/** Parses typed text to grams. Its messages are in the member's `units`. */
export function createWeightSchema(units: Units): z.ZodType<number, string> {
  const example = formatGrams(EXAMPLE_GRAMS, units);
  return z
    .string()
    .transform((text) => roundUpToMinimum(parseGrams(text, units) ?? NaN))
    .pipe(
      z
        .number(t('input.notNumber', { ns: 'weight', example }))
        .refine((grams) => isInRange(grams, WEIGHT_RANGE), {
          error: t('input.outOfRange', { ns: 'weight', ...formatRange(WEIGHT_RANGE, units) }),
          abort: true,
        }),
    );
}

export function createGoalSchema(units: Units): z.ZodType<GoalInput, GoalFormValues> {
  const weightSchema = createWeightSchema(units);
  return z
    .object({ start: weightSchema, goal: weightSchema })
    .superRefine(({ start, goal }, context) => {
      const range = getGoalRange(start);
      const options = { ns: 'weight', ...formatRange(range, units) } as const;
      if (range.max < range.min) {
        context.addIssue({
          code: 'custom',
          path: ['start'],
          message: t('goal.startTooLow', options),
        });
      } else if (!isInRange(goal, range)) {
        const message = t(goal >= start ? 'goal.notBelowStart' : 'goal.range', options);
        context.addIssue({ code: 'custom', path: ['goal'], message });
      }
    })
    .transform(({ start, goal }) => ({
      startKg: fromGrams(start, 'kg'),
      goalKg: fromGrams(goal, 'kg'),
    }));
}
