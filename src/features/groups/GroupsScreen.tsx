import { useQueryClient } from '@tanstack/react-query';
import { MINUTE_MS } from '@wayfellow/core/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '@/components/Menu';
import { QueryView } from '@/components/QueryView';
import { TabPage } from '@/components/TabPage';
import { TodayHero } from '@/features/challenges/TodayHero';
import { OrphanedWrites } from '@/features/feed/OrphanedWrites';
import { HealthAccessBanner, useIsHealthBannerVisible } from '@/features/health/HealthAccessBanner';
import { CheersInbox } from '@/features/motivation/CheersInbox';
import { TogetherCards } from '@/features/motivation/TogetherCards';
import { useAccount, useUser } from '@/lib/appContext';
import { useNow } from '@/lib/useNow';
import { GroupList } from './GroupList';
import { GroupSwitcher } from './GroupSwitcher';
import { InviteFriendsLink } from './invite/InviteFriendsLink';
import { NoGroupState } from './NoGroupState';
import { useGroups, useSelectedGroup } from './queries';

function getDayPart(now: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(now).getHours();
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function GroupsScreen(): ReactElement {
  const { t } = useTranslation('groups');
  const { displayName } = useUser();
  const { healthSync } = useAccount();
  const queryClient = useQueryClient();
  const groupsQuery = useGroups();
  const selectedGroup = useSelectedGroup();
  const dayPart = getDayPart(useNow(MINUTE_MS));
  // Below the health banner, the icon would push "Join with code" under the tab bar.
  const emptyStateIcon = useIsHealthBannerVisible() ? undefined : 'people';

  return (
    <TabPage
      overline={t(`greeting.${dayPart}`, { name: displayName })}
      title={t('title')}
      onRefresh={() => Promise.all([healthSync.sync(), queryClient.invalidateQueries()])}
    >
      <HealthAccessBanner />
      <OrphanedWrites />
      <QueryView query={groupsQuery}>
        {(groups) =>
          selectedGroup ? (
            <>
              <GroupSwitcher />
              <TodayHero group={selectedGroup} />
              <CheersInbox />
              {selectedGroup.memberCount === 1 && (
                <MenuGroup>
                  <InviteFriendsLink group={selectedGroup} />
                </MenuGroup>
              )}
              <GroupList groups={groups} />
              <TogetherCards group={selectedGroup} />
            </>
          ) : (
            <NoGroupState
              icon={emptyStateIcon}
              title={t('empty.title')}
              message={t('empty.message')}
            />
          )
        }
      </QueryView>
    </TabPage>
  );
}
