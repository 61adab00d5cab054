import { feedRoutes } from '@wayfellow/core/contracts/feed';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { BlockSheet } from '@/features/safety/BlockSheet';
import { ReportSheet } from '@/features/safety/ReportSheet';
import { useAccount } from '@/lib/appContext';
import type { MessageRowData } from '../feedRows';
import { useFeedSync } from '../FeedSyncProvider';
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
  onClose(): void;
}

/** The sheet or viewer that is open for one message. */
export function MessageOverlay(props: MessageOverlayProps): ReactElement | null {
  const { name, message, onOpenOverlay, onClose } = props;
  const { id, groupId, authorId, imageUrl } = message;
  const { t } = useTranslation('feed');
  const { api } = useAccount();
  const feed = useFeedSync().getFeed(groupId);
  const reactions = useReactions(props);
  const authorName = getAuthorName(message);
  // A report or a block stays open: it may hold a typed note, or be what hid the message.
  const isObsolete = (message.hidden || message.erased) && name !== 'report' && name !== 'block';

  useEffect(() => {
    if (isObsolete) onClose();
  }, [isObsolete, onClose]);

  async function deleteMessage(): Promise<void> {
    await feed.applyMessage(await api.call(feedRoutes.deleteMessage, { params: { id } }));
  }

  switch (name) {
    case 'menu':
      return (
        <MessageMenu
          message={message}
          reactions={reactions}
          onOpenOverlay={onOpenOverlay}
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
          onConfirm={deleteMessage}
          onClose={onClose}
        />
      );
    case 'report':
      return (
        <ReportSheet
          groupId={groupId}
          targetUserId={authorId}
          targetName={authorName}
          messageId={id}
          onClose={onClose}
        />
      );
    case 'block':
      return authorId === null ? null : (
        <BlockSheet userId={authorId} displayName={authorName} onClose={onClose} />
      );
  }
}
