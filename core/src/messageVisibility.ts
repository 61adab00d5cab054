import type { Message } from './contracts/feed';

/** A hidden or erased message keeps its position in the feed and none of its content. */
export function redactMessage(message: Message): Message {
  if (!message.hidden && !message.erased) return message;
  return {
    ...message,
    body: '',
    imageUrl: null,
    imageAspectRatio: null,
    reactions: [],
    offensive: false,
  };
}

/** The message as a viewer who blocks `blockedIds` sees it; null if they must not see it. */
export function applyBlocks(message: Message, blockedIds: readonly string[]): Message | null {
  if (message.authorId !== null && blockedIds.includes(message.authorId)) return null;
  const reactions = message.reactions.filter(({ userId }) => !blockedIds.includes(userId));
  return { ...message, reactions };
}
