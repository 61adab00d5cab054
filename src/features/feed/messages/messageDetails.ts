import type { Message, Reaction } from '@wayfellow/core/contracts/feed';
import { t } from 'i18next';
import { useAccount } from '@/hooks/appContext';
import type { MessageRowData } from '../feedRows';

export type OverlayName = 'menu' | 'reactions' | 'photo' | 'delete';
export type OpenOverlay = (name: OverlayName | 'collapsedHighlights', message: Message) => void;

export function getAuthorName(message: Pick<Message, 'authorName'>): string {
  return message.authorName ?? t('deletedMember');
}

/** The message's reactions with the viewer's first, as it will be once the queue has sent it. */
export function useReactions({
  message,
  queuedEmoji,
}: Pick<MessageRowData, 'message' | 'queuedEmoji'>): Reaction[] {
  const { userId } = useAccount();
  const storedEmoji = message.reactions.find((reaction) => reaction.userId === userId)?.emoji;
  const emoji = queuedEmoji === undefined ? storedEmoji : queuedEmoji;
  const otherReactions = message.reactions.filter((reaction) => reaction.userId !== userId);
  return emoji ? [{ userId, displayName: t('you'), emoji }, ...otherReactions] : otherReactions;
}
