import type { Message, Reaction } from '@wayfellow/core/contracts/feed';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Flex';
import { MenuGroup, MenuLink } from '@/components/Menu';
import { Sheet } from '@/components/Sheet';
import { Tappable } from '@/components/Tappable';
import { useAccount } from '@/hooks/appContext';
import type { SafetyAction } from '@/lib/safetyAction';
import { showErrorToast } from '@/store/toastStore';
import { getTint, radii, usePalette } from '@/theme';
import { copyText } from '../copyText';
import { describeHighlight, getHighlightPath } from '../highlights/highlightDetails';
import { getAuthorName, type OpenOverlay } from '../messages/messageDetails';
import { listWebLinks } from '../messages/MessageText';
import { PinButton } from '../PinButton';

const REACTION_EMOJIS = ['👍', '❤️', '👏', '🔥', '😂', '💪'];

interface MessageMenuProps {
  message: Message;
  reactions: Reaction[];
  onOpenOverlay: OpenOverlay;
  onSafetyAction(action: SafetyAction): void;
  onReply(): void;
  onClose(): void;
}

export function MessageMenu({
  message,
  reactions,
  onOpenOverlay,
  onSafetyAction,
  onReply,
  onClose,
}: MessageMenuProps): ReactElement {
  const { t } = useTranslation('feed');
  const { userId, queue } = useAccount();
  const palette = usePalette();
  const { authorId, highlight } = message;
  const highlightPath = highlight && getHighlightPath(highlight, message.groupId);
  const displayName = getAuthorName(message);
  const isOwn = authorId === userId;
  const authorTitle = isOwn ? t('menu.ownTitle') : displayName;
  const ownEmoji = reactions.find((reaction) => reaction.userId === userId)?.emoji;
  const selectedStyle = {
    backgroundColor: getTint(palette.accent),
    borderColor: palette.accent,
    borderWidth: 2,
  };

  function toggleReaction(emoji: string): void {
    const target = { groupId: message.groupId, messageId: message.id };
    queue
      .enqueue('reaction', { ...target, emoji: emoji === ownEmoji ? null : emoji })
      .catch(showErrorToast);
    onClose();
  }

  function startSafetyAction(action: SafetyAction): void {
    onClose();
    onSafetyAction(action);
  }

  function copyBody(): void {
    void copyText(message.body);
    onClose();
  }

  return (
    <Sheet title={highlight ? t('highlights.title') : authorTitle} onClose={onClose}>
      {!message.offensive && (
        <AppText variant="small" tone="textMuted" numberOfLines={2}>
          {highlight ? describeHighlight(highlight, message.authorName, isOwn) : message.body}
        </AppText>
      )}
      <Row justify="space-between" gap={2}>
        {REACTION_EMOJIS.map((emoji) => (
          <Tappable
            key={emoji}
            role="checkbox"
            aria-checked={emoji === ownEmoji}
            aria-label={t('reactions.react', { emoji })}
            onPress={() => toggleReaction(emoji)}
            style={[
              styles.emoji,
              emoji === ownEmoji ? selectedStyle : { backgroundColor: palette.fill },
            ]}
          >
            <AppText variant="heading" allowFontScaling={false}>
              {emoji}
            </AppText>
          </Tappable>
        ))}
      </Row>
      <MenuGroup>
        <MenuLink
          icon="arrow-undo"
          label={t('menu.reply')}
          onPress={() => {
            onReply();
            onClose();
          }}
        />
        {/* A screen reader reads a bubble as one element, and cannot reach the links inside it. */}
        {!message.offensive &&
          listWebLinks(message.body).map(({ start, value, href }) => (
            <MenuLink
              key={start}
              icon="open"
              label={value}
              onPress={() => openURL(href).catch(showErrorToast)}
            />
          ))}
        {message.body !== '' && <MenuLink icon="copy" label={t('menu.copy')} onPress={copyBody} />}
        {highlightPath && (
          <MenuLink
            icon="open"
            label={t('highlights.open')}
            onPress={() => {
              onClose();
              router.navigate(highlightPath);
            }}
          />
        )}
        {isOwn && (
          <MenuLink
            icon="trash"
            tone="danger"
            label={t('menu.delete')}
            onPress={() => onOpenOverlay('delete', message)}
          />
        )}
        {!isOwn && !highlight && (
          <MenuLink
            icon="flag"
            label={t('menu.report')}
            onPress={() =>
              startSafetyAction({
                type: 'report',
                userId: authorId,
                displayName,
                messageId: message.id,
              })
            }
          />
        )}
        {!isOwn && !highlight && authorId !== null && (
          <MenuLink
            icon="ban"
            tone="danger"
            label={t('menu.block')}
            onPress={() => startSafetyAction({ type: 'block', userId: authorId, displayName })}
          />
        )}
      </MenuGroup>
      <PinButton message={message} onDone={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  emoji: {
    flex: 1,
    maxWidth: 52,
    aspectRatio: 1,
    alignItems: 'center',
    borderRadius: radii.capsule,
  },
});
