import type { GoalInput, Journey } from '@wayfellow/core/contracts/weight';
import {
  getGoalRange,
  isAmbitiousGoal,
  MIN_GOAL_LOSS_GRAMS,
  type GoalGrams,
} from '@wayfellow/core/weight/goal';
import { isInRange, parseGrams, WEIGHT_RANGE } from '@wayfellow/core/weight/grams';
import { useEffect, type ReactElement } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { useUser } from '@/hooks/appContext';
import { createFormResolver } from '@/lib/formResolver';
import { WeightField } from './WeightField';
import { formatDifference, formatRange, formatWeeklyLimit, toInputText } from './weightLabels';
import { createGoalSchema, type GoalFormValues } from './weightSchemas';

type GoalForm = UseFormReturn<GoalFormValues, unknown, GoalInput>;

export function useGoalForm(currentGoal?: GoalGrams): GoalForm {
  const { units } = useUser();
  return useForm({
    resolver: createFormResolver(createGoalSchema(units)),
    defaultValues: {
      start: currentGoal ? toInputText(currentGoal.startGrams, units) : '',
      goal: currentGoal ? toInputText(currentGoal.goalGrams, units) : '',
    },
  });
}

/** The start and goal weights, with the allowed range and a note on the pace as they are typed. */
export function GoalFields({
  form: { control, getFieldState, trigger },
  journey,
}: {
  form: GoalForm;
  journey: Journey;
}): ReactElement {
  const { t } = useTranslation('weight');
  const { units } = useUser();
  const [startText, goalText] = useWatch({ control, name: ['start', 'goal'] });
  const startGrams = parseGrams(startText, units) ?? 0;
  const goalGrams = parseGrams(goalText, units) ?? 0;
  const range = getGoalRange(startGrams);
  const hasRange = isInRange(startGrams, WEIGHT_RANGE) && range.min <= range.max;
  const isAmbitious =
    hasRange &&
    isInRange(goalGrams, range) &&
    isAmbitiousGoal({ startGrams, goalGrams }, journey, journey.today);
  const goalHint = hasRange
    ? t('goal.range', formatRange(range, units))
    : t('goal.rule', { minimum: formatDifference(MIN_GOAL_LOSS_GRAMS, units) });

  // The goal's error names a range that depends on the start weight.
  useEffect(() => {
    if (getFieldState('goal').invalid) void trigger('goal');
  }, [startText, getFieldState, trigger]);

  return (
    <>
      <WeightField control={control} name="start" label={t('goal.start')} />
      <WeightField control={control} name="goal" label={t('goal.goal')} hint={goalHint} />
      {isAmbitious && (
        <Callout
          icon="leaf"
          tone="private"
          message={t('goal.ambitious', { limit: formatWeeklyLimit(units) })}
        />
      )}
      <AppText variant="note" tone="textMuted">
        {t('goal.lockNote')}
      </AppText>
    </>
  );
}
