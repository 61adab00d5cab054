import { FlashList } from '@shopify/flash-list';
import type { Group } from '@wayfellow/core/contracts/groups';
import type { BoardPeriod, LeaderboardRow } from '@wayfellow/core/contracts/scores';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StandingRow } from '@/components/StandingRow';
import { useMembers } from '@/features/groups/queries';
import { CheerButton } from '@/features/motivation/CheerButton';
import { useAccount } from '@/lib/appContext';
import { GUTTER, MIN_TOUCH_SIZE, space, usePalette } from '@/theme';
import { BoardFooter } from './BoardFooter';
import { BoardHeader } from './BoardHeader';

interface BoardListProps {
  group: Group;
  period: BoardPeriod;
  rows: readonly LeaderboardRow[];
}

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 80, minimumViewTime: 0 };
const PINNED_ROW_CLEARANCE = 80;
// Off-screen rows are most of the cost of opening a long board.
const DRAW_DISTANCE = 120;

function BoardRow({ group, row }: { group: Group; row: LeaderboardRow }): ReactElement {
  const isViewer = row.userId === useAccount().userId;
  // A finished championship still lists those who have left since.
  const hasLeft = useMembers(group.id).data?.every((member) => member.userId !== row.userId);
  return (
    <StandingRow row={row} isViewer={isViewer}>
      {group.memberCount > 1 && (
        <View style={styles.cheerSlot}>
          {!isViewer && !hasLeft && (
            // FlashList recycles rows, and the button's state belongs to one member.
            <CheerButton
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
export function BoardList({ group, period, rows }: BoardListProps): ReactElement {
  const { userId } = useAccount();
  const palette = usePalette();
  const pinnedRowColors = { backgroundColor: palette.raisedPanel, borderColor: palette.border };
  const bottomInset = Math.max(useSafeAreaInsets().bottom, space.x2);
  const [visibleIndexes, setVisibleIndexes] = useState<(number | null)[]>();
  const viewerIndex = rows.findIndex((row) => row.userId === userId);
  const pinnedRow = visibleIndexes?.includes(viewerIndex) === false ? rows[viewerIndex] : undefined;

  // Memoised, because scrolling changes `visibleIndexes` and must not render every row again.
  const list = useMemo(
    () => (
      <FlashList
        data={rows}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={(row) => row.userId}
        renderItem={({ item }) => <BoardRow group={group} row={item} />}
        ListHeaderComponent={<BoardHeader groupId={group.id} period={period} rows={rows} />}
        ListFooterComponent={<BoardFooter group={group} />}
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
    [bottomInset, group, period, rows],
  );

  return (
    <View style={styles.container}>
      {list}
      {pinnedRow && (
        <View style={[styles.pinnedRow, pinnedRowColors, { paddingBottom: bottomInset }]}>
          <BoardRow group={group} row={pinnedRow} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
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
