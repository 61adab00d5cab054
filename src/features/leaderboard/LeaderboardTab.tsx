import type { Group } from '@wayfellow/core/contracts/groups';
import type { LeaderboardPeriod, LeaderboardRow } from '@wayfellow/core/contracts/scores';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { selectGroup, type SortKey } from '@/client/localStores';
import { Button } from '@/components/Button';
import { CapsuleToggle } from '@/components/CapsuleToggle';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Flex';
import { QueryView } from '@/components/QueryView';
import { useAccount } from '@/hooks/appContext';
import { useLeaderboard } from '@/hooks/queries';
import type { SafetyAction } from '@/lib/safetyAction';
import { LEADERBOARD_PERIODS } from '@/queries/scores';
import { GUTTER, space } from '@/theme';
import { LeaderboardList, type LeaderboardSlots } from './LeaderboardList';
import { MemberSheet } from './MemberSheet';

function NoChampionshipState({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('leaderboard');

  const account = useAccount();

  function openSeasonTab(): void {
    selectGroup(account, group.id);
    router.dismissTo('/season');
  }

  return (
    <ScrollView contentContainerStyle={styles.emptyState}>
      <EmptyState
        icon="trophy"
        title={t('noSeason.title')}
        message={t(`noSeason.${group.role}Message`)}
      >
        <Button label={t('noSeason.action')} variant="tinted" onPress={openSeasonTab} />
      </EmptyState>
    </ScrollView>
  );
}

/** A group's Leaderboard tab. It fills the space under the group's header and scrolls itself. */
export function LeaderboardTab({
  group,
  slots,
  onSafetyAction,
}: {
  group: Group;
  slots: LeaderboardSlots;
  onSafetyAction(action: SafetyAction): void;
}): ReactElement {
  const { t } = useTranslation('leaderboard');
  const params = useLocalSearchParams<{ period?: string }>();
  const [period, setPeriod] = useState(
    LEADERBOARD_PERIODS.find((name) => name === params.period) ?? 'today',
  );
  const [member, setMember] = useState<LeaderboardRow | null>(null);
  const { leaderboardSort } = useAccount();
  const { sortKey } = useStore(leaderboardSort);
  const setSortKey = useCallback(
    (newKey: SortKey) => leaderboardSort.setState({ sortKey: newKey }),
    [leaderboardSort],
  );
  const query = useLeaderboard(group.id, period);
  return (
    <Column fills gap={space.x2}>
      <View style={styles.toggle}>
        <CapsuleToggle<LeaderboardPeriod>
          label={t('periodLabel')}
          options={LEADERBOARD_PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      </View>
      <QueryView query={query}>
        {(rows) =>
          rows.length === 0 ? (
            <NoChampionshipState group={group} />
          ) : (
            <LeaderboardList
              key={period}
              group={group}
              slots={slots}
              period={period}
              rows={rows}
              sortKey={sortKey}
              onSort={setSortKey}
              onSelect={setMember}
            />
          )
        }
      </QueryView>
      {member && (
        <MemberSheet
          groupId={group.id}
          member={query.data?.find(({ userId }) => userId === member.userId) ?? member}
          period={period}
          onSafetyAction={onSafetyAction}
          onClose={() => setMember(null)}
          cheerButton={
            <slots.RowAction
              groupId={group.id}
              userId={member.userId}
              displayName={member.displayName}
            />
          }
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'center', width: 240 },
  emptyState: { flexGrow: 1, paddingHorizontal: GUTTER },
});
