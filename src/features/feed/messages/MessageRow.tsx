import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Column, Row } from '@/components/Flex';
import { Icon, IconTile } from '@/components/Icon';
import { useAccount } from '@/hooks/appContext';
import { toLocalDate } from '@/lib/format';
import { GUTTER, space } from '@/theme';
import type { MessageRowData } from '../feedRows';
import { HighlightCard } from '../highlights/HighlightCard';
import { describeHighlight } from '../highlights/highlightDetails';
import { DayDivider, Divider } from './Dividers';
import { MessageBubble } from './MessageBubble';
import { getAuthorName, useReactions, type OpenOverlay } from './messageDetails';
import { ReactionSummary } from './ReactionSummary';

const AVATAR_SIZE = 32;

interface MessageRowProps extends MessageRowData {
  isFirstUnread: boolean;
  onOpenOverlay: OpenOverlay;
}

function HiddenNotice(): ReactElement {
  const { t } = useTranslation('feed');
  return (
    <Row gap={space.x2} justify="center" style={styles.runStart}>
      <Icon name="eye-off-outline" tone="textMuted" size={15} />
      <AppText variant="note" tone="textMuted" style={styles.notice}>
        {t('message.hidden')}
      </AppText>
    </Row>
  );
}

function VisibleMessage(props: MessageRowProps): ReactElement {
  const { message, startsRun, onOpenOverlay } = props;
  const reactions = useReactions(props);
  const isOwn = message.authorId === useAccount().userId;
  const authorName = getAuthorName(message);
  const reactionSummary = reactions.length > 0 && (
    <ReactionSummary
      reactions={reactions}
      isPending={props.queuedEmoji !== undefined}
      onPress={() => onOpenOverlay('reactions', message)}
    />
  );

  if (message.highlight) {
    return (
      <>
        <HighlightCard
          type={message.highlight.type}
          text={describeHighlight(message.highlight, message.authorName, isOwn)}
          onPress={() => onOpenOverlay('menu', message)}
        />
        {reactionSummary}
      </>
    );
  }

  const avatar = message.authorId ? (
    <Avatar id={message.authorId} name={authorName} size={AVATAR_SIZE} />
  ) : (
    <IconTile name="person" tone="textFaint" size={AVATAR_SIZE} />
  );

  return (
    <Row
      align="flex-start"
      gap={space.x2}
      style={[
        startsRun ? styles.runStart : styles.runContinuation,
        isOwn ? styles.own : styles.other,
      ]}
    >
      {!isOwn && <View style={styles.avatar}>{startsRun && avatar}</View>}
      <Column fills align={isOwn ? 'flex-end' : 'flex-start'}>
        {!isOwn && startsRun && (
          <AppText variant="noteStrong" tone="textMuted" numberOfLines={1} style={styles.name}>
            {authorName}
          </AppText>
        )}
        <MessageBubble message={message} isOwn={isOwn} onOpenOverlay={onOpenOverlay} />
        {reactionSummary}
      </Column>
    </Row>
  );
}

function RowContent(props: MessageRowProps): ReactElement {
  const { t } = useTranslation('feed');
  const { message, collapsedCount, onOpenOverlay } = props;
  if (collapsedCount) {
    return (
      <HighlightCard
        text={t('highlights.more', { count: collapsedCount })}
        onPress={() => onOpenOverlay('collapsedHighlights', message)}
      />
    );
  }
  return message.hidden ? <HiddenNotice /> : <VisibleMessage {...props} />;
}

/** Dividers belong to the row below them, so that loading history never moves a list item. */
export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactElement {
  const { message, startsDay, isFirstUnread } = props;
  return (
    <View style={styles.row}>
      {startsDay && <DayDivider date={toLocalDate(message.createdAt)} isUnread={isFirstUnread} />}
      {!startsDay && isFirstUnread && <Divider isUnread />}
      <RowContent {...props} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER },
  runStart: { paddingTop: space.x3 },
  runContinuation: { paddingTop: space.x1 },
  own: { paddingLeft: space.x8 },
  other: { paddingRight: space.x4 },
  avatar: { width: AVATAR_SIZE },
  name: { marginBottom: space.x1, marginLeft: 2 },
  notice: { flexShrink: 1 },
});
