import { useMutation } from '@tanstack/react-query';
import { countCodePoints } from '@wayfellow/core/contracts/common';
import { MAX_MESSAGE_LENGTH, type Message } from '@wayfellow/core/contracts/feed';
import { hasVisibleText } from '@wayfellow/core/messageText';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { useStore } from 'zustand';
import { getDraft, setDraft } from '@/client/localStores';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { GradientFill } from '@/components/GradientFill';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Tappable } from '@/components/Tappable';
import { useAccount } from '@/hooks/appContext';
import { showErrorToast } from '@/store/toastStore';
import { fontFamilies, GUTTER, getInputColorProps, radii, space, usePalette } from '@/theme';
import { Quote } from '../messages/Quote';
import { MentionSuggestions } from './MentionSuggestions';
import { PostSheet } from './PostSheet';

const CONTROL_HEIGHT = 48;

interface ComposerProps {
  groupId: string;
  /** The message that the next one answers. */
  replyTarget: Message | undefined;
  onEndReply(): void;
}

export function Composer({ groupId, replyTarget, onEndReply }: ComposerProps): ReactElement {
  const { t } = useTranslation('feed');
  const account = useAccount();
  const palette = usePalette();
  const draft = useStore(account.drafts, () => getDraft(account, groupId, 'chat'));
  const [isFocused, setIsFocused] = useState(false);
  const [isWritingPost, setIsWritingPost] = useState(false);
  const length = countCodePoints(draft.trim());
  const excessLength = length - MAX_MESSAGE_LENGTH;
  const borderColor = isFocused ? palette.accent : palette.border;

  const inputRef = useRef<TextInput>(null);
  const replyToId = replyTarget?.id;

  useEffect(() => {
    if (replyToId) inputRef.current?.focus();
  }, [replyToId]);

  const submission = useMutation({
    async mutationFn(text: string) {
      await account.queue.enqueue('message', {
        groupId,
        kind: 'chat',
        body: text.trim(),
        photo: null,
        replyToId,
      });
      onEndReply();
      // Cleared only once the message is stored, and without what was typed meanwhile.
      setDraft(account, groupId, 'chat', getDraft(account, groupId, 'chat').replace(text, ''));
    },
    onError: showErrorToast,
  });

  return (
    <Column gap={space.x1} style={styles.composer}>
      {replyTarget && (
        <Row>
          <Column fills>
            <Quote
              quote={{ ...replyTarget, body: replyTarget.offensive ? null : replyTarget.body }}
            />
          </Column>
          <IconButton icon="close" label={t('quote.cancel')} isPlain onPress={onEndReply} />
        </Row>
      )}
      <MentionSuggestions
        groupId={groupId}
        draft={draft}
        onChange={(text) => setDraft(account, groupId, 'chat', text)}
      />
      {excessLength > 0 && (
        <AppText variant="note" tone="danger" role="alert" isCentered>
          {t('composer.tooLong', { count: excessLength })}
        </AppText>
      )}
      <Row gap={space.x2} align="flex-end">
        <Row
          fills
          align="flex-end"
          style={[styles.capsule, { backgroundColor: palette.panel, borderColor }]}
        >
          <TextInput
            ref={inputRef}
            multiline
            aria-label={t('composer.label')}
            placeholder={t('composer.label')}
            value={draft}
            onChangeText={(text) => setDraft(account, groupId, 'chat', text)}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            {...getInputColorProps(palette)}
            maxFontSizeMultiplier={1.6}
            style={[styles.input, { color: palette.textPrimary }]}
          />
          <IconButton
            icon="image-outline"
            tone="textMuted"
            label={t('post.title')}
            isPlain
            onPress={() => setIsWritingPost(true)}
          />
        </Row>
        <Tappable
          aria-label={t('composer.send')}
          disabled={!hasVisibleText(draft) || excessLength > 0 || submission.isPending}
          onPress={() => submission.mutate(draft)}
        >
          <GradientFill style={styles.sendButton}>
            <Icon name="arrow-up" tone="onAccent" size={22} />
          </GradientFill>
        </Tappable>
      </Row>
      {isWritingPost && <PostSheet groupId={groupId} onClose={() => setIsWritingPost(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: GUTTER, paddingTop: space.x2, paddingBottom: space.x3 },
  capsule: { borderRadius: CONTROL_HEIGHT / 2, borderWidth: 1, padding: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    maxHeight: 132,
    paddingLeft: space.x4,
    paddingTop: 11,
    paddingBottom: 11,
    fontFamily: fontFamilies.regular,
    fontSize: 17,
    lineHeight: 22,
  },
  sendButton: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    borderRadius: radii.capsule,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
