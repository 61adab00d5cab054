import { useQueryClient } from '@tanstack/react-query';
import type { Group } from '@wayfellow/core/contracts/groups';
import type { GroupOverview, Overview } from '@wayfellow/core/contracts/home';
import { MINUTE_MS } from '@wayfellow/core/dates';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Deferred } from '@/components/Deferred';
import { Column } from '@/components/Flex';
import { NoGroupState } from '@/components/NoGroupState';
import { QueryView } from '@/components/QueryView';
import { TabPage } from '@/components/TabPage';
import { UnreadableDataCallout } from '@/components/UnreadableDataCallout';
import { TodayHero } from '@/features/challenges/TodayHero';
import { OrphanedWrites } from '@/features/feed/OrphanedWrites';
import { UnreadBadge } from '@/features/feed/UnreadBadge';
import { GoalCard } from '@/features/goals/GoalCard';
import { AddGroupButton } from '@/features/groups/AddGroupButton';
import { GroupList } from '@/features/groups/GroupList';
import { GroupRow } from '@/features/groups/GroupRow';
import { GroupSwitcher } from '@/features/groups/GroupSwitcher';
import { InviteExpiryNotice } from '@/features/groups/invite/InviteExpiryNotice';
import { OwnerChecklist } from '@/features/groups/OwnerChecklist';
import { HealthAccessBanner, useIsHealthBannerVisible } from '@/features/health/HealthAccessBanner';
import { HealthIssueLink } from '@/features/health/HealthIssueLink';
import { FriendsStrip } from '@/features/home/FriendsStrip';
import { DailyRing, LatestMessage } from '@/features/home/GroupSummary';
import { StandingCard } from '@/features/home/StandingCard';
import { describeRank } from '@/features/home/standingText';
import { TeamRaceCard } from '@/features/home/TeamRaceCard';
import { CheersInbox } from '@/features/motivation/CheersInbox';
import { TogetherCards } from '@/features/motivation/TogetherCards';
import { FinaleCard } from '@/features/seasons/finale/FinaleCard';
import { ProvisionalResultCard } from '@/features/seasons/finale/ProvisionalResultCard';
import { useAccount, useUser } from '@/hooks/appContext';
import { useGroups, useOverview, useSelectedGroup } from '@/hooks/queries';
import { useClockValue } from '@/hooks/useNow';
import { IsInViewContext } from '@/hooks/useVisibleQuery';
import { getLocalHour } from '@/lib/timeZone';
import { space } from '@/theme';

function getDayPart(now: number): 'morning' | 'afternoon' | 'evening' {
  const hour = getLocalHour(now);
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

function findGroupOverview(
  overview: Overview | undefined,
  { id }: Group,
): GroupOverview | undefined {
  return overview?.groups.find(({ groupId }) => groupId === id);
}

function GroupListRow({ group, overview }: { group: Group; overview?: Overview }): ReactElement {
  const groupOverview = findGroupOverview(overview, group);
  return (
    <GroupRow
      group={group}
      rankText={groupOverview && describeRank(groupOverview)}
      footer={overview && <LatestMessage group={group} overview={overview} />}
    >
      <Column align="center" gap={space.x1}>
        {groupOverview && <DailyRing challenge={groupOverview.challenges.daily} />}
        <UnreadBadge groupId={group.id} />
      </Column>
    </GroupRow>
  );
}

/** The overview's loading, error or offline state. */
function OverviewPlaceholder(): ReactElement {
  return <QueryView query={{ ...useOverview(), data: undefined }}>{() => null}</QueryView>;
}

/** Reads the request states here, so that a refetch with equal data does not render `children` again. */
function HomeQueryView({ children }: { children: ReactNode }): ReactElement {
  const groupsQuery = useGroups();
  const overviewQuery = useOverview();
  // "Last updated" is about the figures, which change more often than the list.
  const pageQuery =
    groupsQuery.data && overviewQuery.data
      ? { ...overviewQuery, data: groupsQuery.data }
      : groupsQuery;
  return <QueryView query={pageQuery}>{() => children}</QueryView>;
}

interface DashboardProps {
  groups: Group[];
  selectedGroup: Group;
  overview: Overview | undefined;
  isScrolled: boolean;
}

/** A section takes its data from the overview: a query of its own would add a request to each launch. */
function Dashboard({ groups, selectedGroup, overview, isScrolled }: DashboardProps): ReactElement {
  const groupOverview = findGroupOverview(overview, selectedGroup);
  return (
    <>
      {groupOverview ? (
        <>
          <TodayHero group={selectedGroup} challenges={groupOverview.challenges} />
          <HealthIssueLink />
          {groups.map((group) => {
            const result = findGroupOverview(overview, group)?.recentResult;
            return result ? (
              <FinaleCard key={group.id} group={group} result={result} />
            ) : (
              <ProvisionalResultCard
                key={group.id}
                group={group}
                today={groupOverview.challenges.date}
              />
            );
          })}
          <StandingCard overview={groupOverview} />
        </>
      ) : (
        <OverviewPlaceholder />
      )}
      <Deferred>
        {groupOverview && <FriendsStrip overview={groupOverview} />}
        {groupOverview && <TeamRaceCard overview={groupOverview} />}
        <CheersInbox />
        {groups.map((group) => (
          <InviteExpiryNotice key={group.id} group={group} />
        ))}
        <OwnerChecklist group={selectedGroup} />
        <GroupList
          groups={groups}
          renderRow={(group) => <GroupListRow group={group} overview={overview} />}
        />
        {/* These cards start below a phone's first screen. */}
        <IsInViewContext value={isScrolled}>
          <TogetherCards group={selectedGroup} />
        </IsInViewContext>
      </Deferred>
    </>
  );
}

function EmptyDashboard(): ReactElement {
  const { t } = useTranslation('groups');
  // Below the health banner, the icon would push "Join with code" under the tab bar.
  const icon = useIsHealthBannerVisible() ? undefined : 'people';
  return <NoGroupState icon={icon} title={t('empty.title')} message={t('empty.message')} />;
}

/** Memoised, because `useOverview` renders its caller at each change of tab or of app state. */
const GroupsPage = memo(function GroupsPage({ overview }: { overview?: Overview }): ReactElement {
  const { t } = useTranslation('groups');
  const { displayName } = useUser();
  const { healthSync } = useAccount();
  const queryClient = useQueryClient();
  const groups = useGroups().data;
  const selectedGroup = useSelectedGroup();
  const [isScrolled, setIsScrolled] = useState(false);
  const dayPart = useClockValue(getDayPart, MINUTE_MS);

  return (
    <TabPage
      overline={t(`greeting.${dayPart}`, { name: displayName })}
      title={t('title')}
      actions={
        selectedGroup && (
          <>
            <GroupSwitcher isCompact />
            <AddGroupButton />
          </>
        )
      }
      onScroll={(offset) => setIsScrolled(offset > 0)}
      onRefresh={() => Promise.all([healthSync.sync(), queryClient.invalidateQueries()])}
    >
      <UnreadableDataCallout />
      <HealthAccessBanner />
      <OrphanedWrites />
      <GoalCard status={overview?.goal} />
      <HomeQueryView>
        {groups && selectedGroup ? (
          <Dashboard
            groups={groups}
            selectedGroup={selectedGroup}
            overview={overview}
            isScrolled={isScrolled}
          />
        ) : (
          <EmptyDashboard />
        )}
      </HomeQueryView>
    </TabPage>
  );
});

export function GroupsScreen(): ReactElement {
  return <GroupsPage overview={useOverview().data} />;
}
