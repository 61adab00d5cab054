import { useQueryClient } from '@tanstack/react-query';
import type { Group } from '@wayfellow/core/contracts/groups';
import { MINUTE_MS } from '@wayfellow/core/dates';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuLink } from '@/components/Menu';
import { QueryView } from '@/components/QueryView';
import { TabPage } from '@/components/TabPage';
import { TodayHero } from '@/features/challenges/TodayHero';
import { StrandedMessages } from '@/features/feed/StrandedMessages';
import { HealthAccessBanner } from '@/features/health/HealthAccessBanner';
import { CheersInbox } from '@/features/motivation/CheersInbox';
import { TogetherCards } from '@/features/motivation/TogetherCards';
import { useAccount, useUser } from '@/lib/appContext';
import { useNow } from '@/lib/useNow';
import { GroupList } from './GroupList';
import { GroupSwitcher } from './GroupSwitcher';
import { NoGroupState } from './NoGroupState';
import { useGroups, useSelectedGroup } from './queries';

function getDayPart(now: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(now).getHours();
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

function InvitePrompt({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('groups');
  return (
    <MenuGroup>
      <MenuLink
        icon="person-add"
        label={t('inviteAction')}
        detail={t('alone')}
        onPress={() => router.navigate(`/group/${group.id}/invite`)}
      />
    </MenuGroup>
  );
}

export function GroupsScreen(): ReactElement {
  const { t } = useTranslation('groups');
  const { displayName } = useUser();
  const { healthSync } = useAccount();
  const queryClient = useQueryClient();
  const groupsQuery = useGroups();
  const selectedGroup = useSelectedGroup();
  const dayPart = getDayPart(useNow(MINUTE_MS));

  return (
    <TabPage
      overline={t(`greeting.${dayPart}`, { name: displayName })}
      title={t('title')}
      onRefresh={() => Promise.all([healthSync.sync(), queryClient.invalidateQueries()])}
    >
      <HealthAccessBanner />
      <StrandedMessages />
      <QueryView query={groupsQuery}>
        {(groups) =>
          selectedGroup ? (
            <>
              <GroupSwitcher />
              <TodayHero group={selectedGroup} />
              <CheersInbox />
              {selectedGroup.memberCount === 1 && <InvitePrompt group={selectedGroup} />}
              <GroupList groups={groups} />
              <TogetherCards group={selectedGroup} />
            </>
          ) : (
            <NoGroupState title={t('empty.title')} message={t('empty.message')} />
          )
        }
      </QueryView>
    </TabPage>
  );
}
