import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useStore } from 'zustand';
import { getLaterInstant } from '@/client/feed/feedState';
import { markAsRead } from '@/client/feed/readMarkers';
import { getUnreadState } from '@/client/feed/unreadState';
import { Button } from '@/components/Button';
import { Column } from '@/components/Flex';
import { useAccount } from '@/hooks/appContext';
import { showErrorToast } from '@/store/toastStore';
import { MIN_TOUCH_SIZE, space, usePalette } from '@/theme';
import { useUnreadCount } from '../feedHooks';
import type { FeedRow } from '../feedRows';
import { WriteRow } from '../outbox/WriteRow';
import type { ReadingPosition } from '../useReadingPosition';
import type { OpenOverlay } from './messageDetails';
import { MessageRow } from './MessageRow';

/** As a share of the list's height. */
const BOTTOM_THRESHOLD = 0.25;

const CHAT_SCROLL_BEHAVIOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: BOTTOM_THRESHOLD,
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  groupId: string;
  rows: FeedRow[];
  /** The list opens at `firstUnreadId` when it mounts. */
  position: ReadingPosition;
  onOpenOverlay: OpenOverlay;
}

function isNearBottom({
  contentOffset,
  contentSize,
  layoutMeasurement,
}: NativeScrollEvent): boolean {
  const distance = contentSize.height - layoutMeasurement.height - contentOffset.y;
  return distance <= layoutMeasurement.height * BOTTOM_THRESHOLD;
}

function getRowId(row: FeedRow): string {
  return row.id;
}

function getRowType(row: FeedRow): string {
  return row.type === 'message' ? row.data.message.kind : row.type;
}

/** The row with the "New" marker, at which the list mounts. */
interface Anchor {
  rowId: string | undefined;
  index: number | undefined;
  listKey: number;
}

function createAnchor(rows: FeedRow[], rowId: string | undefined, listKey = 0): Anchor {
  const index = rows.findIndex(({ id }) => id === rowId);
  return { rowId, index: index === -1 ? undefined : index, listKey };
}

export function MessageList({
  groupId,
  rows,
  position: { firstUnreadId, canMarkAsRead },
  onOpenOverlay,
}: MessageListProps): ReactElement {
  const { t } = useTranslation('feed');
  const account = useAccount();
  const feed = account.feeds.getFeed(groupId);
  const hasOlder = useStore(feed.store, (state) => state.hasOlder);
  const olderPage = useMutation({ mutationFn: feed.loadOlder });
  const unreadCount = useUnreadCount(groupId);
  const [previousUnreadCount, setPreviousUnreadCount] = useState(unreadCount);
  const [anchor, setAnchor] = useState(() => createAnchor(rows, firstUnreadId));
  const [seenUpTo, setSeenUpTo] = useState<string>();
  // Undefined until the first rows are on screen.
  const [isAtBottom, setIsAtBottom] = useState<boolean>();
  const palette = usePalette();
  const listRef = useRef<FlashListRef<FeedRow>>(null);
  const lastRow = rows.at(-1);
  const newestWriteId = lastRow?.type === 'write' ? lastRow.id : undefined;
  // A write that was already queued must not scroll the list past unread messages.
  const [ignoredWriteId] = useState(firstUnreadId && newestWriteId);

  if (unreadCount !== previousUnreadCount) {
    setPreviousUnreadCount(unreadCount);
    const { firstMessageId } = getUnreadState(account, groupId);
    // At the bottom, the list would scroll past a whole batch and so mark it as read.
    if (firstMessageId && unreadCount > previousUnreadCount + 1 && isAtBottom !== false) {
      setAnchor(createAnchor(rows, firstMessageId, anchor.listKey + 1));
      setIsAtBottom(undefined);
      setSeenUpTo(undefined);
    }
  }

  useEffect(() => {
    if (canMarkAsRead && seenUpTo) markAsRead(account, groupId, seenUpTo);
  }, [account, groupId, canMarkAsRead, seenUpTo]);

  function handleViewableRows(viewableRows: FeedRow[]): void {
    if (viewableRows.length === 0) return;
    const isLastRowViewable = viewableRows.some(({ id }) => id === lastRow?.id);
    // Above the end of the list, the lowest viewable row is cut off or behind the jump button.
    const seenRows = isLastRowViewable ? viewableRows : viewableRows.slice(0, -1);
    setSeenUpTo(
      seenRows
        .map((row) => (row.type === 'message' ? row.data.message.createdAt : ''))
        .reduce(getLaterInstant, ''),
    );
    setIsAtBottom((wasAtBottom) => wasAtBottom ?? isLastRowViewable);
  }

  useEffect(() => {
    if (newestWriteId && newestWriteId !== ignoredWriteId)
      listRef.current?.scrollToEnd({ animated: false });
  }, [newestWriteId, ignoredWriteId]);

  const renderRow = useCallback<ListRenderItem<FeedRow>>(
    ({ item: row }) =>
      row.type === 'write' ? (
        <WriteRow write={row.write} />
      ) : (
        <MessageRow
          {...row.data}
          startsRun={row.data.startsRun || row.id === anchor.rowId}
          isFirstUnread={row.id === anchor.rowId}
          onOpenOverlay={onOpenOverlay}
        />
      ),
    [anchor.rowId, onOpenOverlay],
  );

  return (
    <Column fills>
      <FlashList
        key={anchor.listKey}
        ref={listRef}
        role="log"
        aria-label={t('listLabel')}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowId}
        getItemType={getRowType}
        maintainVisibleContentPosition={CHAT_SCROLL_BEHAVIOR}
        initialScrollIndex={anchor.index}
        onViewableItemsChanged={({ viewableItems }) =>
          handleViewableRows(viewableItems.map(({ item }) => item))
        }
        onScroll={({ nativeEvent }) => setIsAtBottom(isNearBottom(nativeEvent))}
        onStartReached={() => olderPage.mutate()}
        onStartReachedThreshold={1}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            {hasOlder && (
              <Button
                label={t('earlier')}
                variant="plain"
                isCompact
                isBusy={olderPage.isPending}
                onPress={() => olderPage.mutate(undefined, { onError: showErrorToast })}
              />
            )}
          </View>
        }
      />
      {isAtBottom === false && (
        <Button
          label={unreadCount > 0 ? t('newMessages', { count: unreadCount }) : t('jumpToLatest')}
          icon="arrow-down"
          isCompact
          onPress={() => listRef.current?.scrollToEnd({ animated: false })}
          style={[styles.jumpButton, { borderColor: palette.page }]}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.x2 },
  // The same height with and without its button, so that reaching the first message moves nothing.
  header: { minHeight: MIN_TOUCH_SIZE },
  // The border separates it from the viewer's bubbles, which have the same gradient.
  jumpButton: { position: 'absolute', bottom: space.x2, alignSelf: 'center', borderWidth: 3 },
});
