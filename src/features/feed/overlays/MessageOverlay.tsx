import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useAccount } from '@/hooks/appContext';
import type { SafetyAction } from '@/lib/safetyAction';
import type { MessageRowData } from '../feedRows';
import {
  getAuthorName,
  useReactions,
  type OpenOverlay,
  type OverlayName,
} from '../messages/messageDetails';
import { MessageMenu } from './MessageMenu';
import { PhotoViewer } from './PhotoViewer';
import { ReactionsSheet } from './ReactionsSheet';

interface MessageOverlayProps extends Pick<MessageRowData, 'message' | 'queuedEmoji'> {
  name: OverlayName;
  onOpenOverlay: OpenOverlay;
  onSafetyAction(action: SafetyAction): void;
  onReply(): void;
  onClose(): void;
}

/** The sheet or viewer that is open for one message. */
export function MessageOverlay(props: MessageOverlayProps): ReactElement | null {
  const { name, message, onOpenOverlay, onSafetyAction, onClose } = props;
  const { id, groupId, imageUrl } = message;
  const { t } = useTranslation('feed');
  const feed = useAccount().feeds.getFeed(groupId);
  const reactions = useReactions(props);
  const authorName = getAuthorName(message);
  const isObsolete = message.hidden || message.erased;

  useEffect(() => {
    if (isObsolete) onClose();
  }, [isObsolete, onClose]);

  switch (name) {
    case 'menu':
      return (
        <MessageMenu
          message={message}
          reactions={reactions}
          onOpenOverlay={onOpenOverlay}
          onSafetyAction={onSafetyAction}
          onReply={props.onReply}
          onClose={onClose}
        />
      );
    case 'reactions':
      return <ReactionsSheet reactions={reactions} onClose={onClose} />;
    case 'photo':
      return imageUrl === null ? null : (
        <PhotoViewer
          imageUrl={imageUrl}
          alt={t('message.photo', { name: authorName })}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <ConfirmSheet
          title={t('menu.deleteTitle')}
          message={t('menu.deleteMessage')}
          confirmLabel={t('menu.delete')}
          isDestructive
          onConfirm={() => feed.deleteMessage(id)}
          onClose={onClose}
        />
      );
  }
}
