import type { StepGoal } from '@wayfellow/core/contracts/goals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { formatCount } from '@/lib/format';
import { describeSuggestion } from './goalText';

interface GoalSuggestionProps {
  goal: StepGoal;
  onAccept(steps: number): void;
}

export function GoalSuggestion({ goal, onAccept }: GoalSuggestionProps): ReactElement | null {
  const { t } = useTranslation('goals');
  const { suggestedSteps } = goal;
  if (suggestedSteps === null) return null;
  return (
    <Callout icon="bulb" message={describeSuggestion(goal, suggestedSteps)}>
      <Button
        label={t('suggestion.accept', { value: formatCount(suggestedSteps) })}
        isCompact
        onPress={() => onAccept(suggestedSteps)}
      />
    </Callout>
  );
}
