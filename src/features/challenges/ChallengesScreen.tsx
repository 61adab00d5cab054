import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { TabPage } from '@/components/TabPage';
import { GroupSwitcher } from '@/features/groups/GroupSwitcher';
import { NoGroupState } from '@/features/groups/NoGroupState';
import { useGroups, useSelectedGroup } from '@/features/groups/queries';
import { HealthAccessBanner } from '@/features/health/HealthAccessBanner';
import { useAccount } from '@/lib/appContext';
import { useLocalDate } from '@/lib/datedQuery';
import { formatDate } from '@/lib/format';
import { getScoresKey, GROUP_LIST_KEY } from '@/lib/queryKeys';
import { GroupChallenges } from './GroupChallenges';
import { SyncStatus } from './SyncStatus';

export function ChallengesScreen(): ReactElement {
  const { t } = useTranslation('challenges');
  const { healthSync } = useAccount();
  const queryClient = useQueryClient();
  const groupsQuery = useGroups();
  const group = useSelectedGroup();
  const localDate = useLocalDate();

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
        group && <IconButton icon="sync" label={t('sync.action')} onPress={syncAndRefetch} />
      }
    >
      {group ? (
        <>
          <GroupSwitcher />
          <SyncStatus />
          <HealthAccessBanner />
          <GroupChallenges groupId={group.id} />
        </>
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
