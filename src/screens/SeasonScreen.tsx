import { useQueryClient } from '@tanstack/react-query';
import type { Group } from '@wayfellow/core/contracts/groups';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { NoGroupState } from '@/components/NoGroupState';
import { QueryView } from '@/components/QueryView';
import { TabPage } from '@/components/TabPage';
import { GroupSwitcher } from '@/features/groups/GroupSwitcher';
import { CreateSeasonSheet } from '@/features/seasons/CreateSeasonSheet';
import { SeasonOverview } from '@/features/seasons/SeasonOverview';
import { ScheduledJourneyLink } from '@/features/weight/ScheduledJourneyLink';
import { WeighInShortcut } from '@/features/weight/WeighInShortcut';
import { useGroups, useSeasons, useSelectedGroup } from '@/hooks/queries';
import { getGroupKey } from '@/queries/queryKeys';

function NoSeasonState({ group, onCreate }: { group: Group; onCreate(): void }): ReactElement {
  const { t } = useTranslation('seasons');
  return (
    <EmptyState icon="trophy" title={t('empty.title')} message={t(`empty.${group.role}`)}>
      {group.role === 'owner' ? (
        <Button label={t('create.action')} onPress={onCreate} />
      ) : (
        <Button
          label={t('empty.suggest')}
          variant="tinted"
          onPress={() => router.navigate(`/group/${group.id}?tab=feed`)}
        />
      )}
    </EmptyState>
  );
}

function GroupSeasonsPage({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('seasons');
  const queryClient = useQueryClient();
  const seasonsQuery = useSeasons(group.id);
  // With several groups the switcher shows the name.
  const isOnlyGroup = useGroups().data?.length === 1;
  const [isCreating, setIsCreating] = useState(false);
  const openSheet = (): void => setIsCreating(true);
  const showsCreateAction = group.role === 'owner' && Boolean(seasonsQuery.data?.length);

  // Weigh-ins send no event and the tab stays mounted, so journey points are refetched on focus.
  useFocusEffect(
    useCallback(() => {
      const filters = { queryKey: getGroupKey(group.id), type: 'active', stale: true } as const;
      void queryClient.refetchQueries(filters, { cancelRefetch: false });
    }, [queryClient, group.id]),
  );

  return (
    <TabPage
      overline={isOnlyGroup ? group.name : t('overline')}
      title={t('title')}
      actions={
        showsCreateAction && (
          <IconButton icon="add" label={t('create.action')} onPress={openSheet} />
        )
      }
      onRefresh={() => queryClient.invalidateQueries({ queryKey: getGroupKey(group.id) })}
    >
      <WeighInShortcut />
      <GroupSwitcher />
      <ScheduledJourneyLink seasons={seasonsQuery.data ?? []} />
      <QueryView query={seasonsQuery}>
        {(seasons) => (
          <>
            {seasons.length === 0 ? (
              <NoSeasonState group={group} onCreate={openSheet} />
            ) : (
              <SeasonOverview seasons={seasons} />
            )}
            {isCreating && (
              <CreateSeasonSheet
                groupId={group.id}
                seasons={seasons}
                onClose={() => setIsCreating(false)}
              />
            )}
          </>
        )}
      </QueryView>
    </TabPage>
  );
}

export function SeasonScreen(): ReactElement {
  const { t } = useTranslation('seasons');
  const groupsQuery = useGroups();
  const group = useSelectedGroup();
  if (group) return <GroupSeasonsPage group={group} />;
  return (
    <TabPage overline={t('overline')} title={t('title')}>
      <WeighInShortcut />
      <QueryView query={groupsQuery}>
        {() => (
          <NoGroupState icon="trophy" title={t('noGroup.title')} message={t('noGroup.message')} />
        )}
      </QueryView>
    </TabPage>
  );
}
