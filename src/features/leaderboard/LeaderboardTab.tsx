import type { Group } from '@wayfellow/core/contracts/groups';
import type { BoardPeriod } from '@wayfellow/core/contracts/scores';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { CapsuleToggle } from '@/components/CapsuleToggle';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Flex';
import { QueryView } from '@/components/QueryView';
import { selectGroup } from '@/store/selectedGroupStore';
import { GUTTER, space } from '@/theme';
import { BoardList } from './BoardList';
import { BOARD_PERIODS, useLeaderboard } from './queries';

function NoChampionshipState({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('leaderboard');

  function openSeasonTab(): void {
    selectGroup(group.id);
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
export function LeaderboardTab({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('leaderboard');
  const [period, setPeriod] = useState<BoardPeriod>('today');
  const query = useLeaderboard(group.id, period);
  return (
    <Column fills gap={space.x2}>
      <View style={styles.toggle}>
        <CapsuleToggle<BoardPeriod>
          label={t('periodLabel')}
          options={BOARD_PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      </View>
      <QueryView query={query}>
        {(rows) =>
          rows.length === 0 ? (
            <NoChampionshipState group={group} />
          ) : (
            <BoardList key={period} group={group} period={period} rows={rows} />
          )
        }
      </QueryView>
    </Column>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'center', width: 240 },
  emptyState: { flexGrow: 1, paddingHorizontal: GUTTER },
});
