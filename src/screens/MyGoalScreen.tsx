import type { StepGoal } from '@wayfellow/core/contracts/goals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/Page';
import { QueryView } from '@/components/QueryView';
import { openReceipt } from '@/features/challenges/navigation';
import { GoalOverview } from '@/features/goals/GoalOverview';
import { toGoalHistory } from '@/features/progress/history';
import { HistorySections } from '@/features/progress/HistorySections';
import { useGroups, useProgress, useStepGoal } from '@/hooks/queries';

function HistoryWithLateDays({ goal, groupId }: { goal: StepGoal; groupId: string }): ReactElement {
  const progress = useProgress(groupId).data;
  return (
    <HistorySections
      history={toGoalHistory(goal, progress)}
      onOpenReceipt={(date) => openReceipt(groupId, date)}
    />
  );
}

/** Late days and receipts are read through a group, and the one joined first has the most days. */
function GoalHistory({ goal }: { goal: StepGoal }): ReactElement {
  const [group] = [...(useGroups().data ?? [])].sort((first, second) =>
    first.joinedDate.localeCompare(second.joinedDate),
  );
  return group ? (
    <HistoryWithLateDays goal={goal} groupId={group.id} />
  ) : (
    <HistorySections history={toGoalHistory(goal)} />
  );
}

export function MyGoalScreen(): ReactElement {
  const { t } = useTranslation('goals');
  return (
    <Page title={t('title')}>
      <QueryView query={useStepGoal()}>
        {(goal) => (
          <>
            <GoalOverview goal={goal} />
            {goal.today.goalSteps !== null && <GoalHistory goal={goal} />}
          </>
        )}
      </QueryView>
    </Page>
  );
}
