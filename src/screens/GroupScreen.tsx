import type { Group } from '@wayfellow/core/contracts/groups';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CapsuleToggle } from '@/components/CapsuleToggle';
import { IconButton } from '@/components/IconButton';
import { MenuGroup } from '@/components/Menu';
import { PageFrame, PageHeader } from '@/components/PageFrame';
import { FeedTab } from '@/features/feed/FeedTab';
import { GroupGuard } from '@/features/groups/GroupGuard';
import { InviteFriendsLink } from '@/features/groups/invite/InviteFriendsLink';
import { MembersTab } from '@/features/groups/members/MembersTab';
import type { LeaderboardSlots } from '@/features/leaderboard/LeaderboardList';
import { LeaderboardTab } from '@/features/leaderboard/LeaderboardTab';
import { CheerButton } from '@/features/motivation/CheerButton';
import { MostImprovedLink, RecapLink, TrailLink } from '@/features/motivation/TogetherLinks';
import { ProgressLink } from '@/features/progress/ProgressLink';
import { ReviewInboxButton } from '@/features/safety/ReviewInboxButton';
import { SafetySheet } from '@/features/safety/SafetySheet';
import type { SafetyAction } from '@/lib/safetyAction';
import { GUTTER, space } from '@/theme';

const TAB_NAMES = ['feed', 'leaderboard', 'members'] as const;

function GroupLinks({ group }: { group: Group }): ReactElement {
  return (
    <MenuGroup>
      {group.memberCount === 1 && <InviteFriendsLink group={group} />}
      <ProgressLink groupId={group.id} />
      <RecapLink groupId={group.id} />
      <MostImprovedLink groupId={group.id} />
      <TrailLink groupId={group.id} />
    </MenuGroup>
  );
}

const LEADERBOARD_SLOTS: LeaderboardSlots = { RowAction: CheerButton, Links: GroupLinks };

function GroupTabs({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('groups');
  const params = useLocalSearchParams<{ tab?: string }>();
  const selectedTab = TAB_NAMES.find((name) => name === params.tab) ?? 'feed';
  const [safetyAction, setSafetyAction] = useState<SafetyAction | null>(null);

  return (
    <PageFrame>
      <PageHeader
        title={group.name}
        subtitle={t('memberCount', { count: group.memberCount })}
        actions={
          <>
            <ReviewInboxButton group={group} />
            <IconButton
              icon="settings-outline"
              label={t('settings.title')}
              onPress={() => router.navigate(`/group/${group.id}/settings`)}
            />
          </>
        }
      />
      <View style={styles.tabs}>
        <CapsuleToggle
          label={t('tabs.label')}
          optionRole="tab"
          options={TAB_NAMES.map((name) => ({ value: name, label: t(`tabs.${name}`) }))}
          value={selectedTab}
          onChange={(tab) => router.setParams({ tab })}
        />
      </View>
      {selectedTab === 'feed' && <FeedTab group={group} onSafetyAction={setSafetyAction} />}
      {selectedTab === 'leaderboard' && (
        <LeaderboardTab group={group} slots={LEADERBOARD_SLOTS} onSafetyAction={setSafetyAction} />
      )}
      {selectedTab === 'members' && <MembersTab group={group} onSafetyAction={setSafetyAction} />}
      {safetyAction && (
        <SafetySheet
          groupId={group.id}
          action={safetyAction}
          onClose={() => setSafetyAction(null)}
        />
      )}
    </PageFrame>
  );
}

export function GroupScreen(): ReactElement {
  return <GroupGuard>{(group) => <GroupTabs key={group.id} group={group} />}</GroupGuard>;
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: GUTTER, paddingBottom: space.x2 } });
