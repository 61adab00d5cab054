import { useRecyclingState } from '@shopify/flash-list';
import type { Message } from '@wayfellow/core/contracts/feed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiImage } from '@/components/ApiImage';
import { AppText } from '@/components/AppText';
import { playTapHaptic, Tappable } from '@/components/Tappable';
import { formatTime } from '@/lib/format';
import { Bubble, BubbleText, getPhotoStyle } from './Bubble';
import { getAuthorName, type OpenOverlay } from './messageDetails';
import { MessageText } from './MessageText';
import { Quote } from './Quote';

interface MessageBubbleProps {
  message: Message;
  isOwn: boolean;
  onOpenOverlay: OpenOverlay;
}

export function MessageBubble({ message, isOwn, onOpenOverlay }: MessageBubbleProps): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [message.id]);
  const name = isOwn ? t('common:you') : getAuthorName(message);
  const time = formatTime(message.createdAt);
  const variant = isOwn ? 'own' : 'other';

  function handleLongPress(): void {
    playTapHaptic();
    onOpenOverlay('menu', message);
  }

  if (message.offensive && !isOwn && !isRevealed) {
    const notice = (
      <AppText variant="small" tone="textMuted">
        {t('message.folded')}{' '}
        <AppText variant="smallStrong" tone="accent">
          {t('message.show')}
        </AppText>
      </AppText>
    );
    return (
      <Bubble variant="other">
        <Tappable onPress={() => setIsRevealed(true)} onLongPress={handleLongPress}>
          <BubbleText variant="other" body={notice} status={time} />
        </Tappable>
      </Bubble>
    );
  }

  return (
    <Bubble variant={variant} isPost={message.kind === 'post'}>
      {message.replyTo && <Quote quote={message.replyTo} isOnAccent={isOwn} />}
      {message.imageUrl !== null && (
        <Tappable onPress={() => onOpenOverlay('photo', message)} onLongPress={handleLongPress}>
          <ApiImage
            path={message.imageUrl}
            alt={t('message.photo', { name: getAuthorName(message) })}
            style={getPhotoStyle(message.imageAspectRatio ?? 1)}
          />
        </Tappable>
      )}
      <Tappable
        aria-label={t('message.label', { name, time, body: message.body })}
        accessibilityHint={t('message.hint')}
        onPress={() => onOpenOverlay('menu', message)}
        onLongPress={handleLongPress}
      >
        <BubbleText variant={variant} body={<MessageText message={message} />} status={time} />
      </Tappable>
    </Bubble>
  );
}
