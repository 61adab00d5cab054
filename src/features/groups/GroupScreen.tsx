import type { Group } from '@wayfellow/core/contracts/groups';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CapsuleToggle } from '@/components/CapsuleToggle';
import { IconButton } from '@/components/IconButton';
import { PageFrame, PageHeader } from '@/components/PageFrame';
import { FeedTab } from '@/features/feed/FeedTab';
import { LeaderboardTab } from '@/features/leaderboard/LeaderboardTab';
import { ReviewInboxButton } from '@/features/safety/ReviewInboxButton';
import { GUTTER, space } from '@/theme';
import { GroupGuard } from './GroupGuard';
import { MembersTab } from './members/MembersTab';

const TAB_NAMES = ['feed', 'leaderboard', 'members'] as const;
const TAB_COMPONENTS = { feed: FeedTab, leaderboard: LeaderboardTab, members: MembersTab };

function GroupTabs({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('groups');
  const params = useLocalSearchParams<{ tab?: string }>();
  const selectedTab = TAB_NAMES.find((name) => name === params.tab) ?? 'feed';
  const TabContent = TAB_COMPONENTS[selectedTab];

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
      <TabContent key={group.id} group={group} />
    </PageFrame>
  );
}

export function GroupScreen(): ReactElement {
  return <GroupGuard>{(group) => <GroupTabs group={group} />}</GroupGuard>;
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: GUTTER, paddingBottom: space.x2 } });
