import type { Journey } from '@wayfellow/core/contracts/weight';
import type { GoalGrams } from '@wayfellow/core/weight/goal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ErrorCallout } from '@/components/Callout';
import { Sheet } from '@/components/Sheet';
import { GoalFields, useGoalForm } from './GoalFields';
import { useSetGoal } from './useSetGoal';

interface GoalSheetProps {
  journey: Journey;
  goal: GoalGrams;
  onClose(): void;
}

export function GoalSheet({ journey, goal, onClose }: GoalSheetProps): ReactElement {
  const { t } = useTranslation(['weight', 'common']);
  const form = useGoalForm(goal);
  const goalMutation = useSetGoal(journey.seasonId);
  return (
    <Sheet title={t('goal.sheetTitle')} onClose={onClose} hasChanges={form.formState.isDirty}>
      <GoalFields form={form} journey={journey} />
      <ErrorCallout error={goalMutation.error} />
      <Button
        label={t('common:actions.save')}
        tone="private"
        isBusy={goalMutation.isPending}
        onPress={form.handleSubmit((input) => goalMutation.mutate(input, { onSuccess: onClose }))}
      />
    </Sheet>
  );
}
