import type { StepGoal } from '@wayfellow/core/contracts/goals';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { MenuLink } from '@/components/Menu';
import { GoalHero } from './GoalHero';
import { GoalMenu } from './GoalLinks';
import { GoalSuggestion } from './GoalSuggestion';
import { describeChosenGoal } from './goalText';
import { StepGoalSheet } from './StepGoalSheet';

/** Today's goal or the offer of one, with the controls for it and for time away. */
export function GoalOverview({ goal }: { goal: StepGoal }): ReactElement {
  const { t } = useTranslation('goals');
  const [sheet, setSheet] = useState<{ initialSteps: number | null }>();
  const hasGoal = goal.today.goalSteps !== null;
  return (
    <>
      {hasGoal ? (
        <GoalHero status={goal} />
      ) : (
        <EmptyState icon="flag" title={t('intro.title')} message={t('intro.message')}>
          <Button
            label={t('intro.action')}
            onPress={() => setSheet({ initialSteps: goal.suggestedSteps })}
          />
        </EmptyState>
      )}
      {goal.steps !== null && !goal.today.isAway && (
        <GoalSuggestion goal={goal} onAccept={(initialSteps) => setSheet({ initialSteps })} />
      )}
      <GoalMenu status={goal}>
        {hasGoal && (
          <MenuLink
            icon="flag"
            label={t('sheet.change')}
            detail={describeChosenGoal(goal)}
            onPress={() => setSheet({ initialSteps: goal.steps ?? goal.today.goalSteps })}
          />
        )}
      </GoalMenu>
      {sheet && <StepGoalSheet goal={goal} {...sheet} onClose={() => setSheet(undefined)} />}
    </>
  );
}
