import type { Group } from '@wayfellow/core/contracts/groups';
import type { Progress } from '@wayfellow/core/contracts/scores';
import type { IsoDate } from '@wayfellow/core/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CapsuleToggle } from '@/components/CapsuleToggle';
import { MenuGroup } from '@/components/Menu';
import { Page } from '@/components/Page';
import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { openReceipt } from '@/features/challenges/navigation';
import { GoalHero } from '@/features/goals/GoalHero';
import { GoalLink } from '@/features/goals/GoalLinks';
import { GroupGuard } from '@/features/groups/GroupGuard';
import { FriendsToday } from '@/features/progress/FriendsToday';
import { HISTORY_KINDS, toGoalHistory, type HistoryKind } from '@/features/progress/history';
import { HistorySections } from '@/features/progress/HistorySections';
import { StreakHero } from '@/features/progress/StreakHero';
import { useGoalStatus, useProgress, useStepGoal } from '@/hooks/queries';

interface OwnProgressProps {
  progress: Progress;
  onOpenReceipt(date: IsoDate): void;
}

function GoalHistory({ progress, onOpenReceipt }: OwnProgressProps): ReactElement | null {
  const goal = useStepGoal().data;
  if (!goal) return null;
  return <HistorySections history={toGoalHistory(goal, progress)} onOpenReceipt={onOpenReceipt} />;
}

/** A member with a goal of their own sees it first, and can switch to the group's target. */
function OwnProgress({ progress, onOpenReceipt }: OwnProgressProps): ReactElement {
  const { t } = useTranslation('progress');
  const status = useGoalStatus();
  const [kind, setKind] = useState<HistoryKind>('goal');
  const hasGoal = status !== undefined && status.today.goalSteps !== null;
  return (
    <>
      {hasGoal && (
        <CapsuleToggle<HistoryKind>
          label={t('kindLabel')}
          options={HISTORY_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      )}
      {hasGoal && kind === 'goal' ? (
        <>
          <GoalHero status={status} />
          <GoalHistory progress={progress} onOpenReceipt={onOpenReceipt} />
        </>
      ) : (
        <>
          <StreakHero progress={progress} />
          {status && !hasGoal && progress.streak.current === 0 && (
            <MenuGroup>
              <GoalLink status={status} />
            </MenuGroup>
          )}
          <HistorySections
            history={{ ...progress, kind: 'target' }}
            onOpenReceipt={onOpenReceipt}
          />
        </>
      )}
    </>
  );
}

function ProgressPage({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('progress');
  const query = useProgress(group.id);
  return (
    <Page title={t('title')} subtitle={group.name}>
      <QueryView query={query}>
        {(progress) => (
          <>
            <OwnProgress
              progress={progress}
              onOpenReceipt={(date) => openReceipt(group.id, date)}
            />
            <Section index={3} title={t('friends.title')}>
              <FriendsToday progress={progress} />
            </Section>
          </>
        )}
      </QueryView>
    </Page>
  );
}

export function ProgressScreen(): ReactElement {
  return <GroupGuard>{(group) => <ProgressPage group={group} />}</GroupGuard>;
}
