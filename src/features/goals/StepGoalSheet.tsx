import { useMutation } from '@tanstack/react-query';
import type { StepGoal } from '@wayfellow/core/contracts/goals';
import { typedGoalSchema } from '@wayfellow/core/goals/goalChanges';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Callout, ErrorCallout } from '@/components/Callout';
import { Column } from '@/components/Flex';
import { FormField } from '@/components/FormField';
import { Sheet } from '@/components/Sheet';
import { useAccount } from '@/hooks/appContext';
import { createFormResolver } from '@/lib/formResolver';
import { updateStepGoal } from '@/queries/goals';
import { describeSuggestion } from './goalText';

interface StepGoalSheetProps {
  goal: StepGoal;
  initialSteps: number | null;
  onClose(): void;
}

const MAX_INPUT_LENGTH = 14;
const resolver = createFormResolver(z.object({ steps: typedGoalSchema }));

export function StepGoalSheet({ goal, initialSteps, onClose }: StepGoalSheetProps): ReactElement {
  const { t } = useTranslation(['goals', 'common']);
  const account = useAccount();
  const form = useForm({ resolver, defaultValues: { steps: String(initialSteps ?? '') } });
  const isFirstGoal = goal.today.goalSteps === null;
  const update = useMutation({
    mutationFn: (steps: number | null) => updateStepGoal(account, steps),
    onSuccess() {
      // Without a group, the server took no steps until now.
      void account.healthSync.sync();
      onClose();
    },
  });
  const submitForm = form.handleSubmit(({ steps }) => update.mutate(steps));

  return (
    <Sheet
      title={t(isFirstGoal ? 'intro.action' : 'sheet.change')}
      onClose={onClose}
      hasChanges={form.formState.isDirty}
    >
      {goal.suggestedSteps !== null && (
        <AppText variant="small" tone="textMuted">
          {describeSuggestion(goal, goal.suggestedSteps)}
        </AppText>
      )}
      <FormField
        control={form.control}
        name="steps"
        label={t('sheet.field')}
        hint={t(isFirstGoal ? 'sheet.startsToday' : 'sheet.startsTomorrow')}
        suffix={t('sheet.unit')}
        inputMode="numeric"
        maxLength={MAX_INPUT_LENGTH}
        onSubmitEditing={submitForm}
      />
      <Callout
        icon="people"
        tone="distance"
        title={t('sheet.visibilityTitle')}
        message={t('sheet.visibility')}
      />
      <ErrorCallout error={update.error} />
      <Column>
        <Button label={t('common:actions.save')} isBusy={update.isPending} onPress={submitForm} />
        {goal.steps !== null && (
          <Button
            label={t('sheet.remove')}
            variant="plain"
            tone="danger"
            isDisabled={update.isPending}
            onPress={() => update.mutate(null)}
          />
        )}
      </Column>
    </Sheet>
  );
}
