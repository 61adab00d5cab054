import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { NoGroupState } from '@/components/NoGroupState';
import { QueryView } from '@/components/QueryView';
import { TabPage } from '@/components/TabPage';
import { GroupChallenges } from '@/features/challenges/GroupChallenges';
import { SyncStatus } from '@/features/challenges/SyncStatus';
import { GoalCard } from '@/features/goals/GoalCard';
import { GoalLink } from '@/features/goals/GoalLinks';
import { GroupSwitcher } from '@/features/groups/GroupSwitcher';
import { HealthAccessBanner } from '@/features/health/HealthAccessBanner';
import { HealthIssueLink } from '@/features/health/HealthIssueLink';
import { QueuedWalkCallout } from '@/features/liveSession/QueuedWalkCallout';
import { ProgressLink } from '@/features/progress/ProgressLink';
import { useAccount } from '@/hooks/appContext';
import { useGoalStatus, useGroups, useSelectedGroup } from '@/hooks/queries';
import { useQueuedWalks } from '@/hooks/useLiveSession';
import { useLocalDate } from '@/hooks/useNow';
import { formatDate } from '@/lib/format';
import { getScoresKey, GROUP_LIST_KEY } from '@/queries/queryKeys';

export function ChallengesScreen(): ReactElement {
  const { t } = useTranslation('challenges');
  const { healthSync } = useAccount();
  const queryClient = useQueryClient();
  const groupsQuery = useGroups();
  const group = useSelectedGroup();
  const goalStatus = useGoalStatus();
  const countsSteps = group !== undefined || Boolean(goalStatus?.today.goalSteps);
  const localDate = useLocalDate();
  const queuedWalks = useQueuedWalks().filter(({ failure }) => !failure);

  async function syncAndRefetch(): Promise<void> {
    // Not awaited: a verdict can take long, and SyncStatus reports on it.
    void healthSync.sync();
    if (group) void queryClient.invalidateQueries({ queryKey: getScoresKey(group.id) });
    await queryClient.invalidateQueries({ queryKey: GROUP_LIST_KEY });
  }

  return (
    <TabPage
      overline={formatDate(localDate, 'long')}
      title={t('title')}
      onRefresh={syncAndRefetch}
      actions={
        countsSteps && <IconButton icon="sync" label={t('sync.action')} onPress={syncAndRefetch} />
      }
    >
      <GoalCard status={goalStatus} />
      {group && <GroupSwitcher />}
      {countsSteps && (
        <>
          <SyncStatus />
          <HealthAccessBanner />
          <HealthIssueLink includesBackground />
          {queuedWalks.map((write) => (
            <QueuedWalkCallout key={write.id} write={write} showsWalk />
          ))}
        </>
      )}
      {group ? (
        <GroupChallenges groupId={group.id}>
          <ProgressLink groupId={group.id} />
          <GoalLink status={goalStatus} />
        </GroupChallenges>
      ) : (
        <QueryView query={groupsQuery}>
          {() => (
            <NoGroupState
              icon="footsteps"
              title={t('noGroup.title')}
              message={t('noGroup.message')}
            />
          )}
        </QueryView>
      )}
    </TabPage>
  );
}
