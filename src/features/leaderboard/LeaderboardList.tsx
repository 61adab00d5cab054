import { FlashList } from '@shopify/flash-list';
import type { Group } from '@wayfellow/core/contracts/groups';
import type { LeaderboardPeriod, LeaderboardRow } from '@wayfellow/core/contracts/scores';
import { useCallback, useMemo, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SortKey } from '@/client/localStores';
import { Button } from '@/components/Button';
import { StandingRow } from '@/components/StandingRow';
import { useAccount } from '@/hooks/appContext';
import { useMembers } from '@/hooks/queries';
import { GUTTER, MIN_TOUCH_SIZE, space, usePalette } from '@/theme';
import { LeaderboardFooter } from './LeaderboardFooter';
import { LeaderboardHeader } from './LeaderboardHeader';
import { listSortKeys, sortRows } from './sortRows';

/** Components of other features, which the screen supplies. */
export interface LeaderboardSlots {
  /** At the end of a current member's row. */
  RowAction: ComponentType<{ groupId: string; userId: string; displayName: string }>;
  /** Under the last row. */
  Links: ComponentType<{ group: Group }>;
}

interface ListRowProps {
  group: Group;
  slots: LeaderboardSlots;
  row: LeaderboardRow;
  hasLeft: boolean;
  sortKey: SortKey;
  onSelect(row: LeaderboardRow): void;
}

interface LeaderboardListProps extends Omit<ListRowProps, 'row' | 'hasLeft'> {
  period: LeaderboardPeriod;
  rows: readonly LeaderboardRow[];
  onSort(sortKey: SortKey): void;
}

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 80, minimumViewTime: 0 };
const PINNED_ROW_CLEARANCE = 80;
const DRAW_DISTANCE = 120;
/** More rows than any phone's screen holds. */
const MAX_VISIBLE_ROW_COUNT = 20;
/** By default FlashList fills its first screen two rows at a time, with a layout pass for each pair. */
const OVERRIDE_PROPS = { initialDrawBatchSize: MAX_VISIBLE_ROW_COUNT };

function ListRow({ group, slots, row, hasLeft, sortKey, onSelect }: ListRowProps): ReactElement {
  const isViewer = row.userId === useAccount().userId;
  return (
    <StandingRow
      row={row}
      isViewer={isViewer}
      showsGoal={sortKey === 'goal'}
      style={styles.row}
      onPress={hasLeft ? undefined : () => onSelect(row)}
    >
      {group.memberCount > 1 && (
        <View style={styles.cheerSlot}>
          {!isViewer && !hasLeft && (
            // FlashList recycles rows, and the button's state belongs to one member.
            <slots.RowAction
              key={row.userId}
              groupId={group.id}
              userId={row.userId}
              displayName={row.displayName}
            />
          )}
        </View>
      )}
    </StandingRow>
  );
}

/** The ranked list. The viewer's row is pinned to the bottom while it is scrolled out of view. */
export function LeaderboardList({
  group,
  slots,
  period,
  rows: rowsByPoints,
  sortKey: chosenSortKey,
  onSort,
  onSelect,
}: LeaderboardListProps): ReactElement {
  const { t } = useTranslation('leaderboard');
  const sortKeys = listSortKeys(rowsByPoints);
  const sortKey = sortKeys.includes(chosenSortKey) ? chosenSortKey : 'points';
  const nextSortKey = sortKeys[sortKeys.indexOf(sortKey) + 1] ?? 'points';
  const rows = useMemo(
    () =>
      sortRows(rowsByPoints, sortKey)
        // A season holds several weekly challenges, so the tag would explain nothing.
        .map((row) => (period === 'season' ? { ...row, hasWeeklyPoints: false } : row)),
    [rowsByPoints, sortKey, period],
  );
  const { userId } = useAccount();
  const palette = usePalette();
  const pinnedRowColors = { backgroundColor: palette.raisedPanel, borderColor: palette.border };
  const bottomInset = Math.max(useSafeAreaInsets().bottom, space.x2);
  const [visibleIndexes, setVisibleIndexes] = useState<(number | null)[]>();
  // What is off screen is most of the cost of opening a long list, so it waits for the first scroll.
  const [isScrolled, setIsScrolled] = useState(false);
  const viewerIndex = rows.findIndex((row) => row.userId === userId);
  const pinnedRow = visibleIndexes?.includes(viewerIndex) === false ? rows[viewerIndex] : undefined;

  const members = useMembers(group.id).data;

  const renderRow = useCallback(
    ({ item }: { item: LeaderboardRow }) => (
      <ListRow
        group={group}
        slots={slots}
        row={item}
        // A finished championship still lists those who have left since.
        hasLeft={members?.every((member) => member.userId !== item.userId) ?? false}
        sortKey={sortKey}
        onSelect={onSelect}
      />
    ),
    [group, slots, members, sortKey, onSelect],
  );

  // Memoised, because scrolling changes `visibleIndexes` and must not render every row again.
  const list = useMemo(
    () => (
      <FlashList
        data={rows}
        drawDistance={isScrolled ? DRAW_DISTANCE : 0}
        overrideProps={OVERRIDE_PROPS}
        onScroll={() => setIsScrolled(true)}
        keyExtractor={(row) => row.userId}
        renderItem={renderRow}
        ListHeaderComponent={
          <LeaderboardHeader groupId={group.id} period={period} rows={rowsByPoints}>
            <Button
              label={t(`sort.${sortKey}`)}
              icon="swap-vertical"
              variant="plain"
              isCompact
              onPress={() => onSort(nextSortKey)}
            />
          </LeaderboardHeader>
        }
        ListFooterComponent={
          isScrolled || rows.length <= MAX_VISIBLE_ROW_COUNT ? (
            <LeaderboardFooter sortKey={sortKey}>
              <slots.Links group={group} />
            </LeaderboardFooter>
          ) : null
        }
        // By default the scroll position follows a row whose rank changes.
        maintainVisibleContentPosition={{ disabled: true }}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems }) =>
          setVisibleIndexes(viewableItems.map(({ index }) => index))
        }
        contentContainerStyle={{
          paddingHorizontal: GUTTER,
          paddingBottom: bottomInset + PINNED_ROW_CLEARANCE,
        }}
      />
    ),
    [
      bottomInset,
      group,
      slots,
      period,
      rows,
      rowsByPoints,
      sortKey,
      nextSortKey,
      onSort,
      renderRow,
      isScrolled,
      t,
    ],
  );

  return (
    <View style={styles.container}>
      {list}
      {pinnedRow && (
        <View style={[styles.pinnedRow, pinnedRowColors, { paddingBottom: bottomInset }]}>
          {renderRow({ item: pinnedRow })}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // A row's own padding lines its content up with the gutter.
  row: { marginHorizontal: -space.x2 },
  cheerSlot: { minWidth: MIN_TOUCH_SIZE },
  pinnedRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopWidth: StyleSheet.hairlineWidth,
    paddingHorizontal: GUTTER,
    paddingTop: space.x2,
  },
});
