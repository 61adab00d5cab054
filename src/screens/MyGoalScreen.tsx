import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/Page';
import { QueryView } from '@/components/QueryView';
import { GoalOverview } from '@/features/goals/GoalOverview';
import { toGoalHistory } from '@/features/progress/history';
import { HistorySections } from '@/features/progress/HistorySections';
import { useStepGoal } from '@/hooks/queries';

export function MyGoalScreen(): ReactElement {
  const { t } = useTranslation('goals');
  return (
    <Page title={t('title')}>
      <QueryView query={useStepGoal()}>
        {(goal) => (
          <>
            <GoalOverview goal={goal} />
            {goal.today.goalSteps !== null && <HistorySections history={toGoalHistory(goal)} />}
          </>
        )}
      </QueryView>
    </Page>
  );
}
