import { useQueryClient } from '@tanstack/react-query';
import { MINUTE_MS } from '@wayfellow/core/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '@/components/Menu';
import { NoGroupState } from '@/components/NoGroupState';
import { QueryView } from '@/components/QueryView';
import { TabPage } from '@/components/TabPage';
import { UnreadableDataCallout } from '@/components/UnreadableDataCallout';
import { TodayHero } from '@/features/challenges/TodayHero';
import { OrphanedWrites } from '@/features/feed/OrphanedWrites';
import { UnreadBadge } from '@/features/feed/UnreadBadge';
import { GroupList } from '@/features/groups/GroupList';
import { GroupSwitcher } from '@/features/groups/GroupSwitcher';
import { InviteFriendsLink } from '@/features/groups/invite/InviteFriendsLink';
import { HealthAccessBanner, useIsHealthBannerVisible } from '@/features/health/HealthAccessBanner';
import { HealthIssueLink } from '@/features/health/HealthIssueLink';
import { CheersInbox } from '@/features/motivation/CheersInbox';
import { TogetherCards } from '@/features/motivation/TogetherCards';
import { useAccount, useUser } from '@/hooks/appContext';
import { useGroups, useSelectedGroup } from '@/hooks/queries';
import { useNow } from '@/hooks/useNow';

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
      <UnreadableDataCallout />
      <HealthAccessBanner />
      <OrphanedWrites />
      <QueryView query={groupsQuery}>
        {(groups) =>
          selectedGroup ? (
            <>
              <GroupSwitcher />
              <TodayHero group={selectedGroup} />
              <HealthIssueLink />
              <CheersInbox />
              {selectedGroup.memberCount === 1 && (
                <MenuGroup>
                  <InviteFriendsLink group={selectedGroup} />
                </MenuGroup>
              )}
              <GroupList groups={groups} renderBadge={({ id }) => <UnreadBadge groupId={id} />} />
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
