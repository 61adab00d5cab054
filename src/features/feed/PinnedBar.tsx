import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiImage } from '@/components/ApiImage';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Tappable } from '@/components/Tappable';
import { usePinnedMessage } from '@/hooks/queries';
import { getTint, GUTTER, space, usePalette } from '@/theme';
import { getPhotoStyle } from './messages/Bubble';
import { getAuthorName } from './messages/messageDetails';
import { MessageText } from './messages/MessageText';
import { PinButton } from './PinButton';

/** The owner's pinned message, on one line until it is tapped. */
export function PinnedBar({ groupId }: { groupId: string }): ReactElement | null {
  const { t } = useTranslation('feed');
  const palette = usePalette();
  const message = usePinnedMessage(groupId);
  const [isOpen, setIsOpen] = useState(false);
  if (!message) return null;
  const preview = message.offensive ? t('message.folded') : message.body || t('quote.photo');

  return (
    <>
      <Tappable
        aria-label={`${t('pin.label')}: ${preview}`}
        onPress={() => setIsOpen(true)}
        style={{ backgroundColor: getTint(palette.accent), paddingHorizontal: GUTTER }}
      >
        <Row gap={space.x2}>
          <Icon name="pin" tone="accent" size={16} />
          <AppText variant="noteStrong" numberOfLines={1} style={{ flexShrink: 1 }}>
            {preview}
          </AppText>
        </Row>
      </Tappable>
      {isOpen && (
        <Sheet title={t('pin.label')} onClose={() => setIsOpen(false)}>
          <AppText variant="noteStrong" tone="textMuted">
            {getAuthorName(message)}
          </AppText>
          {message.imageUrl !== null && (
            <ApiImage
              path={message.imageUrl}
              alt={t('message.photo', { name: getAuthorName(message) })}
              style={getPhotoStyle(message.imageAspectRatio ?? 1)}
            />
          )}
          <AppText>
            <MessageText message={message} />
          </AppText>
          <PinButton message={message} onDone={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
