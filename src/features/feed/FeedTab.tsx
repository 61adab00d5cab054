import { useMutation } from '@tanstack/react-query';
import type { Message } from '@wayfellow/core/contracts/feed';
import type { Group } from '@wayfellow/core/contracts/groups';
import type { IsoDate } from '@wayfellow/core/dates';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Column } from '@/components/Flex';
import { QueryView } from '@/components/QueryView';
import { useAccount } from '@/hooks/appContext';
import { useMembers } from '@/hooks/queries';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { toLocalDate } from '@/lib/format';
import type { SafetyAction } from '@/lib/safetyAction';
import { Composer } from './composer/Composer';
import { EmptyFeed } from './EmptyFeed';
import { useFeedWrites } from './feedHooks';
import { applyCurrentNames, buildFeedRows } from './feedRows';
import { collapseHighlights } from './highlights/collapseHighlights';
import type { OpenOverlay, OverlayName } from './messages/messageDetails';
import { MessageList } from './messages/MessageList';
import { MessageOverlay } from './overlays/MessageOverlay';
import { PinnedBar } from './PinnedBar';
import { useReadingPosition } from './useReadingPosition';

interface FeedTabProps {
  group: Group;
  onSafetyAction(action: SafetyAction): void;
}

/** A group's Feed tab. It fills the space under the group's header and scrolls itself. */
export function FeedTab({ group, onSafetyAction }: FeedTabProps): ReactElement {
  const insets = useSafeAreaInsets();
  const position = useReadingPosition(group.id, useIsScreenVisible());
  const feed = useAccount().feeds.getFeed(group.id);
  const { messages, updatedAt, cursor, error } = useStore(feed.store);
  const writes = useFeedWrites((groupId) => groupId === group.id);
  const members = useMembers(group.id).data;
  const [expandedDates, setExpandedDates] = useState<IsoDate[]>([]);
  const rows = useMemo(
    () =>
      collapseHighlights(
        buildFeedRows(applyCurrentNames(messages, members), writes),
        expandedDates,
      ),
    [messages, members, writes, expandedDates],
  );
  const { mutate: syncFeed, isPending: isSyncing } = useMutation({ mutationFn: () => feed.sync() });
  const [overlay, setOverlay] = useState<{ name: OverlayName; message: Message } | null>(null);
  const [replyToId, setReplyToId] = useState<string>();
  const replyTarget = messages.find(
    ({ id, hidden, erased }) => id === replyToId && !hidden && !erased,
  );
  const overlayRow = overlay && rows.find((row) => row.id === overlay.message.id);

  const openOverlay = useCallback<OpenOverlay>((name, message) => {
    Keyboard.dismiss();
    if (name === 'collapsedHighlights')
      setExpandedDates((dates) => [...dates, toLocalDate(message.createdAt)]);
    else setOverlay({ name, message });
  }, []);

  const feedQuery = {
    data: updatedAt === null && rows.length === 0 ? undefined : rows,
    dataUpdatedAt: updatedAt ?? 0,
    error,
    isFetched: cursor !== null,
    isFetching: isSyncing,
    refetch: () => syncFeed(),
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <Column fills>
        <PinnedBar groupId={group.id} />
        <QueryView query={feedQuery}>
          {() =>
            rows.length === 0 ? (
              <EmptyFeed groupId={group.id} />
            ) : (
              <MessageList
                key={position.firstUnreadId}
                groupId={group.id}
                rows={rows}
                position={position}
                onOpenOverlay={openOverlay}
              />
            )
          }
        </QueryView>
      </Column>
      <Column style={{ paddingBottom: insets.bottom }}>
        <Composer
          groupId={group.id}
          replyTarget={replyTarget}
          onEndReply={() => setReplyToId(undefined)}
        />
      </Column>
      {overlay && (
        <MessageOverlay
          name={overlay.name}
          message={messages.find(({ id }) => id === overlay.message.id) ?? overlay.message}
          queuedEmoji={overlayRow?.type === 'message' ? overlayRow.data.queuedEmoji : undefined}
          onOpenOverlay={openOverlay}
          onSafetyAction={onSafetyAction}
          onReply={() => setReplyToId(overlay.message.id)}
          onClose={() => setOverlay(null)}
        />
      )}
    </KeyboardAvoidingView>
  );
}
